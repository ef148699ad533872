import { groupBy } from '../groupBy.js';
import type { SourceMatch } from '../sourceMatch.js';
import { isUndecided } from './statusText.js';

function isCalledOff(match: SourceMatch): boolean {
  return match.status === 'postponed' || match.status === 'cancelled';
}

/** True when `other` makes `match`, which has the same teams, redundant. */
function isSupersededBy(match: SourceMatch, other: SourceMatch): boolean {
  const isSameRound = match.round !== null && match.round === other.round;
  const isSameDate =
    match.localDate === other.localDate && (match.localDate !== null || isSameRound);
  if (!isSameDate) {
    const isRearranged = (other.localDate ?? '') > (match.localDate ?? '');
    return isSameRound && isCalledOff(match) && isRearranged;
  }
  const hasNews = (candidate: SourceMatch) => candidate.status !== 'scheduled';
  return hasNews(match) === hasNews(other) ? other.lineNumber > match.lineNumber : hasNews(other);
}

/**
 * Keeps one row for a match that a file lists twice: on the same date, or called off and then
 * rearranged within its round. Rows that disagree about the time leave it provisional.
 */
export function mergeRepeatedMatches(matches: SourceMatch[]): SourceMatch[] {
  const getPairing = (match: SourceMatch) => `${match.homeTeam}\n${match.awayTeam}`;
  const matchesByPairing = groupBy(matches, getPairing);
  return matches.flatMap((match) => {
    const others = matchesByPairing.get(getPairing(match)) ?? [];
    if (others.length === 1 || [match.homeTeam, match.awayTeam].some(isUndecided)) return [match];
    if (others.some((other) => isSupersededBy(match, other))) return [];
    const hasConflictingTime = others.some(
      (other) => other.localDate === match.localDate && other.localTime !== match.localTime,
    );
    return [{ ...match, isProvisional: match.isProvisional || hasConflictingTime }];
  });
}
