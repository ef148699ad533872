import { DateTime } from 'luxon';
import { InputError } from '../InputError.js';

/** A date as written. In `isNumeric` dates, `day` is the first number and `month` the second. */
export interface DateParts {
  text: string;
  /** 1 is Monday. */
  weekday: number | null;
  year: number | null;
  month: number;
  day: number;
  /** True for `03/04/2027` and `03-04-2027`, whose order depends on the locale. */
  isNumeric: boolean;
}

const WEEKDAY_PREFIXES = ['mo', 'tu', 'we', 'th', 'fr', 'sa', 'su'];
const MONTH_PREFIXES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

const WEEKDAY = String.raw`(?:(?<weekday>(?:mon|tues|wednes|thurs|fri|satur|sun)day|mon?|tu(?:es?)?|wed?|th(?:u|urs?)?|fri?|sat?|sun?)\.?(?:,\s*|\s+))?`;
const MONTH_NAME = String.raw`(?<month>jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)\.?`;
const DAY = String.raw`(?<day>\d{1,2})(?:st|nd|rd|th)?`;
const MONTH = String.raw`(?<month>\d{1,2})`;
const FULL_YEAR = String.raw`(?<year>(?:19|20)\d\d)`;
const YEAR = String.raw`(?<year>(?:19|20)?\d\d)`;
const END = String.raw`(?=$|[\s,@\]']|T\d)`;

const DATE_PATTERNS = [
  String.raw`${FULL_YEAR}[-/.年]${MONTH}[-/.月]${DAY}日?`,
  String.raw`${FULL_YEAR}(?<month>[01]\d)(?<day>[0-3]\d)`,
  String.raw`${MONTH_NAME}(?:\s+|/)${DAY}(?:(?:,\s*| )${FULL_YEAR})?`,
  String.raw`${DAY}\.?(?:\s+|[-/])${MONTH_NAME}(?:,?[-/ ]${YEAR})?`,
  String.raw`${DAY}\. ?${MONTH}\. ?${YEAR}`,
  String.raw`${DAY}\.${MONTH}\.`,
  String.raw`${DAY}(?<numericSeparator>/)${MONTH}(?:/${YEAR})?`,
  String.raw`${DAY}(?<numericSeparator>-)${MONTH}-${YEAR}`,
].map((pattern) => new RegExp(`^${WEEKDAY}${pattern}${END}`, 'i'));

/** Two-digit years below this value are in the 21st century. */
const CENTURY_PIVOT_YEAR = 60;

function parseYear(text: string): number {
  const year = Number(text);
  if (text.length === 4) return year;
  return year + (year < CENTURY_PIVOT_YEAR ? 2000 : 1900);
}

function parseMonth(text: string): number {
  return /^\d/.test(text)
    ? Number(text)
    : MONTH_PREFIXES.indexOf(text.slice(0, 3).toLowerCase()) + 1;
}

/** Returns the date at the start of `text`, or null when `text` does not start with one. */
export function matchDatePrefix(text: string): DateParts | null {
  for (const pattern of DATE_PATTERNS) {
    const match = pattern.exec(text);
    if (!match?.groups) continue;
    const { weekday, year, month = '', day, numericSeparator } = match.groups;
    return {
      text: match[0],
      weekday: weekday ? WEEKDAY_PREFIXES.indexOf(weekday.slice(0, 2).toLowerCase()) + 1 : null,
      year: year ? parseYear(year) : null,
      month: parseMonth(month),
      day: Number(day),
      isNumeric: numericSeparator !== undefined,
    };
  }
  return null;
}

/** Returns the date in `year`. Throws when it does not exist or contradicts the written weekday. */
export function createDate(parts: DateParts, year: number): DateTime {
  const date = DateTime.utc(year, parts.month, parts.day, { locale: 'en' });
  if (!date.isValid) throw new InputError(`"${parts.text}" is not a calendar date`);
  if (parts.weekday !== null && parts.weekday !== date.weekday) {
    throw new InputError(
      `"${parts.text}" has the wrong weekday: ${date.toISODate()} is a ${date.weekdayLong}`,
    );
  }
  return date;
}
