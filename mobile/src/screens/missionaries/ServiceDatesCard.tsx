import type { missionaryContentSchema } from '@prelude/domain/missionaries/missionarySchemas';
import { computeEndDate } from '@prelude/domain/missionaries/serviceDates';
import { useController, useWatch, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { Button, ButtonRow } from '../../components/Button';
import { Card } from '../../components/Card';
import { DateTimeField } from '../../components/fields/DateTimeField';
import { ErrorAnchor } from '../../components/fields/ErrorAnchor';
import { FormDateTimeField } from '../../components/fields/FormFields';

type MissionaryForm = UseFormReturn<
  z.input<typeof missionaryContentSchema>,
  unknown,
  z.output<typeof missionaryContentSchema>
>;

export function ServiceDatesCard({ form: { control, setValue } }: { form: MissionaryForm }) {
  const startDate = useWatch({ control, name: 'startDate' });
  const { field, fieldState } = useController({ control, name: 'endDate' });
  const { ref, value, onChange } = field;

  function setEndDate(endDate: string | null): void {
    setValue('cameHome', false);
    onChange(endDate);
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
      <ErrorAnchor ref={ref}>
        <DateTimeField
          mode="date"
          label="End date"
          hint="Optional. The last day of service."
          value={value ?? null}
          initialValue={startDate}
          error={fieldState.error?.message}
          onChange={setEndDate}
        />
      </ErrorAnchor>
      <ButtonRow>
        <Button label="18 months" onPress={() => setEndDate(computeEndDate(startDate, 18))} />
        <Button label="2 years" onPress={() => setEndDate(computeEndDate(startDate, 24))} />
        <Button label="No end" onPress={() => setEndDate(null)} />
      </ButtonRow>
    </Card>
  );
}
