import { compareNewestFirst } from '@prelude/backend/src/ports/announcementOrder';
import type { Repositories } from '@prelude/backend/src/ports/database';
import type {
  AnnouncementQuery,
  RecordRepository,
  StoredAnnouncement,
  StoredRecord,
} from '@prelude/backend/src/ports/recordRepositories';
import { joinById, type Table, type Tables } from './tables';

export function createRecordRepository<Stored extends StoredRecord>(
  table: Table<Stored>,
): RecordRepository<Stored> {
  return {
    findMany: (ids) => table.list((row) => ids.includes(row.id)),
    listByWard: (wardId) => table.list((row) => row.wardId === wardId),
    countByWard: (wardId) => table.count((row) => row.wardId === wardId),
    insertMany: (records) => table.insert(...records),
    update: (record) => table.update((row) => row.id === record.id, record),
    delete: (id) => table.delete((row) => row.id === id),
  };
}

function matchesQuery(
  row: StoredAnnouncement,
  { statuses, authorId, endsOnOrAfter, endsBefore, cursor }: AnnouncementQuery,
): boolean {
  const endsAt = row.endsAt ?? row.startsAt;
  const isOwnUnpublished = row.authorId === authorId && row.status !== 'published';
  return (
    (statuses.includes(row.status) || isOwnUnpublished) &&
    (!endsOnOrAfter || endsAt >= endsOnOrAfter) &&
    (!endsBefore || endsAt < endsBefore) &&
    (!cursor || compareNewestFirst(cursor, row) < 0)
  );
}

export function createRecordRepositories(
  tables: Tables,
): Pick<Repositories, 'announcements' | 'people' | 'missionaries' | 'templates' | 'tombstones' | 'receipts'> {
  const { users, announcements, tombstones, receipts } = tables;
  return {
    people: createRecordRepository(tables.people),
    missionaries: createRecordRepository(tables.missionaries),
    templates: createRecordRepository(tables.templates),
    announcements: {
      ...createRecordRepository(announcements),
      async list(wardId, query) {
        const rows = await announcements.list((row) => row.wardId === wardId && matchesQuery(row, query));
        return rows
          .sort(compareNewestFirst)
          .slice(0, query.limit)
          .map((row) => ({ ...row, authorName: joinById(users, row.authorId)[0]?.displayName ?? null }));
      },
      listByAuthor: (userId) => announcements.list((row) => row.authorId === userId),
    },
    tombstones: {
      findMany: (ids) => tombstones.list((row) => ids.includes(row.id)),
      insert: (tombstone) => tombstones.insert(tombstone),
    },
    receipts: {
      find: (userId, writeId) => receipts.find((row) => row.userId === userId && row.writeId === writeId),
      insert: (receipt) => receipts.insert(receipt),
      async patchReplies(field, userId, patch) {
        for (const receipt of await receipts.list((row) => Reflect.get(row.reply, field) === userId)) {
          await receipts.update((row) => row === receipt, { reply: { ...receipt.reply, ...patch } });
        }
      },
      deleteByRecord: ({ id, wardId }) =>
        receipts.delete((row) => row.wardId === wardId && Reflect.get(row.reply, 'id') === id),
      deleteBefore: (cutoff) => receipts.delete((row) => row.createdAt < cutoff),
    },
  };
}
