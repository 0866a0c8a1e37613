import { View } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { radius, sizes } from '../theme/tokens';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
}

export function ProgressBar({ label, progress }: ProgressBarProps) {
  const styles = useStyles();
  const percent = Math.round(progress * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors, scheme }) => ({
  track: { height: sizes.progressBar, borderRadius: radius.round, backgroundColor: colors.accentTint },
  fill: {
    height: sizes.progressBar,
    borderRadius: radius.round,
    backgroundColor: scheme === 'dark' ? colors.accent : colors.gradientStart,
  },
}));
