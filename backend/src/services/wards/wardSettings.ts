import { randomInt, randomUUID } from 'node:crypto';
import { LIMITS } from '@prelude/domain/limits';
import { WARD_CODE_ALPHABET, WARD_CODE_LENGTH } from '@prelude/domain/wards/wardCode';
import type { NewWard, Ward, WardChanges } from '@prelude/domain/wards/wardSchemas';
import type { Repositories } from '../../ports/database';
import { lockUser } from '../accounts/profile';
import type { Caller } from '../context';
import { rescheduleUpcomingPrograms } from '../programs/programRescheduling';
import { RefusalError } from '../refusalError';
import { insertMembership } from './follows';
import { createForbiddenError, runWardTransaction } from './wardAccess';
import { toWard } from './wardReplies';
import { generateVersion, markContentChanged } from './wardVersions';

async function issueWardCode({ wards }: Repositories): Promise<string> {
  const pickCharacter = () => WARD_CODE_ALPHABET.charAt(randomInt(WARD_CODE_ALPHABET.length));
  let code: string;
  do {
    code = Array.from({ length: WARD_CODE_LENGTH }, pickCharacter).join('');
  } while (!(await wards.reserveCode(code)));
  return code;
}

export function createWard(caller: Caller, { id = randomUUID(), ...settings }: NewWard): Promise<Ward> {
  const { userId } = caller;
  return caller.database.runTransaction(async (repositories) => {
    await lockUser(repositories, userId);

    // A retry after a lost reply carries the same id, and its settings may have been edited since.
    const existingWard = await repositories.wards.lock(id);
    if (existingWard) {
      const membership = await repositories.memberships.find({ wardId: id, userId });
      if (membership?.role !== 'admin') throw createForbiddenError('admin');
      await repositories.wards.update(id, settings);
      await markContentChanged(repositories, id);
      return toWard({ ...existingWard, ...settings }, 'admin');
    }

    if ((await repositories.wards.countCreatedBy(userId)) >= LIMITS.wardsCreatedPerAccount) {
      throw new RefusalError(
        400,
        'limit_reached',
        `An account can create up to ${LIMITS.wardsCreatedPerAccount} wards.`,
      );
    }
    const ward = {
      ...settings,
      id,
      code: await issueWardCode(repositories),
      createdBy: userId,
      contentVersion: generateVersion(),
      workspaceVersion: generateVersion(),
    };
    await repositories.wards.insert(ward);
    await insertMembership(repositories, {
      wardId: id,
      userId,
      role: 'admin',
      auxGroup: null,
      joinedAt: caller.getNow(),
    });
    return toWard(ward, 'admin');
  });
}

export function updateWard(caller: Caller, wardId: string, request: WardChanges): Promise<Ward> {
  const { moveUpcomingPrograms, ...changes } = request;
  return runWardTransaction(caller, { wardId, minimumRole: 'admin' }, async (writer) => {
    const updatedWard = { ...writer.ward, ...changes };
    await writer.repositories.wards.update(wardId, updatedWard);
    if (moveUpcomingPrograms && updatedWard.meetingTime !== writer.ward.meetingTime) {
      await rescheduleUpcomingPrograms(writer, updatedWard.meetingTime);
    }
    await markContentChanged(writer.repositories, wardId);
    return toWard(updatedWard, 'admin');
  });
}

export function regenerateWardCode(caller: Caller, wardId: string): Promise<Ward> {
  return runWardTransaction(caller, { wardId, minimumRole: 'admin' }, async ({ repositories, ward }) => {
    const code = await issueWardCode(repositories);
    await repositories.wards.update(wardId, { code });
    return toWard({ ...ward, code }, 'admin');
  });
}

export function deleteWard(caller: Caller, wardId: string): Promise<void> {
  return runWardTransaction(caller, { wardId, minimumRole: 'admin' }, ({ repositories }) =>
    repositories.wards.delete(wardId),
  );
}
