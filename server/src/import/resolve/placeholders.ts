import { groupBy } from '../groupBy.js';
import type { SourceMatch } from '../sourceMatch.js';

/** Up to two final rounds are simultaneous by rule, so a third shows a default time. */
const MIN_DEFAULT_TIME_ROUND_COUNT = 3;
const MIN_UNMOVED_SHARE = 0.75;

function groupByKickoff(round: SourceMatch[]): SourceMatch[][] {
  return [...groupBy(round, (match) => `${match.localDate} ${match.localTime}`).values()];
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
  const hasDefaultTime = ([match]: SourceMatch[]) =>
    uniformRounds.filter(([other]) => other?.localTime === match?.localTime).length >=
    MIN_DEFAULT_TIME_ROUND_COUNT;
  const unmovedGroups = rounds.flatMap((round) =>
    groupByKickoff(round).filter(
      (group) =>
        group.length > 1 &&
        group.length >= round.length * MIN_UNMOVED_SHARE &&
        hasDefaultTime(group),
    ),
  );
  return new Set([...uniformRounds, ...unmovedGroups].flat());
}
