import type { Schemas } from '../api.js';
import { defineRowStatement } from '../db/statement.js';

export const selectMeta = defineRowStatement<[], Schemas['Meta']>(`
  SELECT max(stadium_date) AS "lastSeasonDate"
  FROM competitions, LATERAL (
    SELECT (kickoff_utc AT TIME ZONE 'UTC' + stadium_utc_offset_minutes * interval '1 minute')::date
    FROM matches WHERE competition_id = competitions.id
    ORDER BY kickoff_utc DESC LIMIT 1
  ) AS last_match (stadium_date)`);
