import { defineRowStatement } from '../db/statement.js';
import { selectCompetitions, type JsonRow } from '../fixtures/entitySql.js';

const ALL_IDS = 'ARRAY(SELECT id FROM competitions ORDER BY country_name, tier, name, id)';

export const selectAllCompetitions = defineRowStatement<[now: Date], JsonRow>(
  `SELECT array_to_json(${selectCompetitions(ALL_IDS)})::text AS json`,
);
