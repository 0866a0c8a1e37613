import Papa from 'papaparse';
import { LIMITS } from '../limits';
import { inferNameColumn, parseHeading } from './nameColumns';
import { classifyComma, isPlausibleName, parseNameCell } from './personName';

export type NameListResult = { names: string[]; error?: undefined } | { names?: undefined; error: string };

interface Row {
  lineNumber: number;
  cells: string[];
}

interface NameCell {
  lineNumber: number;
  text: string;
}

/** A directory's "Count: 7", or the letter above a section. */
const NON_DATA_ROW = /^((count|totals?)\b(.*\d.*|:?)|[a-z])$/i;
const LIST_MARKER = /^([-*•–]|\d+[.)])\s*/;
/** The ASCII unit separator. Pasted text does not hold it, so each line stays one cell. */
const NO_DELIMITER = '\x1f';

const AMBIGUOUS_TABLE_MESSAGE =
  'Prelude can’t tell which columns hold the names. Put one name on each line, or add a first row with the heading “Name”, or “First name” and “Last name”.';

function splitRows(text: string, delimiter: string): Row[] {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  // A stray quotation mark, as in a line that starts with a nickname, would join the lines after it.
  const rawRows = errors.length > 0 ? text.split('\n').map((line) => line.split(delimiter)) : data;
  return rawRows
    .map((cells, index) => ({
      lineNumber: index + 1,
      cells: cells.map((cell) => cell.replace(/\s+/g, ' ').trim()),
    }))
    .filter(({ cells }) => cells.some(Boolean) && !NON_DATA_ROW.test(cells.join(' ').trim()));
}

/** A comma also separates "Last, First", so it is the delimiter only when the text has other signs of a table. */
function detectDelimiter(text: string): string {
  const delimiters = ['\t', ';', '|'].filter((delimiter) => text.includes(delimiter));
  const headingDelimiter = [...delimiters, ','].find((delimiter) =>
    splitRows(text, delimiter).some(({ cells }) => cells.length > 1 && parseHeading(cells)),
  );
  const delimiter = headingDelimiter ?? delimiters[0];
  if (delimiter) return delimiter;
  const hasOtherColumns = splitRows(text, ',').every(({ cells }) =>
    cells.slice(1).some((cell) => cell && !isPlausibleName(cell)),
  );
  return hasOtherColumns ? ',' : NO_DELIMITER;
}

function readNames(nameCells: NameCell[], isTable: boolean): NameListResult {
  const isLastFirst = isTable || nameCells.some(({ text }) => classifyComma(text) === 'lastFirst');
  const names: string[] = [];
  for (const { lineNumber, text } of nameCells) {
    const cell = text.replace(LIST_MARKER, '');
    if (cell === '') continue;
    if (cell.length > LIMITS.nameLength) {
      return {
        error: `Line ${lineNumber} is longer than ${LIMITS.nameLength} characters. Put each name on its own line.`,
      };
    }
    const cellNames = isPlausibleName(cell) ? parseNameCell(cell) : null;
    if (!cellNames)
      return { error: `Line ${lineNumber}, “${cell}”, doesn’t look like one name. Fix or remove that line.` };
    if (!isLastFirst && classifyComma(cell) === 'ambiguous') {
      return {
        error: `Line ${lineNumber}, “${cell}”, could be one name or two. Put each name on its own line or, if last names come first, add a first line that says “Name”.`,
      };
    }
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
    .replace(/\r\n?|[\v\u2028\u2029]/g, '\n')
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

  const readName = heading
    ? parseHeading(heading.cells)
    : inferNameColumn(dataRows.map(({ cells }) => cells));
  if (!readName) return { error: AMBIGUOUS_TABLE_MESSAGE };
  return readNames(
    dataRows.map(({ lineNumber, cells }) => ({ lineNumber, text: readName(cells) })),
    heading !== undefined || dataRows.some(({ cells }) => cells.length > 1),
  );
}
