import { LIMITS } from '@prelude/domain/limits';
import type { PeopleImport, Person, PersonContent } from '@prelude/domain/people/personSchemas';
import type { SaveRequest, WriteReply } from '@prelude/domain/writes/writeSchemas';
import type { StoredPerson } from '../../ports/recordRepositories';
import type { Caller } from '../context';
import { subtractDuration } from '../durations';
import { runIdempotently } from '../records/idempotency';
import type { RecordKind } from '../records/recordKind';
import { toRecordReply, toRepliesSortedByName } from '../records/recordReplies';
import { insertRecords, savePlainRecord, splitSaveRequest } from '../records/recordStorage';
import { RefusalError } from '../refusalError';
import { runWardTransaction, type WardReader } from '../wards/wardAccess';
import { markWorkspaceChanged } from '../wards/wardVersions';

export const PERSON_KIND: RecordKind<StoredPerson> = {
  noun: 'person',
  minimumRole: 'editor',
  capacity: { limit: LIMITS.peoplePerWard, message: 'A ward list can hold up to 2,000 people.' },
  getRepository: ({ people }) => people,
  isVisibleToMembers: () => false,
};

export async function listPeople({ repositories, wardId }: WardReader): Promise<Person[]> {
  return toRepliesSortedByName(await repositories.people.listByWard(wardId));
}

export function savePerson(
  caller: Caller,
  id: string,
  request: SaveRequest<PersonContent>,
): Promise<WriteReply<Person>> {
  return savePlainRecord<PersonContent>(caller, PERSON_KIND, splitSaveRequest(id, request));
}

export function importPeople(
  caller: Caller,
  wardId: string,
  { people, writeId, savedAgoMs = 0 }: PeopleImport,
): Promise<WriteReply<{ people: Person[] }>> {
  return runWardTransaction(caller, { wardId, minimumRole: PERSON_KIND.minimumRole }, (writer) =>
    runIdempotently(writer, writeId, async () => {
      const { repositories, now } = writer;
      const ids = people.map((person) => person.id);
      const usedRows = [
        ...(await repositories.people.findMany(ids)),
        ...(await repositories.tombstones.findMany(ids)),
      ];
      if (usedRows.length > 0 || new Set(ids).size < ids.length) {
        throw new RefusalError(409, 'duplicate_id', 'Some of these people were already added.');
      }

      const header = {
        wardId,
        revision: 1,
        savedAt: subtractDuration(now, savedAgoMs),
        savedBy: caller.userId,
      };
      const records = people.map((person) => ({ ...person, ...header }));
      await insertRecords(writer, PERSON_KIND, records);
      await markWorkspaceChanged(repositories, wardId);
      return { people: records.map(toRecordReply), outcome: 'applied' as const };
    }),
  );
}
