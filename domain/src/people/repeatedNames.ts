import { normalizeForSearch } from '../text/search';

export interface PastedName {
  /** Unique within the paste, and stable while other lines are edited. */
  key: string;
  name: string;
  repeat: 'onWardList' | 'inPaste' | null;
}

export function flagRepeatedNames(
  names: readonly string[],
  people: readonly { name: string }[],
): PastedName[] {
  const listedNames = new Set(people.map((person) => normalizeForSearch(person.name)));
  const countByName = new Map<string, number>();
  return names.map((name) => {
    const searchText = normalizeForSearch(name);
    const occurrence = (countByName.get(searchText) ?? 0) + 1;
    countByName.set(searchText, occurrence);
    const key = `${searchText} ${occurrence}`;
    if (listedNames.has(searchText)) return { key, name, repeat: 'onWardList' };
    return { key, name, repeat: occurrence > 1 ? 'inPaste' : null };
  });
}
