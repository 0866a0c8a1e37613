import type { AnnouncementContent } from '@prelude/domain/announcements/announcementSchemas';
import type { MissionaryContent } from '@prelude/domain/missionaries/missionarySchemas';
import type { PeopleImport, PersonContent } from '@prelude/domain/people/personSchemas';
import type { ProgramContent, TemplateContent } from '@prelude/domain/programs/programSchemas';
import type { Refusal } from '@prelude/domain/writes/writeSchemas';

export type RecordKind = 'program' | 'announcement' | 'missionary' | 'person' | 'template';

export type WriteCommand =
  | { action: 'save'; kind: 'program'; content: ProgramContent }
  | { action: 'save'; kind: 'announcement'; content: AnnouncementContent }
  | { action: 'save'; kind: 'missionary'; content: MissionaryContent }
  | { action: 'save'; kind: 'person'; content: PersonContent }
  | { action: 'save'; kind: 'template'; content: TemplateContent }
  | { action: 'delete'; kind: RecordKind }
  | { action: 'publish'; kind: 'program' | 'announcement' }
  | { action: 'unpublish'; kind: 'program' }
  | { action: 'submit'; kind: 'announcement' }
  | { action: 'reject'; kind: 'announcement'; content: { reason: string } }
  | { action: 'import'; kind: 'person'; content: Pick<PeopleImport, 'people'> };

export interface WriteSubject {
  wardId: string;
  recordId: string;
  /** The revision that the user edited; 0 for a new record. */
  baseRevision: number;
  /** Names the record to the user, as in "January 17 program". */
  label: string;
}

export type QueuedWrite = WriteCommand &
  WriteSubject & {
    writeId: string;
    /** Orders the queue. `savedAt` cannot, because the device's clock can be set back. */
    sequence: number;
    savedAt: number;
    /** While set, this record's writes are parked. */
    refusal: Refusal | null;
  };

export function replacesContent({ action }: WriteCommand): boolean {
  return action === 'save' || action === 'delete';
}

export function isStatusChange({ action }: WriteCommand): boolean {
  return ['publish', 'unpublish', 'submit', 'reject'].includes(action);
}

export function sortQueue(writeById: Record<string, QueuedWrite>): QueuedWrite[] {
  return Object.values(writeById).sort((left, right) => left.sequence - right.sequence);
}
