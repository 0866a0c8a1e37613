import type { ItemType } from './itemTypes';
import { createItem } from './programContent';
import type { WorkingItem } from './programSchemas';
import { getSlotKind } from './slots';

const CARRIED_OVER_FIELDS = ['text', 'hymnNumber', 'hymnTitle'];

/** Setting the hymn or the text confirms an item that was marked "From last time". */
export function updateItem(
  items: readonly WorkingItem[],
  itemId: string,
  changes: Partial<WorkingItem>,
): WorkingItem[] {
  const confirmsItem = CARRIED_OVER_FIELDS.some((field) => field in changes);
  return items.map((item) =>
    item.id === itemId ? { ...item, carriedOver: item.carriedOver && !confirmsItem, ...changes } : item,
  );
}

export function insertItem(items: readonly WorkingItem[], index: number, item: WorkingItem): WorkingItem[] {
  return [...items.slice(0, index), item, ...items.slice(index)];
}

export function removeItem(items: readonly WorkingItem[], itemId: string): WorkingItem[] {
  return items.filter((item) => item.id !== itemId);
}

export function moveItem(items: readonly WorkingItem[], item: WorkingItem, toIndex: number): WorkingItem[] {
  return insertItem(removeItem(items, item.id), toIndex, item);
}

/** The usual order of a meeting. Types with the same rank are interleaved. */
const RANK_BY_TYPE: Record<ItemType, number> = {
  openingHymn: 0,
  invocation: 1,
  business: 2,
  sacramentHymn: 3,
  sacrament: 4,
  speaker: 5,
  restHymn: 5,
  musicalNumber: 5,
  note: 5,
  closingHymn: 6,
  benediction: 7,
};

/** The index at which an item of `type` usually goes. Notes can be anywhere, so they never mark a boundary. */
export function findInsertionIndex(items: readonly WorkingItem[], type: ItemType): number {
  const index = items.findIndex(
    (item) => item.type !== 'note' && RANK_BY_TYPE[item.type] > RANK_BY_TYPE[type],
  );
  return index === -1 ? items.length : index;
}

/** Turns a rest hymn into an empty musical number, or the reverse. The private note is kept. */
export function swapIntermediateMusic({ id, type, privateNote }: WorkingItem): WorkingItem {
  return createItem(id, type === 'restHymn' ? 'musicalNumber' : 'restHymn', { privateNote });
}

/** Drops the fields that `type` has no input for, which could otherwise be neither seen nor cleared. */
export function changeItemType(item: WorkingItem, type: ItemType): WorkingItem {
  const { id, text, privateNote, hymnNumber, hymnTitle, personId, personName, carriedOver } = item;
  const slotKind = getSlotKind(type);
  return createItem(id, type, {
    text,
    privateNote,
    carriedOver: carriedOver && (text !== '' || slotKind === 'hymn'),
    ...(slotKind === 'hymn' && { hymnNumber, hymnTitle }),
    ...((slotKind === 'person' || type === 'note') && { personId, personName }),
  });
}
