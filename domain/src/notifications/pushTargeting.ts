import type { AnnouncementContent } from '../announcements/announcementSchemas';
import type { NotificationChoices } from './deviceSchemas';

/** The Android channel that the backend names in a push and the app creates. */
export const ANNOUNCEMENT_CHANNEL_ID = 'announcements';

export function shouldNotifyDevice(
  choices: NotificationChoices,
  audience: Pick<AnnouncementContent, 'wholeWard' | 'groups'>,
): boolean {
  if (!choices.pushEnabled) return false;
  return audience.wholeWard ? choices.wholeWard : audience.groups.some((group) => choices[group]);
}
