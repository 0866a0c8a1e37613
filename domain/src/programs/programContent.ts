import type { ItemType } from './itemTypes';
import type { ProgramContent, ProgramDetails, PublicProgramContent, WorkingItem } from './programSchemas';

export const EMPTY_PROGRAM_MESSAGE = 'Add at least one item before publishing.';

export function createItem(id: string, type: ItemType, fields: Partial<WorkingItem> = {}): WorkingItem {
  return {
    text: '',
    hymnNumber: null,
    hymnTitle: null,
    personId: null,
    personName: null,
    accompanist: null,
    privateNote: null,
    carriedOver: false,
    ...fields,
    id,
    type,
  };
}

export function createBlankProgram({ date, time }: Pick<ProgramDetails, 'date' | 'time'>): ProgramContent {
  return {
    date,
    time,
    presiding: '',
    conducting: '',
    organist: '',
    musicLeader: '',
    title: '',
    theme: '',
    streamUrl: null,
    noMeeting: false,
    items: [],
  };
}

/** Sets each item's `order` to its index. */
export function renumberItems(items: readonly WorkingItem[]): WorkingItem[] {
  return items.map((item, order) => ({ ...item, order }));
}

export function getProgramTitle({ title, noMeeting }: Pick<ProgramDetails, 'title' | 'noMeeting'>): string {
  return title || (noMeeting ? 'No ward meeting' : 'Sacrament meeting');
}

/** Lists the public item fields explicitly, so a field added to WorkingItem is private by default. */
export function toPublicContent(content: ProgramContent): PublicProgramContent {
  return {
    ...content,
    items: content.items.map((item, order) => ({
      id: item.id,
      order,
      type: item.type,
      text: item.text,
      hymnNumber: item.hymnNumber,
      hymnTitle: item.hymnTitle,
      personId: item.personId,
      personName: item.personName,
      accompanist: item.accompanist,
    })),
  };
}
