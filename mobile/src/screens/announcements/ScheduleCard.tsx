import { isPastEvent, toWallClock } from '@prelude/domain/announcements/announcementSchedule';
import { toInstant } from '@prelude/domain/time/zonedTime';
import { formatTimeZone } from '@prelude/domain/wards/meetingSchedule';
import { addHours } from 'date-fns/addHours';
import { useController, type RefCallBack } from 'react-hook-form';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DateTimeField } from '../../components/fields/DateTimeField';
import { ErrorAnchor } from '../../components/fields/ErrorAnchor';
import { Column } from '../../components/Stack';
import { Banner } from '../../components/states/Banner';
import { useWard } from '../../hooks/useWard';
import type { AnnouncementControl } from './useAnnouncementEditor';

interface InstantFieldsProps {
  fieldRef: RefCallBack;
  labelPrefix: string;
  value: string;
  error: string | undefined;
  onChange: (timestamp: string) => void;
}

function InstantFields({ fieldRef, labelPrefix, value, error, onChange }: InstantFieldsProps) {
  const { timeZone } = useWard().ward;
  const { date, time } = toWallClock(value, timeZone);
  const setWallClock = (newDate: string, newTime: string) =>
    onChange(toInstant(newDate, newTime, timeZone).toISOString());
  return (
    <ErrorAnchor ref={fieldRef}>
      <Column>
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
      </Column>
    </ErrorAnchor>
  );
}

export function ScheduleCard({ control }: { control: AnnouncementControl }) {
  const { today, ward } = useWard();
  const start = useController({ control, name: 'startsAt' });
  const end = useController({ control, name: 'endsAt' });
  const interval = { startsAt: start.field.value, endsAt: end.field.value ?? null };

  /** The end moves with the start, keeping the duration. */
  function moveStart(startsAt: string): void {
    const shiftMs = Date.parse(startsAt) - Date.parse(start.field.value);
    if (end.field.value) end.field.onChange(new Date(Date.parse(end.field.value) + shiftMs).toISOString());
    start.field.onChange(startsAt);
  }

  return (
    <Card title="When">
      <InstantFields
        fieldRef={start.field.ref}
        labelPrefix="Start"
        value={start.field.value}
        error={start.fieldState.error?.message}
        onChange={moveStart}
      />
      {end.field.value ? (
        <>
          <InstantFields
            fieldRef={end.field.ref}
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
      {isPastEvent(interval, today, ward.timeZone) && (
        <Banner
          tone="warning"
          icon="time-outline"
          title="This date has passed"
          message="Members will find it under Earlier, and not with the program."
        />
      )}
    </Card>
  );
}
