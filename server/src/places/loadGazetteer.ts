import type pg from 'pg';
import { copyRows, type CopyRow } from '../db/copyRows.js';
import { runInTransaction } from '../db/runInTransaction.js';
import { normalizeName } from '../text/normalizeName.js';
import { getGazetteerVersion, readGazetteer, type GazetteerPlace } from './gazetteerFile.js';

const ALTERNATE_NAME_PENALTY = 1;
const DISTRICT_PENALTY = 0.3;
/** GeoNames gives 0 for an unknown population; it lists places of about 500 and more. */
const MIN_POPULATION = 500;

function* generatePlaceRows(places: GazetteerPlace[]): Generator<CopyRow> {
  for (const place of places) {
    yield [
      place.id,
      place.name,
      place.region || null,
      normalizeName(place.region) || null,
      place.regionCode.toLowerCase() || null,
      place.countryCode,
      place.lat,
      place.lon,
      place.population,
      place.timeZone,
      place.isDistrict,
    ];
  }
}

function* generateNameRows(places: GazetteerPlace[]): Generator<CopyRow> {
  for (const place of places) {
    const weight =
      Math.log10(Math.max(place.population, MIN_POPULATION)) -
      (place.isDistrict ? DISTRICT_PENALTY : 0);
    yield [normalizeName(place.name), place.id, null, weight];
    for (const name of place.alternateNames) {
      yield [normalizeName(name), place.id, name, weight - ALTERNATE_NAME_PENALTY];
    }
  }
}

/** Building an index after a bulk load is several times faster than updating it per row. */
async function runWithoutIndexes(client: pg.ClientBase, load: () => Promise<void>): Promise<void> {
  const { rows: indexes } = await client.query<{ name: string; definition: string }>(
    `SELECT indexrelid::regclass AS name, pg_get_indexdef(indexrelid) AS definition
     FROM pg_index
     WHERE indrelid IN ('places'::regclass, 'place_names'::regclass) AND NOT indisprimary`,
  );
  for (const index of indexes) await client.query(`DROP INDEX ${index.name}`);
  await load();
  for (const index of indexes) await client.query(index.definition);
}

/** Loads the bundled gazetteer unless the database already has it. Returns whether it loaded. */
export async function loadGazetteer(pool: pg.Pool): Promise<boolean> {
  const version = getGazetteerVersion();
  const hasLoaded = await runInTransaction(pool, async (client) => {
    await client.query('LOCK TABLE gazetteer_version IN EXCLUSIVE MODE');
    const current = await client.query('SELECT FROM gazetteer_version WHERE version = $1', [
      version,
    ]);
    if (current.rowCount) return false;

    const places = readGazetteer();
    await client.query('TRUNCATE places, place_names, gazetteer_version');
    await runWithoutIndexes(client, async () => {
      await copyRows(
        client,
        `places (id, name, region, normalized_region, normalized_region_code, country_code,
           lat, lon, population, time_zone, is_district)`,
        generatePlaceRows(places),
      );
      await copyRows(
        client,
        'place_names (normalized_name, place_id, alternate_name, weight)',
        generateNameRows(places),
      );
    });
    await client.query('INSERT INTO gazetteer_version VALUES ($1)', [version]);
    return true;
  });
  // Index-only scans need the visibility map that VACUUM writes.
  if (hasLoaded) await pool.query('VACUUM ANALYZE places, place_names');
  return hasLoaded;
}
