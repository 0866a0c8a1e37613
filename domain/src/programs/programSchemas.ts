import { z } from 'zod';
import {
  allowBlank,
  dateSchema,
  idSchema,
  lineSchema,
  noteSchema,
  timeSchema,
  timestampSchema,
  webUrlSchema,
} from '../fields/fieldSchemas';
import { HYMN_NUMBER_MESSAGE } from '../hymns/hymnLink';
import { LIMITS } from '../limits';
import { recordHeaderSchema, revisionSchema } from '../writes/writeSchemas';
import { ITEM_TYPES } from './itemTypes';
import { OFFICER_FIELDS } from './officers';

const programItemSchema = z.object({
  id: idSchema,
  order: z.int32().optional().describe('The index in items. The server sets it, and ignores it in a request'),
  type: z.enum(ITEM_TYPES, 'Choose an item type.'),
  text: noteSchema.default(''),
  hymnNumber: z.int(HYMN_NUMBER_MESSAGE).min(1).max(LIMITS.hymnNumber).nullable().default(null),
  hymnTitle: allowBlank(lineSchema),
  personId: idSchema.nullable().default(null),
  personName: allowBlank(lineSchema),
  accompanist: allowBlank(lineSchema),
});
export type ProgramItem = z.output<typeof programItemSchema>;

export const workingItemSchema = programItemSchema.extend({
  privateNote: allowBlank(noteSchema),
  carriedOver: z.boolean().default(false).describe('Copied from another program and not yet confirmed'),
});
export type WorkingItem = z.output<typeof workingItemSchema>;

function createItemListSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z
    .array(itemSchema)
    .max(LIMITS.itemsPerProgram, `A program has at most ${LIMITS.itemsPerProgram} items.`);
}

/** In a request an item's id is optional; the server assigns a missing one. */
export const requestItemsSchema = createItemListSchema(workingItemSchema.partial({ id: true }));
export type RequestItems = z.output<typeof requestItemsSchema>;

export const programDetailsSchema = z.object({
  date: dateSchema,
  time: timeSchema,
  presiding: lineSchema.default(''),
  conducting: lineSchema.default(''),
  organist: lineSchema.default(''),
  musicLeader: lineSchema.default(''),
  title: lineSchema.default(''),
  theme: lineSchema.default(''),
  streamUrl: allowBlank(webUrlSchema),
  noMeeting: z.boolean().default(false),
});
export type ProgramDetails = z.output<typeof programDetailsSchema>;

/** What an editor saves. */
export const programContentSchema = programDetailsSchema.extend({
  items: createItemListSchema(workingItemSchema),
});
export type ProgramContent = z.output<typeof programContentSchema>;

/** What a member reads: no private notes and no editing marks. */
const publicContentSchema = programDetailsSchema.extend({ items: z.array(programItemSchema) });
export type PublicProgramContent = z.output<typeof publicContentSchema>;

export const programSchema = publicContentSchema.extend({
  ...recordHeaderSchema.shape,
  status: z.literal('published'),
});
export type Program = z.output<typeof programSchema>;

export const workingProgramSchema = programContentSchema.extend({
  ...recordHeaderSchema.shape,
  status: z.enum(['draft', 'published']),
  updatedBy: idSchema.nullable(),
  publishedRevision: revisionSchema.nullable(),
  publishedDate: dateSchema.nullable(),
  hasUnpublishedChanges: z.boolean(),
});
export type WorkingProgram = z.output<typeof workingProgramSchema>;

export const programRevisionSchema = z.object({
  revision: revisionSchema,
  savedAt: timestampSchema,
  savedByName: z.string(),
  superseded: z.boolean().describe('Arrived after a later save, so it never became the working copy'),
  content: programContentSchema,
});
export type ProgramRevision = z.output<typeof programRevisionSchema>;

export const templateContentSchema = programContentSchema
  .pick({ title: true, noMeeting: true, items: true })
  .extend({ name: lineSchema.min(1, 'Enter a name for the template.') });
export type TemplateContent = z.output<typeof templateContentSchema>;

export const templateSchema = templateContentSchema.extend(recordHeaderSchema.shape);
export type Template = z.output<typeof templateSchema>;

const assignmentSchema = z.object({
  part: z.enum([...OFFICER_FIELDS, ...ITEM_TYPES]),
  personId: idSchema.nullable(),
  name: z.string(),
});
export type Assignment = z.output<typeof assignmentSchema>;

export const programUsageSchema = z.object({
  id: idSchema,
  date: dateSchema,
  hymnNumbers: z.array(z.int()),
  assignments: z.array(assignmentSchema),
});
export type ProgramUsage = z.output<typeof programUsageSchema>;
