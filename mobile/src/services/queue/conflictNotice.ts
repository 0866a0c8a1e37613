import type { WriteOutcome } from '@prelude/domain/writes/latestSave';
import type { AccountStores } from '../../stores/accountStores';
import type { QueuedWrite } from '../../stores/queuedWrite';
import type { Notice } from '../../stores/storedValues';

function buildConflictNotice(write: QueuedWrite, outcome: WriteOutcome): Notice {
  const hasHistory = write.kind === 'program' && write.action === 'save';
  const sentences =
    outcome === 'superseded'
      ? [
          'A later change was kept instead of yours.',
          hasHistory && 'Your version is in History, where you can restore it.',
        ]
      : ['Your change was the latest, so it replaced theirs.', hasHistory && 'Their version is in History.'];
  return {
    title: 'Updated by another editor',
    message: `${write.label}: ${sentences.filter(Boolean).join(' ')}`,
  };
}

export async function updateConflictNotices(
  { notices }: AccountStores,
  write: QueuedWrite,
  { outcome, wasPublishCancelled }: { outcome: WriteOutcome; wasPublishCancelled: boolean },
): Promise<void> {
  if (outcome !== 'applied') await notices.set(write.recordId, buildConflictNotice(write, outcome));

  // It has its own key, or the conflict notice of a later save would replace it before it is read.
  const publishNoticeKey = `${write.recordId}-publish`;
  if (wasPublishCancelled) {
    await notices.set(publishNoticeKey, {
      title: 'Your version was not published',
      message: `${write.label}: Open it, and publish the version that you want.`,
    });
  } else if (write.action === 'publish' && outcome !== 'superseded') {
    await notices.set(publishNoticeKey, undefined);
  }
}
