import { describe, expect, it } from 'vitest';
import type { WorkingProgram } from '../../src/programs/programSchemas';
import {
  findLatestMeetingBefore,
  findNextFreeMeetingDate,
  findNextToPrepare,
} from '../../src/programs/scheduling';

const FRIDAY = '2027-01-08';

function buildProgram(date: string, fields: Partial<WorkingProgram> = {}) {
  return {
    date,
    publishedDate: date,
    status: 'published' as const,
    hasUnpublishedChanges: false,
    noMeeting: false,
    ...fields,
  };
}

describe('findNextFreeMeetingDate', () => {
  it.each([
    ['the coming Sunday', FRIDAY, 0, [], '2027-01-10'],
    ['today on a meeting day', '2027-01-10', 0, [], '2027-01-10'],
    ['another meeting weekday', FRIDAY, 6, [], '2027-01-09'],
    ['a gap between programs', FRIDAY, 0, ['2027-01-10', '2027-01-24'], '2027-01-17'],
    ['seven days on across daylight saving', '2027-11-01', 0, ['2027-11-07'], '2027-11-14'],
    ['a date in the next year', '2027-12-25', 0, ['2027-12-26'], '2028-01-02'],
  ])('finds %s', (_description, today, weekday, takenDates, expectedDate) => {
    const programs = takenDates.map((date) => buildProgram(date));
    expect(findNextFreeMeetingDate(programs, today, weekday)).toBe(expectedDate);
  });

  it('skips both the working and the published date of a moved program', () => {
    const programs = [buildProgram('2027-01-17', { publishedDate: '2027-01-10' })];
    expect(findNextFreeMeetingDate(programs, FRIDAY, 0)).toBe('2027-01-24');
  });
});

describe('findLatestMeetingBefore', () => {
  it('ignores programs after the new date', () => {
    const programs = ['2027-01-03', '2027-01-10', '2027-01-24'].map((date) => buildProgram(date));
    expect(findLatestMeetingBefore(programs, '2027-01-17')?.date).toBe('2027-01-10');
  });

  it('skips a Sunday without a ward meeting', () => {
    const programs = [buildProgram('2027-01-03'), buildProgram('2027-01-10', { noMeeting: true })];
    expect(findLatestMeetingBefore(programs, '2027-01-17')?.date).toBe('2027-01-03');
  });
});

describe('findNextToPrepare', () => {
  it('skips a published program', () => {
    expect(findNextToPrepare([buildProgram('2027-01-10')], FRIDAY, 0)).toEqual({ date: '2027-01-17' });
  });

  it.each([{ status: 'draft' as const }, { hasUnpublishedChanges: true }])(
    'returns a program with %j',
    (fields) => {
      const program = buildProgram('2027-01-10', fields);
      expect(findNextToPrepare([program], FRIDAY, 0).program).toBe(program);
    },
  );

  it('prefers an empty Sunday to past and later drafts', () => {
    const programs = ['2027-01-03', '2027-01-17'].map((date) => buildProgram(date, { status: 'draft' }));
    expect(findNextToPrepare(programs, FRIDAY, 0)).toEqual({ date: '2027-01-10' });
  });
});
