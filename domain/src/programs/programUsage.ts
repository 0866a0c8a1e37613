import { OFFICER_FIELDS } from './officers';
import type { Assignment, ProgramUsage, PublicProgramContent } from './programSchemas';

export function summarizeUsage(id: string, content: PublicProgramContent): ProgramUsage {
  const assignments: Assignment[] = [
    ...OFFICER_FIELDS.map((field) => ({ part: field, personId: null, name: content[field] })),
    ...content.items.map((item) => ({
      part: item.type,
      personId: item.personId,
      name: item.personName ?? '',
    })),
  ];
  return {
    id,
    date: content.date,
    hymnNumbers: content.items.flatMap((item) => item.hymnNumber ?? []),
    assignments: assignments.filter((assignment) => assignment.name !== ''),
  };
}
