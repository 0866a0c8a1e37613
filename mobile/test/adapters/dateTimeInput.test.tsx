import { expect, jest, test } from '@jest/globals';
import { render } from '@testing-library/react-native';
import { PhoneDateTimeInput } from '../../adapters/phone/PhoneDateTimeInput';
import type { DateTimeInputProps } from '../../src/ports/platformViews';
import { openDateTimePicker, pickDateTime } from '../support/pickerActions';

const handleChange = jest.fn();

function renderInput(mode: DateTimeInputProps['mode'], value: string): void {
  render(
    <PhoneDateTimeInput
      mode={mode}
      label="Start"
      value={value}
      initialValue={value}
      valueText={value}
      onChange={handleChange}
    >
      {null}
    </PhoneDateTimeInput>,
  );
}

test('the date picker opens on the value’s day in the device’s zone', async () => {
  renderInput('date', '2027-03-14');

  expect((await openDateTimePicker('Start')).value.toDateString()).toBe('Sun Mar 14 2027');
});

test('the time picker opens on the value’s wall-clock time', async () => {
  renderInput('time', '02:30');

  expect((await openDateTimePicker('Start')).value.toTimeString()).toMatch(/^02:30/);
});

test.each([
  { mode: 'date', value: '2027-03-14', picked: '2027-12-31T23:59', expected: '2027-12-31' },
  { mode: 'time', value: '09:00', picked: '2000-01-15T00:05', expected: '00:05' },
] as const)('a picked $mode is reported as $expected', async ({ mode, value, picked, expected }) => {
  renderInput(mode, value);

  await pickDateTime('Start', new Date(picked));

  expect(handleChange.mock.calls).toEqual([[expected]]);
});
