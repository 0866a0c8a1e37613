import { joinWithAnd } from '@prelude/domain/text/wording';
import type { WardPreview } from '@prelude/domain/wards/wardSchemas';
import type { Repositories } from '../../ports/database';
import type { Caller } from '../context';
import { FORMER_MEMBER_NAME } from '../records/recordReplies';
import { RefusalError } from '../refusalError';
import { isLastAdmin } from '../wards/lastAdmin';
import { toWardPreview } from '../wards/wardReplies';
import { markContentChanged } from '../wards/wardVersions';
import { lockUser } from './profile';

export async function listSoleAdminWards(repositories: Repositories, userId: string): Promise<WardPreview[]> {
  const wards: WardPreview[] = [];
  for (const { membership, ward } of await repositories.memberships.listByUser(userId)) {
    if (await isLastAdmin(repositories, membership)) wards.push(toWardPreview(ward));
  }
  return wards;
}

/** Locks in id order, so that two concurrent deletions cannot deadlock. */
async function lockAffectedWards(repositories: Repositories, userId: string): Promise<Set<string>> {
  const follows = await repositories.memberships.listByUser(userId);
  const rows = [
    ...follows.map(({ membership }) => membership),
    ...(await repositories.announcements.listByAuthor(userId)),
    ...(await repositories.programs.listWardsSavedBy(userId)),
  ];
  const wardIds = new Set(rows.map(({ wardId }) => wardId).sort());
  for (const wardId of wardIds) await repositories.wards.lock(wardId);
  return wardIds;
}

async function deleteUnpublishedWork(
  { announcements, programs, receipts, tombstones }: Repositories,
  userId: string,
) {
  for (const { id, wardId, status } of await announcements.listByAuthor(userId)) {
    if (status === 'published') continue;
    await announcements.delete(id);
    // The stored reply to an editor's edit or rejection holds a copy of the text.
    await receipts.deleteByRecord({ id, wardId });
    await tombstones.insert({ id, wardId });
  }
  for (const { id, wardId } of await programs.listSoleAuthorDrafts(userId)) {
    await programs.delete(id);
    await tombstones.insert({ id, wardId });
  }
}

export function deleteAccount({ database, userId }: Caller): Promise<void> {
  return database.runTransaction(async (repositories) => {
    const user = await lockUser(repositories, userId);
    const wardIds = await lockAffectedWards(repositories, userId);

    const blockingWards = await listSoleAdminWards(repositories, userId);
    if (blockingWards.length > 0) {
      const wardNames = joinWithAnd(blockingWards.map((ward) => ward.name));
      const message = `You are the only admin of ${wardNames}. Hand over the admin role or delete the ward first.`;
      throw new RefusalError(409, 'last_admin', message);
    }

    await deleteUnpublishedWork(repositories, userId);
    await repositories.signInCodes.delete(user.email);
    await repositories.invites.deleteByEmail(user.email);
    await repositories.receipts.patchReplies('updatedBy', userId, { updatedBy: null });
    await repositories.receipts.patchReplies('authorId', userId, {
      authorId: null,
      authorName: FORMER_MEMBER_NAME,
    });
    await repositories.users.delete(userId);
    for (const wardId of wardIds) await markContentChanged(repositories, wardId);
  });
}
