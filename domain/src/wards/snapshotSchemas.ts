import { z } from 'zod';
import { announcementSchema } from '../announcements/announcementSchemas';
import { missionarySchema } from '../missionaries/missionarySchemas';
import { personSchema } from '../people/personSchemas';
import {
  programSchema,
  programUsageSchema,
  templateSchema,
  workingProgramSchema,
} from '../programs/programSchemas';

/** What any member caches for offline reading. */
export const wardContentSchema = z.object({
  programs: z.array(programSchema),
  hasEarlierPrograms: z.boolean(),
  announcements: z.array(announcementSchema),
  hasEarlierAnnouncements: z.boolean(),
  missionaries: z.array(missionarySchema),
});
export type WardContent = z.output<typeof wardContentSchema>;

/** What a leader also caches. For an auxiliary leader, only `announcements` has entries. */
export const wardWorkspaceSchema = z.object({
  programs: z.array(workingProgramSchema),
  hasEarlierPrograms: z.boolean(),
  announcements: z.array(announcementSchema).describe('Unpublished ones that the caller may see'),
  people: z.array(personSchema),
  templates: z.array(templateSchema),
});
export type WardWorkspace = z.output<typeof wardWorkspaceSchema>;

/** The hymns and people of past published programs, for an editor's pickers. */
export const wardUsageSchema = z.object({ programs: z.array(programUsageSchema) });
export type WardUsage = z.output<typeof wardUsageSchema>;
