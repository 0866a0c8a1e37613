import { describe, expect, it } from 'vitest';
import { html } from '../../src/text/html';
import { getInitials } from '../../src/text/initials';
import { normalizeForSearch, searchByText } from '../../src/text/search';

function searchNames(names: string[], query: string): string[] {
  const candidates = names.map((name) => ({ name, searchText: normalizeForSearch(name) }));
  return searchByText(candidates, query).map(({ name }) => name);
}

describe('searchByText', () => {
  it.each([
    ['Inés Quiñones', 'INES QUIN'],
    ['Declan O’Harrow', "o'harrow"],
    ['Sione ʻAlamoti', 'alamoti'],
    ['Søren Đặng', 'soren dang'],
    ['Joy Tanner', 'Tanner, Joy'],
  ])('finds %s by %j', (name, query) => {
    expect(searchNames(['Ruth Kim', name], query)).toEqual([name]);
  });

  it('ranks the start of the text, then of a word, then any other match', () => {
    expect(searchNames(['Joanna Kim', 'Mary Ann Pike', 'Ann Lee'], 'ann')).toEqual([
      'Ann Lee',
      'Mary Ann Pike',
      'Joanna Kim',
    ]);
  });
});

describe('getInitials', () => {
  it.each([
    ['Sister Mia Kim', 'MK'],
    ['Will Harker, Jr.', 'WH'],
    ['Sione ʻAlamoti', 'SA'],
    ['Bishop', 'B'],
  ])('shortens %s to %s', (name, initials) => {
    expect(getInitials(name)).toBe(initials);
  });
});

describe('html', () => {
  it('escapes text once, also in a nested template', () => {
    const nestedHtml = html`<i>${'<"A" & B>'}</i>`;
    expect(String(html`<b>${nestedHtml}</b>`)).toBe('<b><i>&lt;&quot;A&quot; &amp; B&gt;</i></b>');
  });
});
