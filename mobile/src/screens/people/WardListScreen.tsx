import { GROUP_LABELS, type Group } from '@prelude/domain/access/groups';
import { describeLastParticipation, indexParticipations } from '@prelude/domain/people/personHistory';
import { normalizeForSearch, searchByText } from '@prelude/domain/text/search';
import { formatCount, joinDetails } from '@prelude/domain/text/wording';
import { useMemo, useState } from 'react';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { FilterChips } from '../../components/Chips';
import { toOptions } from '../../components/choice';
import { SearchField } from '../../components/fields/TextField';
import { IconButton } from '../../components/IconButton';
import { ListScreen } from '../../components/layouts/ListScreen';
import { ScreenHeader } from '../../components/layouts/ScreenHeader';
import { ListRow } from '../../components/ListRow';
import { getPendingBadge } from '../../components/pendingBadge';
import { MessageCard } from '../../components/states/MessageCard';
import { Avatar } from '../../components/Tile';
import { usePeople } from '../../hooks/records/useLists';
import { useProgramUsage } from '../../hooks/records/useProgramUsage';
import { useManualSync } from '../../hooks/useBackgroundSync';
import { useWard } from '../../hooks/useWard';
import { useRootNavigation } from '../../navigation/routes';
import { SnapshotGate } from '../status/SnapshotGate';
import { StatusBanners } from '../status/StatusBanners';

const FILTERS = toOptions({ all: 'All', ...GROUP_LABELS });

export function WardListScreen() {
  const navigation = useRootNavigation();
  const syncNow = useManualSync();
  const { today } = useWard();
  const people = usePeople();
  const usage = useProgramUsage();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<Group | 'all'>('all');

  const listParticipations = useMemo(() => indexParticipations(usage), [usage]);
  const searchablePeople = useMemo(
    () => people.map((person) => ({ ...person, searchText: normalizeForSearch(person.name) })),
    [people],
  );
  const matches = searchByText(searchablePeople, query).filter(
    ({ groups }) => filter === 'all' || groups.includes(filter),
  );
  const openPaste = () => navigation.navigate('PasteNames');

  return (
    <ListScreen
      header={
        <ScreenHeader
          title="Ward List"
          subtitle={formatCount(people.length, 'person', 'people')}
          action={
            <IconButton
              label="Add a person"
              icon="add"
              variant="primary"
              onPress={() => navigation.navigate('PersonEditor')}
            />
          }
        />
      }
      layout="rows"
      entries={matches}
      getKey={(person) => person.id}
      onRefresh={syncNow}
      renderEntry={(person) => {
        const lastTalk = describeLastParticipation(
          listParticipations(person.id, person.searchText),
          'speaker',
          today,
        );
        return (
          <ListRow
            leading={<Avatar name={person.name} />}
            title={person.name}
            details={[joinDetails([...person.groups.map((group) => GROUP_LABELS[group]), lastTalk])]}
            badge={getPendingBadge(person)}
            trailingIcon={null}
            onPress={() => navigation.navigate('PersonEditor', { personId: person.id })}
          />
        );
      }}
      emptyContent={
        <SnapshotGate snapshot="workspace">
          {people.length > 0 ? (
            <MessageCard
              icon="search-outline"
              title="No one matches"
              message="Try fewer letters, or another group."
            />
          ) : (
            <MessageCard
              icon="people-outline"
              title="No names yet"
              message="Add names once, then pick speakers and prayers with a tap. They don’t need accounts."
            >
              <Button label="Paste names" variant="primary" icon="clipboard-outline" onPress={openPaste} />
            </MessageCard>
          )}
        </SnapshotGate>
      }
    >
      <StatusBanners />
      {people.length > 0 && (
        <>
          <ListCard>
            <ListRow
              icon="clipboard-outline"
              title="Paste names"
              details={['Add many at once']}
              onPress={openPaste}
            />
          </ListCard>
          <SearchField label="Search the ward list" value={query} onChangeText={setQuery} />
          <FilterChips label="Group" options={FILTERS} value={filter} onChange={setFilter} />
        </>
      )}
    </ListScreen>
  );
}
