import { listSection, type MissionarySection } from '@prelude/domain/missionaries/missionarySections';
import { normalizeForSearch, searchByText } from '@prelude/domain/text/search';
import { useCallback, useMemo, useState } from 'react';
import { Button } from '../../components/Button';
import { toOptions } from '../../components/choice';
import { SearchField } from '../../components/fields/TextField';
import { IconButton } from '../../components/IconButton';
import { ListScreen } from '../../components/layouts/ListScreen';
import { ScreenHeader } from '../../components/layouts/ScreenHeader';
import { MissionaryCard } from '../../components/missionaries/MissionaryCard';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Banner } from '../../components/states/Banner';
import { MessageCard } from '../../components/states/MessageCard';
import { useMissionaries } from '../../hooks/records/useLists';
import { useManualSync } from '../../hooks/useBackgroundSync';
import { useLinkActions } from '../../hooks/useLinkActions';
import { useWard } from '../../hooks/useWard';
import { useRootNavigation } from '../../navigation/routes';
import { SnapshotGate } from '../status/SnapshotGate';
import { StatusBanners } from '../status/StatusBanners';

const SEARCH_THRESHOLD = 8;

const SECTION_OPTIONS = toOptions<MissionarySection>({
  fromOurWard: 'From our ward',
  servingHere: 'Serving here',
  returned: 'Returned',
});

const EMPTY_TEXT_BY_SECTION: Record<MissionarySection, { title: string; message: string }> = {
  fromOurWard: {
    title: 'No missionaries listed yet',
    message: 'When an editor adds someone who is serving, you can write to them from here.',
  },
  servingHere: {
    title: 'No one listed yet',
    message:
      'When an editor adds the missionaries assigned to your ward, you can call or text them from here.',
  },
  returned: {
    title: 'No one has returned yet',
    message: 'Missionaries move here by themselves after their last day.',
  },
};

export function MissionariesScreen() {
  const { today, isEditor } = useWard();
  const navigation = useRootNavigation();
  const syncNow = useManualSync();
  const linkActions = useLinkActions();
  const missionaries = useMissionaries();
  const [section, setSection] = useState<MissionarySection>('fromOurWard');
  const [query, setQuery] = useState('');

  const candidates = useMemo(
    () =>
      listSection(missionaries, section, today).map((missionary) => ({
        missionary,
        searchText: normalizeForSearch(`${missionary.name} ${missionary.mission}`),
      })),
    [missionaries, section, today],
  );
  const isSearchable = candidates.length >= SEARCH_THRESHOLD;
  const openMissionary = useCallback(
    (missionaryId: string) => navigation.navigate('Missionary', { missionaryId }),
    [navigation],
  );
  const addMissionary = () =>
    navigation.navigate('MissionaryEditor', section === 'servingHere' ? { kind: section } : undefined);

  return (
    <ListScreen
      header={
        <ScreenHeader
          icon="earth-outline"
          title="Missionaries"
          action={
            isEditor && (
              <IconButton label="Add a missionary" icon="add" variant="primary" onPress={addMissionary} />
            )
          }
        />
      }
      layout="cards"
      entries={isSearchable ? searchByText(candidates, query) : candidates}
      getKey={({ missionary }) => missionary.id}
      renderEntry={({ missionary }) => (
        <MissionaryCard
          missionary={missionary}
          today={today}
          linkActions={linkActions}
          onOpen={openMissionary}
        />
      )}
      onRefresh={syncNow}
      emptyContent={
        <SnapshotGate snapshot="content">
          {isSearchable ? (
            <MessageCard
              icon="search-outline"
              title="No one matches"
              message="Try part of a name or a mission."
            />
          ) : (
            <MessageCard icon="earth-outline" {...EMPTY_TEXT_BY_SECTION[section]}>
              {isEditor && section !== 'returned' && (
                <Button label="Add the first one" variant="primary" icon="add" onPress={addMissionary} />
              )}
            </MessageCard>
          )}
        </SnapshotGate>
      }
    >
      <StatusBanners />
      <SegmentedControl
        role="tab"
        label="Missionaries"
        options={SECTION_OPTIONS}
        value={section}
        onChange={setSection}
      />
      {isEditor && section === 'returned' && candidates.length > 0 && (
        <Banner
          tone="accent"
          icon="lock-closed-outline"
          title="Only editors can see their contact details and notes."
        />
      )}
      {isSearchable && (
        <SearchField label="Search by name or mission" value={query} onChangeText={setQuery} />
      )}
    </ListScreen>
  );
}
