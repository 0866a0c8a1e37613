import { expect, test } from 'vitest';
import { partitionMatches } from '../../src/text/search';

const JORDAN = { searchText: 'jordan christensen' };
const DANIEL = { searchText: 'daniel christensen' };

test('a match inside a word is separated from a match at its start', () => {
  expect(partitionMatches([JORDAN, DANIEL], 'Dan Christensen')).toEqual({
    wordStartMatches: [DANIEL],
    midWordMatches: [JORDAN],
  });
});

test('punctuation alone matches nothing', () => {
  expect(partitionMatches([JORDAN, DANIEL], '?')).toEqual({ wordStartMatches: [], midWordMatches: [] });
});

test('a blank query matches every candidate', () => {
  expect(partitionMatches([JORDAN, DANIEL], ' ').wordStartMatches).toEqual([JORDAN, DANIEL]);
});
