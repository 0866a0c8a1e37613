import { QUICK_NOTES } from '@prelude/domain/programs/builtInTemplates';
import type { ProgramContent } from '@prelude/domain/programs/programSchemas';
import { describeSlotValue, PART_LABELS, type Slot } from '@prelude/domain/programs/slots';
import { memo, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { Button } from '../../../components/Button';
import { FilterChips } from '../../../components/Chips';
import { SearchField } from '../../../components/fields/TextField';
import { IconButton } from '../../../components/IconButton';
import { Sheet } from '../../../components/overlays/Sheet';
import { SheetList } from '../../../components/overlays/SheetList';
import { Column, Row } from '../../../components/Stack';
import type { ContentEditorProps, ItemSheetState } from '../items/itemSheetState';
import type { PickerInput, PickerOption } from './pickerModel';
import { PickerRow } from './PickerRow';
import { useSlotPicker } from './useSlotPicker';

const EMPTY_INPUT: PickerInput = { query: '', filter: null };

const MemoizedFilterChips = memo(FilterChips);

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
  const changeFilter = useLatestCallback((filter: string) => setInput({ ...input, filter }));
  const chooseOption = useLatestCallback((optionIndex: number) => picker.options[optionIndex]?.choose());

  function chooseTopMatch(): void {
    if (input.query.trim() !== '') chooseOption(0);
  }

  function renderOption({ title, hymnNumber, icon, getNote }: PickerOption, optionIndex: number) {
    return (
      <PickerRow
        {...getNote()}
        title={title}
        hymnNumber={hymnNumber}
        icon={icon}
        index={optionIndex}
        onChoose={chooseOption}
      />
    );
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
      <MemoizedFilterChips
        label="Filter"
        options={picker.filters}
        value={picker.filter}
        onChange={changeFilter}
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
