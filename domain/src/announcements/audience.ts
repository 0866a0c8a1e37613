import { GROUP_LABELS } from '../access/groups';
import type { AnnouncementContent } from './announcementSchemas';

export const WHOLE_WARD_LABEL = 'Whole ward';

export function listAudienceLabels({
  wholeWard,
  groups,
}: Pick<AnnouncementContent, 'wholeWard' | 'groups'>): string[] {
  return [...(wholeWard ? [WHOLE_WARD_LABEL] : []), ...groups.map((group) => GROUP_LABELS[group])];
}
