import { countDaysBetween, MS_PER_MINUTE } from './calendarDate';
import { calculateDistanceKm } from './distance';
import { getKickoffMs, getStadiumDateTime, MATCH_DURATION_MS } from './kickoff';
import type { Fixture } from './model';

const COMFORTABLE_SPARE_MINUTES = 30;

/** `spareMinutes` is null when the matches overlap, whatever the drive. */
export type Verdict =
  | { kind: 'fits' | 'tight' | 'clash'; spareMinutes: number | null; isProvisional: boolean }
  | { kind: 'timeUnknown' };

/** The journey from one match to a later one. */
export interface TripLeg {
  distanceKm: number;
  driveMinutes: number | null;
  /** Null when the matches are days apart, or when it depends on an unknown drive time. */
  verdict: Verdict | null;
}

/** Minutes from the end of `earlier` to the kick-off of `later`. */
export function calculateGapMinutes(earlier: Fixture, later: Fixture): number {
  const endMs = getKickoffMs(earlier.match) + MATCH_DURATION_MS;
  return (getKickoffMs(later.match) - endMs) / MS_PER_MINUTE;
}

function getVerdict(earlier: Fixture, later: Fixture, driveMinutes: number | null): Verdict | null {
  const dayCount = countDaysBetween(
    getStadiumDateTime(earlier.match).date,
    getStadiumDateTime(later.match).date,
  );
  if (dayCount > 1) return null;
  if (!earlier.match.hasKickoffTime || !later.match.hasKickoffTime) {
    return dayCount === 0 ? { kind: 'timeUnknown' } : null;
  }

  const isProvisional = !earlier.match.kickoffConfirmed || !later.match.kickoffConfirmed;
  const gapMinutes = calculateGapMinutes(earlier, later);
  if (gapMinutes < 0) return { kind: 'clash', spareMinutes: null, isProvisional };
  if (driveMinutes === null) return null;
  const spareMinutes = gapMinutes - driveMinutes;
  if (spareMinutes < 0) return { kind: 'clash', spareMinutes, isProvisional };
  const kind = spareMinutes < COMFORTABLE_SPARE_MINUTES ? 'tight' : 'fits';
  return { kind, spareMinutes, isProvisional };
}

export function createTripLeg(
  earlier: Fixture,
  later: Fixture,
  driveMinutes: number | null,
): TripLeg {
  const distanceKm = calculateDistanceKm(earlier.stadium, later.stadium);
  const legMinutes = distanceKm === 0 ? 0 : driveMinutes;
  return { distanceKm, driveMinutes: legMinutes, verdict: getVerdict(earlier, later, legMinutes) };
}
