import type { Fixture, FixtureSet } from './model';

export function removeDuplicates<Entity extends { id: string }>(entities: Entity[]): Entity[] {
  return [...new Map(entities.map((entity) => [entity.id, entity])).values()];
}

/** Of two versions of a match, the one updated later is kept. Played matches are left out. */
export function mergeFixtures(fixtureSet: FixtureSet | undefined, fixtures: Fixture[]): FixtureSet {
  const { matches = [], clubs = [], stadiums = [], competitions = [] } = fixtureSet ?? {};
  const matchVersions = [...fixtures.map((fixture) => fixture.match), ...matches].sort(
    (first, second) => Date.parse(first.updatedAt) - Date.parse(second.updatedAt),
  );
  return {
    matches: removeDuplicates(matchVersions).filter((match) => match.status !== 'played'),
    clubs: removeDuplicates([
      ...fixtures.flatMap((fixture) => [fixture.homeClub, fixture.awayClub]),
      ...clubs,
    ]),
    stadiums: removeDuplicates([...fixtures.map((fixture) => fixture.stadium), ...stadiums]),
    competitions: removeDuplicates([
      ...fixtures.map((fixture) => fixture.competition),
      ...competitions,
    ]),
  };
}
