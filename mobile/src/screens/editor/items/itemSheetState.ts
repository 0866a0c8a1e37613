import type { ProgramContent } from '@prelude/domain/programs/programSchemas';
import { listOpenSlots, type Slot } from '@prelude/domain/programs/slots';

/** The sheet that is open over the item list, if any. */
export type ItemSheetState =
  | { type: 'add' }
  | { type: 'item'; itemId: string }
  | { type: 'picker'; slots: Slot[]; index: number; nextSheet: ItemSheetState }
  | null;

export interface ContentEditorProps {
  content: ProgramContent;
  onChange: (computeContent: (content: ProgramContent) => ProgramContent) => void;
  onOpenSheet: (sheet: ItemSheetState) => void;
  /** A template has no people and no private notes. */
  isTemplate?: boolean;
}

/** Steps through `slots`, then opens `nextSheet`. */
export function createFillPass(slots: Slot[], nextSheet: ItemSheetState = null): ItemSheetState {
  return slots.length > 0 ? { type: 'picker', slots, index: 0, nextSheet } : nextSheet;
}

/** An open `slot` starts a pass through it and the open slots after it. A filled one is changed alone. */
export function createSlotSheet(content: ProgramContent, slot: Slot): ItemSheetState {
  const openSlots = listOpenSlots(content);
  const index = openSlots.findIndex(({ part, itemId }) => part === slot.part && itemId === slot.itemId);
  return index === -1 ? createFillPass([slot]) : { type: 'picker', slots: openSlots, index, nextSheet: null };
}
