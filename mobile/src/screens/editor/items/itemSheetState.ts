import type { ProgramContent } from '@prelude/domain/programs/programSchemas';
import { listCarriedHymnSlots, listOpenSlots, type Slot } from '@prelude/domain/programs/slots';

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

/** An open `slot` starts a pass through the open slots, and a copied hymn through the copied hymns. Any other is changed alone. */
export function createSlotSheet(content: ProgramContent, slot: Slot): ItemSheetState {
  for (const slots of [listOpenSlots(content), listCarriedHymnSlots(content)]) {
    const index = slots.findIndex(({ part, itemId }) => part === slot.part && itemId === slot.itemId);
    if (index !== -1) return { type: 'picker', slots, index, nextSheet: null };
  }
  return createFillPass([slot]);
}
