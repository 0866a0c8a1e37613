import type { Announcement } from '@prelude/domain/announcements/announcementSchemas';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { useAnnouncements } from '../../hooks/records/useAnnouncements';
import { useWard } from '../../hooks/useWard';
import { useRootNavigation, type RootScreenProps } from '../../navigation/routes';
import type { Local } from '../../services/queue/localRecords';
import { RecordFormScreen } from '../status/RecordFormScreen';
import { RecordGate } from '../status/RecordGate';
import { AnnouncementFields } from './AnnouncementFields';
import { buildRemoval } from './announcementWrites';
import { RejectionBanner } from './RejectionBanner';
import { RejectSheet } from './RejectSheet';
import { useAnnouncementEditor } from './useAnnouncementEditor';

interface FormAction {
  label: string;
  onPress: () => void;
}

function AnnouncementEditor({
  announcement,
  original,
}: {
  announcement: Local<Announcement> | undefined;
  original: Announcement | undefined;
}) {
  const { isEditor } = useWard();
  const navigation = useRootNavigation();
  const editor = useAnnouncementEditor(announcement, original);
  const [isRejecting, setIsRejecting] = useState(false);
  const [openedRevision] = useState(announcement?.revision);
  const { state } = editor;
  const isReview = isEditor && announcement?.status === 'submitted';

  function getActions(): { primary: FormAction; secondary?: FormAction } {
    if (!isEditor) return { primary: { label: 'Submit', onPress: editor.submitAnnouncement } };
    // Publish was refused because the draft changed, and the form still shows the revision that it opened with.
    if (isReview && announcement.pending === 'refused' && announcement.revision !== openedRevision) {
      const reopenForm = () => navigation.replace('AnnouncementEditor', { announcementId: announcement.id });
      return { primary: { label: 'Show the latest', onPress: reopenForm } };
    }
    if (announcement?.status === 'published')
      return { primary: { label: 'Save changes', onPress: editor.saveAnnouncement } };
    return {
      primary: { label: 'Publish', onPress: editor.publishAnnouncement },
      secondary: isReview
        ? { label: 'Reject', onPress: () => setIsRejecting(true) }
        : { label: 'Save draft', onPress: editor.saveDraft },
    };
  }

  const { primary, secondary } = getActions();
  return (
    <RecordFormScreen
      title={isReview ? 'Review announcement' : `${announcement ? 'Edit' : 'New'} announcement`}
      subtitle={isReview ? `From ${announcement.authorName}` : undefined}
      state={state}
      headerAction={
        announcement && (
          <IconButton
            label="Remove announcement"
            icon="trash-outline"
            onPress={() => state.submitWrite(buildRemoval(announcement))}
          />
        )
      }
      primaryButton={<Button {...primary} variant="primary" isBusy={state.isBusy} />}
      secondaryButton={
        secondary && (
          <Button {...secondary} variant={isReview ? 'danger' : 'secondary'} isDisabled={state.isBusy} />
        )
      }
    >
      <RejectionBanner reason={announcement?.rejectReason} />
      <AnnouncementFields control={state.form.control} />
      <RejectSheet
        isOpen={isRejecting}
        onReject={editor.rejectAnnouncement}
        onClose={() => setIsRejecting(false)}
      />
    </RecordFormScreen>
  );
}

export function AnnouncementEditorScreen({ route }: RootScreenProps<'AnnouncementEditor'>) {
  const { announcements } = useAnnouncements();
  const original = announcements.find(({ id }) => id === route.params?.duplicateOfId);
  return (
    <RecordGate title="Announcement" records={announcements} recordId={route.params?.announcementId}>
      {(announcement) => <AnnouncementEditor announcement={announcement} original={original} />}
    </RecordGate>
  );
}
