import type { Queryable } from '../db/pool.js';

export interface NearestPlace {
  city: string;
  countryCode: string;
  timeZone: string;
  /** Distance to the nearest place, which gives the country and the zone. */
  distanceKm: number;
}

/** The first radius is enough in populated areas and reads few rows. */
const SEARCH_RADII_KM = [15, 300];

// A city's extent grows with the square root of its population. By plain distance, San Siro
// would be in the village of Figino instead of Milan.
const SELECT_NEAREST_PLACE = `
  WITH nearby AS (
    SELECT id, name, country_code, time_zone, population, is_district,
      calculate_distance_km(lat, lon, $1, $2) AS distance_km
    FROM places
    WHERE is_within_radius(lat, lon, $1, $2, $3)
  ), nearest AS (
    SELECT * FROM nearby ORDER BY distance_km, id LIMIT 1
  )
  SELECT nearby.name AS city, country_code AS "countryCode", nearest.time_zone AS "timeZone",
    nearest.distance_km AS "distanceKm"
  FROM nearest JOIN nearby USING (country_code)
  ORDER BY nearby.is_district, nearby.distance_km / sqrt(nearby.population + 500), nearby.id
  LIMIT 1`;

/** Returns the city, country and zone of a point, or null if no place is within 300 km. */
export async function findNearestPlace(
  queryable: Queryable,
  { lat, lon }: { lat: number; lon: number },
): Promise<NearestPlace | null> {
  for (const radiusKm of SEARCH_RADII_KM) {
    const { rows } = await queryable.query<NearestPlace>(SELECT_NEAREST_PLACE, [
      lat,
      lon,
      radiusKm,
    ]);
    if (rows[0]) return rows[0];
  }
  return null;
}
