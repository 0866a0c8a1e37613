import type { PendingState } from '../services/queue/localRecords';
import type { BadgeProps } from './Badge';

const BADGE_BY_STATE: Record<PendingState, BadgeProps> = {
  waiting: { label: 'Waiting to send', tone: 'warning' },
  refused: { label: 'Not sent', tone: 'danger' },
};

export function getPendingBadge({ pending }: { pending?: PendingState }): BadgeProps | null {
  return pending ? BADGE_BY_STATE[pending] : null;
}
