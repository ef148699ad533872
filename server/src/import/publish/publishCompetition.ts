import { DateTime } from 'luxon';
import type { Queryable } from '../../db/pool.js';
import type { Competition } from '../config/competitions.js';
import { upsertRows } from '../database.js';
import type { ResolvedMatch, ResolvedSeason } from '../resolve/resolveMatches.js';
import { formatDate } from '../sourceMatch.js';
import type { MatchChange } from './diffSeason.js';
import type { MatchRow } from './matchRow.js';

export interface Publication {
  competition: Competition;
  sourceName: string;
  seasons: ResolvedSeason[];
  changes: MatchChange[];
  /** The imported seasons' rows once the changes are applied. */
  rows: MatchRow[];
}

async function writeChanges(client: Queryable, { seasons, changes }: Publication, now: Date) {
  const changedRows = changes.flatMap(({ after }) => (after ? { ...after, updated_at: now } : []));
  const clubIds = new Set(changedRows.flatMap((row) => [row.home_club_id, row.away_club_id]));
  const unlistedClubs = seasons
    .flatMap(({ matches }) => matches.flatMap((match) => [match.homeClub, match.awayClub]))
    .filter((club) => club.origin === 'unlisted' && clubIds.delete(club.id));
  await upsertRows(client, 'clubs', unlistedClubs);

  const removedIds = changes.flatMap(({ before, after }) => (before && !after ? before.id : []));
  if (removedIds.length > 0) {
    await client.query('DELETE FROM matches WHERE id = ANY($1)', [removedIds]);
  }
  await upsertRows(client, 'matches', changedRows);
}

/** Assigns the league to its clubs, except those that have a later match in their present one. */
async function updateClubLeagues(client: Queryable, { competition, rows }: Publication) {
  if (competition.tier === null || rows.length === 0) return;
  const lastKickoff = rows.reduce((time, row) => Math.max(time, row.kickoff_utc.getTime()), 0);
  const clubIds = new Set(rows.flatMap((row) => [row.home_club_id, row.away_club_id]));
  await client.query(
    `UPDATE clubs SET league_id = $1
     WHERE id = ANY($2) AND league_id IS DISTINCT FROM $1 AND NOT EXISTS (
       SELECT FROM matches
       WHERE home_club_id = clubs.id AND competition_id = clubs.league_id AND kickoff_utc > $3)`,
    [competition.id, [...clubIds], new Date(lastKickoff)],
  );
}

/** Records when the source was read and how current its results are. */
async function updateSourceState(client: Queryable, publication: Publication, now: Date) {
  const { competition, sourceName, seasons } = publication;
  const today = formatDate(DateTime.fromJSDate(now, { zone: competition.timeZone }));
  const matches = seasons.flatMap((season) => season.matches);
  const listPastDates = (status: ResolvedMatch['status']) =>
    matches
      .filter((match) => match.source.status === status && match.status === status)
      .flatMap((match) => match.source.localDate ?? [])
      .filter((date) => status === 'played' || date < today)
      .sort();
  const lastResultDate = listPastDates('played').at(-1);
  const firstMissingResultDate = listPastDates('scheduled').find(
    (date) => date > (lastResultDate ?? ''),
  );
  // An import of a past season says nothing about the source of a later one.
  await client.query(
    `UPDATE competitions
     SET source_name = $2, last_checked_at = $3, last_result_date = $4,
       first_missing_result_date = $5
     WHERE id = $1 AND NOT EXISTS (SELECT FROM matches WHERE competition_id = $1 AND season > $6)`,
    [
      competition.id,
      sourceName,
      now,
      lastResultDate,
      firstMissingResultDate,
      seasons.at(-1)?.season,
    ],
  );
}

/** Writes one competition. The caller provides the transaction. */
export async function publishCompetition(client: Queryable, publication: Publication, now: Date) {
  await writeChanges(client, publication, now);
  await updateClubLeagues(client, publication);
  await updateSourceState(client, publication, now);
}

/** Records a check that found no season, unless the matches shown come from an earlier import. */
export async function recordEmptyCheck(client: Queryable, competitionId: string, now: Date) {
  await client.query(
    `UPDATE competitions SET last_checked_at = $2 WHERE id = $1
       AND NOT EXISTS (SELECT FROM matches WHERE competition_id = $1 AND kickoff_utc >= $2)`,
    [competitionId, now],
  );
}
