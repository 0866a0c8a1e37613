import { GROUP_LABELS } from '@prelude/domain/access/groups';
import { WHOLE_WARD_LABEL } from '@prelude/domain/announcements/audience';
import { useController } from 'react-hook-form';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chips';
import { ErrorAnchor } from '../../components/fields/ErrorAnchor';
import { FormTextField } from '../../components/fields/FormFields';
import { GroupsField } from '../../components/fields/GroupsField';
import { useWard } from '../../hooks/useWard';
import { ScheduleCard } from './ScheduleCard';
import type { AnnouncementControl } from './useAnnouncementEditor';

interface FieldsProps {
  control: AnnouncementControl;
}

function AudienceCard({ control }: FieldsProps) {
  const { auxGroup } = useWard();
  const wholeWard = useController({ control, name: 'wholeWard', rules: { deps: 'groups' } }).field;
  const { field, fieldState } = useController({ control, name: 'groups' });
  const { ref, value, onChange } = field;
  return (
    <Card title="Who it’s for">
      {auxGroup === null ? (
        <ErrorAnchor ref={ref}>
          <GroupsField
            label="Audience"
            hint="Everyone can read it. Only this audience is notified."
            value={value ?? []}
            error={fieldState.error?.message}
            onChange={onChange}
          >
            <Chip
              label={WHOLE_WARD_LABEL}
              role="checkbox"
              isSelected={wholeWard.value ?? false}
              onPress={() => wholeWard.onChange(!wholeWard.value)}
            />
          </GroupsField>
        </ErrorAnchor>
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
