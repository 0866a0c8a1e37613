import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/palettes';
import { useTheme } from '../../theme/ThemeProvider';
import { radius, sizes, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Stack';

interface BannerProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  onDismiss?: () => void;
  /** Buttons, shown under the text. */
  children?: ReactNode;
}

export function Banner({ tone, icon, title, message, onDismiss, children }: BannerProps) {
  const { colors } = useTheme();
  // The light accent tint is translucent, and would let the landscape lower the contrast.
  const backgroundColor = tone === 'accent' ? colors.sheet : colors[`${tone}Tint`];
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, { backgroundColor }]}
    >
      <Row gap="sm">
        <Icon name={icon} color={tone} size={sizes.smallIcon} />
        <Column gap="none" fills>
          <AppText variant="label" color={tone}>
            {title}
          </AppText>
          {message !== undefined && (
            <AppText variant="detail" color={tone}>
              {message}
            </AppText>
          )}
        </Column>
        {onDismiss && <IconButton label="Dismiss" icon="close" variant="plain" onPress={onDismiss} />}
      </Row>
      {children}
    </View>
  );
}

export function ErrorBanner({ message }: { message: string | null | undefined }) {
  return message ? <Banner tone="danger" icon="alert-circle-outline" title={message} /> : null;
}

const styles = StyleSheet.create({
  banner: { gap: spacing.sm, padding: spacing.md, borderRadius: radius.control },
});
