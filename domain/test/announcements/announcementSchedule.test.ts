import { describe, expect, test } from 'vitest';
import {
  compareNewestEventFirst,
  formatEventTime,
  isPastEvent,
  listComingEvents,
} from '../../src/announcements/announcementSchedule';

const DENVER = 'America/Denver';

function buildEvent(startsAt: string, endsAt: string | null = null) {
  return { startsAt, endsAt };
}

describe('formatEventTime', () => {
  test.each([
    ['2027-01-22T18:00-07:00', null, 'Fri, Jan 22 · 6:00 PM'],
    ['2027-01-22T18:00-07:00', '2027-01-22T18:00-07:00', 'Fri, Jan 22 · 6:00 PM'],
    ['2027-01-22T18:00-07:00', '2027-01-22T20:00-07:00', 'Fri, Jan 22 · 6:00 – 8:00 PM'],
    ['2027-01-22T11:00-07:00', '2027-01-22T12:00-07:00', 'Fri, Jan 22 · 11:00 AM – 12:00 PM'],
    ['2027-01-22T18:00-07:00', '2027-01-23T00:00-07:00', 'Fri, Jan 22, 6:00 PM – Sat, Jan 23, 12:00 AM'],
    ['2028-01-22T18:00-07:00', null, 'Sat, Jan 22, 2028 · 6:00 PM'],
  ])('formats %s to %s as "%s"', (startsAt, endsAt, expected) => {
    expect(formatEventTime(buildEvent(startsAt, endsAt), '2027-01-08', DENVER)).toBe(expected);
  });

  test('uses the date and time of the ward’s zone', () => {
    expect(formatEventTime(buildEvent('2027-01-22T18:00Z'), '2027-01-08', 'Pacific/Tongatapu')).toBe(
      'Sat, Jan 23 · 7:00 AM',
    );
  });

  test('follows a daylight saving change during the event', () => {
    const event = buildEvent('2027-03-13T16:00Z', '2027-03-14T16:00Z');
    expect(formatEventTime(event, '2027-01-08', DENVER)).toBe('Sat, Mar 13, 9:00 AM – Sun, Mar 14, 10:00 AM');
  });
});

describe('isPastEvent', () => {
  test('is false for the whole day of the event', () => {
    expect(isPastEvent(buildEvent('2027-01-22T00:00-07:00'), '2027-01-22', DENVER)).toBe(false);
  });

  test('is true from midnight in the ward’s zone', () => {
    expect(isPastEvent(buildEvent('2027-01-22T23:59-07:00'), '2027-01-23', DENVER)).toBe(true);
  });

  test('is false until the last day of a longer event', () => {
    const event = buildEvent('2027-01-18T09:00-07:00', '2027-01-23T09:00-07:00');
    expect(isPastEvent(event, '2027-01-23', DENVER)).toBe(false);
  });
});

describe('order', () => {
  const past = buildEvent('2027-01-01T18:00Z');
  const soon = buildEvent('2027-01-10T18:00Z');
  const later = buildEvent('2027-01-20T18:00Z');

  test('compareNewestEventFirst sorts by start, descending', () => {
    expect([soon, past, later].sort(compareNewestEventFirst)).toEqual([later, soon, past]);
  });

  test('listComingEvents has the soonest first and no past event', () => {
    expect(listComingEvents([later, past, soon], '2027-01-08', DENVER)).toEqual([soon, later]);
  });
});
