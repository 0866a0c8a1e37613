import { GROUP_LABELS } from '@prelude/domain/access/groups';
import { toWallClock } from '@prelude/domain/announcements/announcementSchedule';
import type {
  announcementContentSchema,
  AnnouncementContent,
} from '@prelude/domain/announcements/announcementSchemas';
import { WHOLE_WARD_LABEL } from '@prelude/domain/announcements/audience';
import { toInstant } from '@prelude/domain/time/zonedTime';
import { formatTimeZone } from '@prelude/domain/wards/meetingSchedule';
import { addHours } from 'date-fns/addHours';
import { useController, type Control } from 'react-hook-form';
import type { z } from 'zod';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chips';
import { DateTimeField } from '../../components/fields/DateTimeField';
import { FormTextField } from '../../components/fields/FormFields';
import { GroupsField } from '../../components/fields/GroupsField';
import { useWard } from '../../hooks/useWard';

interface FieldsProps {
  control: Control<z.input<typeof announcementContentSchema>, unknown, AnnouncementContent>;
}

interface InstantFieldsProps {
  labelPrefix: string;
  value: string;
  error: string | undefined;
  onChange: (timestamp: string) => void;
}

function InstantFields({ labelPrefix, value, error, onChange }: InstantFieldsProps) {
  const { timeZone } = useWard().ward;
  const { date, time } = toWallClock(value, timeZone);
  const setWallClock = (newDate: string, newTime: string) =>
    onChange(toInstant(newDate, newTime, timeZone).toISOString());
  return (
    <>
      <DateTimeField
        mode="date"
        label={`${labelPrefix} date`}
        value={date}
        initialValue={date}
        onChange={(newDate) => setWallClock(newDate, time)}
      />
      <DateTimeField
        mode="time"
        label={`${labelPrefix} time`}
        hint={formatTimeZone(timeZone)}
        value={time}
        initialValue={time}
        error={error}
        onChange={(newTime) => setWallClock(date, newTime)}
      />
    </>
  );
}

function ScheduleCard({ control }: FieldsProps) {
  const start = useController({ control, name: 'startsAt' });
  const end = useController({ control, name: 'endsAt' });

  /** The end moves with the start, keeping the duration. */
  function moveStart(startsAt: string): void {
    const shiftMs = Date.parse(startsAt) - Date.parse(start.field.value);
    if (end.field.value) end.field.onChange(new Date(Date.parse(end.field.value) + shiftMs).toISOString());
    start.field.onChange(startsAt);
  }

  return (
    <Card title="When">
      <InstantFields
        labelPrefix="Start"
        value={start.field.value}
        error={start.fieldState.error?.message}
        onChange={moveStart}
      />
      {end.field.value ? (
        <>
          <InstantFields
            labelPrefix="End"
            value={end.field.value}
            error={end.fieldState.error?.message}
            onChange={end.field.onChange}
          />
          <Button label="Remove the end time" onPress={() => end.field.onChange(null)} />
        </>
      ) : (
        <Button
          label="Add an end time"
          icon="add"
          onPress={() => end.field.onChange(addHours(start.field.value, 1).toISOString())}
        />
      )}
    </Card>
  );
}

function AudienceCard({ control }: FieldsProps) {
  const { auxGroup } = useWard();
  const wholeWard = useController({ control, name: 'wholeWard', rules: { deps: 'groups' } }).field;
  const groups = useController({ control, name: 'groups' });
  return (
    <Card title="Who it’s for">
      {auxGroup === null ? (
        <GroupsField
          label="Audience"
          hint="Everyone can read it. Only this audience is notified."
          value={groups.field.value ?? []}
          error={groups.fieldState.error?.message}
          onChange={groups.field.onChange}
        >
          <Chip
            label={WHOLE_WARD_LABEL}
            role="checkbox"
            isSelected={wholeWard.value ?? false}
            onPress={() => wholeWard.onChange(!wholeWard.value)}
          />
        </GroupsField>
      ) : (
        <AppText color="soft">
          Everyone can read it once it’s published. Only {GROUP_LABELS[auxGroup]} is notified.
        </AppText>
      )}
    </Card>
  );
}

export function AnnouncementFields({ control }: FieldsProps) {
  return (
    <>
      <Card>
        <FormTextField control={control} name="title" label="Title" placeholder="Ward chili cook-off" />
        <FormTextField
          control={control}
          name="body"
          label="Details"
          hint="Links and email addresses become tappable."
          multiline
        />
      </Card>
      <ScheduleCard control={control} />
      <Card title="Where, and whom to call">
        <FormTextField control={control} name="location" label="Location" placeholder="Optional" />
        <FormTextField
          control={control}
          name="phone"
          label="Phone"
          placeholder="Optional"
          hint="One number. Members tap it to call."
          inputMode="tel"
        />
      </Card>
      <AudienceCard control={control} />
    </>
  );
}
