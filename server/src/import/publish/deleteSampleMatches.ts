import type { Queryable } from '../../db/pool.js';
import type { Competition } from '../config/competitions.js';

/** Deletes generated development fixtures, and restores their competitions' source names. */
export async function deleteSampleMatches(
  client: Queryable,
  competitions: Competition[],
): Promise<void> {
  const { rows } = await client.query<{ id: string }>(
    'SELECT id FROM competitions WHERE is_sample',
  );
  if (rows.length === 0) return;
  const ids = [rows.map(({ id }) => id)];
  await client.query('DELETE FROM matches WHERE competition_id = ANY($1)', ids);
  await client.query('UPDATE clubs SET league_id = NULL WHERE league_id = ANY($1)', ids);
  await client.query(
    `UPDATE competitions SET is_sample = false, source_name = configured.source_name
     FROM unnest($1::text[], $2::text[]) AS configured (id, source_name)
     WHERE is_sample AND competitions.id = configured.id`,
    [competitions.map(({ id }) => id), competitions.map(({ sourceName }) => sourceName)],
  );
}
