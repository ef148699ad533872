import type { FixtureSet, Match } from './model';
import { isLaterVersion, type TripEntry } from './trip';

export function removeDuplicates<Entity extends { id: string }>(entities: Entity[]): Entity[] {
  return [...new Map(entities.map((entity) => [entity.id, entity])).values()];
}

/** An unlisted entry keeps its last version, and a match that is listed again has a later one. */
function isSuperseded(match: Match, entry: TripEntry): boolean {
  return entry.isListed ? isLaterVersion(entry.match, match) : !isLaterVersion(match, entry.match);
}

/** Of two versions of a match, the later is kept. Played and unlisted matches are left out. */
export function mergeFixtures(
  fixtureSet: FixtureSet | undefined,
  entries: TripEntry[],
): FixtureSet {
  const { matches = [], clubs = [], stadiums = [], competitions = [] } = fixtureSet ?? {};
  const matchesById = new Map(matches.map((match) => [match.id, match]));
  for (const entry of entries) {
    const match = matchesById.get(entry.match.id);
    if (match && !isSuperseded(match, entry)) continue;
    if (entry.isListed) matchesById.set(entry.match.id, entry.match);
    else matchesById.delete(entry.match.id);
  }
  return {
    matches: [...matchesById.values()].filter((match) => match.status !== 'played'),
    clubs: removeDuplicates([
      ...entries.flatMap((entry) => [entry.homeClub, entry.awayClub]),
      ...clubs,
    ]),
    stadiums: removeDuplicates([...entries.map((entry) => entry.stadium), ...stadiums]),
    competitions: removeDuplicates([...entries.map((entry) => entry.competition), ...competitions]),
  };
}

/** Adds no match, and returns `fixtureSet` itself when no entry supersedes one of its matches. */
export function applyTripUpdates(fixtureSet: FixtureSet, entries: TripEntry[]): FixtureSet {
  const entriesById = new Map(entries.map((entry) => [entry.match.id, entry]));
  const laterEntries: TripEntry[] = [];
  for (const match of fixtureSet.matches) {
    const entry = entriesById.get(match.id);
    if (entry && isSuperseded(match, entry)) laterEntries.push(entry);
  }
  return laterEntries.length > 0 ? mergeFixtures(fixtureSet, laterEntries) : fixtureSet;
}
