import { InputError } from '../InputError.js';

export interface TimeParts {
  text: string;
  /** `HH:mm`. */
  localTime: string;
  /** A fixed-offset zone such as `UTC-6`, when one follows the time. */
  timeZone: string | null;
}

const ZONES_BY_ABBREVIATION: Record<string, string> = {
  Z: 'UTC',
  UTC: 'UTC',
  GMT: 'UTC',
  WET: 'UTC',
  WEST: 'UTC+1',
  BST: 'UTC+1',
  CET: 'UTC+1',
  CEST: 'UTC+2',
  EET: 'UTC+2',
  EEST: 'UTC+3',
  MSK: 'UTC+3',
  JST: 'UTC+9',
  BRT: 'UTC-3',
  EDT: 'UTC-4',
  EST: 'UTC-5',
  PDT: 'UTC-7',
  PST: 'UTC-8',
};

const CLOCK_PATTERN =
  /^(?<hour>\d{1,2})(?:[:.h](?<minute>\d\d)(?::\d\d(?:\.\d+)?)?|(?=\s?[ap]\.?m\b|h\b))(?:\s?(?<meridiem>[ap])\.?m\b\.?|\s?(?:h|hrs|uhr)\b)?/i;
const OFFSET_PATTERN =
  /^ ?\(?(?:(?:[A-Z]{3,4}\/)?(?:UTC|GMT))?(?<sign>[-+±])(?<hours>0?\d|1[0-4])(?::?(?<minutes>[0-5]\d))?\)?(?=\s|$)/;
/** A space-separated abbreviation may also start a team name, as in `15:00 WEST HAM v …`. */
const ABBREVIATION_PATTERN = /^ ?\(?(?<abbreviation>[A-Z]{1,4})\)?(?=$|\s\s|\s[(@])/;

/** Returns the time zone at the start of `text`, or null. */
export function matchZonePrefix(text: string): { text: string; timeZone: string } | null {
  const offset = OFFSET_PATTERN.exec(text);
  if (offset?.groups) {
    const { sign, hours, minutes = '00' } = offset.groups;
    return { text: offset[0], timeZone: `UTC${sign === '-' ? '-' : '+'}${hours}:${minutes}` };
  }
  const match = ABBREVIATION_PATTERN.exec(text);
  const timeZone = ZONES_BY_ABBREVIATION[match?.groups?.abbreviation ?? ''];
  return match && timeZone ? { text: match[0], timeZone } : null;
}

export function formatClockTime(hour: number, minute: number): string {
  return [hour, minute].map((value) => String(value).padStart(2, '0')).join(':');
}

/** Returns the time at the start of `text`, or null. Throws when it is out of range. */
export function matchTimePrefix(text: string): TimeParts | null {
  const clock = CLOCK_PATTERN.exec(text);
  if (!clock?.groups) return null;
  const meridiem = clock.groups.meridiem?.toLowerCase();
  const hour = Number(clock.groups.hour);
  const minute = Number(clock.groups.minute ?? 0);
  if (hour > (meridiem ? 12 : 23) || minute > 59) {
    throw new InputError(`"${clock[0]}" is not a time of day`);
  }
  const zone = matchZonePrefix(text.slice(clock[0].length));
  return {
    text: clock[0] + (zone?.text ?? ''),
    localTime: formatClockTime(meridiem ? (hour % 12) + (meridiem === 'p' ? 12 : 0) : hour, minute),
    timeZone: zone?.timeZone ?? null,
  };
}
