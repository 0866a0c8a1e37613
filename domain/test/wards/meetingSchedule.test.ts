import { afterEach, describe, expect, test, vi } from 'vitest';
import { formatMeetingTime, formatTimeZone } from '../../src/wards/meetingSchedule';

afterEach(() => {
  vi.useRealTimers();
});

describe.each(['2027-01-10', '2027-07-11'])('formatTimeZone on %s', (date) => {
  test.each([
    ['America/Denver', 'Mountain Time'],
    ['Europe/Berlin', 'Central European Time'],
    ['Pacific/Auckland', 'New Zealand Time'],
  ])('names %s "%s"', (timeZone, expectedName) => {
    vi.useFakeTimers({ now: new Date(date) });
    expect(formatTimeZone(timeZone)).toBe(expectedName);
  });
});

test('formatMeetingTime names the weekday and a 12-hour time', () => {
  expect(formatMeetingTime({ meetingWeekday: 5, meetingTime: '13:30', timeZone: 'Asia/Dubai' })).toBe(
    'Fridays at 1:30 PM',
  );
});
