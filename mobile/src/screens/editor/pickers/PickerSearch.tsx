import { memo, useState, type ReactNode, type Ref } from 'react';
import type { TextInput } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { FilterChips } from '../../../components/Chips';
import { SearchField } from '../../../components/fields/TextField';
import { SheetList } from '../../../components/overlays/SheetList';
import { Column, Row } from '../../../components/Stack';
import type { PickerInput, PickerModel, PickerOption } from './pickerModel';
import { PickerRow } from './PickerRow';

const EMPTY_INPUT: PickerInput = { query: '', filter: null };

const MemoizedFilterChips = memo(FilterChips);

interface PickerSearchProps {
  buildPicker: (input: PickerInput) => PickerModel;
  initialQuery: string;
  /** A change clears the query and the filter. Unlike `key`, it keeps the field mounted and the keyboard open. */
  resetKey: string;
  fieldRef: Ref<TextInput>;
  /** A control beside the search field. */
  action: ReactNode;
}

/** It holds the query inside the sheet, so a keystroke does not render the modal and the header again. */
export function PickerSearch({ buildPicker, initialQuery, resetKey, fieldRef, action }: PickerSearchProps) {
  const [input, setInput] = useState({ ...EMPTY_INPUT, query: initialQuery });
  const [previousResetKey, setPreviousResetKey] = useState(resetKey);
  if (resetKey !== previousResetKey) {
    setPreviousResetKey(resetKey);
    setInput(EMPTY_INPUT);
  }

  const picker = buildPicker(input);
  const changeFilter = useLatestCallback((filter: string) => setInput({ ...input, filter }));
  const chooseOption = useLatestCallback((index: number) => picker.options[index]?.choose());

  function chooseTopMatch(): void {
    if (input.query.trim() !== '') chooseOption(0);
  }

  function renderOption({ title, hymnNumber, icon, getNote }: PickerOption, index: number) {
    return (
      <PickerRow
        {...getNote()}
        title={title}
        hymnNumber={hymnNumber}
        icon={icon}
        index={index}
        onChoose={chooseOption}
      />
    );
  }

  return (
    <>
      <Row gap="xs">
        <Column fills>
          <SearchField
            ref={fieldRef}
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
        {action}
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
        resetKey={`${resetKey} ${picker.filter} ${input.query}`}
        emptyMessage={picker.emptyMessage}
      />
    </>
  );
}
