import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { createPool } from '../../server/src/db/pool.js';
import { importFixtureFile } from '../../server/src/import/importFixtures.js';
import { NOW, PHOTO_URL } from './settings.js';

export type Pool = ReturnType<typeof createPool>;

export const LARGE_SCHEDULE_MATCH_COUNT = 1300;
export const PHOTO_STADIUM_ID = 'craven-cottage';

const DATA_DIRECTORY = path.join(import.meta.dirname, '../data');

export function readSchedule(fileName: string): string {
  return readFileSync(path.join(DATA_DIRECTORY, fileName), 'utf8');
}

/** Runs the real importer. The base name of `fileName` is the competition's id. */
export async function importSchedule(pool: Pool, fileName: string, text = readSchedule(fileName)) {
  const report = await importFixtureFile(pool, {
    now: NOW,
    competitionId: path.parse(fileName).name,
    file: { location: fileName, text },
    sourceName: 'Test data',
  });
  if (report.error !== null) throw new Error(`Importing ${fileName} failed: ${report.error}`);
}

/** Every Czech club hosts every other one daily, from the day after NOW. */
async function generateLargeSchedule(pool: Pool): Promise<string> {
  const { rows } = await pool.query<{ line: string }>(
    `SELECT format('%s,18:00,%s,%s', $1::date + day_offset, home.name, away.name) AS line
     FROM generate_series(1, 6) AS day_offset, clubs AS home
     JOIN clubs AS away ON away.association_code = home.association_code AND away.id <> home.id
     WHERE home.association_code = 'CZE'
     ORDER BY line LIMIT $2`,
    [NOW.toISOString().slice(0, 10), LARGE_SCHEDULE_MATCH_COUNT],
  );
  return ['date,time,home_team,away_team', ...rows.map(({ line }) => line)].join('\n');
}

export async function loadTestData(pool: Pool): Promise<void> {
  for (const fileName of readdirSync(DATA_DIRECTORY)) await importSchedule(pool, fileName);
  await importSchedule(pool, 'cz1.csv', await generateLargeSchedule(pool));
  await pool.query(
    `UPDATE stadiums SET photo_url = $2, photo_page_url = $2, photo_author = 'Test image',
       photo_license = 'CC0' WHERE id = $1`,
    [PHOTO_STADIUM_ID, PHOTO_URL],
  );
}
