import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import { MS_PER_DAY, MS_PER_MINUTE, type CalendarDate } from './calendarDate';

/** What a clock shows at an instant. */
export interface LocalDateTime {
  date: CalendarDate;
  hours: number;
  minutes: number;
}

export function toLocalDateTime(instantMs: number, utcOffsetMinutes: number): LocalDateTime {
  const shiftedDate = new Date(instantMs + utcOffsetMinutes * MS_PER_MINUTE);
  return {
    date: shiftedDate.toISOString().slice(0, 10),
    hours: shiftedDate.getUTCHours(),
    minutes: shiftedDate.getUTCMinutes(),
  };
}

/**
 * Only the offset comes from date-fns-tz: its clock fields pass through a device-local `Date` and
 * are an hour off inside the device's daylight-saving gap.
 */
function getDeviceUtcOffsetMinutes(instantMs: number, deviceTimeZone: string): number {
  try {
    const offset = formatInTimeZone(instantMs, deviceTimeZone, 'xx');
    const minuteCount = Number(offset.slice(1, 3)) * 60 + Number(offset.slice(3, 5));
    return offset.startsWith('-') ? -minuteCount : minuteCount;
  } catch {
    // Hermes on iOS rejects some valid zone names, such as Asia/Kolkata.
    return -new Date(instantMs).getTimezoneOffset();
  }
}

export function toDeviceDateTime(instantMs: number, deviceTimeZone: string): LocalDateTime {
  return toLocalDateTime(instantMs, getDeviceUtcOffsetMinutes(instantMs, deviceTimeZone));
}

/** The first instant of `date`, also where daylight saving skips or repeats midnight. */
export function getDeviceDayStartMs(date: CalendarDate, deviceTimeZone: string): number {
  const utcMidnightMs = Date.parse(`${date}T00:00:00Z`);
  const candidates = [utcMidnightMs - MS_PER_DAY, utcMidnightMs + MS_PER_DAY]
    .map((instantMs) => getDeviceUtcOffsetMinutes(instantMs, deviceTimeZone))
    .map((offsetMinutes) => utcMidnightMs - offsetMinutes * MS_PER_MINUTE)
    .filter((instantMs) => toDeviceDateTime(instantMs, deviceTimeZone).date >= date);
  return Math.min(...candidates);
}

/** `America/New_York` gives `New York`. Hermes returns wrong zone abbreviations on iOS. */
export function getTimeZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}
