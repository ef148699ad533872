import { defineStatement } from '../db/statement.js';
import {
  IS_CURRENT_TENANT,
  IS_UPCOMING,
  selectFixtureSet,
  selectJson,
  selectStadiums,
  type JsonRow,
} from '../fixtures/entitySql.js';

const FIXTURE_SET = selectFixtureSet({
  stadiumIds: 'SELECT $2',
  clubIds: `SELECT id FROM clubs WHERE home_stadium_id = $2 AND ${IS_CURRENT_TENANT}`,
});

/** Gives one StadiumDetail, or no row for an unknown id. */
export const selectStadiumDetail = defineStatement<[now: Date, id: string | null], JsonRow>(
  selectJson(`
    WITH selected AS (SELECT * FROM matches WHERE stadium_id = $2 AND ${IS_UPCOMING})
    SELECT (${selectStadiums('ARRAY[$2]')})[1] AS stadium, ${FIXTURE_SET}
    WHERE EXISTS (SELECT FROM stadiums WHERE id = $2)`),
);
