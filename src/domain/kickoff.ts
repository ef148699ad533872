import { MS_PER_DAY, MS_PER_MINUTE } from './calendarDate';
import type { Interval } from './dateRange';
import type { Match } from './model';
import { toLocalDateTime, type LocalDateTime } from './timeZone';

export const MATCH_DURATION_MS = 120 * MS_PER_MINUTE;

export function getKickoffMs(match: Match): number {
  return Date.parse(match.kickoffUtc);
}

/** Uses the server's offset, so it does not depend on the zones that the device knows. */
export function getStadiumDateTime(match: Match): LocalDateTime {
  return toLocalDateTime(getKickoffMs(match), match.stadiumUtcOffsetMinutes);
}

/** The match's calendar day at its stadium. */
export function getMatchDayInterval(match: Match): Interval {
  const utcMidnightMs = Date.parse(`${getStadiumDateTime(match).date}T00:00:00Z`);
  const fromMs = utcMidnightMs - match.stadiumUtcOffsetMinutes * MS_PER_MINUTE;
  return { fromMs, toMs: fromMs + MS_PER_DAY };
}

/** Without a confirmed kick-off, a match may be played at any time of its day. */
export function hasEnded(match: Match, nowMs: number): boolean {
  if (match.status === 'played') return true;
  return match.kickoffConfirmed
    ? nowMs > getKickoffMs(match) + MATCH_DURATION_MS
    : nowMs >= getMatchDayInterval(match).toMs;
}
