import type pg from 'pg';
import { copyRows, type CopyRow } from '../db/copyRows.js';
import { IS_CURRENT_TENANT } from '../fixtures/entitySql.js';
import { normalizeName } from '../text/normalizeName.js';
import { formatIndexedWords, listCompetitionNames } from './searchWords.js';

interface SearchableEntity {
  kind: string;
  id: string;
  names: string[];
  context: string;
  weight: number;
  isCovered: boolean;
}

// Stadium capacity stands for the prominence of a ground and of its club. Among competitions
// of one tier the shorter name ranks first: Bundesliga before Austrian Bundesliga.
const SELECT_SEARCHABLE_ENTITIES = `
  SELECT 'club' AS kind, clubs.id,
    ARRAY[clubs.name, short_name] || clubs.aliases || nicknames AS names,
    concat_ws(' ', abbreviation, city) AS context,
    least(coalesce(capacity, 0) / 100000.0, 1)::real AS weight,
    league_id IS NOT NULL AS "isCovered"
  FROM clubs LEFT JOIN stadiums ON stadiums.id = home_stadium_id
  UNION ALL
  SELECT 'stadium', id, ARRAY[name, city] || aliases || tenants.short_names,
    concat_ws(' ', city, tenants.names),
    least(coalesce(capacity, 0) / 100000.0, 1), coalesce(tenants.has_league, false)
  FROM stadiums LEFT JOIN (
    SELECT home_stadium_id, array_agg(short_name) AS short_names,
      string_agg(array_to_string(ARRAY[name, short_name] || nicknames, ' '), ' ') AS names,
      bool_or(league_id IS NOT NULL) AS has_league
    FROM clubs WHERE ${IS_CURRENT_TENANT} GROUP BY home_stadium_id
  ) AS tenants ON home_stadium_id = id
  UNION ALL
  SELECT 'competition', id, ARRAY[name], concat_ws(' ', country_name, association_code),
    1.0 / coalesce(tier, 2) - length(name) / 1000.0, true
  FROM competitions`;

/** A number, or a word of up to three letters, resembles too many unrelated queries. */
const INSERT_SEARCH_WORDS = `
  INSERT INTO search_words (word, weight)
  SELECT word, max(weight + is_covered::integer)
  FROM search_names, unnest(tsvector_to_array(words)) AS word
  WHERE word ~ '^[^0-9]{4,}$'
  GROUP BY word`;

function* generateNameRows(entities: SearchableEntity[]): Generator<CopyRow> {
  for (const { kind, id, names, context, weight, isCovered } of entities) {
    const allNames = kind === 'competition' ? names.flatMap(listCompetitionNames) : names;
    const namesByNormalizedName = new Map(allNames.map((name) => [normalizeName(name), name]));
    for (const [normalizedName, name] of namesByNormalizedName) {
      const words = formatIndexedWords(name, context);
      yield [kind, id, normalizedName, words, weight, isCovered];
    }
  }
}

/**
 * Derives the search index from the clubs, stadiums and competitions. Call it in the transaction
 * that changes them: searches use the previous index until the commit.
 */
export async function rebuildSearchIndex(client: pg.ClientBase): Promise<void> {
  await client.query('DELETE FROM search_names');
  const { rows } = await client.query<SearchableEntity>(SELECT_SEARCHABLE_ENTITIES);
  await copyRows(
    client,
    'search_names (kind, entity_id, normalized_name, words, weight, is_covered)',
    generateNameRows(rows),
  );
  await client.query('DELETE FROM search_words');
  await client.query(INSERT_SEARCH_WORDS);
  await client.query('ANALYZE search_names, search_words');
}
