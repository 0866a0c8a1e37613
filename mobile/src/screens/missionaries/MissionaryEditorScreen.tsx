import { MISSIONARY_KIND_LABELS } from '@prelude/domain/missionaries/missionaryKinds';
import { missionaryContentSchema, type Missionary } from '@prelude/domain/missionaries/missionarySchemas';
import { computeEndDate } from '@prelude/domain/missionaries/serviceDates';
import { Controller, useController, useWatch, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { Button, ButtonRow } from '../../components/Button';
import { Card } from '../../components/Card';
import { toOptions } from '../../components/choice';
import { DateTimeField } from '../../components/fields/DateTimeField';
import { FormDateTimeField, FormTextField } from '../../components/fields/FormFields';
import { EMAIL_INPUT_PROPS, NAME_INPUT_PROPS } from '../../components/fields/inputPresets';
import { SelectField } from '../../components/fields/SelectField';
import { Banner } from '../../components/states/Banner';
import { useMissionaries } from '../../hooks/records/useLists';
import { useRecordForm } from '../../hooks/records/useRecordForm';
import { useWard } from '../../hooks/useWard';
import type { RootScreenProps } from '../../navigation/routes';
import { RecordFormScreen } from '../status/RecordFormScreen';
import { RecordGate } from '../status/RecordGate';

const KIND_OPTIONS = toOptions(MISSIONARY_KIND_LABELS);

type MissionaryForm = UseFormReturn<
  z.input<typeof missionaryContentSchema>,
  unknown,
  z.output<typeof missionaryContentSchema>
>;

function ServiceDatesCard({ form: { control, setValue } }: { form: MissionaryForm }) {
  const startDate = useWatch({ control, name: 'startDate' });
  const { field, fieldState } = useController({ control, name: 'endDate' });

  function setEndDate(endDate: string | null): void {
    setValue('cameHome', false);
    field.onChange(endDate);
  }

  return (
    <Card title="Dates of service">
      <FormDateTimeField
        control={control}
        name="startDate"
        mode="date"
        label="Start date"
        hint="Not sure? Today will do."
        initialValue={startDate}
      />
      <DateTimeField
        mode="date"
        label="End date"
        hint="Optional. The last day of service."
        value={field.value ?? null}
        initialValue={startDate}
        error={fieldState.error?.message}
        onChange={setEndDate}
      />
      <ButtonRow>
        <Button label="18 months" onPress={() => setEndDate(computeEndDate(startDate, 18))} />
        <Button label="2 years" onPress={() => setEndDate(computeEndDate(startDate, 24))} />
        <Button label="No end" onPress={() => setEndDate(null)} />
      </ButtonRow>
    </Card>
  );
}

function MissionaryEditor({ missionary }: { missionary: Missionary | undefined }) {
  const { today, ward } = useWard();
  const initialValues = missionary ?? { name: '', mission: '', startDate: today };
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
      {(missionary) => <MissionaryEditor missionary={missionary} />}
    </RecordGate>
  );
}
