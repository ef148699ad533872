import { defineStatement } from '../db/statement.js';
import {
  IS_UPCOMING,
  selectClubs,
  selectFixtureSet,
  selectJson,
  type JsonRow,
} from '../fixtures/entitySql.js';

const FIXTURE_SET = selectFixtureSet({
  stadiumIds: 'SELECT home_stadium_id FROM clubs WHERE id = $2',
  clubIds: 'SELECT $2',
});

/** Gives one ClubDetail, or no row for an unknown id. */
export const selectClubDetail = defineStatement<[now: Date, id: string | null], JsonRow>(
  selectJson(`
    WITH selected AS (
      SELECT * FROM matches WHERE $2 IN (home_club_id, away_club_id) AND ${IS_UPCOMING}
    )
    SELECT (${selectClubs('ARRAY[$2]')})[1] AS club, ${FIXTURE_SET}
    WHERE EXISTS (SELECT FROM clubs WHERE id = $2)`),
);
