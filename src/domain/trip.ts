import type { CalendarDate } from './calendarDate';
import { getKickoffMs, getStadiumDateTime, hasEnded } from './kickoff';
import { getDisplayStatus, isCalledOff } from './matchStatus';
import type { Fixture, Match, Stadium } from './model';

/** The facts that a traveller plans by. */
export interface MatchState {
  match: Match;
  stadium: Stadium;
  isListed: boolean;
}

export interface TripEntry extends Fixture, MatchState {
  /** The state when the user saved the match or last dismissed its changes. */
  acknowledged: MatchState;
}

export interface TripStop {
  entry: TripEntry;
  /** The match that the traveller comes from; null for the first, and for one that is off. */
  previousEntry: TripEntry | null;
}

export interface TripDay {
  date: CalendarDate;
  stops: TripStop[];
}

export function createTripEntry(fixture: Fixture, isListed = true): TripEntry {
  const { match, homeClub, awayClub, stadium, competition } = fixture;
  const state = { match, stadium, isListed };
  return { homeClub, awayClub, competition, ...state, acknowledged: state };
}

/**
 * Applies a response for `requestedIds`. A match that is missing from it stays in the trip, marked
 * as no longer listed unless it has ended.
 */
export function refreshTripEntries(
  entries: TripEntry[],
  requestedIds: string[],
  fixtures: Fixture[],
  nowMs: number,
): TripEntry[] {
  return entries.map((entry) => {
    if (!requestedIds.includes(entry.match.id)) return entry;
    const fixture = fixtures.find(({ match }) => match.id === entry.match.id);
    if (fixture) return { ...createTripEntry(fixture), acknowledged: entry.acknowledged };
    return hasEnded(entry.match, nowMs) ? entry : { ...entry, isListed: false };
  });
}

export function isLaterVersion(match: Match, otherVersion: Match): boolean {
  return Date.parse(match.updatedAt) > Date.parse(otherVersion.updatedAt);
}

/** Whether `matches` has a later version of a saved match. */
export function hasNewerMatch(entries: TripEntry[], matches: Match[]): boolean {
  return entries.some(({ match: savedMatch }) => {
    const match = matches.find(({ id }) => id === savedMatch.id);
    return match !== undefined && isLaterVersion(match, savedMatch);
  });
}

/** A match without a time comes first on its day, so that the others get a verdict between them. */
export function sortTripEntries(entries: TripEntry[]): TripEntry[] {
  return [...entries].sort(
    (first, second) =>
      getStadiumDateTime(first.match).date.localeCompare(getStadiumDateTime(second.match).date) ||
      Number(first.match.hasKickoffTime) - Number(second.match.hasKickoffTime) ||
      getKickoffMs(first.match) - getKickoffMs(second.match),
  );
}

export function listTripDays(entries: TripEntry[]): TripDay[] {
  const days: TripDay[] = [];
  let lastAttendedEntry: TripEntry | null = null;
  for (const entry of sortTripEntries(entries)) {
    const isAttended = !isCalledOff(getDisplayStatus(entry.match, entry.isListed));
    const stop = { entry, previousEntry: isAttended ? lastAttendedEntry : null };
    if (isAttended) lastAttendedEntry = entry;

    const { date } = getStadiumDateTime(entry.match);
    const lastDay = days.at(-1);
    if (lastDay?.date === date) lastDay.stops.push(stop);
    else days.push({ date, stops: [stop] });
  }
  return days;
}

/** Positions rather than ids, so that correcting a stadium's position invalidates its drive times. */
export function getRouteKey(from: Stadium, to: Stadium): string {
  return `${from.lat},${from.lon};${to.lat},${to.lon}`;
}
