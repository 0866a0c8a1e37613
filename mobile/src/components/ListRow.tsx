import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { TextColor } from '../theme/palettes';
import { useTheme } from '../theme/ThemeProvider';
import { sizes, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Badge, type BadgeProps } from './Badge';
import { Icon, type IconName } from './Icon';
import { NumberTile } from './Tile';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  /** Small text above the title. */
  caption?: string;
  details?: readonly string[];
  titleColor?: TextColor;
  icon?: IconName;
  /** Takes the place of `icon`. */
  leading?: ReactNode;
  /** Shown on a tile in place of `icon`. Unlike `leading`, it is part of the button and of its name. */
  number?: number | null;
  badge?: BadgeProps | null;
  /** A pressable row shows a chevron unless this is another icon or null. */
  trailingIcon?: IconName | null;
  onPress?: () => void;
  /** Must contain the number, caption, title, details and badge, in that order, for voice control. */
  accessibleName?: string;
}

function RowText({ title, caption, details = [], titleColor }: ListRowProps) {
  return (
    <>
      {Boolean(caption) && (
        <AppText variant="caption" color="soft">
          {caption}
        </AppText>
      )}
      <AppText variant="strong" color={titleColor}>
        {title}
      </AppText>
      {details.filter(Boolean).map((detail, index) => (
        <AppText key={index} variant="detail" color="soft">
          {detail}
        </AppText>
      ))}
    </>
  );
}

export function ListRow(props: ListRowProps) {
  const {
    title,
    caption,
    details = [],
    titleColor,
    icon,
    leading,
    number,
    badge,
    onPress,
    accessibleName,
  } = props;
  const { trailingIcon = onPress && 'chevron-forward' } = props;
  const { isCompact } = useTheme();
  const hasNumber = typeof number === 'number';

  const content = (
    <>
      {hasNumber && <NumberTile value={number} />}
      {!leading && !hasNumber && icon && (
        <View style={!isCompact && styles.iconCell}>
          <Icon name={icon} color={titleColor === 'danger' ? 'danger' : 'accent'} />
        </View>
      )}
      <View style={styles.body}>
        <View style={[styles.text, isCompact && styles.fullWidth]}>
          <RowText {...props} />
        </View>
        {badge && <Badge {...badge} />}
      </View>
      {trailingIcon && (
        <Icon
          name={trailingIcon}
          size={sizes.smallIcon}
          color={trailingIcon === 'chevron-forward' ? 'soft' : 'accent'}
        />
      )}
    </>
  );

  if (!onPress)
    return (
      <View style={styles.row}>
        {leading}
        {content}
      </View>
    );
  const label =
    accessibleName ?? [number, caption, title, ...details, badge?.label].filter(Boolean).join(', ');
  return (
    <View style={styles.pressableRow}>
      {/* It takes presses too, but is outside the button: a button's name must contain all of its visible text. */}
      {leading !== undefined && (
        <Pressable accessible={false} tabIndex={-1} onPress={() => onPress()} style={styles.leading}>
          {leading}
        </Pressable>
      )}
      <Touchable label={label} onPress={onPress} style={[styles.row, styles.button]}>
        {content}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  pressableRow: { flexDirection: 'row' },
  leading: { justifyContent: 'center', paddingRight: spacing.md, paddingVertical: spacing.sm },
  button: { flex: 1 },
  iconCell: { width: sizes.tile, alignItems: 'center' },
  // The badge wraps under the text when it would leave the text less than half of the row.
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  text: { flexGrow: 1, flexBasis: '50%' },
  fullWidth: { flexBasis: '100%' },
});
