import { z } from 'zod';
import { allowBlank, dateSchema, emailSchema, lineSchema, noteSchema } from '../fields/fieldSchemas';
import { recordHeaderSchema } from '../writes/writeSchemas';
import { MISSIONARY_KINDS } from './missionaryKinds';

export const missionaryContentSchema = z
  .object({
    name: lineSchema.min(1, 'Enter a name.'),
    mission: lineSchema.min(1, 'Enter the mission or area.'),
    startDate: dateSchema,
    endDate: allowBlank(dateSchema),
    writeNote: noteSchema.default(''),
    kind: z.enum(MISSIONARY_KINDS, 'Choose a kind of service.').default('fullTime'),
    email: allowBlank(emailSchema),
    mailingAddress: allowBlank(noteSchema),
    phone: allowBlank(lineSchema),
    cameHome: z.boolean().default(false).describe('Returned already on endDate, instead of the day after'),
  })
  .refine(({ startDate, endDate }) => endDate === null || endDate >= startDate, {
    path: ['endDate'],
    error: 'The end date can’t be before the start date.',
  });
export type MissionaryContent = z.output<typeof missionaryContentSchema>;

export const missionarySchema = missionaryContentSchema.safeExtend(recordHeaderSchema.shape);
export type Missionary = z.output<typeof missionarySchema>;
