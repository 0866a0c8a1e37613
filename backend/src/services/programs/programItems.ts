import { randomUUID } from 'node:crypto';
import { renumberItems } from '@prelude/domain/programs/programContent';
import type { RequestItems, WorkingItem } from '@prelude/domain/programs/programSchemas';
import { RefusalError } from '../refusalError';
import type { WardWriter } from '../wards/wardAccess';

/** Numbers the items from 0, and replaces missing or repeated ids. */
export function normalizeItems(items: RequestItems): WorkingItem[] {
  const ids = items.map((item) => item.id);
  return renumberItems(
    items.map((item, index) => ({
      ...item,
      id: item.id && ids.indexOf(item.id) === index ? item.id : randomUUID(),
    })),
  );
}

/** Refuses a `personId` of another ward. A deleted person's id is dropped and the name is kept. */
export async function resolvePeople(
  { repositories, ward }: WardWriter,
  items: WorkingItem[],
): Promise<WorkingItem[]> {
  const people = await repositories.people.findMany(items.flatMap((item) => item.personId ?? []));
  if (people.some((person) => person.wardId !== ward.id)) {
    throw new RefusalError(403, 'forbidden', 'A person on this program is not on this ward’s list.');
  }
  return items.map((item) => {
    const person = people.find(({ id }) => id === item.personId);
    return { ...item, personId: person?.id ?? null, personName: item.personName ?? person?.name ?? null };
  });
}
