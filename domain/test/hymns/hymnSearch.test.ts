import { describe, expect, it } from 'vitest';
import { HYMNS, isSacramentHymn } from '../../src/hymns/hymnCatalog';
import { searchHymns, type HymnFilter } from '../../src/hymns/hymnSearch';

function findTopMatch(query: string, filter: HymnFilter = 'all') {
  return searchHymns(query, filter).options[0];
}

describe('searchHymns', () => {
  it.each([
    ['193', 193],
    ['#193 I Stand', 193],
    ['Hymn 193 - I Stand All Amazed', 193],
    ['I Stand All Amazed (193)', 193],
    ['１９３', 193],
    ['185.', 185],
    ['185.Reverently', 185],
    ['come come ye', 30],
    ["'tis sweet", 176],
    ['oh my father', 292],
    ['in humility our saviour', 172],
    ['1001', 1001],
    ['1,001', 1001],
    ['1201', 1201],
  ])('finds %j as hymn %i, with its title', (query, hymnNumber) => {
    const hymnTitle = HYMNS.find(({ number }) => number === hymnNumber)?.title;
    expect(findTopMatch(query)).toMatchObject({ hymnNumber, hymnTitle, isCustom: false });
  });

  it('finds every hymn by its own title', () => {
    expect(
      HYMNS.filter(({ title }) => findTopMatch(title)?.hymnTitle !== title || findTopMatch(title)?.isCustom),
    ).toEqual([]);
  });

  it.each([
    ['9999', 9999, null],
    ['1300 A New Song', 1300, 'A New Song'],
    ['118 Asombro me da', 118, 'Asombro me da'],
    ['Our Ward Song', null, 'Our Ward Song'],
    ['CS 2', null, 'CS 2'],
    ['cs 73A', null, 'CS 73a'],
    ['Children’s Songbook, p. 2 I Am a Child of God', null, 'CS 2 I Am a Child of God'],
  ])('allows %j as typed', (query, hymnNumber, hymnTitle) => {
    expect(findTopMatch(query)).toEqual({ hymnNumber, hymnTitle, isCustom: true });
  });

  it.each(['0', '10000', '5a', '-3', '1.5'])('rejects %j with a message', (query) => {
    expect(searchHymns(query, 'all')).toEqual({
      options: [],
      error: 'A hymn number is a whole number from 1 to 9999.',
    });
  });

  it('lists only the 30 sacrament hymns until something is typed', () => {
    const { options } = searchHymns('', 'sacrament');
    expect(options.map(({ hymnNumber }) => isSacramentHymn(hymnNumber ?? 0))).toEqual(Array(30).fill(true));
  });

  it('puts a sacrament hymn before an equal match in the sacrament slot', () => {
    expect(findTopMatch('jesus', 'sacrament')?.hymnNumber).toBe(181);
  });

  it('still finds other hymns in the sacrament slot', () => {
    expect(findTopMatch('come come ye', 'sacrament')?.hymnNumber).toBe(30);
  });
});
