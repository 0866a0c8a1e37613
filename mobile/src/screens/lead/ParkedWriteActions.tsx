import { Button, ButtonRow } from '../../components/Button';
import { confirmAction } from '../../components/overlays/confirmAction';
import { ErrorBanner } from '../../components/states/Banner';
import { useAction } from '../../hooks/useAction';
import { useSession } from '../../hooks/useSession';
import { useRootNavigation } from '../../navigation/routes';
import {
  discardParkedWrites,
  retryParkedWrites,
  saveParkedWritesAsNew,
} from '../../services/queue/parkedWrites';
import { selectWard } from '../../services/wards/follows';
import type { QueuedWrite } from '../../stores/queuedWrite';

interface ParkedWriteActionsProps {
  /** The write that the server refused. */
  write: QueuedWrite;
  /** Whether `write` or one parked behind it is a save. */
  hasSave: boolean;
  canEdit: boolean;
}

export function ParkedWriteActions({ write, hasSave, canEdit }: ParkedWriteActionsProps) {
  const session = useSession();
  const navigation = useRootNavigation();
  const { runTask, error } = useAction();
  const { recordId } = write;

  function openRecord(): void {
    void selectWard(session, write.wardId);
    const openerByKind = {
      program: () => navigation.navigate('ProgramEditor', { programId: recordId }),
      announcement: () => navigation.navigate('AnnouncementEditor', { announcementId: recordId }),
      missionary: () => navigation.navigate('MissionaryEditor', { missionaryId: recordId }),
      person: () => navigation.navigate('PersonEditor', { personId: recordId }),
      template: () => navigation.navigate('TemplateEditor', { templateId: recordId }),
    };
    openerByKind[write.kind]();
  }

  async function discardWrites(): Promise<void> {
    const confirmation = {
      title: 'Discard this change?',
      message: 'It exists only on this device.',
      confirmLabel: 'Discard',
      isDestructive: true,
    };
    if (await confirmAction(confirmation)) await discardParkedWrites(session, recordId);
  }

  const wasDeleted = write.refusal?.code === 'deleted';
  return (
    <>
      <ErrorBanner message={error ?? write.refusal?.message} />
      <ButtonRow>
        {canEdit && !wasDeleted && write.action !== 'import' && (
          <Button label="Fix" variant="primary" onPress={openRecord} />
        )}
        {wasDeleted && hasSave && (
          <Button
            label="Save as new"
            variant="primary"
            onPress={() => runTask(() => saveParkedWritesAsNew(session, recordId))}
          />
        )}
        {!wasDeleted && (
          <Button label="Try again" onPress={() => runTask(() => retryParkedWrites(session, recordId))} />
        )}
        <Button label="Discard" variant="danger" onPress={() => runTask(discardWrites)} />
      </ButtonRow>
    </>
  );
}
