import { classifyComma, hasSeveralWords, isPlausibleName } from './personName';

/** Returns the name text of one table row. */
export type NameReader = (cells: string[]) => string;

const FULL_NAME_HEADING = /^((full|preferred|member|display|individual)[ _-]?)?names?:?$/i;
const FIRST_NAME_HEADING = /^(first|given)([ _-]?names?)?$/i;
const LAST_NAME_HEADING = /^((last|family)[ _-]?name|last|surname)$/i;
const MEMBER_HEADING = /^members?:?$/i;
const GENDER_CELL = /^(fe)?male$/i;

/** Returns a reader for the name columns if `headings` is a heading row. */
export function parseHeading(headings: string[]): NameReader | undefined {
  const findColumn = (pattern: RegExp) => headings.findIndex((heading) => pattern.test(heading));
  const lastNameColumn = findColumn(LAST_NAME_HEADING);
  const nameColumn = [
    lastNameColumn === -1 ? -1 : findColumn(FIRST_NAME_HEADING),
    findColumn(FULL_NAME_HEADING),
    // In a later column, "Member" is usually a person's status.
    findColumn(MEMBER_HEADING) === 0 ? 0 : -1,
  ].find((column) => column !== -1);
  if (nameColumn === undefined) return undefined;

  return (cells) => {
    const name = cells[nameColumn] ?? '';
    const lastName = cells[lastNameColumn] ?? '';
    // Beside "Surname", a "Name" column holds either the first name or the whole name.
    return hasSeveralWords(name) && name.includes(lastName) ? name : `${name} ${lastName}`.trim();
  };
}

/** For a table without headings. Undefined unless exactly one column looks like whole names. */
export function inferNameColumn(rows: string[][]): NameReader | undefined {
  if (rows.every((cells) => cells.filter(Boolean).length === 1)) return (cells) => cells.find(Boolean) ?? '';

  const filterColumns = (columns: number[], predicate: (cell: string) => boolean) =>
    columns.filter(
      (column) => rows.filter((cells) => predicate(cells[column] ?? '')).length > rows.length / 2,
    );
  const nameColumns = filterColumns(
    [...(rows[0] ?? []).keys()],
    (cell) => isPlausibleName(cell) && !GENDER_CELL.test(cell),
  );
  const fullNameColumns = filterColumns(nameColumns, hasSeveralWords);
  // A calling also has several words, but not the comma of "Tanner, Joy".
  const columns =
    fullNameColumns.length > 1
      ? filterColumns(fullNameColumns, (cell) => classifyComma(cell) !== null)
      : fullNameColumns;
  const [column] = columns;
  // A column of single words before it suggests split first and last names.
  if (column === undefined || columns.length > 1 || nameColumns[0] !== fullNameColumns[0]) return undefined;
  return (cells) => cells[column] ?? '';
}
