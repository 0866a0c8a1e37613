import { createBlankProgram, createItem } from './programContent';
import type { ProgramContent, ProgramDetails, TemplateContent, WorkingItem } from './programSchemas';

type Schedule = Pick<ProgramDetails, 'date' | 'time'>;

/** Keeps the type, text and hymn of `item`; drops its people and private note. */
export function clearPersonalFields({ id, type, text, hymnNumber, hymnTitle }: WorkingItem): WorkingItem {
  return createItem(id, type, { text, hymnNumber, hymnTitle });
}

export function applyTemplate(
  template: Omit<TemplateContent, 'name'>,
  schedule: Schedule,
  createId: () => string,
): ProgramContent {
  return {
    ...createBlankProgram(schedule),
    title: template.title,
    noMeeting: template.noMeeting,
    items: template.items.map((item) => ({ ...clearPersonalFields(item), id: createId() })),
  };
}

/** The theme belongs to one meeting and is dropped; the stream link is usually permanent and is kept. */
export function copyProgram(
  source: ProgramContent,
  schedule: Schedule,
  createId: () => string,
): ProgramContent {
  const copy = applyTemplate(source, schedule, createId);
  return {
    ...copy,
    streamUrl: source.streamUrl,
    items: copy.items.map((item) => ({
      ...item,
      carriedOver: item.text !== '' || item.hymnNumber !== null || item.hymnTitle !== null,
    })),
  };
}

export function createTemplate(name: string, source: Omit<TemplateContent, 'name'>): TemplateContent {
  return {
    name,
    title: source.title,
    noMeeting: source.noMeeting,
    items: source.items.map(clearPersonalFields),
  };
}
