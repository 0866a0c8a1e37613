import { z } from 'zod';
import { groupListSchema } from '../access/accessSchemas';
import { allowBlank, idSchema, lineSchema, noteSchema, timestampSchema } from '../fields/fieldSchemas';
import { recordHeaderSchema } from '../writes/writeSchemas';

export const ANNOUNCEMENT_STATUSES = ['draft', 'submitted', 'published', 'rejected'] as const;
export type AnnouncementStatus = (typeof ANNOUNCEMENT_STATUSES)[number];

export const announcementContentSchema = z
  .object({
    title: lineSchema.min(1, 'Enter a title.'),
    body: noteSchema.default(''),
    startsAt: timestampSchema,
    endsAt: allowBlank(timestampSchema),
    location: lineSchema.default(''),
    phone: allowBlank(lineSchema),
    wholeWard: z.boolean().default(false),
    groups: groupListSchema.default([]),
  })
  .refine(({ wholeWard, groups }) => wholeWard || groups.length > 0, {
    path: ['groups'],
    error: 'Choose the whole ward or at least one group.',
  })
  .refine(({ startsAt, endsAt }) => endsAt === null || Date.parse(endsAt) >= Date.parse(startsAt), {
    path: ['endsAt'],
    error: 'The end can’t be before the start.',
  });
export type AnnouncementContent = z.output<typeof announcementContentSchema>;

export const rejectionSchema = z.object({
  reason: noteSchema.min(1, 'Say why, so the author knows what to change.'),
});

export const announcementSchema = announcementContentSchema.safeExtend({
  ...recordHeaderSchema.shape,
  status: z.enum(ANNOUNCEMENT_STATUSES),
  rejectReason: z.string().nullable(),
  authorId: idSchema.nullable(),
  authorName: z.string(),
  publishedAt: timestampSchema.nullable(),
});
export type Announcement = z.output<typeof announcementSchema>;
