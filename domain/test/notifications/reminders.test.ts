import { describe, expect, test } from 'vitest';
import { planReminders, type Reminder } from '../../src/notifications/reminders';
import type { Program } from '../../src/programs/programSchemas';
import type { Ward } from '../../src/wards/wardSchemas';

const FRIDAY = Date.parse('2027-01-08T12:00Z');

/** A ward in Denver that meets on Sundays at 09:00. Only the fields that reminders use are set. */
function buildWardPrograms(wardFields: Partial<Ward> = {}, programFields: Partial<Program>[] = []) {
  const ward = {
    id: 'ward-1',
    name: 'Cedar Hollow Ward',
    meetingWeekday: 0,
    meetingTime: '09:00',
    timeZone: 'America/Denver',
    ...wardFields,
  };
  const programs = programFields.map((fields) => ({
    id: 'program-1',
    title: '',
    time: '09:00',
    noMeeting: false,
    ...fields,
  }));
  return { ward: ward as Ward, programs: programs as Program[] };
}

/** The UTC times, to the minute, of the first `count` reminders. */
function listTimes(reminders: Reminder[], count: number): string[] {
  return reminders.slice(0, count).map(({ firesAt }) => new Date(firesAt).toISOString().slice(0, 16));
}

describe('a published program', () => {
  test('has a reminder at its own time that opens it', () => {
    const [reminder] = planReminders(
      [buildWardPrograms({}, [{ date: '2027-01-10', time: '13:00' }])],
      FRIDAY,
    );
    expect(reminder).toEqual({
      firesAt: Date.parse('2027-01-10T13:00-07:00'),
      title: 'Cedar Hollow Ward',
      body: 'Sacrament meeting is starting. Tap for the program.',
      target: { wardId: 'ward-1', programId: 'program-1' },
    });
  });

  test('on another weekday leaves the regular reminder in place', () => {
    const reminders = planReminders([buildWardPrograms({}, [{ date: '2027-01-09' }])], FRIDAY);
    expect(listTimes(reminders, 2)).toEqual(['2027-01-09T16:00', '2027-01-10T16:00']);
  });

  test('with noMeeting has no reminder, and suppresses the regular one', () => {
    const reminders = planReminders(
      [buildWardPrograms({}, [{ date: '2027-01-10', noMeeting: true }])],
      FRIDAY,
    );
    expect(listTimes(reminders, 1)).toEqual(['2027-01-17T16:00']);
  });

  test('has no reminder once it has started', () => {
    const wardPrograms = buildWardPrograms({}, [{ date: '2027-01-10', time: '08:00' }]);
    const reminders = planReminders([wardPrograms], Date.parse('2027-01-10T08:00-07:00'));
    expect(listTimes(reminders, 1)).toEqual(['2027-01-17T16:00']);
  });
});

describe('a week without a program', () => {
  test('has a reminder on the regular weekday and time', () => {
    const reminders = planReminders([buildWardPrograms({ meetingWeekday: 5, meetingTime: '10:30' })], FRIDAY);
    expect(listTimes(reminders, 2)).toEqual(['2027-01-08T17:30', '2027-01-15T17:30']);
  });

  test('targets Home', () => {
    expect(planReminders([buildWardPrograms()], FRIDAY)[0]?.target).toEqual({ wardId: 'ward-1' });
  });
});

describe('time zones', () => {
  test.each([
    ['Pacific/Tongatapu', '2027-01-09T20:00'],
    ['Asia/Kathmandu', '2027-01-10T03:15'],
    ['Pacific/Pago_Pago', '2027-01-10T20:00'],
  ])('Sunday 09:00 in %s is %s UTC', (timeZone, expected) => {
    expect(listTimes(planReminders([buildWardPrograms({ timeZone })], FRIDAY), 1)).toEqual([expected]);
  });

  test('a Sunday evening meeting is still ahead when it is Monday in UTC', () => {
    const reminders = planReminders(
      [buildWardPrograms({ meetingTime: '18:00' })],
      Date.parse('2027-01-11T00:30Z'),
    );
    expect(listTimes(reminders, 1)).toEqual(['2027-01-11T01:00']);
  });

  test.each([
    ['America/Denver', '2027-03-05', ['2027-03-07T16:00', '2027-03-14T15:00']],
    ['America/Denver', '2027-10-29', ['2027-10-31T15:00', '2027-11-07T16:00']],
    ['Pacific/Auckland', '2027-03-26', ['2027-03-27T20:00', '2027-04-03T21:00']],
  ])('09:00 in %s follows the daylight saving change after %s', (timeZone, date, expected) => {
    expect(listTimes(planReminders([buildWardPrograms({ timeZone })], Date.parse(date)), 2)).toEqual(
      expected,
    );
  });
});

describe('the limit of 60', () => {
  test.each([1, 7, 50])('is filled by %i wards, also after today’s meeting', (wardCount) => {
    const wards = Array.from({ length: wardCount }, (_, index) => buildWardPrograms({ id: `ward-${index}` }));
    expect(planReminders(wards, Date.parse('2027-01-10T12:00-07:00'))).toHaveLength(60);
  });

  test('keeps the soonest across wards', () => {
    const wards = [
      buildWardPrograms({ id: 'afternoon', meetingTime: '13:00' }),
      buildWardPrograms({ id: 'morning' }),
    ];
    const wardIds = planReminders(wards, FRIDAY).map(({ target }) => target.wardId);
    expect(wardIds).toEqual(Array.from({ length: 30 }, () => ['morning', 'afternoon']).flat());
  });
});

test('no wards have no reminders', () => {
  expect(planReminders([], FRIDAY)).toEqual([]);
});
