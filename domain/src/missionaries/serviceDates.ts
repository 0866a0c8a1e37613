import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { MissionaryContent } from './missionarySchemas';

/** A day that the final month lacks becomes its last day: 31 August plus 18 months ends in February. */
export function computeEndDate(startDate: string, monthCount: number): string {
  return format(addMonths(parseISO(startDate), monthCount), 'yyyy-MM-dd');
}

/** The planned end date is overwritten, so nothing shows that the return was early. */
export function markCameHome({ startDate }: Pick<MissionaryContent, 'startDate'>, today: string) {
  return { cameHome: true, endDate: today, startDate: startDate < today ? startDate : today };
}
