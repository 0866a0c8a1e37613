const SUFFIX = /^(jr|sr|ii|iii|iv)\.?$/i;
const SUFFIX_BEFORE_COMMA_OR_END = /([^,]) ((?:jr|sr|ii|iii|iv)\.?)(?=,|$)/i;
const NOT_IN_A_NAME = /[\d@<>=:;|/\\{}]| [-–—] /;
// Any letter: ASCII, Latin-1 and the scripts after it, except the general punctuation and symbol blocks.
const LETTER = /[a-z\u00c0-\u1fff\u3040-\ud7ff]/i;
const CONJUNCTION = / (?:&|and) /;

export function isPlausibleName(text: string): boolean {
  return text.length > 1 && LETTER.test(text) && !NOT_IN_A_NAME.test(text);
}

export function hasSeveralWords(text: string): boolean {
  return /[ ,]/.test(text);
}

function splitSegments(cell: string): { nameSegments: string[]; suffixes: string[] } {
  const text = cell.includes(',') ? cell.replace(SUFFIX_BEFORE_COMMA_OR_END, '$1, $2') : cell;
  const segments = text
    .split(/,(?: and | & )?/)
    .map((segment) => segment.trim())
    .filter(Boolean);
  return {
    nameSegments: segments.filter((segment) => !SUFFIX.test(segment)),
    suffixes: segments.filter((segment) => SUFFIX.test(segment)),
  };
}

/** "Tanner, Joy" is `lastFirst`. "Van Orrel, Mary Ann" is `ambiguous`, since it has the form of "Joy Tanner, Mark Olsen". */
export function classifyComma(cell: string): 'lastFirst' | 'ambiguous' | null {
  const { nameSegments } = splitSegments(cell);
  if (nameSegments.length !== 2) return null;
  return nameSegments.every(hasSeveralWords) ? 'ambiguous' : 'lastFirst';
}

/** "Mark and Joy Tanner" is two people who share the last word. */
function splitCouple(text: string): string[] {
  const names = text.split(CONJUNCTION);
  const [, lastName] = / (\S+)$/.exec(names.at(-1) ?? '') ?? [];
  return names.map((name) => (lastName && !hasSeveralWords(name) ? `${name} ${lastName}` : name));
}

/**
 * "Tanner, Joy" becomes "Joy Tanner", and "Will Harker, Jr." stays as it is. A household ("Tanner, Mark & Joy") and
 * three or more full names between commas are separate people. Returns null if the commas fit none of these.
 */
export function parseNameCell(cell: string): string[] | null {
  const { nameSegments, suffixes } = splitSegments(cell);
  const [firstSegment = '', givenNames] = nameSegments;
  if (nameSegments.length > 2)
    return suffixes.length === 0 && nameSegments.every(hasSeveralWords)
      ? nameSegments.flatMap(splitCouple)
      : null;

  const names = givenNames
    ? givenNames.split(CONJUNCTION).map((givenName) => `${givenName} ${firstSegment}`)
    : splitCouple(firstSegment);
  return names.map((name, index) => (index === 0 ? [name, ...suffixes].filter(Boolean).join(', ') : name));
}
