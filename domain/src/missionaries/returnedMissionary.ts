import type { MissionaryContent } from './missionarySchemas';

/** `endDate` is the last day of service, unless an editor has set `cameHome`. */
export function hasReturned({ endDate, cameHome }: MissionaryContent, today: string): boolean {
  if (endDate === null) return false;
  return cameHome ? endDate <= today : endDate < today;
}

/** The record as a non-editor may see it on `today`. The server and the device cache both apply it. */
export function redactIfReturned<Entry extends MissionaryContent>(missionary: Entry, today: string): Entry {
  if (!hasReturned(missionary, today)) return missionary;
  // `cameHome` can reveal an early return, and hasReturned needs it only on `endDate`.
  const cameHome = missionary.cameHome && missionary.endDate === today;
  return { ...missionary, cameHome, writeNote: '', email: null, mailingAddress: null, phone: null };
}
