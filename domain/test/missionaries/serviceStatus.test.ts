import { describe, expect, test } from 'vitest';
import { formatServiceDates, getServiceStatus } from '../../src/missionaries/serviceStatus';
import { buildMissionary } from './buildMissionary';

const DATES = { startDate: '2024-09-18', endDate: '2026-03-18' };

describe('getServiceStatus', () => {
  test.each([
    ['2024-08-28', 'Leaves in 3 weeks'],
    ['2024-09-17', 'Leaves tomorrow'],
    ['2024-09-18', 'Starts today'],
    ['2024-09-19', '1 day out'],
    ['2025-07-18', '10 months out'],
    ['2026-02-11', 'Home in 5 weeks'],
    ['2026-03-17', 'Home tomorrow'],
    ['2026-03-18', 'Home today'],
    ['2026-03-19', 'Returned March 2026'],
  ])('on %s a missionary from the ward is labelled "%s"', (today, expected) => {
    expect(getServiceStatus(buildMissionary(DATES), today).label).toBe(expected);
  });

  test.each([
    ['2024-09-17', 'Arrives tomorrow'],
    ['2024-12-18', '3 months here'],
    ['2026-03-18', 'Leaves today'],
    ['2026-03-19', 'Left March 2026'],
  ])('on %s a missionary serving here is labelled "%s"', (today, expected) => {
    expect(getServiceStatus(buildMissionary({ ...DATES, kind: 'servingHere' }), today).label).toBe(expected);
  });

  test.each([
    ['2024-07-23', false],
    ['2024-07-24', true],
    ['2026-01-20', false],
    ['2026-01-21', true],
    ['2026-03-19', false],
  ])('on %s, within eight weeks of leaving or returning is %s', (today, expected) => {
    expect(getServiceStatus(buildMissionary(DATES), today).isSoon).toBe(expected);
  });

  test.each([
    ['2025-12-31', 0],
    ['2026-01-01', 0.1],
    ['2026-01-10', 1],
    ['2026-01-11', 1],
  ])('on %s the progress of a service from 1 to 10 January is %d', (today, expected) => {
    const missionary = buildMissionary({ startDate: '2026-01-01', endDate: '2026-01-10' });
    expect(getServiceStatus(missionary, today).progress).toBe(expected);
  });

  test('a service of one day has a finite progress', () => {
    const missionary = buildMissionary({ startDate: '2026-01-01', endDate: '2026-01-01' });
    expect(getServiceStatus(missionary, '2026-01-01').progress).toBe(1);
  });

  test('without an end date there is no progress and no return', () => {
    const missionary = buildMissionary({ ...DATES, endDate: null });
    expect(getServiceStatus(missionary, '2027-10-01')).toEqual({
      label: '3 years out',
      isSoon: false,
      progress: null,
    });
  });
});

describe('formatServiceDates', () => {
  test('shows both dates', () => {
    expect(formatServiceDates(buildMissionary(DATES), 'shortMonthYear')).toBe('Sep 2024 – Mar 2026');
  });

  test('shows the start alone without an end date', () => {
    expect(formatServiceDates(buildMissionary({ ...DATES, endDate: null }), 'monthDayYear')).toBe(
      'From September 18, 2024',
    );
  });
});
