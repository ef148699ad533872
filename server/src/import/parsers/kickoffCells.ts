import { DateTime } from 'luxon';
import { InputError } from '../InputError.js';
import { formatDate, type SourceMatch } from '../sourceMatch.js';
import { createDate, matchDatePrefix } from './dateText.js';
import { isUndecided } from './statusText.js';
import { formatClockTime, matchTimePrefix, type TimeParts } from './timeText.js';

export const DATE_ORDERS = ['dmy', 'mdy'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

type Kickoff = Pick<SourceMatch, 'localDate' | 'localTime' | 'timeZone'>;

/** Spreadsheets store a date as days since this epoch, and a time as a fraction of a day. */
const SPREADSHEET_EPOCH = DateTime.utc(1899, 12, 30);
const SERIAL_DATE_PATTERN = /^(?<days>[4-6]\d{4})(?:[.,](?<fraction>\d+))?$/;
const MINUTES_PER_DAY = 1440;

/** Returns the order that the dates prove, as `16/01/2027` does. Null if none or both are proved. */
export function inferDateOrder(dateCells: string[]): DateOrder | null {
  const dates = dateCells.map(matchDatePrefix).filter((parts) => parts?.isNumeric);
  const isDayFirst = dates.some((parts) => parts && parts.day > 12);
  const isMonthFirst = dates.some((parts) => parts && parts.month > 12);
  if (isDayFirst === isMonthFirst) return null;
  return isDayFirst ? 'dmy' : 'mdy';
}

/** Returns the date, and the text that follows it in the same cell. */
function parseDateCell(cell: string, dateOrder: DateOrder | null) {
  const serial = SERIAL_DATE_PATTERN.exec(cell)?.groups;
  if (serial) {
    const date = SPREADSHEET_EPOCH.plus({ days: Number(serial.days) });
    return { date, timeText: serial.fraction ? `0.${serial.fraction}` : '' };
  }
  const parts = matchDatePrefix(cell);
  if (!parts?.year) throw new InputError(`date "${cell}" must be a full date such as 2027-04-03`);
  if (parts.isNumeric && dateOrder === null && parts.day !== parts.month) {
    throw new InputError(
      `date "${cell}" is ambiguous; write dates as YYYY-MM-DD or, for a fixture file on the command line, pass --date-order dmy (day first) or --date-order mdy (month first)`,
    );
  }
  const isMonthFirst = parts.isNumeric && dateOrder === 'mdy';
  const orderedParts = isMonthFirst ? { ...parts, day: parts.month, month: parts.day } : parts;
  return {
    date: createDate(orderedParts, parts.year),
    timeText: cell.slice(parts.text.length).replace(/^(?:T(?=\d)|,?\s*(?:at )?)/, ''),
  };
}

function parseTimeCell(cell: string): TimeParts | null {
  if (isUndecided(cell)) return null;
  let text = cell.replace(/^(\d{1,2})(\d\d)$/, '$1:$2');
  if (/^0[.,]\d+$/.test(cell)) {
    const minutes = Math.round(Number(cell.replace(',', '.')) * MINUTES_PER_DAY);
    text = formatClockTime(Math.floor(minutes / 60), minutes % 60);
  }
  const time = matchTimePrefix(text);
  if (time?.text !== text) throw new InputError(`time "${cell}" must be a time such as 15:00`);
  return time;
}

/** Parses a date cell, which may include the time, and a time cell. Either may be empty or `TBC`. */
export function parseKickoffCells(
  dateCell: string,
  timeCell: string,
  dateOrder: DateOrder | null,
): Kickoff {
  const dateText = dateCell.normalize('NFKC');
  const parsedDate = isUndecided(dateText) ? null : parseDateCell(dateText, dateOrder);
  // A spreadsheet writes a date without a time as midnight.
  const dateCellTime = parseTimeCell(parsedDate?.timeText.replace(/^0?0:00(?::[0.]+)?$/, '') ?? '');
  const time = parseTimeCell(timeCell.normalize('NFKC')) ?? dateCellTime;
  const isMidnight = dateCellTime?.localTime === '00:00';
  if (dateCellTime && !isMidnight && time?.localTime !== dateCellTime.localTime) {
    throw new InputError(`date "${dateCell}" and time "${timeCell}" state different times`);
  }
  return {
    localDate: parsedDate && formatDate(parsedDate.date),
    localTime: time?.localTime ?? null,
    timeZone: time?.timeZone ?? (isMidnight ? null : (dateCellTime?.timeZone ?? null)),
  };
}
