import { isHymnType, ITEM_TYPE_LABELS, type ItemType } from './itemTypes';
import { OFFICER_FIELDS, OFFICER_LABELS } from './officers';
import type { ProgramDetails, ProgramItem } from './programSchemas';
import { isOpenItem } from './slots';

/** The wording of one item, shared by the screen, the printed page and the plain-text export. */
export interface ProgramRow {
  id: string;
  type: ItemType;
  /** Small text above `heading`, such as "Speaker"; empty when the heading stands alone. */
  label: string;
  /** Empty for a slot that has not been filled. */
  heading: string;
  details: string[];
  hymnNumber: number | null;
}

function getRowText(item: ProgramItem): { label: string; lines: (string | null)[] } {
  const label = ITEM_TYPE_LABELS[item.type];
  const hymnName = item.hymnTitle ?? (item.hymnNumber === null ? null : `Hymn ${item.hymnNumber}`);
  if (isHymnType(item.type)) return { label, lines: [hymnName, item.text, item.personName] };
  switch (item.type) {
    case 'business':
      return { label: '', lines: [label, item.text, item.personName, hymnName] };
    case 'sacrament':
      return { label: '', lines: ['Administration of the Sacrament', item.text, item.personName, hymnName] };
    case 'note':
      return { label: '', lines: [item.text, item.personName, hymnName] };
    default:
      return { label, lines: [item.personName, item.text, hymnName] };
  }
}

export function toProgramRow(item: ProgramItem): ProgramRow {
  const { label, lines } = getRowText(item);
  const accompaniment = item.accompanist && `Accompanied by ${item.accompanist}`;
  const filledLines = new Set([...lines, accompaniment].flatMap((line) => line || []));
  // A topic must not stand in for a missing speaker. A musical number's title does make sense alone.
  const lacksHeading = isOpenItem(item) && item.type !== 'musicalNumber';
  const [heading = '', ...details] = lacksHeading ? ['', ...filledLines] : filledLines;
  return { id: item.id, type: item.type, label, heading, details, hymnNumber: item.hymnNumber };
}

/** The rows that a member sees: empty slots are omitted. */
export function listFilledRows(items: readonly ProgramItem[]): ProgramRow[] {
  return items.map(toProgramRow).filter((row) => row.heading !== '');
}

export function listFilledOfficers(program: ProgramDetails): { label: string; name: string }[] {
  return OFFICER_FIELDS.map((field) => ({ label: OFFICER_LABELS[field], name: program[field] })).filter(
    (officer) => officer.name !== '',
  );
}
