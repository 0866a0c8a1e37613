import { formatCount, joinDetails, joinWithAnd } from '../text/wording';
import { isHymnType, isPrayerType, ITEM_TYPE_LABELS, type ItemType } from './itemTypes';
import { OFFICER_LABELS, type OfficerField } from './officers';
import type { ProgramContent, ProgramItem, WorkingItem } from './programSchemas';

/** A position in a program that holds one hymn or one person. */
export type Slot = { part: OfficerField; itemId?: undefined } | { part: ItemType; itemId: string };

export const PART_LABELS: Record<Slot['part'], string> = { ...OFFICER_LABELS, ...ITEM_TYPE_LABELS };

const REQUIRED_OFFICERS = ['presiding', 'conducting'] as const;

export function getSlotKind(type: ItemType): 'hymn' | 'person' | null {
  if (isHymnType(type)) return 'hymn';
  return isPrayerType(type) || type === 'speaker' || type === 'musicalNumber' ? 'person' : null;
}

export function isOpenItem(item: ProgramItem): boolean {
  const slotKind = getSlotKind(item.type);
  if (slotKind === 'hymn') return item.hymnNumber === null && !item.hymnTitle;
  return slotKind === 'person' && !item.personName;
}

export function isCarriedHymn(item: WorkingItem): boolean {
  return item.carriedOver && isHymnType(item.type) && !isOpenItem(item);
}

export function toSlot({ type, id }: WorkingItem): Slot {
  return { part: type, itemId: id };
}

/** In program order. The organist and music leader are optional, so they are never open. */
export function listOpenSlots(content: ProgramContent): Slot[] {
  if (content.noMeeting) return [];
  return [
    ...REQUIRED_OFFICERS.filter((field) => content[field] === '').map((field) => ({ part: field })),
    ...content.items.filter(isOpenItem).map(toSlot),
  ];
}

/** The hymns that are still marked "From last time", in program order. */
export function listCarriedHymnSlots({ items }: ProgramContent): Slot[] {
  return items.filter(isCarriedHymn).map(toSlot);
}

/** The name or hymn that `slot` holds; empty if it holds none. */
export function describeSlotValue(content: ProgramContent, slot: Slot): string {
  if (slot.itemId === undefined) return content[slot.part];
  const item = content.items.find(({ id }) => id === slot.itemId);
  return joinDetails(
    isHymnType(slot.part) ? [item?.hymnNumber?.toString(), item?.hymnTitle] : [item?.personName],
  );
}

/** The share of slots that are filled, from 0 to 1. */
export function getFillProgress(content: ProgramContent): number {
  if (content.items.length === 0) return 0;
  const slotCount = REQUIRED_OFFICERS.length + content.items.filter((item) => getSlotKind(item.type)).length;
  return 1 - listOpenSlots(content).length / slotCount;
}

/** "a sacrament hymn and 2 speakers". */
export function describeSlots(slots: readonly Slot[]): string {
  const groups = new Map<string, Slot[]>();
  for (const slot of slots) {
    const noun = getGroupNoun(slot);
    groups.set(noun, [...(groups.get(noun) ?? []), slot]);
  }
  return joinWithAnd(
    [...groups].flatMap(([noun, group]) =>
      group.length > 1 ? formatCount(group.length, noun) : group.map(describeSlot),
    ),
  );
}

function getGroupNoun(slot: Slot): string {
  if (isHymnType(slot.part)) return 'hymn';
  if (isPrayerType(slot.part)) return 'prayer';
  return PART_LABELS[slot.part].toLowerCase();
}

function describeSlot(slot: Slot): string {
  const noun = PART_LABELS[slot.part].toLowerCase();
  if (slot.itemId === undefined) return `someone ${noun}`;
  return /^[aeiou]/.test(noun) ? `an ${noun}` : `a ${noun}`;
}
