import type { ProgramUsage } from '../../src/programs/programSchemas';
import type { UsageHistory } from '../../src/programs/usageHistory';

export const EDITED_DATE = '2027-01-17';

/** The history on Friday, January 8, 2027, while the program of EDITED_DATE is open. `usageByDate` is in date order. */
export function buildHistory(usageByDate: Record<string, Partial<ProgramUsage>>): UsageHistory {
  return {
    today: '2027-01-08',
    editedProgram: { id: EDITED_DATE, date: EDITED_DATE },
    programs: Object.entries(usageByDate).map(([date, usage]) => ({
      id: date,
      date,
      hymnNumbers: [],
      assignments: [],
      ...usage,
    })),
  };
}
