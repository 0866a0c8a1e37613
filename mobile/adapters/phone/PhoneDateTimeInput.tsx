import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { Touchable } from '../../src/components/Touchable';
import type { DateTimeInputProps } from '../../src/ports/platformViews';
import { useTheme } from '../../src/theme/ThemeProvider';

/** The pickers work in the device's zone. Only their wall-clock fields are read, so that zone has no effect. */
export function PhoneDateTimeInput({
  mode,
  label,
  value,
  initialValue,
  valueText,
  onChange,
  children,
}: DateTimeInputProps) {
  const { scheme, colors } = useTheme();
  const [isToggledOpen, setIsToggledOpen] = useState(false);
  // Clearing the value closes the inline picker, which cannot show an empty selection.
  const isExpanded = isToggledOpen && value !== null;
  const shownValue = value ?? initialValue;
  const pickerProps = {
    mode,
    value: parseISO(mode === 'date' ? `${shownValue}T12:00` : `2000-01-15T${shownValue}`),
    onValueChange: (_event: unknown, date: Date) =>
      onChange(format(date, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm')),
  };

  function openPicker(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'android') return DateTimePickerAndroid.open(pickerProps);
    // The inline picker fires no event for the value that it opens on.
    if (value === null) onChange(initialValue);
    setIsToggledOpen(!isExpanded);
  }

  return (
    <>
      <Touchable label={`${label}: ${valueText}`} onPress={openPicker}>
        {children}
      </Touchable>
      {isExpanded && (
        <DateTimePicker
          {...pickerProps}
          display={mode === 'date' ? 'inline' : 'spinner'}
          themeVariant={scheme}
          accentColor={colors.accent}
        />
      )}
    </>
  );
}
