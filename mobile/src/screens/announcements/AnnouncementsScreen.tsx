import { GROUP_LABELS, type Group } from '@prelude/domain/access/groups';
import { isPastEvent } from '@prelude/domain/announcements/announcementSchedule';
import type { Announcement } from '@prelude/domain/announcements/announcementSchemas';
import { WHOLE_WARD_LABEL } from '@prelude/domain/announcements/audience';
import { useState } from 'react';
import { FilterChips } from '../../components/Chips';
import { toOptions } from '../../components/choice';
import { IconButton } from '../../components/IconButton';
import { ListScreen } from '../../components/layouts/ListScreen';
import { ScreenHeader } from '../../components/layouts/ScreenHeader';
import { LoadMore } from '../../components/LoadMore';
import { SectionHeading } from '../../components/SectionHeading';
import { Column } from '../../components/Stack';
import { MessageCard } from '../../components/states/MessageCard';
import { useAnnouncements, useUnreadAnnouncements } from '../../hooks/records/useAnnouncements';
import { useManualSync } from '../../hooks/useBackgroundSync';
import { useWard } from '../../hooks/useWard';
import { useRootNavigation } from '../../navigation/routes';
import { SnapshotGate } from '../status/SnapshotGate';
import { StatusBanners } from '../status/StatusBanners';
import { useMarkAsRead } from './useMarkAsRead';
import { WardAnnouncementCard } from './WardAnnouncementCard';

type Filter = Group | 'all' | 'wholeWard';

const FILTERS = toOptions<Filter>({ all: 'All', wholeWard: WHOLE_WARD_LABEL, ...GROUP_LABELS });

function matchesFilter({ wholeWard, groups }: Announcement, filter: Filter): boolean {
  if (filter === 'all') return true;
  return filter === 'wholeWard' ? wholeWard : groups.includes(filter);
}

export function AnnouncementsScreen() {
  const { ward, role, today } = useWard();
  const navigation = useRootNavigation();
  const syncNow = useManualSync();
  const { published, paging } = useAnnouncements();
  const unread = useUnreadAnnouncements(published);
  const [filter, setFilter] = useState<Filter>('all');

  const matches = published.filter((announcement) => matchesFilter(announcement, filter));
  const past = matches.filter((announcement) => isPastEvent(announcement, today, ward.timeZone));
  const coming = matches.filter((announcement) => !past.includes(announcement));
  const canWrite = role !== 'member';
  useMarkAsRead(unread, matches);

  return (
    <ListScreen
      header={
        <ScreenHeader
          icon="megaphone-outline"
          title="Announcements"
          action={
            canWrite && (
              <IconButton
                label="New announcement"
                icon="add"
                variant="primary"
                onPress={() => navigation.navigate('AnnouncementEditor')}
              />
            )
          }
        />
      }
      layout="cards"
      entries={[...coming, ...past]}
      getKey={(announcement) => announcement.id}
      renderEntry={(announcement) => (
        <Column>
          {announcement === past[0] && <SectionHeading title="Earlier" />}
          <WardAnnouncementCard
            announcement={announcement}
            badge={unread.includes(announcement) ? { label: 'New', tone: 'success' } : null}
          />
        </Column>
      )}
      onRefresh={syncNow}
      emptyContent={
        <SnapshotGate snapshot="content">
          {filter === 'all' ? (
            <MessageCard
              icon="megaphone-outline"
              title="No announcements yet"
              message={
                canWrite
                  ? 'Tap + to write the first one.'
                  : 'Activities and news will appear here when your ward posts them.'
              }
            />
          ) : (
            <MessageCard
              icon="megaphone-outline"
              title="Nothing for this group"
              message="Choose All to see every announcement."
            />
          )}
        </SnapshotGate>
      }
      endContent={<LoadMore label="Show earlier announcements" paging={paging} />}
    >
      <StatusBanners />
      <FilterChips label="Group" options={FILTERS} value={filter} onChange={setFilter} />
    </ListScreen>
  );
}
