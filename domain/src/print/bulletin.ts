import { formatEventTime, listComingEvents } from '../announcements/announcementSchedule';
import type { Announcement } from '../announcements/announcementSchemas';
import type { Missionary } from '../missionaries/missionarySchemas';
import { listSection } from '../missionaries/missionarySections';
import { getProgramTitle } from '../programs/programContent';
import { listFilledOfficers, toProgramRow, type ProgramRow } from '../programs/programRows';
import type { ProgramDetails, ProgramItem } from '../programs/programSchemas';
import { joinDetails, splitNonEmptyLines } from '../text/wording';
import { formatDate, formatTime } from '../time/dateLabels';
import type { Ward } from '../wards/wardSchemas';

export interface BulletinSource {
  ward: Pick<Ward, 'name' | 'timeZone'>;
  program: ProgramDetails & { items: (ProgramItem & { privateNote?: string | null })[] };
  announcements: readonly Announcement[];
  missionaries: readonly Missionary[];
  today: string;
  isDraft: boolean;
  /** Adds the private notes and the open slots. */
  isConductorCopy: boolean;
}

export interface BulletinSection {
  heading: string;
  entries: { title: string; lines: string[] }[];
}

/** The wording of a printed or shared program, independent of its format. */
export interface Bulletin {
  marks: string[];
  wardName: string;
  title: string;
  schedule: string;
  theme: string;
  streamUrl: string | null;
  officers: { label: string; name: string }[];
  rows: (ProgramRow & { privateLines: string[] })[];
  sections: BulletinSection[];
}

function buildSections({
  ward,
  program,
  announcements,
  missionaries,
  today,
}: BulletinSource): BulletinSection[] {
  // The paper is read on the program's date, but must never show details that have expired by today.
  const readingDate = program.date > today ? program.date : today;
  const announcementEntries = listComingEvents(announcements, readingDate, ward.timeZone).map(
    (announcement) => ({
      title: announcement.title,
      lines: [
        joinDetails([
          formatEventTime(announcement, readingDate, ward.timeZone),
          announcement.location,
          announcement.phone,
        ]),
        announcement.body,
      ].filter(Boolean),
    }),
  );
  const serving = [
    ...listSection(missionaries, 'fromOurWard', readingDate),
    ...listSection(missionaries, 'servingHere', readingDate),
  ];
  const missionaryEntries = serving.map(({ name, mission, email, mailingAddress, phone }) => ({
    title: name,
    lines: [joinDetails([mission, email ?? splitNonEmptyLines(mailingAddress ?? '').join(', '), phone])],
  }));
  return [
    { heading: 'Announcements', entries: announcementEntries },
    { heading: 'Missionaries', entries: missionaryEntries },
  ].filter((section) => section.entries.length > 0);
}

/** Paper has no number tile, and a row's heading may be a performer, so the number goes with the title. */
function addHymnNumberToTitle(item: ProgramItem): ProgramItem {
  const { hymnNumber, hymnTitle } = item;
  return hymnNumber !== null && hymnTitle ? { ...item, hymnTitle: `#${hymnNumber} ${hymnTitle}` } : item;
}

export function buildBulletin(source: BulletinSource): Bulletin {
  const { ward, program, isDraft, isConductorCopy } = source;
  const rows = program.items.map((item) => ({
    ...toProgramRow(addHymnNumberToTitle(item)),
    privateLines: isConductorCopy ? splitNonEmptyLines(item.privateNote ?? '') : [],
  }));
  // An untitled `noMeeting` program already has this text as its title.
  const timeText = program.noMeeting ? program.title && 'No ward meeting' : formatTime(program.time);
  return {
    marks: [
      ...(isDraft ? ['Draft'] : []),
      ...(isConductorCopy ? ['Conductor’s copy – not for members'] : []),
    ],
    wardName: ward.name,
    title: getProgramTitle(program),
    schedule: joinDetails([formatDate(program.date, 'full'), timeText]),
    theme: program.theme,
    streamUrl: program.streamUrl,
    officers: listFilledOfficers(program),
    rows: rows.filter((row) => row.heading !== '' || isConductorCopy),
    sections: buildSections(source),
  };
}
