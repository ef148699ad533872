import { groupBy } from '../groupBy.js';
import { isUnlistedClubId } from '../resolve/clubResolver.js';
import type { ResolvedMatch } from '../resolve/resolveMatches.js';
import type { MatchRow } from './matchRow.js';

/** True if `row` may be the stored form of `match`. Of several rows, the nearest in time is. */
type PairingRule = (match: ResolvedMatch, row: MatchRow) => boolean;

function calculateTimeDifference(match: ResolvedMatch, row: MatchRow): number {
  if (!match.kickoff) return Number.MAX_SAFE_INTEGER;
  return Math.abs(match.kickoff.kickoff_utc.getTime() - row.kickoff_utc.getTime());
}

function hasSameClubs(match: ResolvedMatch, row: MatchRow): boolean {
  return match.homeClub.id === row.home_club_id && match.awayClub.id === row.away_club_id;
}

/** A played match does not become another one. */
function canReplace(match: ResolvedMatch, row: MatchRow): boolean {
  return row.status !== 'played' || match.status === 'played';
}

function isSameRoundOrKickoff(match: ResolvedMatch, row: MatchRow): boolean {
  const isSameRound = match.roundName !== null && match.roundName === row.round_name;
  return (isSameRound && canReplace(match, row)) || calculateTimeDifference(match, row) === 0;
}

/** From the most to the least certain. */
const PAIRING_RULES: PairingRule[] = [
  (match, row) => hasSameClubs(match, row) && match.roundName === row.round_name,
  // The clubs swapped home and away.
  (match, row) =>
    match.homeClub.id === row.away_club_id &&
    match.awayClub.id === row.home_club_id &&
    isSameRoundOrKickoff(match, row),
  // The source renamed the round.
  (match, row) => hasSameClubs(match, row) && canReplace(match, row),
  // The opponent's name became resolvable, or stopped being so.
  (match, row) =>
    match.homeClub.id === row.home_club_id &&
    [match.awayClub.id, row.away_club_id].some(isUnlistedClubId) &&
    isSameRoundOrKickoff(match, row),
];

/** Finds the stored row of each match, so that it keeps its id. Sources have no ids of their own. */
export function pairMatches(
  matches: ResolvedMatch[],
  storedRows: MatchRow[],
): Map<ResolvedMatch, MatchRow> {
  const rowsByClub = groupBy(storedRows, (row) => [row.home_club_id, row.away_club_id]);
  const rowsByMatch = new Map<ResolvedMatch, MatchRow>();
  const pairedRows = new Set<MatchRow>();

  for (const rule of PAIRING_RULES) {
    const candidates: { match: ResolvedMatch; row: MatchRow; distance: number }[] = [];
    for (const match of matches.filter((candidate) => !rowsByMatch.has(candidate))) {
      for (const row of rowsByClub.get(match.homeClub.id) ?? []) {
        if (!rule(match, row)) continue;
        candidates.push({ match, row, distance: calculateTimeDifference(match, row) });
      }
    }
    for (const { match, row } of candidates.sort((a, b) => a.distance - b.distance)) {
      if (rowsByMatch.has(match) || pairedRows.has(row)) continue;
      rowsByMatch.set(match, row);
      pairedRows.add(row);
    }
  }
  return rowsByMatch;
}
