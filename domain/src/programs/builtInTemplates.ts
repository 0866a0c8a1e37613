import { getWeekday } from '../time/calendarDate';
import type { ItemType } from './itemTypes';
import { createItem } from './programContent';
import type { TemplateContent } from './programSchemas';

type OutlineEntry = ItemType | [type: ItemType, text: string];

function defineTemplate(name: string, title: string, outline: OutlineEntry[]): TemplateContent {
  const items = outline.map((entry, index) => {
    const [type, text] = typeof entry === 'string' ? [entry, ''] : entry;
    // Placeholder ids: a program or template that is made from these items gets UUIDs.
    return createItem(String(index), type, { text });
  });
  return { name, title, noMeeting: false, items };
}

const OPENING: OutlineEntry[] = ['openingHymn', 'invocation', 'business', 'sacramentHymn', 'sacrament'];
const CLOSING: OutlineEntry[] = ['closingHymn', 'benediction'];

export const QUICK_NOTES = {
  blessing: 'Baby blessing',
  confirmation: 'Confirmation',
  testimonies: 'Bearing of testimonies',
};

export const BUILT_IN_TEMPLATES = {
  sacrament: defineTemplate('Sacrament meeting', '', [
    ...OPENING,
    'speaker',
    'speaker',
    'restHymn',
    'speaker',
    ...CLOSING,
  ]),
  fastAndTestimony: defineTemplate('Fast and testimony', 'Fast and testimony meeting', [
    ...OPENING,
    ['note', QUICK_NOTES.testimonies],
    ...CLOSING,
  ]),
  wardConference: defineTemplate('Ward conference', 'Ward conference', [
    'openingHymn',
    'invocation',
    ['business', 'Sustaining of Church officers'],
    'sacramentHymn',
    'sacrament',
    'speaker',
    'musicalNumber',
    'speaker',
    ...CLOSING,
  ]),
  primary: defineTemplate('Primary presentation', 'Primary presentation', [
    ...OPENING,
    ['note', 'Presentation by the Primary children'],
    ...CLOSING,
  ]),
  holiday: defineTemplate('Easter or Christmas', '', [
    'openingHymn',
    'invocation',
    'sacramentHymn',
    'sacrament',
    'musicalNumber',
    'speaker',
    'musicalNumber',
    'speaker',
    ...CLOSING,
  ]),
  noMeeting: {
    ...defineTemplate('No ward meeting', 'Stake conference', [['note', 'Our ward will not meet this week.']]),
    noMeeting: true,
  },
} satisfies Record<string, TemplateContent>;

export function suggestTemplate(date: string): TemplateContent {
  const isFirstSunday = getWeekday(date) === 0 && Number(date.slice(8)) <= 7;
  return isFirstSunday ? BUILT_IN_TEMPLATES.fastAndTestimony : BUILT_IN_TEMPLATES.sacrament;
}
