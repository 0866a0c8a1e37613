import {
  missionaryContentSchema,
  type MissionaryContent,
} from '@prelude/domain/missionaries/missionarySchemas';
import { addDays } from '@prelude/domain/time/calendarDate';

export function createSampleMissionaries(today: string): MissionaryContent[] {
  const spanDays = (startOffset: number, endOffset: number) => ({
    startDate: addDays(today, startOffset),
    endDate: addDays(today, endOffset),
  });
  return missionaryContentSchema.array().parse([
    {
      name: 'Sister Mia Kim',
      mission: 'Japan Kobe Mission',
      ...spanDays(-512, 35),
      email: 'mia.kim@example.org',
      mailingAddress: 'Sister Mia Kim\nJapan Kobe Mission\n〒657-0000 兵庫県神戸市\n灘区桜台町1-2-3\nJAPAN',
      writeNote: 'Mia reads email on Mondays, and loves photos of the Primary.',
    },
    {
      name: 'Elder Tom Hale',
      mission: 'Peru Lima North Mission',
      ...spanDays(-305, 425),
      email: 'tom.hale@example.org',
      mailingAddress: 'Elder Tom Hale\nAv. Los Cedros 120\nLos Olivos, Lima\nPERU',
      writeNote: 'Letters take three weeks. His family shares news at https://example.org/elder-hale',
    },
    {
      name: 'Elder and Sister Elderquist',
      kind: 'senior',
      mission: 'Ghana Accra West Mission',
      ...spanDays(-122, 430),
      email: 'elderquists@example.org',
      mailingAddress: 'Elder and Sister Elderquist\nP.O. Box 100\nAccra\nGHANA',
    },
    {
      name: 'Sister Elin Sørlund',
      mission: 'Brazil Recife South Mission',
      ...spanDays(21, 568),
      email: 'elin@example.org',
    },
    {
      name: 'Caleb Thackery',
      kind: 'military',
      mission: 'U.S. Navy, San Diego',
      startDate: addDays(today, -400),
      writeNote: 'Send notes through his mother: rosalind@example.org',
    },
    {
      name: 'Sister Abara and Sister Whitlock',
      kind: 'servingHere',
      mission: 'Cedar Hollow area',
      startDate: addDays(today, -40),
      phone: '+1 555 010 0142',
      writeNote: 'We would love to join you for dinner or a lesson.',
    },
    {
      name: 'Elder Jonah Calloran',
      mission: 'Italy Milan Mission',
      ...spanDays(-1020, -290),
      email: 'jonah@example.org',
    },
  ]);
}
