import { LIMITS } from '@prelude/domain/limits';
import { QUICK_NOTES } from '@prelude/domain/programs/builtInTemplates';
import { findInsertionIndex, insertItem } from '@prelude/domain/programs/itemEditing';
import { ITEM_TYPE_LABELS, type ItemType } from '@prelude/domain/programs/itemTypes';
import { createItem } from '@prelude/domain/programs/programContent';
import { getSlotKind } from '@prelude/domain/programs/slots';
import { AppText } from '../../../components/AppText';
import { Button, ButtonRow } from '../../../components/Button';
import { Sheet } from '../../../components/overlays/Sheet';
import { Column } from '../../../components/Stack';
import { ErrorBanner } from '../../../components/states/Banner';
import { useAdapters } from '../../../hooks/useServices';
import { createFillPass, type ContentEditorProps, type ItemSheetState } from './itemSheetState';

interface ItemPreset {
  type: ItemType;
  text?: string;
  /** Inserts it where an item of this other type would go. */
  positionOf?: ItemType;
}

const PRESETS_BY_HEADING: Record<string, ItemPreset[]> = {
  'Speakers and prayers': [{ type: 'speaker' }, { type: 'invocation' }, { type: 'benediction' }],
  Music: [
    { type: 'musicalNumber' },
    { type: 'openingHymn' },
    { type: 'sacramentHymn' },
    { type: 'restHymn' },
    { type: 'closingHymn' },
  ],
  'Other parts': [{ type: 'business' }, { type: 'sacrament' }, { type: 'note' }],
  'Quick notes': [
    { type: 'note', text: QUICK_NOTES.blessing, positionOf: 'business' },
    { type: 'note', text: QUICK_NOTES.confirmation, positionOf: 'business' },
    { type: 'note', text: QUICK_NOTES.testimonies },
  ],
};

/** The sheet that asks for what a new item still lacks. */
function getFollowUpSheet({ type, text }: ItemPreset, itemId: string, isTemplate: boolean): ItemSheetState {
  const itemSheet: ItemSheetState = { type: 'item', itemId };
  if (type === 'note' && !text) return itemSheet;
  if (isTemplate || type === 'sacrament' || text === QUICK_NOTES.testimonies) return null;
  if (type === 'musicalNumber') return createFillPass([{ part: type, itemId }], itemSheet);
  return getSlotKind(type) || text ? createFillPass([{ part: type, itemId }]) : itemSheet;
}

export function AddItemSheet({ content, onChange, onOpenSheet, isTemplate = false }: ContentEditorProps) {
  const { createId } = useAdapters();
  const isFull = content.items.length >= LIMITS.itemsPerProgram;

  function addItem(preset: ItemPreset): void {
    const item = createItem(createId(), preset.type, { text: preset.text ?? '' });
    const index = findInsertionIndex(content.items, preset.positionOf ?? preset.type);
    onChange((current) => ({ ...current, items: insertItem(current.items, index, item) }));
    onOpenSheet(getFollowUpSheet(preset, item.id, isTemplate));
  }

  return (
    <Sheet
      title="Add an item"
      subtitle="It goes in its usual place; drag to move it."
      onClose={() => onOpenSheet(null)}
    >
      {isFull && (
        <ErrorBanner message={`A program has at most ${LIMITS.itemsPerProgram} items. Remove one first.`} />
      )}
      {Object.entries(PRESETS_BY_HEADING).map(([heading, presets]) => (
        <Column key={heading} gap="xs">
          <AppText variant="label">{heading}</AppText>
          <ButtonRow>
            {presets.map((preset) => {
              const label = preset.text ?? ITEM_TYPE_LABELS[preset.type];
              return <Button key={label} label={label} isDisabled={isFull} onPress={() => addItem(preset)} />;
            })}
          </ButtonRow>
        </Column>
      ))}
    </Sheet>
  );
}
