import { DateTime } from 'luxon';
import { InputError } from '../InputError.js';
import { createDate, type DateParts } from './dateText.js';

/** The years in a heading: 2026 and 2027 for `2026/27`, 2026 twice for `2026`. */
export interface HeadingSeason {
  startYear: number;
  endYear: number;
}

const MAX_DAYS_FROM_PREVIOUS_DATE = 200;

export function parseHeadingSeason(heading: string): HeadingSeason | null {
  const match = [...heading.matchAll(/\b((?:19|20)\d\d)([-/]\d{2,4})?\b/g)].at(-1);
  if (!match) return null;
  const startYear = Number(match[1]);
  return { startYear, endYear: match[2] ? startYear + 1 : startYear };
}

function findNearestYear(month: number, previousDate: DateTime): number {
  return previousDate.year + Math.round((previousDate.month - month) / 12);
}

/** Matches are ordered by round, so the previous date decides only where the season cannot. */
function inferYear(month: number, season: HeadingSeason | null, previousDate: DateTime | null) {
  if (!season) return previousDate && findNearestYear(month, previousDate);
  const { startYear, endYear } = season;
  if (!previousDate) return month <= 5 ? endYear : startYear;
  const nearestYear = findNearestYear(month, previousDate);
  if (previousDate.year < startYear || previousDate.year > endYear) return nearestYear;
  if (startYear === endYear) return month === 1 ? nearestYear : startYear;
  if (month >= 6 && month <= 8) return Math.min(Math.max(nearestYear, startYear), endYear);
  return month <= 5 ? endYear : startYear;
}

function isPlausible(date: DateTime, season: HeadingSeason | null, previousDate: DateTime | null) {
  const dayCount = previousDate ? Math.abs(date.diff(previousDate).as('days')) : Infinity;
  if (dayCount <= MAX_DAYS_FROM_PREVIOUS_DATE) return true;
  if (!season) return previousDate !== null && dayCount < 330;
  const firstDate = DateTime.utc(season.startYear, season.startYear === season.endYear ? 1 : 6);
  return date >= firstDate && date.year <= season.endYear;
}

/**
 * Completes a Football.TXT date. An omitted year is the one that matches the weekday; a weekday that
 * matches only outside the season is a typing error, and is refused.
 */
export function resolveDate(
  parts: DateParts,
  season: HeadingSeason | null,
  previousDate: DateTime | null,
): DateTime {
  if (parts.year !== null) return createDate(parts, parts.year);
  const year = inferYear(parts.month, season, previousDate);
  if (year === null) {
    throw new InputError(
      `"${parts.text}" has no year; add one, or a heading such as "= League 2026/27"`,
    );
  }
  const weekdayMatch = [year, year + 1, year - 1]
    .map((candidateYear) => DateTime.utc(candidateYear, parts.month, parts.day))
    .find((date) => date.weekday === parts.weekday && isPlausible(date, season, previousDate));
  return weekdayMatch ?? createDate(parts, year);
}
