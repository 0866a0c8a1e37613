import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { addDays, countDaysBetween, findWeekdayOnOrAfter } from '../../src/time/calendarDate';
import { formatDate, formatTime, formatTimestamp } from '../../src/time/dateLabels';

describe.each(['Pacific/Honolulu', 'Pacific/Tongatapu', 'America/Denver'])(
  'on a device in %s',
  (deviceZone) => {
    beforeEach(() => void vi.stubEnv('TZ', deviceZone));
    afterEach(() => void vi.unstubAllEnvs());

    test.each([
      ['2027-03-14', '2027-03-21'],
      ['2027-11-07', '2027-11-14'],
      ['2028-02-27', '2028-03-05'],
      ['2028-12-31', '2029-01-07'],
    ])('the week after %s is %s', (date, expectedDate) => {
      expect(addDays(date, 7)).toBe(expectedDate);
      expect(countDaysBetween(date, expectedDate)).toBe(7);
    });

    test.each([
      ['2027-01-10', '2027-01-10'],
      ['2027-12-31', '2028-01-02'],
    ])('the Sunday on or after %s is %s', (date, expectedDate) => {
      expect(findWeekdayOnOrAfter(date, 0)).toBe(expectedDate);
    });

    test('a date is labelled as its own day', () => {
      expect(formatDate('2028-12-31', 'full')).toBe('Sunday, December 31, 2028');
    });

    test('a timestamp is labelled in the ward’s zone', () => {
      expect(formatTimestamp('2029-01-01T06:30Z', 'America/Denver')).toBe('Dec 31, 11:30 PM');
    });
  },
);

test.each([
  ['00:05', '12:05 AM'],
  ['12:00', '12:00 PM'],
  ['13:30', '1:30 PM'],
])('%s is labelled %s', (time, expected) => {
  expect(formatTime(time)).toBe(expected);
});
