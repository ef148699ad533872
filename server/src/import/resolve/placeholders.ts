import { groupBy } from '../groupBy.js';
import type { SourceMatch } from '../sourceMatch.js';

/** Up to two final rounds are simultaneous by rule, so a third shows that a source has defaults. */
const MIN_PLACEHOLDER_ROUND_COUNT = 3;
const MIN_UNMOVED_SHARE = 0.75;

function groupByKickoff(round: SourceMatch[]): SourceMatch[][] {
  return [...groupBy(round, (match) => `${match.localDate} ${match.localTime}`).values()];
}

/** `uniformTimes` has the time of each of the source's rounds with a single kick-off. */
function findUnmovedMatches(round: SourceMatch[], uniformTimes: string[]): SourceMatch[] {
  const group = groupByKickoff(round).find(
    ({ length }) => length > 1 && length >= round.length * MIN_UNMOVED_SHARE,
  );
  if (!group?.[0] || uniformTimes.length < MIN_PLACEHOLDER_ROUND_COUNT) return [];
  const { localDate, localTime } = group[0];
  const isDefaultTime =
    uniformTimes.filter((time) => time === localTime).length >= MIN_PLACEHOLDER_ROUND_COUNT;
  // Midweek rounds have a default of their own, which is too rare to count.
  const isOnlyTimeOfDate = round.every(
    (match) => match.localDate !== localDate || [localTime, null].includes(match.localTime),
  );
  return isDefaultTime || isOnlyTimeOfDate ? group : [];
}

/**
 * Returns the matches whose time is a placeholder: those of a round with a single kick-off, and
 * those that keep the source's default time in a round from which only a few matches have moved.
 */
export function findPlaceholderMatches(matches: SourceMatch[]): Set<SourceMatch> {
  const datedMatches = matches.filter((match) => match.localDate !== null);
  const rounds = [...groupBy(datedMatches, (match) => match.round ?? []).values()];
  const uniformRounds = rounds.filter(
    (round) => round.length > 1 && groupByKickoff(round).length === 1,
  );
  const uniformTimes = uniformRounds.flatMap(([match]) => match?.localTime ?? []);
  const unmovedMatches = rounds.flatMap((round) => findUnmovedMatches(round, uniformTimes));
  return new Set([...uniformRounds.flat(), ...unmovedMatches]);
}
