import { QUICK_NOTES } from '@prelude/domain/programs/builtInTemplates';
import type { ProgramContent } from '@prelude/domain/programs/programSchemas';
import { describeSlotValue, PART_LABELS, type Slot } from '@prelude/domain/programs/slots';
import { useRef } from 'react';
import type { TextInput } from 'react-native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Sheet } from '../../../components/overlays/Sheet';
import type { ContentEditorProps, ItemSheetState } from '../items/itemSheetState';
import { PickerSearch } from './PickerSearch';
import { useSlotPicker } from './useSlotPicker';

/** A quick note goes by its text, such as "Baby blessing". */
function getSlotTitle({ items }: ProgramContent, { part, itemId }: Slot): string {
  const noteText = items.find(({ id, type }) => id === itemId && type === 'note')?.text;
  return Object.values(QUICK_NOTES).find((text) => text === noteText) ?? PART_LABELS[part];
}

interface SlotPickerSheetProps extends ContentEditorProps {
  programId: string;
  pass: Extract<ItemSheetState, { type: 'picker' }>;
  slot: Slot;
}

/** One sheet and one search field serve the whole pass, so the keyboard stays open from slot to slot. */
export function SlotPickerSheet({
  programId,
  pass,
  slot,
  content,
  onChange,
  onOpenSheet,
}: SlotPickerSheetProps) {
  const searchField = useRef<TextInput>(null);
  // Performers are often several names, so they open as text that can be extended.
  const initialQuery = slot.part === 'musicalNumber' ? describeSlotValue(content, slot) : '';
  const { slots, index, nextSheet } = pass;
  const { itemId } = slot;

  function advancePass(): void {
    if (index + 1 === slots.length) return onOpenSheet(nextSheet);
    onOpenSheet({ ...pass, index: index + 1 });
    searchField.current?.focus();
  }

  const buildPicker = useSlotPicker({ programId, content, onChange, slot, onChosen: advancePass });

  return (
    <Sheet
      hasList
      title={getSlotTitle(content, slot)}
      subtitle={slots.length > 1 ? `${index + 1} of ${slots.length} to fill` : undefined}
      action={slots.length > 1 && <Button label="Skip" onPress={advancePass} />}
      onClose={() => onOpenSheet(nextSheet)}
    >
      <PickerSearch
        buildPicker={buildPicker}
        initialQuery={initialQuery}
        resetKey={`${slot.part} ${itemId}`}
        fieldRef={searchField}
        action={
          itemId !== undefined &&
          nextSheet === null && (
            <IconButton
              label="Edit, move or remove this item"
              icon="ellipsis-horizontal"
              onPress={() => onOpenSheet({ type: 'item', itemId })}
            />
          )
        }
      />
    </Sheet>
  );
}
