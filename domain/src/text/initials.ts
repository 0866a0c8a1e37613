const TITLE_OR_SUFFIX = /^(elders?|sisters?|brother|bishop|president|hermana|and|&|jr\.?|sr\.?|ii|iii|iv)$/i;

/** The first letters of the first and last name, without titles: "Sister Mia Kim" becomes "MK". */
export function getInitials(name: string): string {
  const words = name.split(/[\s,]+/).filter(Boolean);
  const nameWords = words.filter((word) => !TITLE_OR_SUFFIX.test(word));
  const [firstWord = '', ...otherWords] = nameWords.length > 0 ? nameWords : words;
  return [firstWord, otherWords.at(-1) ?? '']
    .map((word) => Array.from(word.replace(/^['’‘ʻ"“(]+/, ''))[0] ?? '')
    .join('')
    .toUpperCase();
}
