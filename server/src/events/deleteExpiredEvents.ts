import type { Queryable } from '../db/pool.js';
import { deleteEventsBefore } from './queries.js';

const RETENTION_MS = 90 * 86_400_000;
const BATCH_ROW_COUNT = 10_000;

/** Deletes the events received more than 90 days before `now`. */
export async function deleteExpiredEvents(database: Queryable, now: Date): Promise<void> {
  const cutoff = new Date(now.getTime() - RETENTION_MS);
  let deletedRows;
  do {
    deletedRows = await deleteEventsBefore(database, cutoff, BATCH_ROW_COUNT);
  } while (deletedRows.length === BATCH_ROW_COUNT);
}
