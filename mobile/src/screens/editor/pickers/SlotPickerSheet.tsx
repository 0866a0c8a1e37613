import { QUICK_NOTES } from '@prelude/domain/programs/builtInTemplates';
import type { ProgramContent } from '@prelude/domain/programs/programSchemas';
import { describeSlotValue, PART_LABELS, type Slot } from '@prelude/domain/programs/slots';
import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { Button } from '../../../components/Button';
import { FilterChips } from '../../../components/Chips';
import { SearchField } from '../../../components/fields/TextField';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/overlays/Sheet';
import { SheetList } from '../../../components/overlays/SheetList';
import { Column, Row } from '../../../components/Stack';
import { Avatar, NumberTile } from '../../../components/Tile';
import type { ContentEditorProps, ItemSheetState } from '../items/itemSheetState';
import type { PickerInput, PickerOption } from './pickerModel';
import { useSlotPicker } from './useSlotPicker';

const EMPTY_INPUT: PickerInput = { query: '', filter: null };

function renderOption({ title, hymnNumber, icon, getNote, choose }: PickerOption) {
  const { summary, flag } = getNote();
  const avatar = icon ? undefined : <Avatar name={title} />;
  return (
    <ListRow
      icon={icon}
      leading={hymnNumber ? <NumberTile value={hymnNumber} /> : avatar}
      title={title}
      details={[summary]}
      badge={flag ? { label: flag, tone: 'warning' } : null}
      accessibleName={[hymnNumber, title, summary, flag].filter(Boolean).join(', ')}
      trailingIcon={null}
      onPress={choose}
    />
  );
}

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
  const [input, setInput] = useState({ ...EMPTY_INPUT, query: initialQuery });
  const { slots, index, nextSheet } = pass;
  const { itemId } = slot;

  function advancePass(): void {
    setInput(EMPTY_INPUT);
    if (index + 1 === slots.length) return onOpenSheet(nextSheet);
    onOpenSheet({ ...pass, index: index + 1 });
    searchField.current?.focus();
  }

  const picker = useSlotPicker({ programId, content, onChange, slot, input, onChosen: advancePass });

  function chooseTopMatch(): void {
    if (input.query.trim() !== '') picker.options[0]?.choose();
  }

  return (
    <Sheet
      hasList
      title={getSlotTitle(content, slot)}
      subtitle={slots.length > 1 ? `${index + 1} of ${slots.length} to fill` : undefined}
      action={slots.length > 1 && <Button label="Skip" onPress={advancePass} />}
      onClose={() => onOpenSheet(nextSheet)}
    >
      <Row gap="xs">
        <Column fills>
          <SearchField
            ref={searchField}
            label={picker.placeholder}
            value={input.query}
            error={picker.error}
            onChangeText={(query) => setInput({ ...input, query })}
            onSubmitEditing={chooseTopMatch}
            // react-native-web reads only blurOnSubmit; the phones read submitBehavior.
            submitBehavior="submit"
            blurOnSubmit={false}
            returnKeyType="go"
            autoCapitalize="words"
            autoFocus
          />
        </Column>
        {itemId !== undefined && nextSheet === null && (
          <IconButton
            label="Edit, move or remove this item"
            icon="ellipsis-horizontal"
            onPress={() => onOpenSheet({ type: 'item', itemId })}
          />
        )}
      </Row>
      <FilterChips
        label="Filter"
        options={picker.filters}
        value={picker.filter}
        onChange={(filter) => setInput({ ...input, filter })}
      />
      <SheetList
        entries={picker.options}
        renderEntry={renderOption}
        resetKey={`${index} ${picker.filter} ${input.query}`}
        emptyMessage={picker.emptyMessage}
      />
    </Sheet>
  );
}
