import { pipeline } from 'node:stream/promises';
import type pg from 'pg';
import { from as copyFrom } from 'pg-copy-streams';

export type CopyRow = (string | number | boolean | null)[];

const CHUNK_LENGTH = 65_536;

function formatCsvField(value: CopyRow[number]): string {
  return typeof value === 'string' ? `"${value.replaceAll('"', '""')}"` : String(value ?? '');
}

function* formatCsvChunks(rows: Iterable<CopyRow>): Generator<string> {
  let chunk = '';
  for (const row of rows) {
    chunk += `${row.map(formatCsvField).join(',')}\n`;
    if (chunk.length >= CHUNK_LENGTH) {
      yield chunk;
      chunk = '';
    }
  }
  if (chunk) yield chunk;
}

/** Streams `rows` into `target`, which is trusted SQL of the form `table (column, …)`. */
export async function copyRows(
  client: pg.ClientBase,
  target: string,
  rows: Iterable<CopyRow>,
): Promise<void> {
  const stream = client.query(copyFrom(`COPY ${target} FROM STDIN (FORMAT csv)`));
  await pipeline(formatCsvChunks(rows), stream);
}
