import { Text, type TextProps, type TextStyle } from 'react-native';
import { createStyles } from '../theme/createStyles';
import type { TextColor } from '../theme/palettes';
import { scaleTextStyle, TEXT_VARIANTS, type TextVariant } from '../theme/textStyles';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: TextColor;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps) {
  const styles = useStyles();
  const variantStyles = useVariantStyles();
  return (
    <Text
      {...textProps}
      style={[variantStyles[variant], styles[color], isCentered && styles.centered, style]}
    />
  );
}

// Not inline: react-native-web compiles an inline style again on every render.
const useStyles = createStyles(({ colors }) => ({
  text: { color: colors.text },
  soft: { color: colors.soft },
  onBrand: { color: colors.onBrand },
  accent: { color: colors.accent },
  success: { color: colors.success },
  warning: { color: colors.warning },
  danger: { color: colors.danger },
  centered: { textAlign: 'center' },
}));

const useVariantStyles = createStyles(({ textScale }): Record<string, TextStyle> => {
  const variants = Object.keys(TEXT_VARIANTS) as TextVariant[];
  return Object.fromEntries(
    variants.map((variant) => [
      variant,
      { ...scaleTextStyle(variant, textScale), flexShrink: 1, minWidth: 0, maxWidth: '100%' },
    ]),
  );
});
