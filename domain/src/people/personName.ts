const SUFFIX = /^(jr|sr|ii|iii|iv)\.?$/i;
const NOT_IN_A_NAME = /[\d@<>=:;|/\\{}]/;
// Any letter: ASCII, Latin-1 and the scripts after it, except the general punctuation and symbol blocks.
const LETTER = /[a-z\u00c0-\u1fff\u3040-\ud7ff]/i;

export function isPlausibleName(text: string): boolean {
  return text.length > 1 && LETTER.test(text) && !NOT_IN_A_NAME.test(text);
}

/**
 * "Tanner, Joy" becomes "Joy Tanner", and "Will Harker, Jr." stays as it is.
 * Three or more full names between commas are separate people. Returns null if the commas fit none of these.
 */
export function parseNameCell(cell: string): string[] | null {
  const segments = cell
    .split(',')
    .map((segment) => segment.trim())
    .filter(Boolean);
  const suffixes = segments.filter((segment) => SUFFIX.test(segment));
  const nameSegments = segments.filter((segment) => !SUFFIX.test(segment));

  if (nameSegments.length <= 2) return [[nameSegments.reverse().join(' '), ...suffixes].join(', ')];
  return segments.every((segment) => segment.includes(' ')) ? segments : null;
}
