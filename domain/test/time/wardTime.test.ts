import { describe, expect, test } from 'vitest';
import { findCurrentProgram } from '../../src/programs/currentProgram';
import { addDays } from '../../src/time/calendarDate';
import { getWardDate, getWardTime, isKnownTimeZone } from '../../src/time/wardTime';
import { toInstant } from '../../src/time/zonedTime';

// `meetingAt` is 9:00 AM on `date` in the ward, and `dayEndsAt` is the following midnight.
const SUNDAY_CASES = [
  ['UTC−10', 'Pacific/Honolulu', '2027-01-10', '2027-01-10T19:00Z', '2027-01-11T10:00Z'],
  ['UTC+13', 'Pacific/Tongatapu', '2027-01-10', '2027-01-09T20:00Z', '2027-01-10T11:00Z'],
  ['a 23-hour Sunday', 'America/Denver', '2027-03-14', '2027-03-14T15:00Z', '2027-03-15T06:00Z'],
  ['a 25-hour Sunday', 'America/Denver', '2027-11-07', '2027-11-07T16:00Z', '2027-11-08T07:00Z'],
  ['a 23-hour Sunday', 'Pacific/Auckland', '2027-09-26', '2027-09-25T20:00Z', '2027-09-26T11:00Z'],
  ['a 25-hour Sunday', 'Pacific/Auckland', '2027-04-04', '2027-04-03T21:00Z', '2027-04-04T12:00Z'],
  ['31 December', 'Pacific/Honolulu', '2028-12-31', '2028-12-31T19:00Z', '2029-01-01T10:00Z'],
  ['31 December', 'Pacific/Tongatapu', '2028-12-31', '2028-12-30T20:00Z', '2028-12-31T11:00Z'],
] as const;

describe.each(SUNDAY_CASES)('%s in %s', (_name, timeZone, date, meetingAt, dayEndsAt) => {
  const programs = [
    { id: 'previous', date: addDays(date, -7) },
    { id: 'today', date },
    { id: 'next', date: addDays(date, 7) },
  ];
  const findCurrentId = (instant: number) => findCurrentProgram(programs, getWardDate(instant, timeZone))?.id;

  test('today’s program is current until the ward’s midnight', () => {
    expect(findCurrentId(Date.parse(meetingAt))).toBe('today');
    expect(findCurrentId(Date.parse(dayEndsAt) - 1)).toBe('today');
    expect(findCurrentId(Date.parse(dayEndsAt))).toBe('next');
  });

  test('the meeting time converts to its instant and back', () => {
    expect(toInstant(date, '09:00', timeZone)).toEqual(new Date(meetingAt));
    expect(getWardTime(new Date(meetingAt), timeZone)).toBe('09:00');
  });
});

test('midnight is 00:00, not 24:00', () => {
  expect(getWardTime(new Date('2027-01-10T07:00Z'), 'America/Denver')).toBe('00:00');
});

test.each([
  ['America/Denver', true],
  ['America/Atlantis', false],
  ['+05:00', false],
  ['', false],
])('isKnownTimeZone(%j) is %s', (timeZone, expected) => {
  expect(isKnownTimeZone(timeZone)).toBe(expected);
});

test('isKnownTimeZone rejects a non-ASCII spelling of a cached zone', () => {
  expect(isKnownTimeZone('Asia/Tokyo')).toBe(true);
  expect(isKnownTimeZone('Asia/To\u212Ayo')).toBe(false);
});
