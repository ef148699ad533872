import { MS_PER_DAY } from './calendarDate';
import { getKickoffMs, getStadiumDateTime, MATCH_DURATION_MS } from './kickoff';
import type { Match } from './model';
import { getDeviceDayStartMs } from './timeZone';

export interface EventTimes {
  startDate: Date;
  endDate: Date;
  allDay: boolean;
}

/** A match without a kick-off time becomes an all-day event on its stadium date. */
export function getEventTimes(match: Match, deviceTimeZone: string): EventTimes {
  if (match.hasKickoffTime) {
    const kickoffMs = getKickoffMs(match);
    const endDate = new Date(kickoffMs + MATCH_DURATION_MS);
    return { startDate: new Date(kickoffMs), endDate, allDay: false };
  }
  // Calendar apps read an all-day instant either in UTC or in the device zone. Halfway between
  // the two noons, both readings give the same date.
  const { date } = getStadiumDateTime(match);
  const midnightsSumMs =
    Date.parse(`${date}T00:00:00Z`) + getDeviceDayStartMs(date, deviceTimeZone);
  const instant = new Date((midnightsSumMs + MS_PER_DAY) / 2);
  return { startDate: instant, endDate: instant, allDay: true };
}
