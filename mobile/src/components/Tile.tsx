import { getInitials } from '@prelude/domain/text/initials';
import { formatDate } from '@prelude/domain/time/dateLabels';
import { Text, View } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { TEXT_VARIANTS } from '../theme/textStyles';
import { radius, sizes, spacing } from '../theme/tokens';
import { AppText } from './AppText';

export function NumberTile({ value }: { value: number }) {
  return (
    <View style={useStyles().tile}>
      <AppText variant="serifBody" color="accent">
        {value}
      </AppText>
    </View>
  );
}

export function DateTile({ date }: { date: string }) {
  return (
    <View style={useStyles().tile}>
      <AppText variant="tab" color="accent">
        {formatDate(date, 'shortMonth').toUpperCase()}
      </AppText>
      <AppText variant="strong" color="accent">
        {formatDate(date, 'day')}
      </AppText>
    </View>
  );
}

/** Decorative, so it keeps its size when the text is enlarged. */
export function Avatar({ name }: { name: string }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.tile, styles.circle]}>
      <Text allowFontScaling={false} style={styles.initials}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    minWidth: sizes.tile,
    minHeight: sizes.tile - spacing.sm,
    padding: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    backgroundColor: colors.accentTint,
  },
  circle: { width: sizes.tile, height: sizes.tile, borderRadius: radius.round },
  initials: { ...TEXT_VARIANTS.strong, color: colors.accent },
}));
