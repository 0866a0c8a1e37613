import { expect, jest, test } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';
import { PhoneDateTimeInput } from '../../adapters/phone/PhoneDateTimeInput';
import { openDateTimePicker } from '../support/pickerActions';
import { pressControls, queryNativeViews } from '../support/screenActions';

const handleChange = jest.fn();

function EndDateInput({ value }: { value: string | null }) {
  return (
    <PhoneDateTimeInput
      mode="date"
      label="End"
      value={value}
      initialValue="2027-03-14"
      valueText={value ?? 'None'}
      onChange={handleChange}
    >
      {null}
    </PhoneDateTimeInput>
  );
}

test('opening an empty field selects the date that the inline picker shows', async () => {
  render(<EndDateInput value={null} />);

  await pressControls('End: None');

  expect(handleChange.mock.calls).toEqual([['2027-03-14']]);
});

test('clearing the value closes the inline picker', async () => {
  render(<EndDateInput value="2027-06-01" />);
  await openDateTimePicker('End');

  screen.rerender(<EndDateInput value={null} />);

  expect(queryNativeViews(/^DateTimePicker$/).length).toBe(0);
});
