import hymnRows from './hymns.json' with { type: 'json' };

export interface Hymn {
  number: number;
  title: string;
  slug: string;
}

export const HYMNS: readonly Hymn[] = hymnRows;

const hymnByNumber = new Map(HYMNS.map((hymn) => [hymn.number, hymn]));

export function findHymn(hymnNumber: number): Hymn | undefined {
  return hymnByNumber.get(hymnNumber);
}

export function isSacramentHymn(hymnNumber: number): boolean {
  return (hymnNumber >= 169 && hymnNumber <= 196) || hymnNumber === 1007 || hymnNumber === 1008;
}

/** Numbers from 1001 belong to "Hymns—For Home and Church". */
export function isNewHymn(hymnNumber: number): boolean {
  return hymnNumber > 1000;
}

/** The Church's page for `hymnNumber`, or its book's index when the number is not in the catalog. */
export function getHymnPageUrl(hymnNumber: number): string {
  const bookPath = isNewHymn(hymnNumber) ? 'music/hymns-for-home-and-church' : 'manual/hymns';
  const hymn = findHymn(hymnNumber);
  const pagePath = hymn ? `${bookPath}/${hymn.slug}` : bookPath;
  return `https://www.churchofjesuschrist.org/study/${pagePath}?lang=eng`;
}
