import type { MissionaryContent } from './missionarySchemas';

/** `endDate` is the last day of service, unless an editor has set `cameHome`. */
export function hasReturned({ endDate, cameHome }: MissionaryContent, today: string): boolean {
  if (endDate === null) return false;
  return cameHome ? endDate <= today : endDate < today;
}

/** The record as a non-editor may see it on `today`. The server and the device cache both apply it. */
export function redactIfReturned<Entry extends MissionaryContent>(missionary: Entry, today: string): Entry {
  if (!hasReturned(missionary, today)) return missionary;
  return { ...missionary, writeNote: '', email: null, mailingAddress: null, phone: null };
}
