import type { ProgramContent, WorkingItem } from '@prelude/domain/programs/programSchemas';
import { describeSlotValue, listCarriedHymnSlots, type Slot } from '@prelude/domain/programs/slots';
import type { PickerOption } from './pickerModel';

/** The rows that act on the value already in `slot`: Keep for a copied hymn, and Remove for an officer, which has no item sheet. */
export function buildFilledSlotOptions(
  content: ProgramContent,
  slot: Slot,
  fillSlot: (changes: Partial<WorkingItem>) => void,
): PickerOption[] {
  const valueText = describeSlotValue(content, slot);
  const keepOption: PickerOption = {
    title: `Keep ${valueText}`,
    icon: 'checkmark-circle-outline',
    getNote: () => ({ summary: 'From last time', flag: null }),
    choose: () => fillSlot({ carriedOver: false }),
  };
  const removeOption: PickerOption = {
    title: `Remove ${valueText}`,
    icon: 'close-circle-outline',
    getNote: () => ({ summary: 'Leave this empty', flag: null }),
    choose: () => fillSlot({ personName: null }),
  };

  if (slot.itemId === undefined) return valueText === '' ? [] : [removeOption];
  return listCarriedHymnSlots(content).some(({ itemId }) => itemId === slot.itemId) ? [keepOption] : [];
}
