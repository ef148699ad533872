import type { ListedFixture } from './fixtures';
import { getKickoffMs } from './kickoff';
import { isCalledOff } from './matchStatus';
import type { Fixture } from './model';
import { calculateGapMinutes, createTripLeg, type TripLeg } from './tripLeg';

export const REACHABLE_RADIUS_KM = 300;

const UNCONFIRMED_RADIUS_KM = 100;
/** Each candidate costs one drive-time request. */
const MAX_CANDIDATE_COUNT = 10;
const MAX_UNCONFIRMED_COUNT = 5;
/** 120 km/h in a straight line, which no drive achieves. */
const MAX_KM_PER_MINUTE = 2;

export interface ReachableMatch {
  fixture: ListedFixture;
  /** Null for a nearby match whose time is still to be confirmed. */
  leg: TripLeg | null;
}

function orderByKickoff(first: Fixture, second: Fixture): [Fixture, Fixture] {
  return getKickoffMs(first.match) <= getKickoffMs(second.match)
    ? [first, second]
    : [second, first];
}

function listAlternatives(fixture: Fixture, dayFixtures: ListedFixture[]): ListedFixture[] {
  return dayFixtures
    .filter(({ match }) => match.id !== fixture.match.id && !isCalledOff(match.status))
    .sort((first, second) => (first.distanceKm ?? 0) - (second.distanceKm ?? 0));
}

/** The nearest matches that a drive could reach in time, and so need a drive time. */
export function listDriveCandidates(
  fixture: Fixture,
  dayFixtures: ListedFixture[],
): ListedFixture[] {
  if (!fixture.match.hasKickoffTime) return [];
  return listAlternatives(fixture, dayFixtures)
    .filter((other) => other.match.hasKickoffTime)
    .filter(
      (other) =>
        calculateGapMinutes(...orderByKickoff(fixture, other)) >=
        (other.distanceKm ?? 0) / MAX_KM_PER_MINUTE,
    )
    .slice(0, MAX_CANDIDATE_COUNT);
}

/** Matches that fit before or after `fixture`, then nearby ones for which either time is TBC. */
export function listReachableMatches(
  fixture: Fixture,
  dayFixtures: ListedFixture[],
  driveMinutesByMatchId: Map<string, number | null>,
): ReachableMatch[] {
  const fittingMatches = dayFixtures
    .filter((other) => driveMinutesByMatchId.has(other.match.id))
    .map((other) => {
      const driveMinutes = driveMinutesByMatchId.get(other.match.id) ?? null;
      return {
        fixture: other,
        leg: createTripLeg(...orderByKickoff(fixture, other), driveMinutes),
      };
    })
    .filter(({ leg }) => leg.verdict?.kind === 'fits' || leg.verdict?.kind === 'tight');

  const unconfirmedMatches = listAlternatives(fixture, dayFixtures)
    .filter((other) => !other.match.kickoffConfirmed || !fixture.match.kickoffConfirmed)
    .filter((other) => (other.distanceKm ?? 0) <= UNCONFIRMED_RADIUS_KM)
    .filter((other) => !fittingMatches.some((fitting) => fitting.fixture === other))
    .slice(0, MAX_UNCONFIRMED_COUNT)
    .map((other) => ({ fixture: other, leg: null }));

  return [...fittingMatches, ...unconfirmedMatches];
}
