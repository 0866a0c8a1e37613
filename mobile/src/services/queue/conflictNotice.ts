import type { WriteOutcome } from '@prelude/domain/writes/latestSave';
import type { AccountStores } from '../../stores/accountStores';
import type { QueuedWrite } from '../../stores/queuedWrite';
import type { Notice } from '../../stores/storedValues';

interface WriteResult {
  outcome: WriteOutcome;
  isKeptAsDraft: boolean;
  wasPublishCancelled: boolean;
}

function buildConflictNotice(write: QueuedWrite, { outcome, isKeptAsDraft }: WriteResult): Notice {
  const hasHistory = write.kind === 'program' && write.action === 'save';
  const sentences =
    outcome === 'superseded'
      ? [
          'A later change was kept instead of yours.',
          hasHistory && 'Your version is in History, where you can restore it.',
          isKeptAsDraft && 'What you typed is still on this device. Edit it to save or discard your version.',
        ]
      : ['Your change was the latest, so it replaced theirs.', hasHistory && 'Their version is in History.'];
  return {
    title: 'Updated by another editor',
    message: `${write.label}: ${sentences.filter(Boolean).join(' ')}`,
  };
}

/** It has its own key, or the conflict notice of a later save would replace it before it is read. */
function getPublishNoticeKey({ recordId }: QueuedWrite): string {
  return `${recordId}-publish`;
}

export function addCancelledPublishNotice({ notices }: AccountStores, write: QueuedWrite): Promise<void> {
  return notices.set(getPublishNoticeKey(write), {
    title: 'Your version was not published',
    message: `${write.label}: Open it, and publish the version that you want.`,
  });
}

export async function updateConflictNotices(
  stores: AccountStores,
  write: QueuedWrite,
  result: WriteResult,
): Promise<void> {
  const { outcome, wasPublishCancelled } = result;
  if (outcome !== 'applied') await stores.notices.set(write.recordId, buildConflictNotice(write, result));

  if (wasPublishCancelled) {
    await addCancelledPublishNotice(stores, write);
  } else if (write.action === 'publish' && outcome !== 'superseded') {
    await stores.notices.set(getPublishNoticeKey(write), undefined);
  }
}
