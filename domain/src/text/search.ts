// These letters have no Unicode decomposition, so removing combining marks does not fold them.
const ASCII_BY_LETTER: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', ß: 'ss', æ: 'ae', œ: 'oe', ı: 'i' };

/** Lowercases `text`, removes accents and apostrophes, and replaces other punctuation with spaces. */
export function normalizeForSearch(text: string): string {
  return text
    .toLowerCase()
    .replace(/['’‘ʻʼ`´]/g, '')
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[øłđßæœı]/g, (letter) => ASCII_BY_LETTER[letter] ?? letter)
    .replace(/[\s!-/:-@[-_{-~¡¿–—“”]+/g, ' ')
    .trim();
}

function matchesWordStarts(searchText: string, words: readonly string[]): boolean {
  return words.every((word) => ` ${searchText}`.includes(` ${word}`));
}

/**
 * Returns the `candidates` whose `searchText` contains every word of `query`, best match first.
 * `searchText` must come from normalizeForSearch. Equal matches keep their input order.
 */
export function searchByText<Candidate extends { searchText: string }>(
  candidates: readonly Candidate[],
  query: string,
): Candidate[] {
  const phrase = normalizeForSearch(query);
  const words = phrase.split(' ');

  function rankMatch(searchText: string): number {
    if (searchText === phrase) return 0;
    if (searchText.startsWith(phrase)) return 1;
    if (searchText.includes(` ${phrase}`)) return 2;
    return matchesWordStarts(searchText, words) ? 3 : 4;
  }

  return candidates
    .filter(({ searchText }) => words.every((word) => searchText.includes(word)))
    .map((candidate) => ({ candidate, rank: rankMatch(candidate.searchText) }))
    .sort((left, right) => left.rank - right.rank)
    .map(({ candidate }) => candidate);
}

/**
 * Splits the result of searchByText by whether every word of `query` starts a word of the candidate.
 * A `query` of only punctuation matches nothing.
 */
export function partitionMatches<Candidate extends { searchText: string }>(
  candidates: readonly Candidate[],
  query: string,
): { wordStartMatches: Candidate[]; midWordMatches: Candidate[] } {
  const phrase = normalizeForSearch(query);
  const words = phrase.split(' ');
  const isOnlyPunctuation = phrase === '' && query.trim() !== '';
  const matches = isOnlyPunctuation ? [] : searchByText(candidates, query);
  const wordStartMatches: Candidate[] = [];
  const midWordMatches: Candidate[] = [];
  for (const match of matches) {
    if (matchesWordStarts(match.searchText, words)) wordStartMatches.push(match);
    else midWordMatches.push(match);
  }
  return { wordStartMatches, midWordMatches };
}
