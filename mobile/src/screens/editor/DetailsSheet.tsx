import { programDetailsSchema, type ProgramDetails } from '@prelude/domain/programs/programSchemas';
import { Button } from '../../components/Button';
import { DateTimeField } from '../../components/fields/DateTimeField';
import { URL_INPUT_PROPS } from '../../components/fields/inputPresets';
import { SwitchRow } from '../../components/fields/SwitchRow';
import { TextField } from '../../components/fields/TextField';
import { Sheet } from '../../components/overlays/Sheet';
import { getFieldErrors } from './validationMessages';

interface DetailsSheetProps {
  details: ProgramDetails;
  isDateTaken: boolean;
  onChange: (changes: Partial<ProgramDetails>) => void;
  onClose: () => void;
}

export function DetailsSheet({ details, isDateTaken, onChange, onClose }: DetailsSheetProps) {
  const errors = getFieldErrors(programDetailsSchema, details);
  const dateError = isDateTaken ? 'Another program already has this date.' : errors.date;

  return (
    <Sheet
      title="Meeting details"
      onClose={onClose}
      footer={<Button label="Done" variant="primary" onPress={onClose} />}
    >
      <DateTimeField
        mode="date"
        label="Date"
        value={details.date}
        initialValue={details.date}
        error={dateError}
        onChange={(date) => onChange({ date })}
      />
      <DateTimeField
        mode="time"
        label="Time"
        value={details.time}
        initialValue={details.time}
        onChange={(time) => onChange({ time })}
      />
      <TextField
        label="Title"
        placeholder="Sacrament meeting"
        value={details.title}
        error={errors.title}
        onChangeText={(title) => onChange({ title })}
      />
      <TextField
        label="Theme"
        placeholder="Optional"
        value={details.theme}
        error={errors.theme}
        onChangeText={(theme) => onChange({ theme })}
      />
      <TextField
        {...URL_INPUT_PROPS}
        label="Stream link"
        hint="Members get a Join button."
        placeholder="https://"
        value={details.streamUrl ?? ''}
        error={errors.streamUrl}
        onChangeText={(streamUrl) => onChange({ streamUrl })}
      />
      <SwitchRow
        label="No ward meeting"
        hint="For stake or general conference. No reminder is sent."
        value={details.noMeeting}
        onChange={(noMeeting) => onChange({ noMeeting })}
      />
    </Sheet>
  );
}
