import type { CalendarDate } from './calendarDate';
import { createDateRange, getWeekendRange, type DateRange } from './dateRange';
import { calculateDistanceKm, type Coordinates } from './distance';
import { MAX_RADIUS_KM, RADIUS_STEP_KM } from './filter';
import type { FixtureCounts } from './model';
import type { Selection } from './snapshot';

const ALTERNATIVE_DAY_COUNT = 7;

export interface Alternatives {
  dates: DateRange | null;
  radiusKm: number | null;
  /** False when no match of the season is within the maximum radius. */
  isCovered: boolean;
}

export interface DayCount {
  date: CalendarDate;
  matchCount: number;
}

export interface WeekendCount extends DateRange {
  matchCount: number;
}

/** Recounts around the exact anchor. Days without a match are left out. */
export function countMatchesByDay(
  counts: FixtureCounts,
  anchor: Coordinates,
  radiusKm: number,
): DayCount[] {
  const isInRadius = counts.stadiums.map(
    (stadium) => calculateDistanceKm(anchor, stadium) <= radiusKm,
  );
  return counts.days
    .map(({ date, stadiumIndexes }) => ({
      date,
      matchCount: stadiumIndexes.filter((stadiumIndex) => isInRadius[stadiumIndex]).length,
    }))
    .filter((day) => day.matchCount > 0);
}

/** Most matches first; among equals, the earliest. */
export function rankWeekends(days: DayCount[], today: CalendarDate): WeekendCount[] {
  const weekendsByEndDate = new Map<CalendarDate, WeekendCount>();
  for (const { date, matchCount } of days) {
    const range = getWeekendRange(date, today);
    if (date < range.startDate) continue;
    const previousCount = weekendsByEndDate.get(range.endDate)?.matchCount ?? 0;
    weekendsByEndDate.set(range.endDate, { ...range, matchCount: previousCount + matchCount });
  }
  return [...weekendsByEndDate.values()].sort(
    (first, second) =>
      second.matchCount - first.matchCount || (first.endDate < second.endDate ? -1 : 1),
  );
}

/** A week from the first match day after `range`, or else from the last one before it. */
function findNearestDates(days: DayCount[], range: DateRange): DateRange | null {
  const dates = days.map((day) => day.date);
  const startDate =
    dates.find((date) => date > range.endDate) ??
    dates.filter((date) => date < range.startDate).at(-1);
  if (!startDate) return null;
  const { endDate } = createDateRange(startDate, ALTERNATIVE_DAY_COUNT);
  const lastDate = dates.at(-1) ?? endDate;
  return { startDate, endDate: lastDate < endDate ? lastDate : endDate };
}

/** The smallest slider step that includes one of the matches of `days`. */
function findSmallestRadiusKm(
  { stadiums, days }: FixtureCounts,
  anchor: Coordinates,
): number | null {
  const stadiumIndexes = new Set(days.flatMap((day) => day.stadiumIndexes));
  const distancesKm = stadiums
    .filter((_, stadiumIndex) => stadiumIndexes.has(stadiumIndex))
    .map((stadium) => calculateDistanceKm(anchor, stadium));
  const radiusKm = Math.ceil(Math.min(...distancesKm) / RADIUS_STEP_KM) * RADIUS_STEP_KM;
  return radiusKm <= MAX_RADIUS_KM ? radiusKm : null;
}

/** What would find matches when a selection has none. `counts` covers the maximum radius. */
export function findAlternatives(
  counts: FixtureCounts,
  { anchor, filter }: Selection,
  today: CalendarDate,
): Alternatives {
  const season = { ...counts, days: counts.days.filter(({ date }) => date >= today) };
  const selectedDays = season.days.filter(
    ({ date }) => date >= filter.startDate && date <= filter.endDate,
  );
  const dates = findNearestDates(countMatchesByDay(season, anchor, filter.radiusKm), filter);
  const seasonRadiusKm = findSmallestRadiusKm(season, anchor);
  const radiusKm =
    findSmallestRadiusKm({ ...season, days: selectedDays }, anchor) ?? seasonRadiusKm;
  return {
    dates,
    radiusKm: radiusKm !== null && radiusKm > filter.radiusKm ? radiusKm : null,
    isCovered: seasonRadiusKm !== null,
  };
}
