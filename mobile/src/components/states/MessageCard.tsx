import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { radius, sizes, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon, type IconName } from '../Icon';

interface MessageCardProps {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  message: string;
  children?: ReactNode;
}

export function MessageCard({ icon, title, message, children }: MessageCardProps) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.iconCircle}>
        <Icon name={icon} size={sizes.largeIcon} />
      </View>
      <AppText variant="heading" role="heading" isCentered>
        {title}
      </AppText>
      <AppText color="soft" isCentered>
        {message}
      </AppText>
      {children}
    </Card>
  );
}

export function LoadingCard({ label }: { label: string }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Card style={styles.card}>
      <ActivityIndicator size="large" color={colors.accent} aria-label={label} />
      <AppText color="soft" isCentered>
        {label}
      </AppText>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { paddingVertical: spacing.xl },
  iconCircle: {
    alignSelf: 'center',
    padding: spacing.lg,
    borderRadius: radius.round,
    backgroundColor: colors.accentTint,
  },
}));
