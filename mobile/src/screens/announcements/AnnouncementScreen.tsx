import { ScreenHeader } from '../../components/layouts/ScreenHeader';
import { ScrollScreen } from '../../components/layouts/ScrollScreen';
import { LoadingCard } from '../../components/states/MessageCard';
import { useAnnouncements, useUnreadAnnouncements } from '../../hooks/records/useAnnouncements';
import { useServerQuery } from '../../hooks/useServerQuery';
import { useSession } from '../../hooks/useSession';
import { useWard } from '../../hooks/useWard';
import type { RootScreenProps } from '../../navigation/routes';
import { useGoBack } from '../../navigation/useGoBack';
import { refreshCache } from '../../services/sync/refresh';
import { MissingRecordScreen } from '../status/MissingRecordScreen';
import { ConnectionBanners } from '../status/StatusBanners';
import { useMarkAsRead } from './useMarkAsRead';
import { WardAnnouncementCard } from './WardAnnouncementCard';

export function AnnouncementScreen({ route }: RootScreenProps<'Announcement'>) {
  const { announcementId } = route.params;
  const session = useSession();
  const { ward } = useWard();
  const goBack = useGoBack();
  const { published } = useAnnouncements();
  const announcement = published.find(({ id }) => id === announcementId);
  useMarkAsRead(useUnreadAnnouncements(published), announcement ? [announcement] : []);
  // A notification arrives before the cache has its announcement.
  const { isLoading } = useServerQuery(
    ['refresh', announcementId],
    () => refreshCache(session).then(() => true),
    !announcement,
  );

  if (!announcement && !isLoading) return <MissingRecordScreen title="Announcement" />;
  return (
    <ScrollScreen header={<ScreenHeader title="Announcement" subtitle={ward.name} />}>
      <ConnectionBanners />
      {announcement ? (
        <WardAnnouncementCard announcement={announcement} onRemoved={goBack} />
      ) : (
        <LoadingCard label="Getting the announcement…" />
      )}
    </ScrollScreen>
  );
}
