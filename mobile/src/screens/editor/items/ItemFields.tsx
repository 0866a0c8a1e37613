import type { ItemType } from '@prelude/domain/programs/itemTypes';
import { workingItemSchema, type WorkingItem } from '@prelude/domain/programs/programSchemas';
import { getSlotKind } from '@prelude/domain/programs/slots';
import { joinDetails } from '@prelude/domain/text/wording';
import { NAME_INPUT_PROPS } from '../../../components/fields/inputPresets';
import { PickerField } from '../../../components/fields/PickerField';
import { TextField } from '../../../components/fields/TextField';
import { getFieldErrors } from '../validationMessages';

const TEXT_LABELS: Partial<Record<ItemType, string>> = {
  speaker: 'Topic',
  musicalNumber: 'Title of the piece',
  business: 'Public text',
  note: 'Note',
};
const PERSON_LABELS: Partial<Record<ItemType, string>> = {
  speaker: 'Speaker',
  invocation: 'Offered by',
  benediction: 'Offered by',
  musicalNumber: 'Performers',
  note: 'Name',
};

interface ItemFieldsProps {
  item: WorkingItem;
  isTemplate: boolean;
  onChange: (changes: Partial<WorkingItem>) => void;
  onOpenPicker: () => void;
}

export function ItemFields({ item, isTemplate, onChange, onOpenPicker }: ItemFieldsProps) {
  const errors = getFieldErrors(workingItemSchema, item);
  const isBusiness = item.type === 'business';
  const personLabel = isTemplate ? undefined : PERSON_LABELS[item.type];

  const privateNoteField = !isTemplate && (
    <TextField
      label={isBusiness ? 'Private: releases, sustainings and other business' : 'Private note'}
      hint={`Only editors see this, here and in the Conducting view.${isBusiness ? ' Put each on its own line.' : ''}`}
      multiline={isBusiness || item.privateNote?.includes('\n')}
      autoFocus={isBusiness}
      value={item.privateNote ?? ''}
      error={errors.privateNote}
      onChangeText={(privateNote) => onChange({ privateNote })}
    />
  );

  return (
    <>
      {isBusiness && privateNoteField}
      {getSlotKind(item.type) === 'hymn' && (
        <PickerField
          label="Hymn"
          valueText={joinDetails([item.hymnNumber?.toString(), item.hymnTitle])}
          onPress={onOpenPicker}
          onClear={() => onChange({ hymnNumber: null, hymnTitle: null })}
        />
      )}
      {personLabel !== undefined && (
        <PickerField
          label={personLabel}
          valueText={item.personName ?? ''}
          onPress={onOpenPicker}
          onClear={() => onChange({ personId: null, personName: null })}
        />
      )}
      <TextField
        label={TEXT_LABELS[item.type] ?? 'Note for members'}
        hint={
          isBusiness ? 'Everyone who follows the ward can read this. Keep callings out of it.' : undefined
        }
        placeholder={item.type === 'note' ? undefined : 'Optional'}
        multiline={item.type === 'note'}
        value={item.text}
        error={errors.text}
        onChangeText={(text) => onChange({ text })}
      />
      {item.type === 'musicalNumber' && !isTemplate && (
        <TextField
          {...NAME_INPUT_PROPS}
          label="Accompanist"
          placeholder="Optional"
          value={item.accompanist ?? ''}
          error={errors.accompanist}
          onChangeText={(accompanist) => onChange({ accompanist })}
        />
      )}
      {!isBusiness && privateNoteField}
    </>
  );
}
