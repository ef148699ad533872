import type { Schemas } from '../api.js';
import { defineStatement } from '../db/statement.js';
import { selectSimilarRows, type SpellingParameters } from '../text/spelling.js';

export type PlaceRow = Omit<Schemas['Place'], 'country'>;

const MAX_PLACE_COUNT = 6;
const MAX_CANDIDATE_COUNT = 30;

// Scores are in units of log10(population): a bonus of 1 equals ten times the population.

/** A place's radius in degrees of latitude: 3 km for 30,000 people, and at most 13 km. */
const PLACE_RADIUS = 'least(0.12, greatest(0.02, sqrt(population) / 6000))';

/** Without it, "Newcastle" would be the larger one in South Africa. */
const STADIUM_BONUS = `
  CASE WHEN EXISTS (
    SELECT FROM stadiums
    WHERE stadiums.lat BETWEEN places.lat - radius AND places.lat + radius
      AND stadiums.lon BETWEEN places.lon - 1.5 * radius AND places.lon + 1.5 * radius
      AND (SELECT true FROM matches WHERE stadium_id = stadiums.id LIMIT 1)
  ) THEN 1 ELSE 0 END`;

/** Large cities have alternate names for almost every short prefix, hence the penalty. */
const PREFIX_SCORE = `
  weight + CASE
    WHEN normalized_name = $1 THEN 0.7
    WHEN alternate_name IS NOT NULL THEN -1.4
    WHEN starts_with(normalized_name, (SELECT $1 || ' ')) THEN 0.4
    ELSE 0
  END`;

/** A range, because a prepared LIKE cannot use an index. */
const hasPrefix = (prefix: string) =>
  `normalized_name >= ${prefix} AND normalized_name < ${prefix} || chr(1114111)`;

/** The predicate of place_names_major_index: 10,000 people, or 100,000 for an alternate name. */
const IS_MAJOR = 'weight >= 4';

/** `names` is a query for place_id, alternate_name and score. */
const selectBestPlaces = (names: string) => `
  SELECT name AS label, lat, lon, region, country_code AS "countryCode",
    matched_name AS "matchedName"
  FROM (
    SELECT place_id, max(score) AS score,
      (array_agg(alternate_name ORDER BY score DESC, length(alternate_name), alternate_name))[1]
        AS matched_name
    FROM (${names} ORDER BY score DESC, place_id LIMIT ${MAX_CANDIDATE_COUNT}) AS names
    GROUP BY place_id
  ) AS candidates JOIN places ON id = place_id, LATERAL (SELECT ${PLACE_RADIUS} AS radius) AS extent
  ORDER BY score + ${STADIUM_BONUS} DESC, id
  LIMIT ${MAX_PLACE_COUNT}`;

const SCORED_NAMES = `SELECT place_id, alternate_name, ${PREFIX_SCORE} AS score FROM place_names`;

export const selectPlacesByPrefix = defineStatement<[prefix: string], PlaceRow>(
  selectBestPlaces(`${SCORED_NAMES} WHERE ${hasPrefix('$1')}`),
);

/**
 * Scores only the primary names of major places, the alternate names of cities of a million, and
 * names equal to `prefix`. A short prefix matches thousands of others.
 */
export const selectPlacesByShortPrefix = defineStatement<[prefix: string], PlaceRow>(
  selectBestPlaces(`
    ${SCORED_NAMES} WHERE ${hasPrefix('$1')} AND ${IS_MAJOR}
      AND (alternate_name IS NULL OR weight >= 5)
    UNION ALL ${SCORED_NAMES} WHERE normalized_name = $1`),
);

/**
 * `words` are a whole name, or the first words of a major place's name. `area` is a region's code
 * or name prefix. As a join, the planner would read all of `places`.
 */
export const selectPlacesInArea = defineStatement<
  [words: string, area: string, countryCodes: string[]],
  PlaceRow
>(
  selectBestPlaces(`
    SELECT * FROM (
      ${SCORED_NAMES} WHERE normalized_name = $1
      UNION ALL ${SCORED_NAMES} WHERE ${hasPrefix(`$1 || ' '`)} AND ${IS_MAJOR}
    ) AS names
    WHERE (
      SELECT country_code = ANY ($3) OR starts_with(normalized_region, $2)
        OR normalized_region_code = $2
      FROM places WHERE id = place_id
    )`),
);

const MAJOR_NAMES = `(SELECT * FROM place_names WHERE ${IS_MAJOR}) AS major_names`;

export const selectPlacesBySpelling = defineStatement<SpellingParameters, PlaceRow>(
  selectBestPlaces(`
    SELECT place_id, alternate_name, weight - distance AS score
    FROM (${selectSimilarRows(MAJOR_NAMES, 'normalized_name')}) AS similar_names`),
);
