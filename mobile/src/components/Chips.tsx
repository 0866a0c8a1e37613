import { ScrollView } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { radius, sizes, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import type { ChoiceProps } from './choice';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

export function Chip({ label, role, isSelected, onPress }: ChipProps) {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      <AppText variant="label" color={isSelected ? 'onBrand' : 'text'}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** Scrolls sideways to the edges of a parent that has the standard padding. */
export function FilterChips<Value extends string>({ label, options, value, onChange }: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          role="radio"
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors, isWide }) => ({
  chip: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.gradientStart, borderColor: colors.gradientStart },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  // A mouse can't scroll sideways, so in a wide window the chips wrap.
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, ...(isWide && { width: '100%', flexWrap: 'wrap' }) },
}));
