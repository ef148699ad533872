import { createDefaultFilter, type FilterState } from '../src/domain/filter';
import { removeDuplicates } from '../src/domain/mergeFixtures';
import type {
  Anchor,
  Club,
  Competition,
  Fixture,
  FixtureSet,
  Match,
  Stadium,
} from '../src/domain/model';
import type { SavedPlace } from '../src/domain/savedPlaces';
import { createFixturesRequest, type CacheSnapshot } from '../src/domain/snapshot';

/** A Wednesday. */
export const TODAY = '2027-01-13';
export const NOW = '2027-01-13T10:00:00.000Z';
export const DEVICE_TIME_ZONE = 'Europe/London';

const toId = (name: string) => name.toLowerCase().replace(/\W+/g, '-');

export function buildAnchor(label: string, lat: number, lon: number): Anchor {
  return { type: 'place', label, description: label, lat, lon };
}

export const LONDON = buildAnchor('London', 51.5085, -0.1257);
export const MADRID = buildAnchor('Madrid', 40.4165, -3.7026);

export function buildStadium(name: string, fields: Partial<Stadium> = {}): Stadium {
  return {
    id: toId(name),
    name,
    city: 'London',
    countryCode: 'GB',
    lat: LONDON.lat,
    lon: LONDON.lon,
    timeZone: 'Europe/London',
    capacity: null,
    photoUrl: null,
    photoAuthor: null,
    photoLicense: null,
    photoPageUrl: null,
    clubIds: [],
    ...fields,
  };
}

export function buildClub(shortName: string, fields: Partial<Club> = {}): Club {
  return {
    id: toId(shortName),
    name: `${shortName} FC`,
    shortName,
    abbreviation: shortName.slice(0, 3).toUpperCase(),
    primaryColor: '#c8102e',
    websiteUrl: null,
    homeStadiumId: null,
    leagueName: null,
    ...fields,
  };
}

export function buildCompetition(name: string, fields: Partial<Competition> = {}): Competition {
  return {
    id: toId(name),
    name,
    countryCode: 'GB',
    countryName: 'England',
    associationCode: 'ENG',
    tier: 1,
    upcomingMatchCount: 100,
    sourceName: 'openfootball',
    lastCheckedAt: '2027-01-13T08:00:00Z',
    lastResultDate: '2027-01-10',
    firstMissingResultDate: null,
    isSample: false,
    ...fields,
  };
}

/** 5 km from `LONDON`. */
export const EMIRATES = buildStadium('Emirates Stadium', {
  lat: 51.5549,
  lon: -0.1084,
  capacity: 60704,
  clubIds: ['arsenal'],
});
/** 9 km from `LONDON`. */
export const THE_VALLEY = buildStadium('The Valley', { lat: 51.4865, lon: 0.0006 });
/** 72 km from `LONDON`. */
export const FALMER = buildStadium('Falmer Stadium', {
  city: 'Brighton',
  lat: 50.8616,
  lon: -0.0837,
});
/** 164 km from `LONDON`. */
export const VILLA_PARK = buildStadium('Villa Park', {
  city: 'Birmingham',
  lat: 52.5092,
  lon: -1.8848,
});
export const BERNABEU = buildStadium('Bernabeu', {
  city: 'Madrid',
  countryCode: 'ES',
  lat: 40.4531,
  lon: -3.6883,
  timeZone: 'Europe/Madrid',
});

export const ARSENAL = buildClub('Arsenal', {
  websiteUrl: 'https://arsenal.example',
  homeStadiumId: EMIRATES.id,
});
export const CHELSEA = buildClub('Chelsea');

export const PREMIER_LEAGUE = buildCompetition('Premier League');
export const CHAMPIONSHIP = buildCompetition('Championship', { tier: 2 });
export const LA_LIGA = buildCompetition('La Liga', {
  countryCode: 'ES',
  countryName: 'Spain',
  associationCode: 'ESP',
});

/** Match fields and entities in one object. By default Arsenal v Chelsea, Sat 16 Jan at 15:00. */
export function buildFixture({
  homeClub = ARSENAL,
  awayClub = CHELSEA,
  stadium = EMIRATES,
  competition = PREMIER_LEAGUE,
  ...matchFields
}: Partial<Match & Omit<Fixture, 'match'>> = {}): Fixture {
  const match: Match = {
    id: `${homeClub.id}-${awayClub.id}`,
    competitionId: competition.id,
    homeClubId: homeClub.id,
    awayClubId: awayClub.id,
    stadiumId: stadium.id,
    kickoffUtc: '2027-01-16T15:00:00Z',
    kickoffConfirmed: true,
    hasKickoffTime: true,
    stadiumUtcOffsetMinutes: 0,
    status: 'scheduled',
    roundName: null,
    updatedAt: '2027-01-01T00:00:00Z',
    ...matchFields,
  };
  return { match, homeClub, awayClub, stadium, competition };
}

/** The fields of a match for which the source gives only a date. */
export function withoutKickoffTime(date: string, utcOffsetMinutes = 0): Partial<Match> {
  const noonMs = Date.parse(`${date}T12:00:00Z`) - utcOffsetMinutes * 60_000;
  return {
    kickoffUtc: new Date(noonMs).toISOString(),
    stadiumUtcOffsetMinutes: utcOffsetMinutes,
    hasKickoffTime: false,
    kickoffConfirmed: false,
  };
}

/** `fixture` as a later import publishes it. */
export function reviseFixture(
  { match, homeClub, awayClub, stadium, competition }: Fixture,
  change: Parameters<typeof buildFixture>[0],
): Fixture {
  const { stadiumId, ...matchFields } = match;
  const entities = { homeClub, awayClub, stadium, competition };
  return buildFixture({ ...matchFields, ...entities, updatedAt: NOW, ...change });
}

export function buildFixtureSet(fixtures: Fixture[]): FixtureSet {
  return {
    matches: fixtures.map(({ match }) => match),
    clubs: removeDuplicates(fixtures.flatMap(({ homeClub, awayClub }) => [homeClub, awayClub])),
    stadiums: removeDuplicates(fixtures.map(({ stadium }) => stadium)),
    competitions: removeDuplicates(fixtures.map(({ competition }) => competition)),
  };
}

export function buildFilter(fields: Partial<FilterState> = {}): FilterState {
  return { ...createDefaultFilter(TODAY), ...fields };
}

export function buildCustomFilter(startDate: string, endDate: string): FilterState {
  return buildFilter({ preset: 'custom', startDate, endDate });
}

export function buildSnapshot(
  fixtures: Fixture[],
  { anchor = LONDON, filter = buildFilter() } = {},
): CacheSnapshot {
  const request = createFixturesRequest({ anchor, filter }, DEVICE_TIME_ZONE);
  return { anchor, filter, request, fixtureSet: buildFixtureSet(fixtures), loadedAt: NOW };
}

export function buildSavedPlaces(...anchors: Anchor[]): SavedPlace[] {
  return anchors.map(({ type, ...place }, sortIndex) => ({
    ...place,
    id: toId(place.label),
    createdAt: NOW,
    sortIndex,
  }));
}
