import { and, desc, eq, getTableColumns, gte, lt, ne, or, sql, type SQLWrapper } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import { compareNewestFirst } from '../../../src/ports/announcementOrder';
import type {
  AnnouncementQuery,
  AnnouncementRepository,
  StoredAnnouncement,
} from '../../../src/ports/recordRepositories';
import { users } from '../schema/accountTables';
import { announcements } from '../schema/recordTables';
import { createRecordRepository } from './recordRepositories';
import { createWardRowLoader } from './wardRowLoader';

function selectPage(db: NodePgDatabase, wardId: SQLWrapper) {
  const { id, status, authorId, startsAt } = announcements;
  const endsAt = sql`coalesce(${announcements.endsAt}, ${startsAt})`;
  const isOwnUnpublished = and(eq(authorId, sql.placeholder('authorId')), ne(status, 'published'));
  return db
    .select({ ...getTableColumns(announcements), authorName: users.displayName })
    .from(announcements)
    .leftJoin(users, eq(users.id, authorId))
    .where(
      and(
        eq(announcements.wardId, wardId),
        or(sql`${status} = any(${sql.placeholder('statuses')})`, isOwnUnpublished),
        gte(endsAt, sql.placeholder('endsOnOrAfter')),
        lt(endsAt, sql.placeholder('endsBefore')),
        sql`(${startsAt}, ${id}) < (${sql.placeholder('cursorStartsAt')}, ${sql.placeholder('cursorId')})`,
      ),
    )
    .orderBy(desc(startsAt), desc(id))
    .limit(sql.placeholder('limit'));
}

/** A null `authorId` matches no row, and an infinite bound excludes none. */
function toPlaceholderValues(query: AnnouncementQuery) {
  return {
    statuses: query.statuses,
    authorId: query.authorId ?? null,
    endsOnOrAfter: query.endsOnOrAfter?.toISOString() ?? '-infinity',
    endsBefore: query.endsBefore?.toISOString() ?? 'infinity',
    cursorStartsAt: query.cursor?.startsAt.toISOString() ?? 'infinity',
    cursorId: query.cursor?.id ?? null,
    limit: query.limit,
  };
}

export function createAnnouncementRepository(db: NodePgDatabase): AnnouncementRepository {
  const loadPage = createWardRowLoader(db, 'list_announcement_page', (wardId) => selectPage(db, wardId));
  return {
    ...createRecordRepository<StoredAnnouncement>(db, announcements),
    async list(wardId, query) {
      const rows = await loadPage(wardId, toPlaceholderValues(query));
      return rows.sort(compareNewestFirst);
    },
    listByAuthor: (userId) => db.select().from(announcements).where(eq(announcements.authorId, userId)),
  };
}
