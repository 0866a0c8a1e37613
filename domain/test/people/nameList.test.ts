import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { parseNameList } from '../../src/people/nameList';
import { flagRepeatedNames } from '../../src/people/repeatedNames';

function readFixture(fileName: string): string {
  return readFileSync(new URL(`fixtures/${fileName}`, import.meta.url), 'utf8');
}

describe('parseNameList', () => {
  it.each(['typed.txt', 'table-paste.txt', 'sheet.csv'])('reads %s', (fileName) => {
    const names = JSON.parse(readFixture(fileName.replace(/\.\w+$/, '.expected.json')));
    expect(parseNameList(readFixture(fileName))).toEqual({ names });
  });

  it.each([
    ['Windows line endings and a byte order mark', '\ufeffJoy Tanner\r\nMark Olsen\r\n'],
    ['the line separator of a notes app', 'Joy Tanner\u2028Mark Olsen'],
    ['bullets', '•\tJoy Tanner\n•\tMark Olsen'],
    ['numbered lines with last names first', '1. Tanner, Joy\n2) Olsen, Mark'],
    ['trailing commas', 'Joy Tanner,\nMark Olsen'],
    ['a directory’s section letters', 'T\nTanner, Joy\nO\nOlsen, Mark'],
    [
      'a title, a repeated heading and a total',
      'Ward list\nName\tAge\nJoy Tanner\t40\nName\tAge\nMark Olsen\t9\nTotal\t2',
    ],
    ['split name columns', 'Last name;First name;Phone\nTanner;Joy;555\nOlsen;Mark;556'],
    ['first names under "Name"', 'Name,Surname\nJoy,Tanner\nMark,Olsen'],
    ['whole names beside a family name', 'Family name\tName\nTanner\tTanner, Joy\nOlsen\tMark Olsen'],
    ['a status column that says "Member"', 'Name\tStatus\nJoy Tanner\tMember\nMark Olsen\tVisitor'],
    ['callings before the names, without headings', 'Primary Teacher\tTanner, Joy\nWard Clerk\tOlsen, Mark'],
    ['phone numbers after commas', 'Joy Tanner, 801-555-0101\nMark Olsen, 801-555-0102'],
  ])('reads %s', (_description, text) => {
    expect(parseNameList(text)).toEqual({ names: ['Joy Tanner', 'Mark Olsen'] });
  });

  it.each([
    ['Tanner, Mark & Joy', ['Mark Tanner', 'Joy Tanner']],
    ['Mark and Joy Tanner', ['Mark Tanner', 'Joy Tanner']],
    ['Joy Tanner, Mark Olsen, and Ruth Kim', ['Joy Tanner', 'Mark Olsen', 'Ruth Kim']],
    [
      'Harker, Will, Jr.\nHarker, Will Jr.\nWill Harker III',
      ['Will Harker, Jr.', 'Will Harker, Jr.', 'Will Harker III'],
    ],
    ['"Bud" Tanner\nRuth Kim', ['"Bud" Tanner', 'Ruth Kim']],
    ['Van Orrel, Mary Ann\nKim, Ruth', ['Mary Ann Van Orrel', 'Ruth Kim']],
    ['Name\nVan Orrel, Mary Ann', ['Mary Ann Van Orrel']],
    ['Count, Ruth', ['Ruth Count']],
  ])('reads %j', (text, names) => {
    expect(parseNameList(text)).toEqual({ names });
  });

  it.each([
    ['', 'There are no names here'],
    ['Name\tAge', 'There are no names here'],
    ['Joy Tanner\njoy@example.com', 'Line 2, “joy@example.com”, doesn’t look like one name'],
    ['Joy Tanner - Primary', 'doesn’t look like one name'],
    ['Joy Tanner, Mark Olsen', 'could be one name or two'],
    ['Joy Tanner; Mark Olsen; Ruth Kim', 'Put one name on each line'],
    ['Joy\tTanner\tPrimary Teacher\nMark\tOlsen\tWard Clerk', 'can’t tell which columns'],
    ['Primary Teacher\tJoy Tanner\nWard Clerk\tMark Olsen', 'can’t tell which columns'],
    ['Name,Age\nTanner, Joy,40', 'Line 2 has more columns than the heading'],
    ['Ana L\uFFFDpez', 'unreadable'],
    ['a'.repeat(201), 'longer than 200 characters'],
  ])('says why it rejects input %#', (text, message) => {
    expect(parseNameList(text).error).toContain(message);
  });
});

describe('flagRepeatedNames', () => {
  it('flags a name on the ward list, whatever its accents and case', () => {
    expect(flagRepeatedNames(['ana lopez'], [{ name: 'Ana López' }])).toMatchObject([
      { repeat: 'onWardList' },
    ]);
  });

  it('flags only the later occurrence within a paste', () => {
    expect(flagRepeatedNames(['Ruth Kim', 'Ruth Kim'], []).map(({ repeat }) => repeat)).toEqual([
      null,
      'inPaste',
    ]);
  });
});
