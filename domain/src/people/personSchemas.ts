import { z } from 'zod';
import { groupListSchema } from '../access/accessSchemas';
import { idSchema, lineSchema } from '../fields/fieldSchemas';
import { LIMITS } from '../limits';
import { recordHeaderSchema, writeMetadataSchema } from '../writes/writeSchemas';

export const personContentSchema = z.object({
  name: lineSchema.min(1, 'Enter a name.'),
  groups: groupListSchema.default([]),
});
export type PersonContent = z.output<typeof personContentSchema>;

export const personSchema = personContentSchema.extend(recordHeaderSchema.shape);
export type Person = z.output<typeof personSchema>;

export const peopleImportSchema = writeMetadataSchema.extend({
  people: z
    .array(personContentSchema.extend({ id: idSchema }))
    .min(1, 'Send at least one person.')
    .max(LIMITS.peoplePerImport, `Send at most ${LIMITS.peoplePerImport} people at a time.`),
});
export type PeopleImport = z.output<typeof peopleImportSchema>;
