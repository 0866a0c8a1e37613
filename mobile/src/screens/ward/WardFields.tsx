import { buildDefaultHymnUrlPattern, buildHymnUrl } from '@prelude/domain/hymns/hymnLink';
import { WEEKDAY_NAMES } from '@prelude/domain/time/dateLabels';
import { formatCoordinates } from '@prelude/domain/wards/coordinateText';
import { wardSettingsSchema } from '@prelude/domain/wards/wardSchemas';
import { useEffect } from 'react';
import { Controller, useController, useWatch } from 'react-hook-form';
import { Button, ButtonRow } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormDateTimeField, FormTextField } from '../../components/fields/FormFields';
import { NAME_INPUT_PROPS, URL_INPUT_PROPS } from '../../components/fields/inputPresets';
import { SelectField } from '../../components/fields/SelectField';
import { SwitchRow } from '../../components/fields/SwitchRow';
import { ErrorBanner } from '../../components/states/Banner';
import { useAction } from '../../hooks/useAction';
import { useLinkActions } from '../../hooks/useLinkActions';
import { useAdapters } from '../../hooks/useServices';
import { DisplayableError } from '../../services/errors';
import { TimeZoneField } from './TimeZoneField';
import type { WardForm } from './wardForm';

const WEEKDAY_OPTIONS = WEEKDAY_NAMES.map((label, value) => ({ label, value }));
const TEST_HYMN_NUMBER = 2;
const AS_USER_INPUT = { shouldDirty: true, shouldValidate: true };

function LocationCard({ form: { control, setValue } }: { form: WardForm }) {
  const { locator } = useAdapters();
  const { runTask, isBusy, error } = useAction();
  const isListed = useController({ control, name: 'isListed' }).field;

  async function fillFromDevice(): Promise<void> {
    const coordinates = await locator.getCoordinates();
    if (!coordinates) throw new DisplayableError('Location is off. Type the coordinates instead.');
    setValue('coordinates', formatCoordinates(coordinates), AS_USER_INPUT);
  }

  return (
    <Card>
      <SwitchRow
        label="List in Nearby"
        hint="Anyone can then find and follow the ward, and read what it publishes, without its code."
        value={isListed.value}
        onChange={isListed.onChange}
      />
      {isListed.value && (
        <>
          <FormTextField
            control={control}
            name="coordinates"
            label="Meetinghouse coordinates"
            hint="Latitude, then longitude, as a map app shows them."
            keyboardType="numbers-and-punctuation"
            autoCorrect={false}
          />
          <ErrorBanner message={error} />
          <Button
            label="Use my location"
            icon="navigate-outline"
            isBusy={isBusy}
            onPress={() => runTask(fillFromDevice)}
          />
        </>
      )}
    </Card>
  );
}

function HymnLinkCard({ form: { control, getFieldState, setValue, trigger } }: { form: WardForm }) {
  const { api } = useAdapters();
  const { openUrl } = useLinkActions();
  const pattern = useWatch({ control, name: 'hymnUrlPattern' });
  const defaultPattern = buildDefaultHymnUrlPattern(api.baseUrl);

  // Before its first submit the form does not revalidate, so an error from Test link would stay.
  useEffect(() => {
    if (getFieldState('hymnUrlPattern').invalid) void trigger('hymnUrlPattern');
  }, [pattern, getFieldState, trigger]);

  function testLink(): void {
    void trigger('hymnUrlPattern');
    const url = buildHymnUrl(
      wardSettingsSchema.shape.hymnUrlPattern.safeParse(pattern).data ?? null,
      TEST_HYMN_NUMBER,
    );
    if (url) openUrl(url);
  }

  return (
    <Card>
      <FormTextField
        {...URL_INPUT_PROPS}
        control={control}
        name="hymnUrlPattern"
        label="Hymn link pattern"
        hint={
          pattern === defaultPattern
            ? 'Opens each hymn on the Church’s website. Leave it as it is unless you use another site.'
            : '{n} stands for the hymn number. With no pattern, numbers are plain text.'
        }
      />
      <ButtonRow>
        <Button label="Test link" icon="open-outline" isDisabled={!pattern} onPress={testLink} />
        {pattern !== defaultPattern && (
          <Button
            label="Use the default"
            onPress={() => setValue('hymnUrlPattern', defaultPattern, AS_USER_INPUT)}
          />
        )}
      </ButtonRow>
    </Card>
  );
}

export function WardFields({ form }: { form: WardForm }) {
  const { control } = form;
  return (
    <>
      <Card>
        <FormTextField
          {...NAME_INPUT_PROPS}
          control={control}
          name="name"
          label="Ward name"
          hint="As members know it, like Cedar Hollow Ward."
        />
        <Controller
          control={control}
          name="meetingWeekday"
          render={({ field }) => (
            <SelectField
              label="Meeting day"
              options={WEEKDAY_OPTIONS}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <FormDateTimeField
          control={control}
          name="meetingTime"
          mode="time"
          label="Meeting time"
          initialValue="09:00"
        />
        <Controller
          control={control}
          name="timeZone"
          render={({ field, fieldState }) => (
            <TimeZoneField value={field.value} error={fieldState.error?.message} onChange={field.onChange} />
          )}
        />
      </Card>
      <LocationCard form={form} />
      <HymnLinkCard form={form} />
    </>
  );
}
