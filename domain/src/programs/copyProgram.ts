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

/** A ward's template holds an earlier meeting's hymns and text, so they are marked "From last time". */
export function applyWardTemplate(
  template: Omit<TemplateContent, 'name'>,
  schedule: Schedule,
  createId: () => string,
): ProgramContent {
  const program = applyTemplate(template, schedule, createId);
  return {
    ...program,
    items: program.items.map((item) => ({
      ...item,
      carriedOver: item.text !== '' || item.hymnNumber !== null || item.hymnTitle !== null,
    })),
  };
}

/** A meeting's title and theme belong to it alone and are dropped; the stream link is usually permanent and is kept. */
export function copyProgram(
  source: ProgramContent,
  schedule: Schedule,
  createId: () => string,
): ProgramContent {
  return {
    ...applyWardTemplate(source, schedule, createId),
    title: source.noMeeting ? source.title : '',
    streamUrl: source.streamUrl,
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
