import { describe, expect, it } from 'vitest';
import { describeHymnUsage, sortByLastUse } from '../../src/hymns/hymnUsage';
import { buildHistory, EDITED_DATE } from '../programs/usageFixtures';

describe('describeHymnUsage', () => {
  it.each([
    ['nine weeks before the program', '2026-11-15', 'Last sung 8 weeks ago', null],
    ['eight weeks before the program', '2026-11-22', 'Last sung 7 weeks ago', 'Sung Nov 22'],
    ['on the edited program', EDITED_DATE, 'Not sung yet', 'On this program'],
    ['planned ahead', '2027-04-11', 'Not sung yet', 'Planned Apr 11'],
  ])('describes a use %s', (_description, date, summary, flag) => {
    expect(describeHymnUsage(2, buildHistory({ [date]: { hymnNumbers: [2] } }))).toEqual({ summary, flag });
  });
});

describe('sortByLastUse', () => {
  it('puts hymns never sung first, and orders the rest by their latest use', () => {
    const history = buildHistory({
      '2026-01-04': { hymnNumbers: [169, 170] },
      '2027-01-10': { hymnNumbers: [169] },
    });
    const hymns = [169, 170, 171].map((hymnNumber) => ({ hymnNumber }));
    expect(sortByLastUse(hymns, history).map(({ hymnNumber }) => hymnNumber)).toEqual([171, 170, 169]);
  });
});
