import type { Group } from '@prelude/domain/access/groups';
import { LIMITS } from '@prelude/domain/limits';
import { parseNameList } from '@prelude/domain/people/nameList';
import { flagRepeatedNames } from '@prelude/domain/people/repeatedNames';
import { formatCount } from '@prelude/domain/text/wording';
import { useMemo, useState } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { GroupsField } from '../../components/fields/GroupsField';
import { TextField } from '../../components/fields/TextField';
import { ListScreen } from '../../components/layouts/ListScreen';
import { ScreenHeader } from '../../components/layouts/ScreenHeader';
import { ListRow } from '../../components/ListRow';
import { ErrorBanner } from '../../components/states/Banner';
import { Touchable } from '../../components/Touchable';
import { useDraft } from '../../hooks/records/useDraft';
import { usePeople } from '../../hooks/records/useLists';
import { useRecordWriter } from '../../hooks/records/useRecordWriter';
import { useAdapters } from '../../hooks/useServices';
import { useWard } from '../../hooks/useWard';
import { useGoBack } from '../../navigation/useGoBack';
import type { WriteCommand } from '../../stores/queuedWrite';

const LABEL_BY_REPEAT = { onWardList: 'Already listed', inPaste: 'Repeat' };

export function PasteNamesScreen() {
  const { wardId } = useWard();
  const { createId } = useAdapters();
  const goBack = useGoBack();
  const writer = useRecordWriter();
  const people = usePeople();
  const draft = useDraft({
    key: `${wardId}-pasted-names`,
    kind: 'person',
    savedValues: '',
    savedRevision: 0,
  });
  const [groups, setGroups] = useState<Group[]>([]);
  const [isIncludedByKey, setIsIncludedByKey] = useState<Record<string, boolean>>({});

  const text = draft.values;
  const result = useMemo(() => parseNameList(text), [text]);
  const entries = useMemo(() => flagRepeatedNames(result.names ?? [], people), [result, people]).map(
    (entry) => ({
      ...entry,
      // A name that repeats within the paste may be a parent and a child, so it stays included.
      isIncluded: isIncludedByKey[entry.key] ?? entry.repeat !== 'onWardList',
    }),
  );
  const names = entries.filter((entry) => entry.isIncluded).map((entry) => entry.name);
  const excessCount = people.length + names.length - LIMITS.peoplePerWard;
  const countLabel = formatCount(names.length, 'name');

  function addNames(): void {
    const newPeople = names.map((name) => ({ id: createId(), name, groups }));
    const commands: WriteCommand[] = [];
    for (let start = 0; start < newPeople.length; start += LIMITS.peoplePerImport) {
      commands.push({
        action: 'import',
        kind: 'person',
        content: { people: newPeople.slice(start, start + LIMITS.peoplePerImport) },
      });
    }
    writer.submitWrite({
      record: { id: createId(), revision: 0 },
      label: countLabel,
      commands,
      successMessage: `${countLabel} added`,
      onQueued: () => {
        goBack();
        draft.discard();
      },
    });
  }

  return (
    <ListScreen
      header={<ScreenHeader title="Paste names" />}
      footer={
        <>
          <ErrorBanner
            message={
              excessCount > 0
                ? `A ward list can hold up to 2,000 people. Leave out ${formatCount(excessCount, 'name')}.`
                : writer.error
            }
          />
          <Button
            label={names.length > 0 ? `Add ${countLabel}` : 'Add names'}
            variant="primary"
            isDisabled={names.length === 0 || excessCount > 0}
            onPress={addNames}
          />
        </>
      }
      layout="rows"
      entries={entries}
      getKey={(entry) => entry.key}
      renderEntry={({ key, name, repeat, isIncluded }) => (
        <Touchable
          role="checkbox"
          aria-checked={isIncluded}
          label={repeat ? `${name}, ${LABEL_BY_REPEAT[repeat]}` : name}
          onPress={() => setIsIncludedByKey({ ...isIncludedByKey, [key]: !isIncluded })}
        >
          <ListRow
            icon={isIncluded ? 'checkbox' : 'square-outline'}
            title={name}
            badge={repeat && { label: LABEL_BY_REPEAT[repeat], tone: 'warning' }}
          />
        </Touchable>
      )}
    >
      <Card>
        <TextField
          label="Names"
          hint="One name on each line, or a table copied from a directory or spreadsheet. Only the names leave this device."
          error={text.trim() && result.error}
          placeholder={'Joy Tanner\nOlsen, Mark'}
          multiline
          autoCorrect={false}
          value={text}
          onChangeText={(newText) => draft.update(() => newText)}
        />
        <GroupsField label="Put them in groups (optional)" value={groups} onChange={setGroups} />
      </Card>
    </ListScreen>
  );
}
