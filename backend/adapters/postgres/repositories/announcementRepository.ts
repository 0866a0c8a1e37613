import { and, desc, eq, getTableColumns, inArray, ne, or, sql } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import type {
  AnnouncementQuery,
  AnnouncementRepository,
  StoredAnnouncement,
} from '../../../src/ports/recordRepositories';
import { users } from '../schema/accountTables';
import { announcements } from '../schema/recordTables';
import { createRecordRepository } from './recordRepositories';

function buildFilter({ statuses, authorId, endsOnOrAfter, endsBefore, cursor }: AnnouncementQuery) {
  const endsAt = sql`coalesce(${announcements.endsAt}, ${announcements.startsAt})`;
  const isOwnUnpublished = authorId
    ? and(eq(announcements.authorId, authorId), ne(announcements.status, 'published'))
    : undefined;
  return and(
    or(inArray(announcements.status, statuses), isOwnUnpublished),
    endsOnOrAfter && sql`${endsAt} >= ${endsOnOrAfter.toISOString()}`,
    endsBefore && sql`${endsAt} < ${endsBefore.toISOString()}`,
    cursor &&
      sql`(${announcements.startsAt}, ${announcements.id}) < (${cursor.startsAt.toISOString()}, ${cursor.id})`,
  );
}

export function createAnnouncementRepository(db: NodePgDatabase): AnnouncementRepository {
  return {
    ...createRecordRepository<StoredAnnouncement>(db, announcements),
    list: (wardId, query) =>
      db
        .select({ ...getTableColumns(announcements), authorName: users.displayName })
        .from(announcements)
        .leftJoin(users, eq(users.id, announcements.authorId))
        .where(and(eq(announcements.wardId, wardId), buildFilter(query)))
        .orderBy(desc(announcements.startsAt), desc(announcements.id))
        .limit(query.limit),
    listByAuthor: (userId) => db.select().from(announcements).where(eq(announcements.authorId, userId)),
  };
}
