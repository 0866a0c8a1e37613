import { randomUUID } from 'node:crypto';
import type { BulletinSource } from '@prelude/domain/print/bulletin';
import { createItem } from '@prelude/domain/programs/programContent';
import { createSampleAnnouncements } from '../../../dev/server/sample/sampleAnnouncements';
import { createSampleMissionaries } from '../../../dev/server/sample/sampleMissionaries';
import { SAMPLE_PEOPLE } from '../../../dev/server/sample/samplePeople';
import { createSampleProgram } from '../../../dev/server/sample/samplePrograms';
import { WARD_SETTINGS } from '../../support/wardTeam';

const MEETING_DATE = '2027-01-10';

function addIds(contents: object[]): any[] {
  return contents.map((content) => ({ ...content, id: randomUUID() }));
}

const program = createSampleProgram({ date: MEETING_DATE, time: '09:00' }, 0, addIds(SAMPLE_PEOPLE));
const musicalNumber = createItem(randomUUID(), 'musicalNumber', {
  personName: 'Ward choir',
  text: 'Be Still, My Soul',
  accompanist: 'Ruth Kim',
});

/** A full sacrament meeting: four officers, four hymns, speakers with topics, a musical number and a theme. */
export const USUAL_SOURCE: BulletinSource = {
  ward: WARD_SETTINGS,
  program: { ...program, theme: 'Come unto Christ', items: program.items.toSpliced(-3, 0, musicalNumber) },
  announcements: [],
  missionaries: [],
  today: MEETING_DATE,
  isDraft: false,
  isConductorCopy: false,
};

export const SAMPLE_SECTIONS: Partial<BulletinSource> = {
  announcements: addIds(createSampleAnnouncements(MEETING_DATE, WARD_SETTINGS.timeZone).published),
  missionaries: addIds(createSampleMissionaries(MEETING_DATE)),
};

const LONG_NAME = 'Wolfeschlegelsteinhausen'.repeat(8);
const LONG_NOTE = 'A note that goes on for a very long time. '.repeat(119);

/** Names and notes near the length limits. */
export const LONG_TEXT: Partial<BulletinSource> = {
  ward: { ...WARD_SETTINGS, name: LONG_NAME },
  program: {
    ...program,
    presiding: LONG_NAME,
    streamUrl: `https://example.org/${LONG_NAME}`,
    items: [
      createItem(randomUUID(), 'musicalNumber', {
        personName: 'Ana López, '.repeat(18),
        accompanist: LONG_NAME,
      }),
      createItem(randomUUID(), 'note', { text: LONG_NOTE }),
      ...program.items,
    ],
  },
  announcements: [{ ...SAMPLE_SECTIONS.announcements![0]!, title: LONG_NAME, body: LONG_NOTE }],
};
