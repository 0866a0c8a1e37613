import { randomUUID } from 'node:crypto';
import {
  publishAnnouncement,
  rejectAnnouncement,
  saveAnnouncement,
  submitAnnouncement,
} from '@prelude/backend/src/services/announcements/announcementWrites';
import type { Caller } from '@prelude/backend/src/services/context';
import { saveMissionary } from '@prelude/backend/src/services/lists/missionaries';
import { importPeople } from '@prelude/backend/src/services/lists/people';
import { publishProgram } from '@prelude/backend/src/services/programs/programPublishing';
import { saveProgram } from '@prelude/backend/src/services/programs/programSaving';
import { addDays, findWeekdayOnOrAfter } from '@prelude/domain/time/calendarDate';
import { getWardDate } from '@prelude/domain/time/wardTime';
import type { Ward } from '@prelude/domain/wards/wardSchemas';
import { createSampleAnnouncements } from './sampleAnnouncements';
import { createSampleMissionaries } from './sampleMissionaries';
import { SAMPLE_PEOPLE } from './samplePeople';
import { createSampleProgram } from './samplePrograms';

function findNextMeetingDate({ getNow }: Caller, ward: Ward): string {
  return findWeekdayOnOrAfter(getWardDate(getNow(), ward.timeZone), ward.meetingWeekday);
}

export async function seedPeopleAndPrograms(
  editor: Caller,
  ward: Ward,
  pastWeekCount: number,
): Promise<void> {
  const newPeople = SAMPLE_PEOPLE.map((person) => ({ ...person, id: randomUUID() }));
  const { people } = await importPeople(editor, ward.id, { people: newPeople });

  for (let weekIndex = -pastWeekCount; weekIndex <= 2; weekIndex += 1) {
    const schedule = {
      date: addDays(findNextMeetingDate(editor, ward), weekIndex * 7),
      time: ward.meetingTime,
    };
    const { id } = await saveProgram(editor, randomUUID(), {
      ...createSampleProgram(schedule, weekIndex, people),
      wardId: ward.id,
    });
    if (weekIndex !== 1) await publishProgram(editor, id, {});
  }
}

export async function seedMissionaries(editor: Caller, ward: Ward): Promise<void> {
  for (const missionary of createSampleMissionaries(getWardDate(editor.getNow(), ward.timeZone))) {
    await saveMissionary(editor, randomUUID(), { ...missionary, wardId: ward.id });
  }
}

/** `auxiliary` must lead the Young Women. */
export async function seedAnnouncements(editor: Caller, auxiliary: Caller, ward: Ward): Promise<void> {
  const { published, submitted, rejected } = createSampleAnnouncements(
    findNextMeetingDate(editor, ward),
    ward.timeZone,
  );
  for (const content of published) {
    const { id } = await saveAnnouncement(editor, randomUUID(), { ...content, wardId: ward.id });
    await publishAnnouncement(editor, id, {});
  }
  for (const content of [...submitted, rejected]) {
    const { id } = await saveAnnouncement(auxiliary, randomUUID(), { ...content, wardId: ward.id });
    await submitAnnouncement(auxiliary, id, {});
    if (content === rejected)
      await rejectAnnouncement(editor, id, { reason: 'Please add the rink’s address and the cost.' });
  }
}
