import { LIMITS } from '../limits';
import { normalizeForSearch, searchByText } from '../text/search';
import { HYMNS, isNewHymn, isSacramentHymn } from './hymnCatalog';
import { HYMN_NUMBER_MESSAGE } from './hymnLink';

export type HymnFilter = 'sacrament' | 'all' | 'new';

export interface HymnChoice {
  hymnNumber: number | null;
  hymnTitle: string | null;
}

export interface HymnOption extends HymnChoice {
  /** True for the query itself, offered as typed. */
  isCustom: boolean;
}

export interface HymnSearchResult {
  options: HymnOption[];
  error?: string;
}

/** Titles use both "O" and "Oh", and readers outside the US type "Saviour". */
function normalizeTitle(title: string): string {
  return normalizeForSearch(title)
    .replace(/\boh\b/g, 'o')
    .replace(/saviour/g, 'savior');
}

const CATALOG_OPTIONS = HYMNS.map(({ number, title }) => ({
  hymnNumber: number,
  hymnTitle: title,
  isCustom: false,
  searchText: normalizeTitle(title),
}));

const PREDICATE_BY_FILTER: Record<HymnFilter, (hymnNumber: number) => boolean> = {
  sacrament: isSacramentHymn,
  new: isNewHymn,
  all: () => true,
};

const SONGBOOK_QUERY = /^(?:c\.?s\.?|children['’]?s songbook),?\s*(?:#|p\.?)?\s*(\d+[a-z]?)\b(.*)$/i;
const NUMBER_QUERY = /^(?:hymn\s*)?(?:#|no\.?)?\s*(-?\d+(?:\.\d)?\w*)[\s.,:;)–—-]*(.*)$/i;
const TITLE_THEN_NUMBER_QUERY = /^(\D+?)[\s,(#–—-]+(\d+)\)?$/;

function searchByNumber(numberText: string, words: string): HymnSearchResult {
  const hymnNumber = /^\d+$/.test(numberText) ? Number(numberText) : 0;
  if (hymnNumber < 1 || hymnNumber > LIMITS.hymnNumber) return { options: [], error: HYMN_NUMBER_MESSAGE };

  const exactMatches = CATALOG_OPTIONS.filter((option) => option.hymnNumber === hymnNumber);
  const prefixMatches = CATALOG_OPTIONS.filter(
    (option) => option.hymnNumber > hymnNumber && String(option.hymnNumber).startsWith(String(hymnNumber)),
  );
  // Other words than the catalog's title suggest another language's hymnbook.
  const matchesCatalog = searchByText(exactMatches, normalizeTitle(words)).length > 0;
  const customOptions = matchesCatalog ? [] : [{ hymnNumber, hymnTitle: words || null, isCustom: true }];
  return { options: [...customOptions, ...exactMatches, ...(words ? [] : prefixMatches)] };
}

/** `text` may end in the hymn's number, as in "I Stand All Amazed (193)". */
function searchByTitle(candidates: typeof CATALOG_OPTIONS, text: string): HymnOption[] {
  const [, title = text, numberText] = TITLE_THEN_NUMBER_QUERY.exec(text) ?? [];
  const matches = searchByText(candidates, normalizeTitle(title));
  return numberText ? matches.filter(({ hymnNumber }) => hymnNumber === Number(numberText)) : matches;
}

/** With an empty `query`, `filter` limits the list. With words, it only puts its hymns first. */
export function searchHymns(query: string, filter: HymnFilter): HymnSearchResult {
  const text = query.normalize('NFKC').trim().replace(/\s+/g, ' ');
  const matchesFilter = ({ hymnNumber }: { hymnNumber: number }) => PREDICATE_BY_FILTER[filter](hymnNumber);
  if (normalizeForSearch(text) === '') return { options: CATALOG_OPTIONS.filter(matchesFilter) };
  if (text.length > LIMITS.nameLength)
    return { options: [], error: `Use at most ${LIMITS.nameLength} characters.` };

  // A Children's Songbook number stays in the title, so that it never links to the hymn with that number.
  const [, songNumber, songTitle] = SONGBOOK_QUERY.exec(text) ?? [];
  if (songNumber)
    return {
      options: [
        { hymnNumber: null, hymnTitle: `CS ${songNumber.toLowerCase()}${songTitle}`, isCustom: true },
      ],
    };

  const [, numberText, words = ''] = NUMBER_QUERY.exec(text.replace(/(\d),(\d{3})\b/, '$1$2')) ?? [];
  if (numberText) return searchByNumber(numberText, words);

  const candidates = [
    ...CATALOG_OPTIONS.filter(matchesFilter),
    ...CATALOG_OPTIONS.filter((option) => !matchesFilter(option)),
  ];
  return {
    options: [...searchByTitle(candidates, text), { hymnNumber: null, hymnTitle: text, isCustom: true }],
  };
}
