import { describeAssignment, includesRole, type Role } from '@prelude/domain/access/roles';
import type { Account, Follow } from '@prelude/domain/accounts/accountSchemas';
import { redactIfReturned } from '@prelude/domain/missionaries/returnedMissionary';
import { getWardDate } from '@prelude/domain/time/wardTime';
import type { AccountStores } from '../../stores/accountStores';
import type { Session } from '../session/session';
import { patchSnapshot } from './patchSnapshot';

/** Queued writes are kept: the server refuses them, and the user then sees why and discards them. */
async function eraseLeaderData(stores: AccountStores, wardId: string, remainingRole: Role): Promise<void> {
  stores.earlierWorkingPrograms.setState({ [wardId]: undefined });
  stores.earlierAnnouncements.setState({ [wardId]: undefined });
  for (const store of [stores.workspace, stores.usage]) await store.set(wardId, undefined);
  for (const [key, draft] of Object.entries(stores.drafts.getState())) {
    const isStillEditable = remainingRole === 'auxiliary' && draft.kind === 'announcement';
    if (draft.wardId === wardId && !isStillEditable) await stores.drafts.set(key, undefined);
  }
}

/** An editor's content snapshot includes the contact details of returned missionaries. */
function redactContent(stores: AccountStores, { wardId, ward }: Follow): Promise<void> {
  const today = getWardDate(Date.now(), ward.timeZone);
  return patchSnapshot(stores.content, wardId, ({ missionaries }) => ({
    missionaries: missionaries.map((missionary) => redactIfReturned(missionary, today)),
  }));
}

export async function eraseWardData(stores: AccountStores, wardId: string): Promise<void> {
  await eraseLeaderData(stores, wardId, 'member');
  stores.earlierPrograms.setState({ [wardId]: undefined });
  await stores.content.set(wardId, undefined);
  await stores.wardViews.set(wardId, undefined);
  await stores.notificationChoices.set(wardId, undefined);
}

/** Stores `account` from the server, erases what it may no longer see, and tells the user why. */
export async function storeAccount({ stores }: Session, account: Account): Promise<void> {
  for (const { wardId, ward, role: previousRole } of stores.account.get(account.id)?.follows ?? []) {
    const follow = account.follows.find((candidate) => candidate.wardId === wardId);
    if (!follow) {
      await eraseWardData(stores, wardId);
      await stores.notices.set(wardId, {
        title: `You no longer follow ${ward.name}`,
        message:
          'You unfollowed it on another device, an admin removed you, or the ward was deleted. Its saved copy was removed from this device.',
      });
    } else if (!includesRole(follow.role, previousRole)) {
      if (follow.role !== 'editor') {
        await eraseLeaderData(stores, wardId, follow.role);
        await redactContent(stores, follow);
      }
      await stores.notices.set(wardId, {
        title: `Your role in ${ward.name} changed`,
        message: `It is now: ${describeAssignment(follow)}. What only your earlier role could see was removed from this device.`,
      });
    }
  }
  // Last, so that an erase interrupted by a kill runs again at the next refresh.
  await stores.account.set(account.id, account);
}
