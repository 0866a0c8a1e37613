import { getProgramTitle } from '../programs/programContent';
import type { Program } from '../programs/programSchemas';
import { addDays, findWeekdayOnOrAfter } from '../time/calendarDate';
import { getWardDate } from '../time/wardTime';
import { toInstant } from '../time/zonedTime';
import type { Ward } from '../wards/wardSchemas';

/** iOS keeps 64 pending notifications per app. */
const MAX_REMINDER_COUNT = 60;

export interface Reminder {
  /** Milliseconds since the epoch. */
  firesAt: number;
  title: string;
  body: string;
  /** Without `programId`, a tap opens Home. */
  target: { wardId: string; programId?: string };
}

interface WardPrograms {
  ward: Ward;
  programs: readonly Program[];
}

function planWardReminders({ ward, programs }: WardPrograms, now: number, weekCount: number): Reminder[] {
  const programReminders = programs
    .filter((program) => !program.noMeeting)
    .map((program) => ({
      firesAt: toInstant(program.date, program.time, ward.timeZone).getTime(),
      title: ward.name,
      body: `${getProgramTitle(program)} is starting. Tap for the program.`,
      target: { wardId: ward.id, programId: program.id },
    }));

  const nextMeetingDate = findWeekdayOnOrAfter(getWardDate(now, ward.timeZone), ward.meetingWeekday);
  const regularReminders = Array.from({ length: weekCount }, (_, weekIndex) =>
    addDays(nextMeetingDate, weekIndex * 7),
  )
    .filter((date) => !programs.some((program) => program.date === date))
    .map((date) => ({
      firesAt: toInstant(date, ward.meetingTime, ward.timeZone).getTime(),
      title: ward.name,
      body: 'It’s meeting time. Tap for the program.',
      target: { wardId: ward.id },
    }));

  return [...programReminders, ...regularReminders];
}

/** One reminder per published program, and one at the regular time for each meeting day that has no program yet. */
export function planReminders(wards: readonly WardPrograms[], now: number): Reminder[] {
  // The extra week replaces today's meeting if that has already started.
  const weekCount = Math.ceil(MAX_REMINDER_COUNT / wards.length) + 1;
  return wards
    .flatMap((ward) => planWardReminders(ward, now, weekCount))
    .filter((reminder) => reminder.firesAt > now)
    .sort((left, right) => left.firesAt - right.firesAt)
    .slice(0, MAX_REMINDER_COUNT);
}
