import type { WriteOutcome } from '@prelude/domain/writes/latestSave';
import type { QueuedWrite } from '../../stores/queuedWrite';
import type { Notice } from '../../stores/storedValues';

export function buildConflictNotice(
  write: QueuedWrite,
  outcome: WriteOutcome,
  wasPublishCancelled: boolean,
): Notice {
  const hasHistory = write.kind === 'program' && write.action === 'save';
  const sentences =
    outcome === 'superseded'
      ? [
          'A later change was kept instead of yours.',
          hasHistory && 'Your version is in History, where you can restore it.',
          wasPublishCancelled && 'Your version was not published.',
        ]
      : ['Your change was the latest, so it replaced theirs.', hasHistory && 'Their version is in History.'];
  return {
    title: 'Updated by another editor',
    message: `${write.label}: ${sentences.filter(Boolean).join(' ')}`,
  };
}
