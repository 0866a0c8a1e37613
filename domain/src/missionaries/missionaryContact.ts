import { normalizePhone } from '../contact/phone';
import type { MissionaryContent } from './missionarySchemas';

/** Members call and text only those who serve in their ward; missionaries who are away are written to. */
export function getCallableNumber({ kind, phone }: MissionaryContent): string | null {
  return kind === 'servingHere' ? normalizePhone(phone) : null;
}
