import { Button } from '../../components/Button';
import { ListScreen } from '../../components/layouts/ListScreen';
import { ScreenHeader } from '../../components/layouts/ScreenHeader';
import { MessageCard } from '../../components/states/MessageCard';
import { useAnnouncements } from '../../hooks/records/useAnnouncements';
import { useManualSync } from '../../hooks/useBackgroundSync';
import { useRootNavigation } from '../../navigation/routes';
import { SnapshotGate } from '../status/SnapshotGate';
import { StatusBanners } from '../status/StatusBanners';
import { WardAnnouncementCard } from './WardAnnouncementCard';

export function DraftsReviewScreen() {
  const navigation = useRootNavigation();
  const syncNow = useManualSync();
  const soonestFirst = [...useAnnouncements().submitted].reverse();
  return (
    <ListScreen
      header={<ScreenHeader title="Drafts Review" subtitle={`${soonestFirst.length || 'None'} waiting`} />}
      layout="cards"
      entries={soonestFirst}
      getKey={(announcement) => announcement.id}
      renderEntry={(announcement) => (
        <WardAnnouncementCard announcement={announcement}>
          <Button
            label="Review"
            accessibleName={`Review ${announcement.title}`}
            variant="primary"
            onPress={() => navigation.navigate('AnnouncementEditor', { announcementId: announcement.id })}
          />
        </WardAnnouncementCard>
      )}
      onRefresh={syncNow}
      emptyContent={
        <SnapshotGate snapshot="workspace">
          <MessageCard
            icon="checkmark-circle-outline"
            title="All caught up"
            message="When an auxiliary leader submits an announcement, it will wait for you here."
          />
        </SnapshotGate>
      }
    >
      <StatusBanners />
    </ListScreen>
  );
}
