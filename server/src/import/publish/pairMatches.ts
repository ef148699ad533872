import { groupBy } from '../groupBy.js';
import { isUnlistedClubId } from '../resolve/clubResolver.js';
import type { ResolvedMatch } from '../resolve/resolveMatches.js';
import type { MatchRow } from './matchRow.js';

/** Returns a distance if `row` may be the stored form of `match`, otherwise null. */
type PairingRule = (match: ResolvedMatch, row: MatchRow) => number | null;

function calculateTimeDifference(match: ResolvedMatch, row: MatchRow): number {
  if (!match.kickoff) return Number.MAX_SAFE_INTEGER;
  return Math.abs(match.kickoff.kickoff_utc.getTime() - row.kickoff_utc.getTime());
}

/** From the most to the least certain. Each applies to matches with the same home club. */
const PAIRING_RULES: PairingRule[] = [
  (match, row) =>
    match.awayClub.id === row.away_club_id && match.roundName === row.round_name
      ? calculateTimeDifference(match, row)
      : null,
  // The source renamed the round. A played match does not become another one.
  (match, row) =>
    match.awayClub.id === row.away_club_id && (row.status !== 'played' || match.status === 'played')
      ? calculateTimeDifference(match, row)
      : null,
  // The opponent's name became resolvable, or stopped being so.
  (match, row) =>
    [match.awayClub.id, row.away_club_id].some(isUnlistedClubId) &&
    calculateTimeDifference(match, row) === 0
      ? 0
      : null,
];

/** Finds the stored row of each match, so that it keeps its id. Sources have no ids of their own. */
export function pairMatches(
  matches: ResolvedMatch[],
  storedRows: MatchRow[],
): Map<ResolvedMatch, MatchRow> {
  const rowsByHomeClub = groupBy(storedRows, (row) => row.home_club_id);
  const rowsByMatch = new Map<ResolvedMatch, MatchRow>();
  const pairedRows = new Set<MatchRow>();

  for (const rule of PAIRING_RULES) {
    const candidates: { match: ResolvedMatch; row: MatchRow; distance: number }[] = [];
    for (const match of matches.filter((candidate) => !rowsByMatch.has(candidate))) {
      for (const row of rowsByHomeClub.get(match.homeClub.id) ?? []) {
        const distance = rule(match, row);
        if (distance !== null) candidates.push({ match, row, distance });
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
