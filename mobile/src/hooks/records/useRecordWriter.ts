import type { RecordHeader } from '@prelude/domain/writes/writeSchemas';
import { confirmAction, type Confirmation } from '../../components/overlays/confirmAction';
import { showToast } from '../../components/overlays/toasts';
import { awaitDelivery, type DeliveryResult } from '../../services/queue/awaitDelivery';
import { enqueueWrites } from '../../services/queue/enqueueWrites';
import { synchronizeSession } from '../../services/sync/synchronize';
import type { WriteCommand } from '../../stores/queuedWrite';
import { useAction } from '../useAction';
import { useSession } from '../useSession';
import { useWard } from '../useWard';

export interface RecordWrite {
  /** `revision` is the one that the user edited; 0 for a new record. */
  record: Pick<RecordHeader, 'id' | 'revision'>;
  label: string;
  commands: WriteCommand[];
  /** Shown once the server has accepted every command. Without it, nothing waits for the server. */
  successMessage?: string;
  /** Asked before anything is queued. */
  confirmation?: Confirmation;
  /** Called as soon as the commands are on disk. */
  onQueued?: () => void;
  /** Called after the result is announced, unless the server refused the write. */
  onDone?: () => void;
}

function announceResult(result: DeliveryResult, successMessage: string): void {
  if (result === 'sent') showToast({ title: successMessage });
  if (result === 'waiting')
    showToast({ icon: 'time-outline', title: 'Waiting to send', message: 'Saved on this device.' });
  if (result === 'conflicted')
    showToast({ icon: 'alert-circle-outline', title: 'Updated by another editor' });
}

export function useRecordWriter() {
  const session = useSession();
  const { wardId } = useWard();
  const { runTask, isBusy, error } = useAction();

  async function performWrite({
    record,
    label,
    commands,
    successMessage,
    confirmation,
    onQueued,
    onDone,
  }: RecordWrite): Promise<void> {
    if (confirmation && !(await confirmAction(confirmation))) return;
    await enqueueWrites(
      session,
      { wardId, recordId: record.id, baseRevision: record.revision, label },
      commands,
    );
    onQueued?.();
    void synchronizeSession(session);
    if (successMessage === undefined) return;

    const result = await awaitDelivery(session, record.id);
    announceResult(result, successMessage);
    if (result !== 'refused') onDone?.();
  }

  return { submitWrite: (write: RecordWrite) => runTask(() => performWrite(write)), isBusy, error };
}
