import type { Announcement } from '@prelude/domain/announcements/announcementSchemas';
import { useState, type ReactNode } from 'react';
import { AnnouncementCard } from '../../components/announcements/AnnouncementCard';
import type { BadgeProps } from '../../components/Badge';
import { IconButton } from '../../components/IconButton';
import { ActionSheet } from '../../components/overlays/ActionSheet';
import { getPendingBadge } from '../../components/pendingBadge';
import { useRecordWriter } from '../../hooks/records/useRecordWriter';
import { useLinkActions } from '../../hooks/useLinkActions';
import { useWard } from '../../hooks/useWard';
import { useRootNavigation } from '../../navigation/routes';
import type { Local } from '../../services/queue/localRecords';
import { RefusalBanner } from '../status/RefusalBanner';
import { buildRemoval } from './announcementWrites';

interface WardAnnouncementCardProps {
  announcement: Local<Announcement>;
  badge?: BadgeProps | null;
  onRemoved?: () => void;
  children?: ReactNode;
}

/** An announcement of the current ward. On a published one, editors get a menu. */
export function WardAnnouncementCard({
  announcement,
  badge,
  onRemoved,
  children,
}: WardAnnouncementCardProps) {
  const { ward, today, isEditor } = useWard();
  const navigation = useRootNavigation();
  const { openUrl } = useLinkActions();
  const writer = useRecordWriter();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { id, title } = announcement;
  const hasMenu = isEditor && announcement.status === 'published';

  return (
    <AnnouncementCard
      announcement={announcement}
      today={today}
      timeZone={ward.timeZone}
      onOpenUrl={openUrl}
      badge={getPendingBadge(announcement) ?? badge}
      action={
        hasMenu && (
          <IconButton
            label={`Manage ${title}`}
            icon="ellipsis-horizontal"
            variant="plain"
            onPress={() => setIsMenuOpen(true)}
          />
        )
      }
    >
      <RefusalBanner recordId={id} localError={writer.error} />
      {children}
      {isMenuOpen && (
        <ActionSheet
          title={title}
          onClose={() => setIsMenuOpen(false)}
          actions={[
            {
              label: 'Edit',
              icon: 'create-outline',
              onPress: () => navigation.navigate('AnnouncementEditor', { announcementId: id }),
            },
            {
              label: 'Duplicate',
              icon: 'copy-outline',
              onPress: () => navigation.navigate('AnnouncementEditor', { duplicateOfId: id }),
            },
            {
              label: 'Remove',
              icon: 'trash-outline',
              isDestructive: true,
              onPress: () =>
                writer.submitWrite({
                  ...buildRemoval(announcement),
                  record: announcement,
                  onQueued: onRemoved,
                }),
            },
          ]}
        />
      )}
    </AnnouncementCard>
  );
}
