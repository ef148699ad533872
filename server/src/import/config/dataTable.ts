import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import * as v from 'valibot';
import { createLineError, InputError, runAtLine, runInFile } from '../InputError.js';
import { parseCsvTable } from '../parsers/csvTable.js';
import { readSourceFile } from '../sources/readSourceFile.js';

export const DEFAULT_DATA_DIRECTORY = fileURLToPath(new URL('../../../data', import.meta.url));

export interface DataTable<Entries extends v.ObjectEntries> {
  fileName: string;
  /** An absent file is an empty table. */
  isOptional?: boolean;
  /** One schema per column. Each receives a string, which is empty for an absent column. */
  entries: Entries;
  requiredColumns: (keyof Entries & string)[];
}

export type DataRow<Entries extends v.ObjectEntries> = v.InferOutput<
  v.ObjectSchema<Entries, undefined>
>;

export function describeIssue(issue: v.BaseIssue<unknown>): string {
  return `${v.getDotPath(issue)} ${issue.message}, received "${String(issue.input)}"`;
}

function parseRow<Entries extends v.ObjectEntries>(entries: Entries, values: unknown) {
  const result = v.safeParse(v.object(entries), values, { abortEarly: true });
  if (result.success) return result.output;
  throw new InputError(describeIssue(result.issues[0]));
}

/** Reads and validates one file of the data directory. */
export async function readDataTable<Entries extends v.ObjectEntries, Row>(
  dataDirectory: string,
  { fileName, entries, requiredColumns, isOptional }: DataTable<Entries>,
  convertRow: (row: DataRow<Entries>, lineNumber: number) => Row,
): Promise<Row[]> {
  const path = join(dataDirectory, fileName);
  if (isOptional && !existsSync(path)) return [];
  const { text } = await readSourceFile(path);
  const columns = Object.fromEntries(Object.keys(entries).map((name) => [name, [name]]));
  const ids = new Set<string>();

  return runInFile(path, () =>
    parseCsvTable(text, columns, requiredColumns).rows.map(({ lineNumber, values }) => {
      if (values.id && ids.has(values.id)) {
        throw createLineError(lineNumber, `id "${values.id}" occurs twice`);
      }
      ids.add(values.id ?? '');
      return runAtLine(lineNumber, () => convertRow(parseRow(entries, values), lineNumber));
    }),
  );
}
