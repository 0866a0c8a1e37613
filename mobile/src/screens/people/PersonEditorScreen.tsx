import { indexParticipations } from '@prelude/domain/people/personHistory';
import { personContentSchema, type Person } from '@prelude/domain/people/personSchemas';
import { PART_LABELS } from '@prelude/domain/programs/slots';
import { normalizeForSearch } from '@prelude/domain/text/search';
import { formatDate } from '@prelude/domain/time/dateLabels';
import { memo, useMemo } from 'react';
import { Controller } from 'react-hook-form';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card, ListCard } from '../../components/Card';
import { FormTextField } from '../../components/fields/FormFields';
import { GroupsField } from '../../components/fields/GroupsField';
import { NAME_INPUT_PROPS } from '../../components/fields/inputPresets';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { SectionHeading } from '../../components/SectionHeading';
import { DateTile } from '../../components/Tile';
import { usePeople } from '../../hooks/records/useLists';
import { useProgramUsage } from '../../hooks/records/useProgramUsage';
import { useRecordForm } from '../../hooks/records/useRecordForm';
import { useWard } from '../../hooks/useWard';
import type { RootScreenProps } from '../../navigation/routes';
import { RecordFormScreen } from '../status/RecordFormScreen';
import { RecordGate } from '../status/RecordGate';

const PersonHistory = memo(function PersonHistory({ person }: { person: Person }) {
  const { today } = useWard();
  const usage = useProgramUsage();
  const participations = useMemo(
    () => indexParticipations(usage)(person.id, normalizeForSearch(person.name)).reverse(),
    [usage, person],
  );
  return (
    <>
      <SectionHeading title="History" />
      {participations.length === 0 ? (
        <Card>
          <AppText color="soft">
            Not on any program yet. Talks, prayers and musical numbers will be listed here.
          </AppText>
        </Card>
      ) : (
        <ListCard>
          {participations.map(({ date, part }, index) => (
            <ListRow
              key={index}
              leading={<DateTile date={date} />}
              title={PART_LABELS[part]}
              details={[formatDate(date, 'monthDayYear')]}
              badge={date >= today ? { label: 'Coming up' } : null}
            />
          ))}
        </ListCard>
      )}
    </>
  );
});

function PersonEditor({ person }: { person: Person | undefined }) {
  const state = useRecordForm({
    kind: 'person',
    schema: personContentSchema,
    record: person,
    initialValues: person ?? { name: '', groups: [] },
  });
  const { control, handleSubmit } = state.form;

  const savePerson = handleSubmit((content) =>
    state.submitWrite({
      label: content.name,
      commands: [{ action: 'save', kind: 'person', content }],
      successMessage: 'Saved to the ward list',
    }),
  );

  function deletePerson({ name }: Person): void {
    state.submitWrite({
      label: name,
      commands: [{ action: 'delete', kind: 'person' }],
      successMessage: 'Removed from the ward list',
      confirmation: {
        title: `Delete ${name}?`,
        message: 'Their name stays on the programs it’s already on.',
        confirmLabel: 'Delete',
        isDestructive: true,
      },
    });
  }

  return (
    <RecordFormScreen
      title={person?.name ?? 'Add a person'}
      state={state}
      headerAction={
        person && (
          <IconButton label="Delete person" icon="trash-outline" onPress={() => deletePerson(person)} />
        )
      }
      primaryButton={
        <Button label="Save" variant="primary" isBusy={state.isBusy} onPress={() => void savePerson()} />
      }
    >
      <Card>
        <FormTextField
          {...NAME_INPUT_PROPS}
          control={control}
          name="name"
          label="Name"
          hint="As it should appear on the program."
          autoFocus={!person}
          onSubmitEditing={() => void savePerson()}
        />
        <Controller
          control={control}
          name="groups"
          render={({ field }) => (
            <GroupsField label="Groups" value={field.value ?? []} onChange={field.onChange} />
          )}
        />
      </Card>
      {person && <PersonHistory person={person} />}
    </RecordFormScreen>
  );
}

export function PersonEditorScreen({ route }: RootScreenProps<'PersonEditor'>) {
  return (
    <RecordGate title="Person" records={usePeople()} recordId={route.params?.personId}>
      {(person) => <PersonEditor person={person} />}
    </RecordGate>
  );
}
