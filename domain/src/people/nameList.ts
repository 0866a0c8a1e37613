import Papa from 'papaparse';
import { LIMITS } from '../limits';
import { isPlausibleName, parseNameCell } from './personName';

export type NameListResult = { names: string[]; error?: undefined } | { names?: undefined; error: string };

interface Row {
  lineNumber: number;
  cells: string[];
}

type NameReader = (cells: string[]) => string;

const FULL_NAME_HEADING = /^((full|preferred|member|display|individual)[ _-]?)?names?:?$|^members?$/i;
const FIRST_NAME_HEADING = /^(first|given)([ _-]?names?)?$/i;
const LAST_NAME_HEADING = /^((last|family)[ _-]?name|last|surname)$/i;
const SUMMARY_ROW = /^(count|totals?)\b/i;
const LIST_MARKER = /^([-*•–]|\d+[.)])\s+/;
const GENDER_CELL = /^(fe)?male$/i;

const AMBIGUOUS_TABLE_MESSAGE =
  'Prelude can’t tell which columns hold the names. Add a first row with the heading “Name”, or “First name” and “Last name”.';

function splitRows(text: string, delimiter: string): Row[] {
  return Papa.parse<string[]>(text, { delimiter, newline: '\n' })
    .data.map((cells, index) => ({
      lineNumber: index + 1,
      cells: cells.map((cell) => cell.replace(/\s+/g, ' ').trim()),
    }))
    .filter(({ cells }) => cells.some(Boolean) && !SUMMARY_ROW.test(cells.find(Boolean) ?? ''));
}

/** Returns a reader for the name columns if `cells` is a heading row. */
function parseHeading(cells: string[]): NameReader | undefined {
  const findColumn = (heading: RegExp) => cells.findIndex((cell) => heading.test(cell));
  const splitColumns = [findColumn(FIRST_NAME_HEADING), findColumn(LAST_NAME_HEADING)];
  const columns = splitColumns.includes(-1) ? [findColumn(FULL_NAME_HEADING)] : splitColumns;
  if (columns.includes(-1)) return undefined;
  return (rowCells) =>
    columns
      .map((column) => rowCells[column] ?? '')
      .join(' ')
      .trim();
}

/** A comma also separates "Last, First", so it is the delimiter only when the text has other signs of a table. */
function detectDelimiter(text: string): string {
  const delimiter = ['\t', ';', '|'].find((candidate) => text.includes(candidate));
  if (delimiter) return delimiter;
  const rows = splitRows(text, ',');
  const hasHeading = rows.some(({ cells }) => cells.length > 1 && parseHeading(cells));
  const hasOtherColumns = rows.every(
    ({ cells }) => cells.length > 1 && cells.some((cell) => cell && !isPlausibleName(cell)),
  );
  // No line holds a tab here, so a tab leaves each line as one cell.
  return hasHeading || hasOtherColumns ? ',' : '\t';
}

/** For a table without headings: the first column of full names, unless first and last names look split. */
function inferNameColumn(rows: Row[]): NameReader | undefined {
  if (rows.every(({ cells }) => cells.filter(Boolean).length === 1))
    return (cells) => cells.find(Boolean) ?? '';
  const isMostly = (column: number, predicate: (cell: string) => boolean) =>
    rows.filter(({ cells }) => predicate(cells[column] ?? '')).length > rows.length / 2;
  const column =
    rows[0]?.cells.findIndex((_, index) =>
      isMostly(index, (cell) => isPlausibleName(cell) && !GENDER_CELL.test(cell)),
    ) ?? -1;
  return isMostly(column, (cell) => /[ ,]/.test(cell)) ? (cells) => cells[column] ?? '' : undefined;
}

function readNames(rows: Row[], readName: NameReader): NameListResult {
  const names: string[] = [];
  for (const { lineNumber, cells } of rows) {
    const cell = readName(cells).replace(LIST_MARKER, '');
    if (cell === '') continue;
    if (cell.length > LIMITS.nameLength) {
      return {
        error: `Line ${lineNumber} is longer than ${LIMITS.nameLength} characters. Put each name on its own line.`,
      };
    }
    const cellNames = isPlausibleName(cell) ? parseNameCell(cell) : null;
    if (!cellNames)
      return { error: `Line ${lineNumber}, “${cell}”, doesn’t look like one name. Fix or remove that line.` };
    names.push(...cellNames);
  }
  return names.length > 0 ? { names } : { error: 'There are no names here. Put one name on each line.' };
}

/** Reads one name per line, or the name columns of a pasted table. No other column appears in the result. */
export function parseNameList(input: string): NameListResult {
  if (/[\0\uFFFD]/.test(input)) {
    return {
      error: 'Some characters here are unreadable. Open the list in its own app, and copy the names again.',
    };
  }
  const text = input
    .normalize()
    .replace(/\r\n?/g, '\n')
    .replace(/[\u200b\ufeff]/g, '');
  const rows = splitRows(text, detectDelimiter(text));

  const headingIndex = rows.findIndex(({ cells }) => parseHeading(cells));
  const heading = rows[headingIndex];
  // Titles above the heading are dropped, and so is a heading that repeats on each page.
  const dataRows = rows.slice(headingIndex + 1).filter(({ cells }) => !parseHeading(cells));
  const overlongRow =
    heading && dataRows.find(({ cells }) => cells.slice(heading.cells.length).some(Boolean));
  if (overlongRow) {
    return {
      error: `Line ${overlongRow.lineNumber} has more columns than the heading. Put quotation marks around a name that holds a comma.`,
    };
  }

  const readName = heading ? parseHeading(heading.cells) : inferNameColumn(dataRows);
  return readName ? readNames(dataRows, readName) : { error: AMBIGUOUS_TABLE_MESSAGE };
}
