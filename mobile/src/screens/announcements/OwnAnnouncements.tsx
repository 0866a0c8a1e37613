import { GROUP_LABELS } from '@prelude/domain/access/groups';
import type { AnnouncementStatus } from '@prelude/domain/announcements/announcementSchemas';
import { AppText } from '../../components/AppText';
import type { BadgeProps } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SectionHeading } from '../../components/SectionHeading';
import { useAnnouncements } from '../../hooks/records/useAnnouncements';
import { useSession } from '../../hooks/useSession';
import { useWard } from '../../hooks/useWard';
import { useRootNavigation } from '../../navigation/routes';
import { RejectionBanner } from './RejectionBanner';
import { WardAnnouncementCard } from './WardAnnouncementCard';

const BADGE_BY_STATUS: Record<AnnouncementStatus, BadgeProps> = {
  draft: { label: 'Draft', tone: 'warning' },
  submitted: { label: 'In review', tone: 'warning' },
  published: { label: 'Published', tone: 'success' },
  rejected: { label: 'Rejected', tone: 'danger' },
};

/** The user's own announcements on the Lead tab. An editor's published ones are managed in Announcements. */
export function OwnAnnouncements() {
  const { userId } = useSession();
  const { auxGroup, isEditor } = useWard();
  const navigation = useRootNavigation();
  const announcements = useAnnouncements().announcements.filter(
    ({ authorId, status }) => authorId === userId && !(isEditor && status === 'published'),
  );

  return (
    <>
      {auxGroup !== null && (
        <Card title={GROUP_LABELS[auxGroup]}>
          <AppText color="soft">
            Write an announcement for your group. An editor reads it and publishes it to the ward.
          </AppText>
          <Button
            label="Write an announcement"
            variant="primary"
            icon="add"
            onPress={() => navigation.navigate('AnnouncementEditor')}
          />
        </Card>
      )}
      {announcements.length > 0 && (
        <SectionHeading title={isEditor ? 'Your unpublished announcements' : 'Your announcements'} />
      )}
      {announcements.map((announcement) => {
        const label = announcement.status === 'rejected' ? 'Edit and resubmit' : 'Edit';
        return (
          <WardAnnouncementCard
            key={announcement.id}
            announcement={announcement}
            badge={BADGE_BY_STATUS[announcement.status]}
          >
            <RejectionBanner reason={announcement.rejectReason} />
            {announcement.status !== 'published' && (
              <Button
                label={label}
                accessibleName={`${label}: ${announcement.title}`}
                icon="create-outline"
                onPress={() => navigation.navigate('AnnouncementEditor', { announcementId: announcement.id })}
              />
            )}
          </WardAnnouncementCard>
        );
      })}
    </>
  );
}
