import { getMonthStart, MS_PER_DAY, MS_PER_MINUTE, type CalendarDate } from './calendarDate';
import type { Interval } from './dateRange';
import { calculateDistanceKm, type Coordinates } from './distance';
import { getStadiumDateTime } from './kickoff';
import type { Fixture, FixtureSet } from './model';

/** A fixture with its sort keys. */
export interface ListedFixture extends Fixture {
  kickoffMs: number;
  /** Null without an origin. */
  distanceKm: number | null;
}

export interface FixtureSection {
  /** The day, or the first day of the month. */
  key: CalendarDate;
  data: ListedFixture[];
}

export interface FixtureCriteria extends Interval {
  radiusKm: number;
  /** Empty means all. */
  competitionIds: string[];
}

function indexById<Entity extends { id: string }>(entities: Entity[]): Map<string, Entity> {
  const index = new Map<string, Entity>();
  for (const entity of entities) index.set(entity.id, entity);
  return index;
}

function compareFixtures(first: ListedFixture, second: ListedFixture): number {
  return (
    first.kickoffMs - second.kickoffMs ||
    (first.distanceKm ?? 0) - (second.distanceKm ?? 0) ||
    (first.match.id < second.match.id ? -1 : 1)
  );
}

/** Joins each match to its entities, ordered by kick-off, then distance from `origin`, then id. */
export function listFixtures(fixtureSet: FixtureSet, origin: Coordinates | null): ListedFixture[] {
  const clubs = indexById(fixtureSet.clubs);
  const venues = indexById(
    fixtureSet.stadiums.map((stadium) => ({
      id: stadium.id,
      stadium,
      distanceKm: origin && calculateDistanceKm(origin, stadium),
    })),
  );
  const competitions = indexById(fixtureSet.competitions);
  const fixtures = fixtureSet.matches.map((match) => {
    const homeClub = clubs.get(match.homeClubId);
    const awayClub = clubs.get(match.awayClubId);
    const venue = venues.get(match.stadiumId);
    const competition = competitions.get(match.competitionId);
    if (!homeClub || !awayClub || !venue || !competition) {
      throw new Error(`Match ${match.id} refers to an entity that is not in fixtureSet`);
    }
    const kickoffMs = Date.parse(match.kickoffUtc);
    const { stadium, distanceKm } = venue;
    return { match, homeClub, awayClub, stadium, competition, kickoffMs, distanceKm };
  });
  return fixtures.sort(compareFixtures);
}

export function filterFixtures(
  fixtures: ListedFixture[],
  { fromMs, toMs, radiusKm, competitionIds }: FixtureCriteria,
): ListedFixture[] {
  const competitionIdSet = competitionIds.length > 0 ? new Set(competitionIds) : null;
  return fixtures.filter(
    ({ match, kickoffMs, distanceKm }) =>
      match.status !== 'played' &&
      kickoffMs >= fromMs &&
      kickoffMs < toMs &&
      (distanceKm ?? 0) <= radiusKm &&
      (competitionIdSet === null || competitionIdSet.has(match.competitionId)),
  );
}

/** Groups by stadium date. Across a zone border, kick-off order and date order can differ. */
export function groupByDay(fixtures: ListedFixture[]): FixtureSection[] {
  const sectionsByDayNumber = new Map<number, FixtureSection>();
  for (const fixture of fixtures) {
    const offsetMs = fixture.match.stadiumUtcOffsetMinutes * MS_PER_MINUTE;
    const dayNumber = Math.floor((fixture.kickoffMs + offsetMs) / MS_PER_DAY);
    const section = sectionsByDayNumber.get(dayNumber);
    if (section) {
      section.data.push(fixture);
    } else {
      const key = getStadiumDateTime(fixture.match).date;
      sectionsByDayNumber.set(dayNumber, { key, data: [fixture] });
    }
  }
  return [...sectionsByDayNumber.values()].sort((first, second) =>
    first.key < second.key ? -1 : 1,
  );
}

export function groupByMonth(fixtures: ListedFixture[]): FixtureSection[] {
  const sections: FixtureSection[] = [];
  for (const day of groupByDay(fixtures)) {
    const key = getMonthStart(day.key);
    const lastSection = sections.at(-1);
    if (lastSection?.key === key) lastSection.data.push(...day.data);
    else sections.push({ key, data: day.data });
  }
  return sections;
}

/** Each stadium of `fixtures` once, with its number of matches. */
export function listStadiumPins(fixtures: Fixture[]): StadiumPin[] {
  const pins = new Map<string, StadiumPin>();
  for (const { stadium } of fixtures) {
    const pin = pins.get(stadium.id);
    if (pin) {
      pin.matchCount += 1;
    } else {
      const { id, name, lat, lon } = stadium;
      pins.set(id, { stadiumId: id, name, lat, lon, matchCount: 1 });
    }
  }
  return [...pins.values()];
}

export interface StadiumPin extends Coordinates {
  stadiumId: string;
  name: string;
  matchCount: number;
}
