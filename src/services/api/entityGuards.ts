// Plain guards rather than schemas: a fixtures response has thousands of entities, and a schema
// library's call per field dominates the time to draw the list in an interpreter such as Hermes.
import { isCalendarDate } from '../../domain/calendarDate';
import type { Club, Competition, FixtureSet, Match, Stadium } from '../../domain/model';

type UnknownRecord = Record<string, unknown>;

const MAX_UTC_OFFSET_MINUTES = 14 * 60;
const MATCH_STATUSES = new Set<unknown>(['scheduled', 'postponed', 'cancelled', 'played']);

function isRecord(value: unknown): value is UnknownRecord {
  return typeof value === 'object' && value !== null;
}

function isWithin(value: unknown, maxMagnitude: number): boolean {
  return typeof value === 'number' && Math.abs(value) <= maxMagnitude;
}

/** `Date.parse` would read a timestamp without a zone as device time. */
function isUtcTimestamp(value: unknown): boolean {
  return typeof value === 'string' && value.endsWith('Z') && !Number.isNaN(Date.parse(value));
}

export function isMatch(value: unknown): value is Match {
  return (
    isRecord(value) &&
    typeof value.id === 'string' &&
    typeof value.competitionId === 'string' &&
    typeof value.homeClubId === 'string' &&
    typeof value.awayClubId === 'string' &&
    typeof value.stadiumId === 'string' &&
    isUtcTimestamp(value.kickoffUtc) &&
    typeof value.kickoffConfirmed === 'boolean' &&
    typeof value.hasKickoffTime === 'boolean' &&
    isWithin(value.stadiumUtcOffsetMinutes, MAX_UTC_OFFSET_MINUTES) &&
    MATCH_STATUSES.has(value.status) &&
    (value.roundName === null || typeof value.roundName === 'string') &&
    typeof value.updatedAt === 'string'
  );
}

export function isClub(value: unknown): value is Club {
  return (
    isRecord(value) &&
    typeof value.id === 'string' &&
    typeof value.name === 'string' &&
    typeof value.shortName === 'string' &&
    typeof value.abbreviation === 'string' &&
    (value.primaryColor === null || typeof value.primaryColor === 'string') &&
    (value.websiteUrl === null || typeof value.websiteUrl === 'string') &&
    (value.homeStadiumId === null || typeof value.homeStadiumId === 'string') &&
    (value.leagueName === null || typeof value.leagueName === 'string')
  );
}

export function isStadium(value: unknown): value is Stadium {
  return (
    isRecord(value) &&
    typeof value.id === 'string' &&
    typeof value.name === 'string' &&
    typeof value.city === 'string' &&
    typeof value.countryCode === 'string' &&
    isWithin(value.lat, 90) &&
    isWithin(value.lon, 180) &&
    typeof value.timeZone === 'string' &&
    (value.capacity === null || typeof value.capacity === 'number') &&
    (value.photoUrl === null || typeof value.photoUrl === 'string') &&
    (value.photoAuthor === null || typeof value.photoAuthor === 'string') &&
    (value.photoLicense === null || typeof value.photoLicense === 'string') &&
    (value.photoPageUrl === null || typeof value.photoPageUrl === 'string') &&
    Array.isArray(value.clubIds)
  );
}

export function isCompetition(value: unknown): value is Competition {
  return (
    isRecord(value) &&
    typeof value.id === 'string' &&
    typeof value.name === 'string' &&
    (value.countryCode === null || typeof value.countryCode === 'string') &&
    typeof value.countryName === 'string' &&
    typeof value.associationCode === 'string' &&
    (value.tier === null || typeof value.tier === 'number') &&
    typeof value.upcomingMatchCount === 'number' &&
    typeof value.sourceName === 'string' &&
    (value.lastCheckedAt === null || isUtcTimestamp(value.lastCheckedAt)) &&
    (value.lastResultDate === null || isCalendarDate(value.lastResultDate)) &&
    (value.firstMissingResultDate === null || isCalendarDate(value.firstMissingResultDate)) &&
    typeof value.isSample === 'boolean'
  );
}

function isArrayOf<Item>(value: unknown, isItem: (item: unknown) => item is Item): value is Item[] {
  return Array.isArray(value) && value.every(isItem);
}

export function hasFixtureLists(value: unknown): value is FixtureSet {
  return (
    isRecord(value) &&
    isArrayOf(value.matches, isMatch) &&
    isArrayOf(value.clubs, isClub) &&
    isArrayOf(value.stadiums, isStadium) &&
    isArrayOf(value.competitions, isCompetition)
  );
}

/** Also requires every entity that a match refers to. */
export function isFixtureSet(value: unknown): value is FixtureSet {
  if (!hasFixtureLists(value)) return false;
  const clubIds = new Set(value.clubs.map((club) => club.id));
  const stadiumIds = new Set(value.stadiums.map((stadium) => stadium.id));
  const competitionIds = new Set(value.competitions.map((competition) => competition.id));
  return value.matches.every(
    (match) =>
      clubIds.has(match.homeClubId) &&
      clubIds.has(match.awayClubId) &&
      stadiumIds.has(match.stadiumId) &&
      competitionIds.has(match.competitionId),
  );
}
