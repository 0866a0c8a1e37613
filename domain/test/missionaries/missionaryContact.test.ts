import { describe, expect, test } from 'vitest';
import { getCallableNumber } from '../../src/missionaries/missionaryContact';
import { redactIfReturned } from '../../src/missionaries/returnedMissionary';
import { buildMissionary } from './buildMissionary';

describe('redactIfReturned', () => {
  const missionary = buildMissionary({ endDate: '2026-03-18' });

  test('keeps the details on the last day of service', () => {
    expect(redactIfReturned(missionary, '2026-03-18')).toEqual(missionary);
  });

  test('removes the contact details and the note on the day after', () => {
    expect(redactIfReturned(missionary, '2026-03-19')).toEqual({
      ...missionary,
      writeNote: '',
      email: null,
      mailingAddress: null,
      phone: null,
    });
  });

  test('keeps cameHome on the end date, when it alone marks the return', () => {
    expect(redactIfReturned({ ...missionary, cameHome: true }, '2026-03-18').cameHome).toBe(true);
  });

  test('clears cameHome after the end date', () => {
    expect(redactIfReturned({ ...missionary, cameHome: true }, '2026-03-19').cameHome).toBe(false);
  });

  test('keeps the details without an end date', () => {
    const openEnded = buildMissionary({ endDate: null });
    expect(redactIfReturned(openEnded, '2999-01-01')).toEqual(openEnded);
  });
});

describe('getCallableNumber', () => {
  test('is the normalized number of a missionary serving here', () => {
    expect(getCallableNumber(buildMissionary({ kind: 'servingHere', phone: '801-555-0142' }))).toBe(
      '8015550142',
    );
  });

  test('is null for a missionary who is away', () => {
    expect(getCallableNumber(buildMissionary({ kind: 'fullTime', phone: '801-555-0142' }))).toBeNull();
  });
});
