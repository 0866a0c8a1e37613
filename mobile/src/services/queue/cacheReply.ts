import type { Announcement } from '@prelude/domain/announcements/announcementSchemas';
import type { Missionary } from '@prelude/domain/missionaries/missionarySchemas';
import type { Person } from '@prelude/domain/people/personSchemas';
import type { Template, WorkingProgram } from '@prelude/domain/programs/programSchemas';
import type { AccountStores } from '../../stores/accountStores';
import type { QueuedWrite } from '../../stores/queuedWrite';
import { patchSnapshot } from '../sync/patchSnapshot';

interface Revisioned {
  id: string;
  revision: number;
}

/** Removes `recordId` if `reply` is undefined. A replayed reply can be older than the cache, and is then ignored. */
function mergeReply<Entry extends Revisioned>(
  entries: Entry[],
  recordId: string,
  reply: Entry | undefined,
): Entry[] {
  if (!reply) return entries.filter((entry) => entry.id !== recordId);
  if (!entries.some((entry) => entry.id === recordId)) return [...entries, reply];
  return entries.map((entry) => (entry.id === recordId && entry.revision <= reply.revision ? reply : entry));
}

function cacheProgram(
  stores: AccountStores,
  { wardId, recordId }: QueuedWrite,
  program: WorkingProgram | undefined,
) {
  const pages = stores.earlierWorkingPrograms.getState()[wardId];
  if (pages?.entries.some((entry) => entry.id === recordId)) {
    stores.earlierWorkingPrograms.setState({
      [wardId]: { ...pages, entries: mergeReply(pages.entries, recordId, program) },
    });
  }
  return patchSnapshot(stores.workspace, wardId, (body) => ({
    programs: mergeReply(body.programs, recordId, program),
  }));
}

async function cacheAnnouncement(
  stores: AccountStores,
  { wardId, recordId }: QueuedWrite,
  announcement: Announcement | undefined,
) {
  const published = announcement?.status === 'published' ? announcement : undefined;
  const unpublished = published ? undefined : announcement;
  await Promise.all([
    patchSnapshot(stores.content, wardId, (body) => ({
      announcements: mergeReply(body.announcements, recordId, published),
    })),
    patchSnapshot(stores.workspace, wardId, (body) => ({
      announcements: mergeReply(body.announcements, recordId, unpublished),
    })),
  ]);
}

/** Merges the server's `reply` to `write` into the cache, so the change stays visible once it leaves the queue. */
export function cacheReply(stores: AccountStores, write: QueuedWrite, reply: unknown): Promise<void> {
  const { wardId, recordId } = write;
  if (write.action === 'import') {
    const { people } = reply as { people: Person[] };
    return patchSnapshot(stores.workspace, wardId, (body) => ({
      people: people.reduce((entries, person) => mergeReply(entries, person.id, person), body.people),
    }));
  }

  const record = write.action === 'delete' ? undefined : reply;
  switch (write.kind) {
    case 'program':
      return cacheProgram(stores, write, record as WorkingProgram | undefined);
    case 'announcement':
      return cacheAnnouncement(stores, write, record as Announcement | undefined);
    case 'missionary':
      return patchSnapshot(stores.content, wardId, (body) => ({
        missionaries: mergeReply(body.missionaries, recordId, record as Missionary | undefined),
      }));
    case 'person':
      return patchSnapshot(stores.workspace, wardId, (body) => ({
        people: mergeReply(body.people, recordId, record as Person | undefined),
      }));
    case 'template':
      return patchSnapshot(stores.workspace, wardId, (body) => ({
        templates: mergeReply(body.templates, recordId, record as Template | undefined),
      }));
  }
}
