import { describe, expect, test } from 'vitest';
import type { Missionary } from '../../src/missionaries/missionarySchemas';
import {
  getSection,
  listLeavingOrReturningSoon,
  listSection,
  selectMissionaryOfWeek,
} from '../../src/missionaries/missionarySections';
import { addDays } from '../../src/time/calendarDate';
import { buildMissionary } from './buildMissionary';

const MONDAY = '2025-06-02';

function listNames(missionaries: (Missionary | undefined)[]) {
  return missionaries.map((missionary) => missionary?.name);
}

describe('getSection', () => {
  test.each([
    ['fullTime', 'fromOurWard'],
    ['service', 'fromOurWard'],
    ['senior', 'fromOurWard'],
    ['military', 'fromOurWard'],
    ['servingHere', 'servingHere'],
  ] as const)('kind %s is in %s through the last day', (kind, expected) => {
    expect(getSection(buildMissionary({ kind, endDate: MONDAY }), MONDAY)).toBe(expected);
  });

  test.each(['fullTime', 'servingHere'] as const)('kind %s is returned after the last day', (kind) => {
    expect(getSection(buildMissionary({ kind, endDate: '2025-06-01' }), MONDAY)).toBe('returned');
  });
});

describe('listSection', () => {
  const missionaries = [
    buildMissionary({ name: 'No end', endDate: null }),
    buildMissionary({ name: 'Next year', endDate: '2026-06-01' }),
    buildMissionary({ name: 'Next month', endDate: '2025-07-01' }),
    buildMissionary({ name: 'Last year', endDate: '2024-12-01' }),
    buildMissionary({ name: 'Last month', endDate: '2025-05-01' }),
  ];

  test('lists the soonest home first, and those without an end date last', () => {
    expect(listNames(listSection(missionaries, 'fromOurWard', MONDAY))).toEqual([
      'Next month',
      'Next year',
      'No end',
    ]);
  });

  test('lists the most recently returned first', () => {
    expect(listNames(listSection(missionaries, 'returned', MONDAY))).toEqual(['Last month', 'Last year']);
  });

  test('orders equal end dates by name', () => {
    const sameEndDate = ['Young', 'Ávila', 'Baker'].map((name) => buildMissionary({ name }));
    expect(listNames(listSection(sameEndDate, 'fromOurWard', MONDAY))).toEqual(['Ávila', 'Baker', 'Young']);
  });
});

describe('selectMissionaryOfWeek', () => {
  const missionaries = ['Hale', 'Jones', 'Kim'].map((name) => buildMissionary({ name }));
  const selectAfter = (dayCount: number) => selectMissionaryOfWeek(missionaries, addDays(MONDAY, dayCount));

  test('selects each missionary in turn', () => {
    expect(listNames([0, 7, 14].map(selectAfter)).sort()).toEqual(['Hale', 'Jones', 'Kim']);
  });

  test('keeps one missionary from Monday through Sunday', () => {
    expect(selectAfter(6)).toBe(selectAfter(0));
  });

  test.each<[string, Partial<Missionary>]>([
    ['has not left', { startDate: '2025-06-03' }],
    ['has returned', { endDate: '2025-06-01' }],
    ['serves here', { kind: 'servingHere' }],
    ['cannot be written to', { email: null, mailingAddress: null, writeNote: '' }],
  ])('skips a missionary who %s', (_description, fields) => {
    expect(selectMissionaryOfWeek([buildMissionary(fields)], MONDAY)).toBeUndefined();
  });
});

test('listLeavingOrReturningSoon has the departures and returns of the next eight weeks', () => {
  const missionaries = [
    buildMissionary({ name: 'Leaving', startDate: '2025-06-23', endDate: '2027-06-23' }),
    buildMissionary({ name: 'Serving', endDate: '2026-03-18' }),
    buildMissionary({ name: 'Returning', endDate: '2025-07-07' }),
    buildMissionary({ name: 'Transferring', kind: 'servingHere', endDate: '2025-07-07' }),
  ];
  expect(listNames(listLeavingOrReturningSoon(missionaries, MONDAY))).toEqual(['Returning', 'Leaving']);
});
