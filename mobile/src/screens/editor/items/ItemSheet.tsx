import { LIMITS } from '@prelude/domain/limits';
import {
  changeItemType,
  insertItem,
  moveItem,
  removeItem,
  swapIntermediateMusic,
  updateItem,
} from '@prelude/domain/programs/itemEditing';
import { ITEM_TYPE_LABELS } from '@prelude/domain/programs/itemTypes';
import type { WorkingItem } from '@prelude/domain/programs/programSchemas';
import { toSlot } from '@prelude/domain/programs/slots';
import { Button, ButtonRow } from '../../../components/Button';
import { toOptions } from '../../../components/choice';
import { SelectField } from '../../../components/fields/SelectField';
import { Sheet } from '../../../components/overlays/Sheet';
import { showToast } from '../../../components/overlays/toasts';
import { Banner } from '../../../components/states/Banner';
import { useAdapters } from '../../../hooks/useServices';
import { ItemFields } from './ItemFields';
import { createFillPass, type ContentEditorProps } from './itemSheetState';

const TYPE_OPTIONS = toOptions(ITEM_TYPE_LABELS);

export function ItemSheet({
  item,
  content,
  onChange,
  onOpenSheet,
  isTemplate = false,
}: ContentEditorProps & { item: WorkingItem }) {
  const { createId } = useAdapters();
  const index = content.items.indexOf(item);
  const itemCount = content.items.length;
  const typeLabel = ITEM_TYPE_LABELS[item.type];

  const closeSheet = () => onOpenSheet(null);
  const changeItems = (computeItems: (items: WorkingItem[]) => WorkingItem[]) =>
    onChange((current) => ({ ...current, items: computeItems(current.items) }));
  const changeItem = (changes: Partial<WorkingItem>) =>
    changeItems((items) => updateItem(items, item.id, changes));
  const moveToIndex = (toIndex: number) => changeItems((items) => moveItem(items, item, toIndex));
  const openPicker = () => onOpenSheet(createFillPass([toSlot(item)], { type: 'item', itemId: item.id }));

  /** Undo puts this render's `item` back at its index. */
  function offerUndo(title: string): void {
    showToast({ title, action: { label: 'Undo', onPress: () => moveToIndex(index) } });
  }

  function duplicateItem(): void {
    changeItems((items) => insertItem(items, index + 1, { ...item, id: createId() }));
    closeSheet();
  }

  function deleteItem(): void {
    changeItems((items) => removeItem(items, item.id));
    closeSheet();
    offerUndo(`${typeLabel} removed`);
  }

  function swapMusic(): void {
    changeItem(swapIntermediateMusic(item));
    offerUndo(`${typeLabel} swapped`);
  }

  return (
    <Sheet
      title={typeLabel}
      subtitle={`Item ${index + 1} of ${itemCount}`}
      onClose={closeSheet}
      footer={
        <ButtonRow>
          <Button label="Remove" icon="trash-outline" variant="danger" onPress={deleteItem} />
          <Button label="Done" variant="primary" onPress={closeSheet} />
        </ButtonRow>
      }
    >
      {item.carriedOver && (
        <Banner
          tone="warning"
          icon="copy-outline"
          title="From last time"
          message="Change it, or confirm that it’s right for this week too."
        >
          <ButtonRow>
            <Button
              label="Clear it"
              onPress={() => changeItem({ text: '', hymnNumber: null, hymnTitle: null })}
            />
            <Button label="Keep it" onPress={() => changeItem({ carriedOver: false })} />
          </ButtonRow>
        </Banner>
      )}
      <ItemFields item={item} isTemplate={isTemplate} onChange={changeItem} onOpenPicker={openPicker} />
      <SelectField
        label="Item type"
        options={TYPE_OPTIONS}
        value={item.type}
        onChange={(type) => changeItem(changeItemType(item, type))}
      />
      {item.type === 'restHymn' && (
        <Button label="Swap for a musical number" icon="swap-horizontal-outline" onPress={swapMusic} />
      )}
      {item.type === 'musicalNumber' && (
        <Button label="Swap for a rest hymn" icon="swap-horizontal-outline" onPress={swapMusic} />
      )}
      <ButtonRow>
        <Button
          label="Move up"
          icon="arrow-up"
          isDisabled={index === 0}
          onPress={() => moveToIndex(index - 1)}
        />
        <Button
          label="Move down"
          icon="arrow-down"
          isDisabled={index === itemCount - 1}
          onPress={() => moveToIndex(index + 1)}
        />
        <Button
          label="Duplicate"
          icon="copy-outline"
          isDisabled={itemCount >= LIMITS.itemsPerProgram}
          onPress={duplicateItem}
        />
      </ButtonRow>
    </Sheet>
  );
}
