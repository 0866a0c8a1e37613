import { jest } from '@jest/globals';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { findNativeView, pressControls } from './screenActions';

/** Presses the field named `label`, and returns the props of Android's dialog or iOS's inline picker. */
export async function openDateTimePicker(label: string): Promise<any> {
  await pressControls(new RegExp(`^${label}: `));
  return Platform.OS === 'android'
    ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0]
    : (await findNativeView(/^DateTimePicker$/)).props;
}

export async function pickDateTime(label: string, date: Date): Promise<void> {
  const { onValueChange } = await openDateTimePicker(label);
  act(() => void onValueChange({ nativeEvent: { timestamp: date.getTime() } }, date));
}

/** Selects an option of the field named `label`: in a dialog on Android, and on the wheel on iOS. */
export async function selectOption(label: string, optionLabel: string): Promise<void> {
  if (Platform.OS === 'ios') await pressControls(new RegExp(`^${label}: `));
  const picker = await findNativeView(/^RNC(AndroidDialog)?Picker$/);
  const index = picker.props.items.findIndex((item: { label: string }) => item.label === optionLabel);
  if (index < 0) throw new Error(`The picker "${label}" has no option "${optionLabel}"`);
  if (Platform.OS === 'ios') fireEvent(picker, 'change', { nativeEvent: { newIndex: index } });
  else fireEvent(picker, 'select', { nativeEvent: { position: index } });
}
