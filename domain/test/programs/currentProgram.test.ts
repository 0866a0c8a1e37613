import { describe, expect, test } from 'vitest';
import { describeWeek, selectLaunchProgram, type LastView } from '../../src/programs/currentProgram';

const PROGRAMS = [
  { id: 'January 3', date: '2027-01-03' },
  { id: 'January 10', date: '2027-01-10' },
  { id: 'January 24', date: '2027-01-24' },
];
const THURSDAY = '2027-01-07';
const SATURDAY = '2027-01-09';
const SUNDAY = '2027-01-10';

/** The view is at 11:30 PM in the ward, which is already the next date in UTC. */
function buildView(programId: string, viewDate: string, { wasCurrent = false } = {}): LastView {
  return { programId, viewedAt: Date.parse(`${viewDate}T23:30-07:00`), wasCurrent };
}

function selectLaunchId(today: string, lastView?: LastView): string | undefined {
  return selectLaunchProgram(PROGRAMS, lastView, { today, timeZone: 'America/Denver' })?.id;
}

describe('launch opens the last viewed program', () => {
  test.each([SATURDAY, SUNDAY])('on %s, if it is a later week that the reader chose', (today) => {
    expect(selectLaunchId(today, buildView('January 24', THURSDAY))).toBe('January 24');
  });

  test.each(['January 3', 'January 24'])('if %s was chosen today, even on meeting day', (programId) => {
    expect(selectLaunchId(SUNDAY, buildView(programId, SUNDAY))).toBe(programId);
  });

  test('if it is past and there is no current one', () => {
    expect(selectLaunchId('2027-01-27', buildView('January 24', '2027-01-24', { wasCurrent: true }))).toBe(
      'January 24',
    );
  });
});

describe('launch opens the current program', () => {
  test('if none has been viewed', () => {
    expect(selectLaunchId(THURSDAY)).toBe('January 10');
  });

  test('if the last viewed one is no longer published', () => {
    expect(selectLaunchId(THURSDAY, buildView('January 17', THURSDAY))).toBe('January 10');
  });

  test('if the last viewed one is past and was viewed before today', () => {
    expect(selectLaunchId(SATURDAY, buildView('January 3', THURSDAY))).toBe('January 10');
  });

  test('if a later week was shown only because this week was not published yet', () => {
    expect(selectLaunchId(SUNDAY, buildView('January 24', SUNDAY, { wasCurrent: true }))).toBe('January 10');
  });
});

test('launch opens no program if all are past and none has been viewed', () => {
  expect(selectLaunchId('2027-01-27')).toBeUndefined();
});

test.each([
  ['2026-12-13', '3 weeks ago'],
  ['2026-12-27', 'Last Sunday'],
  ['2026-12-31', 'Today'],
  ['2027-01-03', 'This Sunday'],
  ['2027-01-10', 'Next Sunday'],
  ['2027-01-17', 'In 2 weeks'],
])('on 31 December, %s is described as "%s"', (date, expected) => {
  expect(describeWeek(date, '2026-12-31')).toBe(expected);
});
