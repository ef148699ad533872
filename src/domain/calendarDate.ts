import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

/** `YYYY-MM-DD`. It belongs to no zone, and compares correctly as a string. */
export type CalendarDate = string;

export const MS_PER_MINUTE = 60_000;
export const MS_PER_DAY = 86_400_000;

const DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

/** False for a day that its month does not have. */
export function isCalendarDate(value: unknown): value is CalendarDate {
  return typeof value === 'string' && DATE_PATTERN.test(value) && isValid(parseISO(value));
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return formatISO(addDays(parseISO(date), dayCount), { representation: 'date' });
}

export function countDaysBetween(earlierDate: CalendarDate, laterDate: CalendarDate): number {
  return differenceInCalendarDays(parseISO(laterDate), parseISO(earlierDate));
}

/** 0 is Sunday. */
export function getWeekdayIndex(date: CalendarDate): number {
  return parseISO(date).getDay();
}

export function getMonthStart(date: CalendarDate): CalendarDate {
  return `${date.slice(0, 7)}-01`;
}

export function getAdjacentMonthStart(monthStart: CalendarDate, direction: 1 | -1): CalendarDate {
  return getMonthStart(addCalendarDays(monthStart, direction === 1 ? 31 : -1));
}

/** The weeks that overlap a month. Days of the neighbouring months are null. */
export function listMonthWeeks(
  monthStart: CalendarDate,
  firstWeekdayIndex: number,
): (CalendarDate | null)[][] {
  const leadingDayCount = (getWeekdayIndex(monthStart) - firstWeekdayIndex + 7) % 7;
  const dayCount = countDaysBetween(monthStart, getAdjacentMonthStart(monthStart, 1));
  return Array.from({ length: Math.ceil((leadingDayCount + dayCount) / 7) }, (_, weekIndex) =>
    Array.from({ length: 7 }, (_, columnIndex) => {
      const dayIndex = weekIndex * 7 + columnIndex - leadingDayCount;
      return dayIndex >= 0 && dayIndex < dayCount ? addCalendarDays(monthStart, dayIndex) : null;
    }),
  );
}
