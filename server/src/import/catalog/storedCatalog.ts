import type pg from 'pg';
import type { Queryable } from '../../db/pool.js';
import { rebuildSearchIndex } from '../../search/rebuildSearchIndex.js';
import { readCompetitions, type Competition } from '../config/competitions.js';
import {
  CLUB_COLUMNS,
  readProjectCatalog,
  STADIUM_COLUMNS,
  type Catalog,
  type ClubRow,
  type StadiumRow,
} from '../config/projectCatalog.js';
import { upsertRows } from '../database.js';
import { calculateChecksum } from '../identifiers.js';

const PHOTO_COLUMNS = ['photo_url', 'photo_author', 'photo_license', 'photo_page_url'];

export async function selectCatalog(client: Queryable): Promise<Catalog> {
  const stadiums = await client.query<StadiumRow>(
    `SELECT ${STADIUM_COLUMNS.join()} FROM stadiums ORDER BY id`,
  );
  const clubs = await client.query<ClubRow>(
    `SELECT ${CLUB_COLUMNS.join()} FROM clubs WHERE origin <> 'unlisted' ORDER BY id`,
  );
  return { stadiums: stadiums.rows, clubs: clubs.rows };
}

async function writeCompetitions(client: Queryable, competitions: Competition[]): Promise<void> {
  // Once a competition has been imported, source_name is that of the import.
  const { rows } = await client.query<{ id: string; source_name: string }>(
    'SELECT id, source_name FROM competitions WHERE last_checked_at IS NOT NULL',
  );
  const importedSourceNames = new Map(rows.map((row) => [row.id, row.source_name]));
  await upsertRows(
    client,
    'competitions',
    competitions.map(({ id, name, association, tier, sourceName }) => ({
      id,
      name,
      country_code: association.countryCode,
      country_name: association.name,
      association_code: association.code,
      tier,
      source_name: importedSourceNames.get(id) ?? sourceName,
    })),
  );
  const ids = [competitions.map(({ id }) => id)];
  await client.query('DELETE FROM matches WHERE competition_id <> ALL($1)', ids);
  await client.query('UPDATE clubs SET league_id = NULL WHERE league_id <> ALL($1)', ids);
  await client.query('DELETE FROM competitions WHERE id <> ALL($1)', ids);
}

/** Redirects the references to rows that a project row with the same Wikidata id replaces. */
async function redirectReferences(
  client: Queryable,
  table: string,
  projectIds: string[],
  references: [table: string, column: string][],
): Promise<void> {
  const replacements = `
    SELECT replaced.id AS replaced_id, project.id AS project_id
    FROM ${table} AS replaced JOIN ${table} AS project USING (wikidata_id)
    WHERE project.id = ANY($1) AND replaced.id <> ALL($1)`;
  for (const [referencingTable, column] of references) {
    await client.query(
      `UPDATE ${referencingTable} SET ${column} = project_id
       FROM (${replacements}) AS replacements WHERE ${column} = replaced_id`,
      [projectIds],
    );
  }
  await client.query(
    `DELETE FROM ${table} USING (${replacements}) AS replacements WHERE id = replaced_id`,
    [projectIds],
  );
}

async function writeStadiums(client: Queryable, stadiums: StadiumRow[]): Promise<void> {
  // A row whose Wikidata id changed is another building, to which filled values do not apply.
  await client.query(
    `UPDATE stadiums SET capacity = NULL, ${PHOTO_COLUMNS.map((column) => `${column} = NULL`).join()}
     FROM unnest($1::text[], $2::text[]) AS file (id, wikidata_id)
     WHERE stadiums.id = file.id AND (stadiums.wikidata_id <> file.wikidata_id
       OR stadiums.id = ANY($3))`,
    [
      stadiums.map(({ id }) => id),
      stadiums.map(({ wikidata_id }) => wikidata_id),
      stadiums.filter(({ photo_url }) => photo_url).map(({ id }) => id),
    ],
  );
  await upsertRows(client, 'stadiums', stadiums, ['capacity', ...PHOTO_COLUMNS]);
}

async function removeObsoleteRows(client: Queryable, { stadiums, clubs }: Catalog): Promise<void> {
  const clubIds = clubs.map(({ id }) => id);
  const stadiumIds = stadiums.map(({ id }) => id);
  await redirectReferences(client, 'clubs', clubIds, [
    ['matches', 'home_club_id'],
    ['matches', 'away_club_id'],
  ]);
  await redirectReferences(client, 'stadiums', stadiumIds, [
    ['matches', 'stadium_id'],
    ['clubs', 'home_stadium_id'],
  ]);
  await client.query(
    `UPDATE clubs SET origin = 'unlisted', home_stadium_id = NULL
     WHERE origin = 'project' AND id <> ALL($1)`,
    [clubIds],
  );
  await deleteUnusedClubs(client);
  await client.query(
    `DELETE FROM stadiums WHERE origin = 'project' AND id <> ALL($1)
       AND NOT EXISTS (SELECT FROM matches WHERE stadium_id = stadiums.id)
       AND NOT EXISTS (SELECT FROM clubs WHERE home_stadium_id = stadiums.id)`,
    [stadiumIds],
  );
}

export async function deleteUnusedClubs(client: Queryable): Promise<void> {
  await client.query(
    `DELETE FROM clubs WHERE origin = 'unlisted'
       AND NOT EXISTS (SELECT FROM matches WHERE home_club_id = clubs.id)
       AND NOT EXISTS (SELECT FROM matches WHERE away_club_id = clubs.id)`,
  );
}

/** Writes the files of `dataDirectory` unless they are already loaded. Returns whether it wrote. */
export async function writeProjectCatalog(
  client: pg.ClientBase,
  dataDirectory: string,
): Promise<boolean> {
  const competitions = await readCompetitions(dataDirectory);
  const catalog = await readProjectCatalog(dataDirectory);
  const checksum = calculateChecksum(JSON.stringify([competitions, catalog]));
  const current = await client.query(
    'SELECT FROM catalog_version WHERE checksum = $1 AND EXISTS (SELECT FROM competitions)',
    [checksum],
  );
  if (current.rowCount) return false;

  await writeCompetitions(client, competitions);
  await writeStadiums(client, catalog.stadiums);
  await upsertRows(client, 'clubs', catalog.clubs, ['website_url', 'primary_color']);
  await removeObsoleteRows(client, catalog);
  await rebuildSearchIndex(client);
  await client.query('DELETE FROM catalog_version');
  await client.query('INSERT INTO catalog_version VALUES ($1)', [checksum]);
  return true;
}
