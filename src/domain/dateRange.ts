import {
  addCalendarDays,
  countDaysBetween,
  getWeekdayIndex,
  type CalendarDate,
} from './calendarDate';
import { getDeviceDayStartMs } from './timeZone';

export const MAX_RANGE_DAY_COUNT = 31;

const FRIDAY_INDEX = 5;

/** Both dates are included. */
export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

/** `fromMs` is included and `toMs` is not. */
export interface Interval {
  fromMs: number;
  toMs: number;
}

export function createDateRange(startDate: CalendarDate, dayCount: number): DateRange {
  return { startDate, endDate: addCalendarDays(startDate, dayCount - 1) };
}

export function countRangeDays({ startDate, endDate }: DateRange): number {
  return countDaysBetween(startDate, endDate) + 1;
}

export function isSameRange(first: DateRange, second: DateRange): boolean {
  return first.startDate === second.startDate && first.endDate === second.endDate;
}

export function isValidRange(range: DateRange): boolean {
  return range.startDate <= range.endDate && countRangeDays(range) <= MAX_RANGE_DAY_COUNT;
}

export function toInterval({ startDate, endDate }: DateRange, deviceTimeZone: string): Interval {
  return {
    fromMs: getDeviceDayStartMs(startDate, deviceTimeZone),
    toMs: getDeviceDayStartMs(addCalendarDays(endDate, 1), deviceTimeZone),
  };
}

/** Friday to Sunday of the Monday-based week that contains `date`, without the days before `today`. */
export function getWeekendRange(date: CalendarDate, today: CalendarDate): DateRange {
  const friday = addCalendarDays(date, FRIDAY_INDEX - (getWeekdayIndex(date) || 7));
  return { startDate: friday < today ? today : friday, endDate: addCalendarDays(friday, 2) };
}

/** On a Sunday this is the next weekend, because the Today shortcut covers the current one. */
export function getUpcomingWeekendRange(today: CalendarDate): DateRange {
  return getWeekendRange(getWeekdayIndex(today) === 0 ? addCalendarDays(today, 1) : today, today);
}

/** A range being picked in the calendar: `endDate` is null between the first and second tap. */
export interface RangeDraft {
  startDate: CalendarDate;
  endDate: CalendarDate | null;
}

export function selectDraftDate(draft: RangeDraft | null, date: CalendarDate): RangeDraft {
  const isEndDate = draft !== null && draft.endDate === null && date >= draft.startDate;
  return isEndDate
    ? { startDate: draft.startDate, endDate: date }
    : { startDate: date, endDate: null };
}

export function isDateSelectable(
  date: CalendarDate,
  draft: RangeDraft | null,
  selectableRange: DateRange,
): boolean {
  if (date < selectableRange.startDate || date > selectableRange.endDate) return false;
  const { startDate, endDate } = selectDraftDate(draft, date);
  return isValidRange({ startDate, endDate: endDate ?? startDate });
}
