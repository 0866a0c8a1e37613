import { SlotPickerSheet } from '../pickers/SlotPickerSheet';
import { AddItemSheet } from './AddItemSheet';
import { ItemSheet } from './ItemSheet';
import type { ContentEditorProps, ItemSheetState } from './itemSheetState';

export function ItemSheets({
  programId,
  sheet,
  ...editorProps
}: ContentEditorProps & { programId: string; sheet: ItemSheetState }) {
  switch (sheet?.type) {
    case 'add':
      return <AddItemSheet {...editorProps} />;
    case 'item': {
      const item = editorProps.content.items.find(({ id }) => id === sheet.itemId);
      return item && <ItemSheet {...editorProps} item={item} />;
    }
    case 'picker': {
      const slot = sheet.slots[sheet.index];
      return slot && <SlotPickerSheet {...editorProps} programId={programId} pass={sheet} slot={slot} />;
    }
    case undefined:
      return null;
  }
}
