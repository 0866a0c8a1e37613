import type { Announcement } from '@prelude/domain/announcements/announcementSchemas';
import type { Program, WorkingProgram } from '@prelude/domain/programs/programSchemas';
import type { StoreApi } from 'zustand/vanilla';
import type { ApiRequest } from '../../ports/apiClient';
import type { AccountStores } from '../../stores/accountStores';
import type { EarlierPages } from '../../stores/storedValues';
import { callApi, readConsistently } from '../api/callApi';
import type { Session } from '../session/session';

const PAGE_SIZE = 26;

/** A list whose newest entries are in a snapshot and whose older ones are loaded on demand. */
export interface PagedList<Entry> {
  resource: 'programs' | 'announcements';
  getStore(stores: AccountStores): StoreApi<Record<string, EarlierPages<Entry> | undefined>>;
  getOldestInSnapshot(stores: AccountStores, wardId: string): Entry | undefined;
  buildQuery(oldestEntry: Entry): ApiRequest['query'];
}

export const PUBLISHED_PROGRAM_LIST: PagedList<Program> = {
  resource: 'programs',
  getStore: (stores) => stores.earlierPrograms,
  getOldestInSnapshot: (stores, wardId) => stores.content.get(wardId)?.body.programs[0],
  buildQuery: ({ date }) => ({ before: date }),
};

export const WORKING_PROGRAM_LIST: PagedList<WorkingProgram> = {
  resource: 'programs',
  getStore: (stores) => stores.earlierWorkingPrograms,
  getOldestInSnapshot: (stores, wardId) => stores.workspace.get(wardId)?.body.programs[0],
  buildQuery: ({ date }) => ({ before: date, view: 'working' }),
};

export const ANNOUNCEMENT_LIST: PagedList<Announcement> = {
  resource: 'announcements',
  getStore: (stores) => stores.earlierAnnouncements,
  getOldestInSnapshot: (stores, wardId) => stores.content.get(wardId)?.body.announcements.at(-1),
  buildQuery: ({ startsAt, id }) => ({ before: startsAt, beforeId: id }),
};

async function fetchNextPage<Entry>(
  session: Session,
  list: PagedList<Entry>,
  wardId: string,
  entries: Entry[],
): Promise<EarlierPages<Entry>> {
  const oldestEntry = entries.at(-1) ?? list.getOldestInSnapshot(session.stores, wardId);
  if (!oldestEntry) return { entries, hasMore: false };
  const query = { ...list.buildQuery(oldestEntry), limit: PAGE_SIZE };
  const page = await readConsistently(session, () =>
    callApi<Entry[]>(session, { method: 'GET', path: `/wards/${wardId}/${list.resource}`, query }),
  );
  // The API sorts programs oldest first, and announcements newest first.
  const newestFirst = list.resource === 'programs' ? page.reverse() : page;
  return { entries: [...entries, ...newestFirst], hasMore: page.length === PAGE_SIZE };
}

export function loadEarlierPage<Entry>(
  session: Session,
  list: PagedList<Entry>,
  wardId: string,
): Promise<void> {
  const store = list.getStore(session.stores);
  return session.runPageLoad(async () => {
    const loadedEntries = store.getState()[wardId]?.entries ?? [];
    store.setState({ [wardId]: await fetchNextPage(session, list, wardId, loadedEntries) });
  });
}

/** Call after the snapshot has changed, since any of the loaded pages may have changed with it. */
export function reloadEarlierPages<Entry>(
  session: Session,
  list: PagedList<Entry>,
  wardId: string,
): Promise<void> {
  const store = list.getStore(session.stores);
  return session.runPageLoad(async () => {
    const stalePages = store.getState()[wardId];
    if (!stalePages) return;
    let pages = await fetchNextPage(session, list, wardId, []);
    while (pages.hasMore && pages.entries.length < stalePages.entries.length) {
      pages = await fetchNextPage(session, list, wardId, pages.entries);
    }
    store.setState({ [wardId]: pages });
  });
}

/** Loads pages of working copies until `program`'s is among them. */
export async function loadWorkingProgramsBackTo(session: Session, program: Program): Promise<void> {
  const { workspace, earlierWorkingPrograms } = session.stores;
  const pages = earlierWorkingPrograms.getState()[program.wardId];
  const snapshot = workspace.get(program.wardId);
  const loadedPrograms = [...(snapshot?.body.programs ?? []), ...(pages?.entries ?? [])];
  if (!snapshot || pages?.hasMore === false || loadedPrograms.some(({ id }) => id === program.id)) return;
  await loadEarlierPage(session, WORKING_PROGRAM_LIST, program.wardId);
  await loadWorkingProgramsBackTo(session, program);
}
