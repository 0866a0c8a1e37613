import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { TEXT_VARIANTS } from '../../theme/textStyles';
import { sizes } from '../../theme/tokens';
import { AppText } from '../AppText';
import type { ChoiceProps } from '../choice';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { FieldBox, FieldFrame, type FieldProps } from './FieldFrame';

export function SelectField<Value extends string | number | null>({
  label,
  hint,
  error,
  options,
  value,
  onChange,
}: FieldProps & ChoiceProps<Value>) {
  const styles = useStyles();
  const [isActive, setIsActive] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label ?? '';

  function toggleWheel(): void {
    Keyboard.dismiss();
    setIsActive(!isActive);
  }

  const box = (
    <FieldBox hasError={Boolean(error)} isFocused={isActive}>
      <AppText style={styles.selection}>{selectedLabel}</AppText>
      <Icon name="chevron-down" color="soft" size={sizes.smallIcon} />
    </FieldBox>
  );
  const picker = (
    <Picker
      // The native pickers ignore aria-label.
      accessibilityLabel={label}
      prompt={label}
      selectedValue={String(value)}
      onValueChange={(_text, index) => options[index] && onChange(options[index].value)}
      onFocus={() => setIsActive(true)}
      onBlur={() => setIsActive(false)}
      itemStyle={styles.wheelItem}
      style={Platform.OS !== 'ios' && [StyleSheet.absoluteFill, styles.transparent]}
    >
      {options.map((option) => (
        <Picker.Item key={option.label} label={option.label} value={String(option.value)} />
      ))}
    </Picker>
  );

  // The iOS picker is a wheel that opens under the field. Elsewhere it is a dropdown, laid over the field.
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      {Platform.OS === 'ios' ? (
        <>
          <Touchable label={`${label}: ${selectedLabel}`} aria-expanded={isActive} onPress={toggleWheel}>
            {box}
          </Touchable>
          {isActive && picker}
        </>
      ) : (
        <View>
          <View aria-hidden>{box}</View>
          {picker}
        </View>
      )}
    </FieldFrame>
  );
}

const useStyles = createStyles(({ colors }) => ({
  selection: { flex: 1 },
  wheelItem: { color: colors.text },
  transparent: {
    width: '100%',
    height: '100%',
    // TalkBack skips a view whose opacity is 0.
    ...(Platform.OS === 'android' ? { opacity: 0.02, color: 'transparent' } : { opacity: 0 }),
    fontSize: TEXT_VARIANTS.body.fontSize,
  },
}));
