import { describe, expect, it } from 'vitest';
import { getHymnPageUrl } from '../../src/hymns/hymnCatalog';
import { buildHymnUrl } from '../../src/hymns/hymnLink';

describe('buildHymnUrl', () => {
  it.each([
    ['https://music.example/{n}', 5, 'https://music.example/5'],
    ['https://music.example/{n}', null, null],
    [null, 5, null],
  ])('maps pattern %j and number %j to %j', (pattern, hymnNumber, expectedUrl) => {
    expect(buildHymnUrl(pattern, hymnNumber)).toBe(expectedUrl);
  });
});

describe('getHymnPageUrl', () => {
  it('uses the slug of a known hymn', () => {
    expect(new URL(getHymnPageUrl(2)).pathname).toBe('/study/manual/hymns/the-spirit-of-god');
  });

  it('uses the book’s index for an unknown number', () => {
    expect(new URL(getHymnPageUrl(1999)).pathname).toBe('/study/music/hymns-for-home-and-church');
  });
});
