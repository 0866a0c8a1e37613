import type { RecordHeader } from '@prelude/domain/writes/writeSchemas';
import { useMemo } from 'react';
import { applyQueuedWrites, type Local } from '../../services/queue/localRecords';
import type { RecordKind } from '../../stores/queuedWrite';
import { useQueuedWrites } from '../useSession';
import { useWard } from '../useWard';

/** `records` with the current ward's queued writes applied. Of two records with one id, the later wins. */
export function useLocalRecords<Entry extends RecordHeader>(
  kind: RecordKind,
  records: readonly Entry[] | undefined,
  serverFields?: Partial<Entry>,
): Local<Entry>[] {
  const { wardId, role, isEditor } = useWard();
  const allWrites = useQueuedWrites();
  // The writes of a lost role stay queued until the server refuses them, but must not be shown as content.
  const canWrite = isEditor || (role === 'auxiliary' && kind === 'announcement');
  return useMemo(() => {
    const writes = allWrites.filter((write) => canWrite && write.wardId === wardId && write.kind === kind);
    return applyQueuedWrites(records ?? [], writes, serverFields);
  }, [records, allWrites, canWrite, wardId, kind, serverFields]);
}
