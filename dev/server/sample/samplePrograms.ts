import { randomUUID } from 'node:crypto';
import { findHymn } from '@prelude/domain/hymns/hymnCatalog';
import type { Person } from '@prelude/domain/people/personSchemas';
import { BUILT_IN_TEMPLATES, suggestTemplate } from '@prelude/domain/programs/builtInTemplates';
import { applyTemplate } from '@prelude/domain/programs/copyProgram';
import { isPrayerType, type ItemType } from '@prelude/domain/programs/itemTypes';
import { createItem } from '@prelude/domain/programs/programContent';
import type { ProgramContent, WorkingItem } from '@prelude/domain/programs/programSchemas';

const HYMN_NUMBERS: Partial<Record<ItemType, number[]>> = {
  openingHymn: [
    2, 19, 3, 5, 6, 26, 27, 30, 35, 58, 60, 62, 66, 67, 72, 85, 89, 92, 96, 1001, 1002, 1004, 1011,
  ],
  sacramentHymn: [
    193, 169, 170, 171, 173, 174, 175, 176, 177, 181, 182, 184, 185, 187, 190, 191, 194, 195, 196, 1007, 1008,
  ],
  restHymn: [1010, 97, 98, 100, 105, 116, 124, 129, 134, 136, 140, 220, 301, 304, 308, 1003, 1005],
  closingHymn: [
    152, 86, 153, 163, 165, 166, 219, 223, 227, 239, 241, 243, 249, 252, 270, 293, 294, 300, 1020,
  ],
};

const TOPICS = [
  'Faith in Jesus Christ',
  'Ministering with love',
  'The gift of the Holy Ghost',
  'Keeping covenants',
  'Finding peace through prayer',
  'Gratitude',
  'Forgiveness',
];

function pickCyclically<Value>(values: readonly Value[], index: number): Value | undefined {
  return values.at(index % values.length);
}

function fillItem(item: WorkingItem, itemIndex: number, weekIndex: number, people: Person[]): WorkingItem {
  const hymnNumber = pickCyclically(HYMN_NUMBERS[item.type] ?? [], weekIndex);
  if (hymnNumber) return { ...item, hymnNumber, hymnTitle: findHymn(hymnNumber)?.title ?? null };
  if (item.type === 'business') {
    return {
      ...item,
      privateNote: 'Release Hazel Pennywell as Primary teacher\nSustain Ravi Haverleigh as ward clerk',
    };
  }
  if (item.type !== 'speaker' && !isPrayerType(item.type)) return item;

  // The last few people are never assigned, so that the picker shows some who have not spoken.
  const person = pickCyclically(people.slice(0, -7), weekIndex * 3 + (itemIndex - 1) * 7);
  const text = item.type === 'speaker' ? (pickCyclically(TOPICS, weekIndex + itemIndex + 2) ?? '') : '';
  return { ...item, personId: person?.id ?? null, personName: person?.name ?? null, text };
}

/** `weekIndex` 0 is the coming meeting; week 1 is left unfinished and week 2 is stake conference. */
export function createSampleProgram(
  schedule: { date: string; time: string },
  weekIndex: number,
  people: Person[],
): ProgramContent {
  if (weekIndex === 2) {
    const note = createItem(randomUUID(), 'note', {
      text: 'Join us at 10:00 AM at the stake center, 880 Orchard Drive.',
    });
    return { ...applyTemplate(BUILT_IN_TEMPLATES.noMeeting, schedule, randomUUID), items: [note] };
  }

  const template = weekIndex < 0 ? suggestTemplate(schedule.date) : BUILT_IN_TEMPLATES.sacrament;
  const outline = applyTemplate(template, schedule, randomUUID);
  const openItemIndexes = weekIndex === 1 ? [3, 6, 8] : [];
  return {
    ...outline,
    presiding: 'Bishop Reyes',
    conducting: weekIndex % 2 === 0 ? 'Mark Olsen' : 'Corwin Ashgrove',
    organist: 'Ruth Kim',
    musicLeader: 'Ana López',
    items: outline.items.map((item, itemIndex) => {
      if (openItemIndexes.includes(itemIndex)) return item;
      if (item.type === 'restHymn' && weekIndex % 2 !== 0) {
        return createItem(item.id, 'musicalNumber', {
          personName: 'Ward choir',
          text: 'Be Still, My Soul',
          accompanist: 'Ruth Kim',
        });
      }
      return fillItem(item, itemIndex, weekIndex, people);
    }),
  };
}
