import type { Queryable } from '../../db/pool.js';
import type { Kickoff } from '../resolve/kickoff.js';
import type { MatchStatus } from '../sourceMatch.js';

/** A row of `matches`, without `updated_at`. */
export interface MatchRow extends Kickoff {
  id: string;
  competition_id: string;
  season: number | null;
  home_club_id: string;
  away_club_id: string;
  stadium_id: string;
  status: MatchStatus;
  round_name: string | null;
}

export function isUpcoming(match: MatchRow, now: Date): boolean {
  return match.status !== 'played' && match.kickoff_utc >= now;
}

/** Returns the competition's matches. Generated samples are not matches of any source. */
export async function selectMatches(client: Queryable, competitionId: string): Promise<MatchRow[]> {
  const { rows } = await client.query<MatchRow>(
    `SELECT id, competition_id, season, home_club_id, away_club_id, stadium_id, status, round_name,
       kickoff_utc, kickoff_confirmed, has_kickoff_time, stadium_utc_offset_minutes
     FROM matches
     WHERE competition_id = $1 AND NOT (SELECT is_sample FROM competitions WHERE id = $1)
     ORDER BY kickoff_utc, id`,
    [competitionId],
  );
  return rows;
}

/** How long after its date a match without a result can still be rearranged. */
const REARRANGEMENT_PERIOD_DAYS = 60;

/** Returns, by competition id, the oldest season that has a match still to be played. */
export async function selectUnfinishedSeasons(
  client: Queryable,
  now: Date,
): Promise<Map<string, number>> {
  const { rows } = await client.query<{ competition_id: string; season: number }>(
    `SELECT competition_id, min(season) AS season FROM matches
     WHERE status IN ('scheduled', 'postponed') AND season IS NOT NULL
       AND kickoff_utc >= $1::timestamptz - make_interval(days => $2)
     GROUP BY competition_id`,
    [now, REARRANGEMENT_PERIOD_DAYS],
  );
  return new Map(rows.map((row) => [row.competition_id, row.season]));
}
