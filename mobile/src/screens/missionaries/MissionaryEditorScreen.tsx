import { MISSIONARY_KIND_LABELS, type MissionaryKind } from '@prelude/domain/missionaries/missionaryKinds';
import { missionaryContentSchema, type Missionary } from '@prelude/domain/missionaries/missionarySchemas';
import { Controller } from 'react-hook-form';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { toOptions } from '../../components/choice';
import { FormTextField } from '../../components/fields/FormFields';
import { EMAIL_INPUT_PROPS, NAME_INPUT_PROPS } from '../../components/fields/inputPresets';
import { SelectField } from '../../components/fields/SelectField';
import { Banner } from '../../components/states/Banner';
import { useMissionaries } from '../../hooks/records/useLists';
import { useRecordForm } from '../../hooks/records/useRecordForm';
import { useWard } from '../../hooks/useWard';
import type { RootScreenProps } from '../../navigation/routes';
import { RecordFormScreen } from '../status/RecordFormScreen';
import { RecordGate } from '../status/RecordGate';
import { ServiceDatesCard } from './ServiceDatesCard';

const KIND_OPTIONS = toOptions(MISSIONARY_KIND_LABELS);
const BLANK_VALUES = {
  name: '',
  mission: '',
  endDate: null,
  email: null,
  mailingAddress: null,
  phone: null,
  writeNote: '',
};

interface MissionaryEditorProps {
  missionary: Missionary | undefined;
  /** The kind that a new record starts with. */
  initialKind?: MissionaryKind;
}

function MissionaryEditor({ missionary, initialKind = 'fullTime' }: MissionaryEditorProps) {
  const { today, ward } = useWard();
  const initialValues = missionary ?? { ...BLANK_VALUES, kind: initialKind, startDate: today };
  const state = useRecordForm({
    kind: 'missionary',
    schema: missionaryContentSchema,
    record: missionary,
    initialValues,
  });
  const { control, handleSubmit } = state.form;

  const saveMissionary = handleSubmit((content) =>
    state.submitWrite({
      label: content.name,
      commands: [{ action: 'save', kind: 'missionary', content }],
      successMessage: 'Missionary saved',
    }),
  );

  return (
    <RecordFormScreen
      title={missionary ? 'Edit missionary' : 'Add a missionary'}
      state={state}
      primaryButton={
        <Button label="Save" variant="primary" isBusy={state.isBusy} onPress={() => void saveMissionary()} />
      }
    >
      <Card>
        <FormTextField
          {...NAME_INPUT_PROPS}
          control={control}
          name="name"
          label="Name"
          placeholder="Sister Mia Kim"
        />
        <FormTextField
          {...NAME_INPUT_PROPS}
          control={control}
          name="mission"
          label="Mission or area"
          placeholder="Japan Kobe Mission"
        />
        <Controller
          control={control}
          name="kind"
          render={({ field }) => (
            <SelectField
              label="Kind of service"
              options={KIND_OPTIONS}
              value={field.value ?? 'fullTime'}
              onChange={field.onChange}
            />
          )}
        />
      </Card>
      <ServiceDatesCard form={state.form} />
      <Card title="How to write (optional)">
        <Banner
          tone="warning"
          icon="eye-outline"
          title="Ask the missionary first"
          message={`Everyone who follows ${ward.name} can read these details until the end date.`}
        />
        <FormTextField {...EMAIL_INPUT_PROPS} control={control} name="email" label="Email" />
        <FormTextField
          control={control}
          name="mailingAddress"
          label="Mailing address"
          multiline
          autoCorrect={false}
        />
        <FormTextField
          control={control}
          name="phone"
          label="Phone"
          hint="Call and Text are offered for those serving in your ward."
          inputMode="tel"
        />
        <FormTextField
          control={control}
          name="writeNote"
          label="Writing note"
          placeholder="Reads email on Mondays"
          multiline
        />
      </Card>
    </RecordFormScreen>
  );
}

export function MissionaryEditorScreen({ route }: RootScreenProps<'MissionaryEditor'>) {
  return (
    <RecordGate title="Missionary" records={useMissionaries()} recordId={route.params?.missionaryId}>
      {(missionary) => <MissionaryEditor missionary={missionary} initialKind={route.params?.kind} />}
    </RecordGate>
  );
}
