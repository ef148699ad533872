import type { Queryable } from '../../db/pool.js';
import { findNearestPlace, type NearestPlace } from '../../places/findNearestPlace.js';
import type { Association } from '../config/associations.js';
import type { CatalogFile, CatalogRecord } from './catalogFile.js';

export type LocatedRecord = CatalogRecord & { place: NearestPlace; associationCode: string };

const MAX_PLACE_DISTANCE_KM = 50;

/** The United Kingdom has four associations, each named like its gazetteer region. */
async function findAssociationCode(
  client: Queryable,
  { country_code, lat, lon }: CatalogRecord,
  associations: Association[],
): Promise<string> {
  const candidates = associations.filter(({ countryCode }) => countryCode === country_code);
  if (candidates.length <= 1) return candidates[0]?.code ?? country_code;
  const { rows } = await client.query<{ region: string | null }>(
    `SELECT region FROM places WHERE is_within_radius(lat, lon, $1, $2, $3)
     ORDER BY calculate_distance_km(lat, lon, $1, $2) LIMIT 1`,
    [lat, lon, MAX_PLACE_DISTANCE_KM],
  );
  return candidates.find(({ name }) => name === rows[0]?.region)?.code ?? country_code;
}

/**
 * Adds each record's city, zone and association. A record whose position is not in its country, as
 * when `lat` and `lon` are swapped, is added to the rejections of `file` instead.
 */
export async function locateRecords(
  client: Queryable,
  file: CatalogFile,
  associations: Association[],
): Promise<LocatedRecord[]> {
  const locatedRecords: LocatedRecord[] = [];
  for (const record of file.records) {
    const { lineNumber, lat, lon, country_code } = record;
    const place = await findNearestPlace(client, record);
    if (place?.countryCode === country_code && place.distanceKm <= MAX_PLACE_DISTANCE_KM) {
      const associationCode = await findAssociationCode(client, record, associations);
      locatedRecords.push({ ...record, place, associationCode });
    } else {
      file.incompleteClubKeys.add(record.clubKey);
      file.rejections.push(
        `line ${lineNumber}: row rejected: lat ${lat}, lon ${lon} is not near a town of country_code ${country_code}`,
      );
    }
  }
  return locatedRecords;
}
