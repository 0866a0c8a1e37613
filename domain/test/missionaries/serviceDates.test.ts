import { describe, expect, test } from 'vitest';
import { missionaryContentSchema } from '../../src/missionaries/missionarySchemas';
import { hasReturned } from '../../src/missionaries/returnedMissionary';
import { computeEndDate, markCameHome } from '../../src/missionaries/serviceDates';
import { buildMissionary } from './buildMissionary';

describe('computeEndDate', () => {
  test.each([
    ['2025-08-31', 18, '2027-02-28'],
    ['2026-08-31', 18, '2028-02-29'],
    ['2025-08-31', 24, '2027-08-31'],
    ['2024-02-29', 24, '2026-02-28'],
  ])('%s plus %i months is %s', (startDate, monthCount, expected) => {
    expect(computeEndDate(startDate, monthCount)).toBe(expected);
  });
});

describe('markCameHome', () => {
  const missionary = buildMissionary({ startDate: '2024-09-18', endDate: '2026-03-18' });

  test('takes effect on the same day', () => {
    expect(hasReturned({ ...missionary, ...markCameHome(missionary, '2025-01-10') }, '2025-01-10')).toBe(
      true,
    );
  });

  test('overwrites the planned end date', () => {
    expect(markCameHome(missionary, '2025-01-10')).toMatchObject({
      startDate: '2024-09-18',
      endDate: '2025-01-10',
    });
  });

  test('leaves a valid record before the start date', () => {
    const content = { ...missionary, ...markCameHome(missionary, '2024-09-01') };
    expect(missionaryContentSchema.safeParse(content).success).toBe(true);
  });
});
