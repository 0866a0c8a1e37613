import { ListCard } from '../../components/Card';
import { ScreenHeader } from '../../components/layouts/ScreenHeader';
import { ScrollScreen } from '../../components/layouts/ScrollScreen';
import { ListRow } from '../../components/ListRow';
import { useManualSync } from '../../hooks/useBackgroundSync';
import { useWard } from '../../hooks/useWard';
import { useRootNavigation } from '../../navigation/routes';
import { OwnAnnouncements } from '../announcements/OwnAnnouncements';
import { SnapshotGate } from '../status/SnapshotGate';
import { StatusBanners } from '../status/StatusBanners';
import { ProgramPlanner } from './ProgramPlanner';

function LeaderTools() {
  const navigation = useRootNavigation();
  const isAdmin = useWard().role === 'admin';
  return (
    <ListCard>
      <ListRow icon="people-outline" title="Ward List" onPress={() => navigation.navigate('WardList')} />
      <ListRow icon="documents-outline" title="Templates" onPress={() => navigation.navigate('Templates')} />
      {isAdmin && (
        <ListRow icon="shield-checkmark-outline" title="Team" onPress={() => navigation.navigate('Team')} />
      )}
      {isAdmin && (
        <ListRow
          icon="qr-code-outline"
          title="Ward code and poster"
          onPress={() => navigation.navigate('WardCode')}
        />
      )}
      {isAdmin && (
        <ListRow
          icon="options-outline"
          title="Ward Settings"
          onPress={() => navigation.navigate('WardSettings')}
        />
      )}
    </ListCard>
  );
}

export function LeadScreen() {
  const { isEditor } = useWard();
  const syncNow = useManualSync();
  return (
    <ScrollScreen header={<ScreenHeader icon="clipboard-outline" title="Lead" />} onRefresh={syncNow}>
      <StatusBanners />
      <SnapshotGate snapshot="workspace">
        {isEditor && <ProgramPlanner />}
        {isEditor && <LeaderTools />}
        <OwnAnnouncements />
      </SnapshotGate>
    </ScrollScreen>
  );
}
