import { includesRole } from '@prelude/domain/access/roles';
import { LIMITS } from '@prelude/domain/limits';
import type { Missionary, MissionaryContent } from '@prelude/domain/missionaries/missionarySchemas';
import { redactIfReturned } from '@prelude/domain/missionaries/returnedMissionary';
import type { SaveRequest, WriteReply } from '@prelude/domain/writes/writeSchemas';
import type { StoredMissionary } from '../../ports/recordRepositories';
import type { Caller } from '../context';
import type { RecordKind } from '../records/recordKind';
import { toRepliesSortedByName } from '../records/recordReplies';
import { savePlainRecord, splitSaveRequest } from '../records/recordStorage';
import type { WardReader } from '../wards/wardAccess';

export const MISSIONARY_KIND: RecordKind<StoredMissionary> = {
  noun: 'missionary',
  minimumRole: 'editor',
  capacity: { limit: LIMITS.missionariesPerWard, message: 'A ward can list up to 500 missionaries.' },
  getRepository: ({ missionaries }) => missionaries,
  isVisibleToMembers: () => true,
};

export async function listMissionaries({
  repositories,
  wardId,
  role,
  today,
}: WardReader): Promise<Missionary[]> {
  const missionaries = toRepliesSortedByName(await repositories.missionaries.listByWard(wardId));
  if (includesRole(role, 'editor')) return missionaries;
  return missionaries.map((missionary) => redactIfReturned(missionary, today));
}

export function saveMissionary(
  caller: Caller,
  id: string,
  request: SaveRequest<MissionaryContent>,
): Promise<WriteReply<Missionary>> {
  return savePlainRecord<MissionaryContent>(caller, MISSIONARY_KIND, splitSaveRequest(id, request));
}
