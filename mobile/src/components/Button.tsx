import type { ReactNode } from 'react';
import { Children } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { radius, sizes, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { BrandGradient } from './BrandGradient';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Touchable } from './Touchable';

const COLORS_BY_VARIANT = {
  primary: { text: 'onBrand', background: 'gradientStart' },
  secondary: { text: 'accent', background: 'accentTint' },
  danger: { text: 'danger', background: 'dangerTint' },
  plain: { text: 'accent', background: null },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof COLORS_BY_VARIANT;
  icon?: IconName;
  /** Use where several buttons on a screen share one `label`. */
  accessibleName?: string;
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'secondary',
  icon,
  accessibleName,
  isBusy = false,
  isDisabled = false,
}: ButtonProps) {
  const { colors } = useTheme();
  const { text, background } = COLORS_BY_VARIANT[variant];
  return (
    <Touchable
      label={accessibleName ?? label}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[styles.button, background && { backgroundColor: colors[background] }]}
    >
      {variant === 'primary' && <BrandGradient />}
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[text]} />
      ) : (
        icon && <Icon name={icon} color={text} />
      )}
      <AppText variant="strong" color={text} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

/** Shares the width between its buttons, and wraps them when their labels don't fit. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return (
    <Row gap="sm" wraps>
      {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.control + spacing.lg,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radius.control,
    overflow: 'hidden',
  },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
