import { defineRowStatement, defineStatement } from '../db/statement.js';
import {
  IS_UPCOMING,
  SELECTED_MATCHES,
  selectClubs,
  selectCompetitions,
  selectJson,
  selectRelatedEntities,
  selectStadiums,
  type JsonRow,
} from '../fixtures/entitySql.js';
import { selectSimilarRows, type SpellingParameters } from '../text/spelling.js';

const MAX_HIT_COUNT = 6;
const MAX_MATCH_COUNT = 6;
/** Names per kind for which fixtures are looked up. An entity can have several names. */
const MAX_CANDIDATE_COUNT = 24;
const MAX_SIMILAR_WORD_COUNT = 3;

export interface Hit {
  kind: 'club' | 'stadium' | 'competition';
  id: string;
  /** 2: the query is a whole name. 1: it matches within a name. 0: it needs the context. */
  quality: number;
  hasFixtures: boolean;
}

const selectHitsOfKind = (kind: Hit['kind'], matchCondition: string) => `(
  SELECT '${kind}' AS kind, entity_id AS id, quality,
    EXISTS (SELECT FROM matches WHERE ${matchCondition} AND ${IS_UPCOMING}) AS "hasFixtures"
  FROM (
    SELECT entity_id, max(quality) AS quality, max(weight) AS weight
    FROM (
      SELECT * FROM names WHERE kind = '${kind}'
      ORDER BY is_covered DESC, quality DESC, weight DESC, entity_id
      LIMIT ${MAX_CANDIDATE_COUNT}
    ) AS candidates
    GROUP BY entity_id
  ) AS entities
  ORDER BY "hasFixtures" DESC, quality DESC, weight DESC, entity_id
  LIMIT ${MAX_HIT_COUNT}
)`;

/** The best clubs, then stadiums, then competitions. */
export const selectHits = defineStatement<
  [now: Date, query: string, nameQuery: string, phrase: string],
  Hit
>(`
  WITH names AS (
    SELECT kind, entity_id, weight, is_covered,
      CASE
        WHEN normalized_name = $4 THEN 2
        WHEN words @@ $3::tsquery THEN 1
        ELSE 0
      END AS quality
    FROM search_names WHERE words @@ $2::tsquery
  )
  ${selectHitsOfKind('club', 'entity_id IN (home_club_id, away_club_id)')}
  UNION ALL ${selectHitsOfKind('stadium', 'stadium_id = entity_id')}
  UNION ALL ${selectHitsOfKind('competition', 'competition_id = entity_id')}`);

export const selectSimilarWords = defineStatement<SpellingParameters, { word: string }>(`
  SELECT word FROM (${selectSimilarRows('search_words', 'word')}) AS similar_words
  WHERE word <> $1
  GROUP BY word
  ORDER BY min(distance), max(weight) DESC, word
  LIMIT ${MAX_SIMILAR_WORD_COUNT}`);

/**
 * Whether `phrase` names a place, unless only as an alternate name of `correction`: Sens is not
 * Lens, but Milano is Milan.
 */
export const selectIsOtherPlace = defineRowStatement<
  [phrase: string, correction: string],
  { isOtherPlace: boolean }
>(`
  SELECT coalesce(
    bool_or(alternate_name IS NULL) OR bool_and(place_id NOT IN (
      SELECT place_id FROM place_names WHERE normalized_name = $2 AND alternate_name IS NULL
    )),
    false
  ) AS "isOtherPlace"
  FROM place_names WHERE normalized_name = $1`);

export interface Pairing {
  id: string;
  homeClubId: string;
  awayClubId: string;
}

/** The next matches between a club of one list and a club of the other, at either ground. */
export const selectPairings = defineStatement<
  [now: Date, firstClubIds: string[], secondClubIds: string[]],
  Pairing
>(`
  SELECT id, home_club_id AS "homeClubId", away_club_id AS "awayClubId"
  FROM matches
  WHERE ${IS_UPCOMING} AND (
    home_club_id = ANY ($2) AND away_club_id = ANY ($3)
    OR home_club_id = ANY ($3) AND away_club_id = ANY ($2)
  )
  ORDER BY kickoff_utc, id
  LIMIT ${MAX_MATCH_COUNT}`);

export type EntityIds = [clubIds: string[], stadiumIds: string[], competitionIds: string[]];

const selectNextMatches = (column: string, ids: string) => `
  SELECT next_matches.* FROM unnest(${ids}::text[]) AS entity_id, LATERAL (
    SELECT * FROM matches
    WHERE ${column} = entity_id AND kickoff_utc > $1::timestamptz - interval '24 hours'
      AND ${IS_UPCOMING}
    ORDER BY kickoff_utc LIMIT ${MAX_MATCH_COUNT}
  ) AS next_matches`;

const RELATED_ENTITIES = selectRelatedEntities({
  stadiumIds: 'SELECT home_stadium_id FROM clubs WHERE id = ANY ($2)',
});

/**
 * Gives SearchResults. The first EntityIds are the hits; the matches are the next ones of the
 * second EntityIds, and those in `matchIds`.
 */
export const selectSearchResults = defineRowStatement<
  [now: Date, ...EntityIds, ...EntityIds, matchIds: string[]],
  JsonRow
>(
  selectJson(`
    WITH selected AS (
      ${selectNextMatches('home_club_id', '$5')}
      UNION ${selectNextMatches('away_club_id', '$5')}
      UNION ${selectNextMatches('stadium_id', '$6')}
      UNION ${selectNextMatches('competition_id', '$7')}
      UNION SELECT * FROM matches WHERE id = ANY ($8)
      ORDER BY kickoff_utc, id LIMIT ${MAX_MATCH_COUNT}
    )
    SELECT ${selectClubs('$2::text[]')} AS clubs, ${selectStadiums('$3::text[]')} AS stadiums,
      ${selectCompetitions('$4::text[]')} AS competitions, ${SELECTED_MATCHES} AS matches,
      (SELECT related FROM (SELECT ${RELATED_ENTITIES}) AS related) AS related`),
);
