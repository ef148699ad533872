import { CsvError, parse } from 'csv-parse/sync';
import { normalizeName } from '../../text/normalizeName.js';
import { createLineError, InputError } from '../InputError.js';

export interface CsvRow<Field extends string> {
  lineNumber: number;
  /** Trimmed. An absent column gives the empty string. */
  values: Record<Field, string>;
}

export interface CsvTable<Field extends string> {
  presentFields: Set<Field>;
  rows: CsvRow<Field>[];
}

/** The accepted headers of each field. With several present, the first non-empty cell counts. */
export type CsvColumns<Field extends string> = Record<Field, readonly string[]>;

interface CsvRecord {
  lineNumber: number;
  cells: string[];
}

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_LINE_NUMBER = 30;

/** `Home Team`, `home_team` and `homeTeam` are the same header. */
function normalizeHeader(header: string): string {
  return normalizeName(header).replaceAll(' ', '');
}

function parseRecords(text: string, delimiter: string, firstLineNumber: number): CsvRecord[] {
  const records: CsvRecord[] = [];
  let lineNumber = firstLineNumber;
  try {
    parse(text, {
      delimiter,
      record_delimiter: '\n',
      relax_column_count: true,
      relax_quotes: true,
      ltrim: true,
      on_record: (cells: string[], { lines }) => {
        records.push({ lineNumber, cells: cells.map((cell) => cell.replace(/\s+/g, ' ').trim()) });
        lineNumber = firstLineNumber + lines;
        return null;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw createLineError(lineNumber, `invalid CSV (${error.code}); check the quotation marks`);
  }
  return records.filter(({ cells }) => cells.some((cell) => cell !== ''));
}

function findIndexes(headers: string[], names: readonly string[]): number[] {
  return names.map((name) => headers.indexOf(normalizeHeader(name))).filter((index) => index >= 0);
}

/** Finds the first line that, split by one of the delimiters, has every required column. */
function findHeader(lines: string[], requiredColumns: (readonly string[])[]) {
  let fewestMissing = requiredColumns;
  for (const [index, line] of lines.slice(0, MAX_HEADER_LINE_NUMBER).entries()) {
    for (const delimiter of DELIMITERS) {
      const headers = line.split(delimiter).map(normalizeHeader);
      const missing = requiredColumns.filter((names) => findIndexes(headers, names).length === 0);
      if (missing.length === 0) return { index, delimiter };
      if (missing.length < fewestMissing.length) fewestMissing = missing;
    }
  }
  const missingNames = fewestMissing.map((names) => `"${names[0]}"`).join(', ');
  throw new InputError(`the header row lacks the columns ${missingNames}`);
}

/**
 * Reads a table as spreadsheets save it: any usual delimiter, line ending and header case, with
 * title rows above the header, empty rows and repeated header rows.
 */
export function parseCsvTable<Field extends string>(
  text: string,
  columns: CsvColumns<Field>,
  requiredFields: readonly NoInfer<Field>[],
): CsvTable<Field> {
  const lines = text.split(/\r*\n|\r/);
  const requiredColumns = requiredFields.map((field) => columns[field]);
  const { index, delimiter } = findHeader(lines, requiredColumns);
  const [header, ...records] = parseRecords(lines.slice(index).join('\n'), delimiter, index + 1);
  const headerCells = header?.cells ?? [];
  const headers = headerCells.map(normalizeHeader);
  const fieldIndexes = (Object.keys(columns) as Field[]).map(
    (field) => [field, findIndexes(headers, columns[field])] as const,
  );
  for (const columnIndex of fieldIndexes.flatMap(([, indexes]) => indexes)) {
    if (headers.lastIndexOf(headers[columnIndex] ?? '') === columnIndex) continue;
    throw createLineError(index + 1, `the column "${headerCells[columnIndex]}" occurs twice`);
  }

  const rows = records
    .filter(({ cells }) => !headerCells.every((cell, cellIndex) => cell === cells[cellIndex]))
    .map(({ lineNumber, cells }) => {
      if (cells.slice(headers.length).some((cell) => cell !== '')) {
        throw createLineError(
          lineNumber,
          `${cells.length} cells under ${headers.length} headers; put a value that contains "${delimiter}" in quotation marks`,
        );
      }
      const entries = fieldIndexes.map(([field, indexes]) => [
        field,
        indexes.map((cellIndex) => cells[cellIndex]).find((cell) => cell) ?? '',
      ]);
      return { lineNumber, values: Object.fromEntries(entries) as Record<Field, string> };
    });
  const presentFields = fieldIndexes.filter(([, indexes]) => indexes.length > 0);
  return { presentFields: new Set(presentFields.map(([field]) => field)), rows };
}
