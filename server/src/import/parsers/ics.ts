import ICAL from 'ical.js';
import { DateTime, IANAZone } from 'luxon';
import { createLineError, InputError, runAtLine } from '../InputError.js';
import { formatDate, formatTime, type MatchStatus, type SourceMatch } from '../sourceMatch.js';
import { isUndecided, matchStatusPrefix } from './statusText.js';

type Kickoff = Pick<SourceMatch, 'localDate' | 'localTime' | 'timeZone'>;

/** `Postponed: A v B`, `A v B (cancelled)` or `A v B [TBC]`. */
const NOTE_PATTERN = /^([^:]+):\s|[([]([^()[\]]+)[)\]]/g;
const SCORE_PATTERN = /\s\(?\d{1,2} ?[-–] ?\d{1,2}\)?(?=\s|$)/;
/** In the order in which they are tried. */
const TEAM_SEPARATOR_PATTERNS = [/\s(?:v|[vV][sS])\.?\s/, /\s@\s/, SCORE_PATTERN, /\s[-–]\s/];

function getText(event: ICAL.Component, name: string): string {
  const value = event.getFirstPropertyValue(name);
  return typeof value === 'string' ? value.trim() : '';
}

function parseSummary(summary: string) {
  const notes: string[] = [];
  const text = summary.replace(/\s+/g, ' ').replace(NOTE_PATTERN, (note) => {
    if (matchStatusPrefix(note) === null && !isUndecided(note)) return note;
    notes.push(note);
    return '';
  });
  const separator = TEAM_SEPARATOR_PATTERNS.find((pattern) => pattern.test(text));
  const names = (separator ? text.split(separator) : []).map((name) =>
    name.replace(SCORE_PATTERN, '').replace('*', '').trim(),
  );
  const [homeTeam, awayTeam] = separator?.test(' @ ') ? names.toReversed() : names;
  if (!homeTeam || !awayTeam || names.length > 2) {
    throw new InputError(`SUMMARY "${summary}" must have the form "Home vs. Away"`);
  }
  return { homeTeam, awayTeam, notes, hasResult: text.includes('*') || SCORE_PATTERN.test(text) };
}

/** Recognises `Home 2 - Away 1` and `Home 2-1 Away` on a line of the description. */
function hasScoreLine(description: string, homeTeam: string, awayTeam: string): boolean {
  return description
    .replaceAll('*', '')
    .split('\n')
    .filter((line) => line.includes(homeTeam) && line.includes(awayTeam))
    .map((line) => line.replace(homeTeam, '').replace(awayTeam, ''))
    .some((line) => /^\s*(?:vs?\.?\s*)?\d{1,2}(?: \(\d+\))?\s*[-–]\s*\d{1,2}\b/.test(line));
}

function parseStart(event: ICAL.Component): Kickoff {
  const property = event.getFirstProperty('dtstart');
  if (!property) throw new InputError('the event has no DTSTART');
  // The jCal value is the text as written. ICAL.Time would turn 30 February into 2 March.
  const [, , , value] = property.toJSON() as [string, object, string, string];
  const isoText = value.replace(/T::$/, '');
  const start = DateTime.fromISO(isoText, { zone: 'UTC' });
  if (!start.isValid) throw new InputError(`"${property.toICALString()}" is not a valid date`);
  if (!isoText.includes('T')) return { localDate: isoText, localTime: null, timeZone: null };

  const kickoff = { localDate: formatDate(start), localTime: formatTime(start) };
  const zoneId = isoText.endsWith('Z') ? 'UTC' : property.getFirstParameter('tzid');
  if (!zoneId) return { ...kickoff, timeZone: null };
  if (IANAZone.isValidZone(zoneId)) return { ...kickoff, timeZone: zoneId };

  // Outlook names zones its own way, and defines them in the file.
  const time = property.getFirstValue();
  if (!(time instanceof ICAL.Time) || time.zone.tzid !== zoneId) {
    throw new InputError(`TZID "${zoneId}" is not an IANA zone and has no VTIMEZONE`);
  }
  const instant = DateTime.fromSeconds(time.toUnixTime(), { zone: 'UTC' });
  return { localDate: formatDate(instant), localTime: formatTime(instant), timeZone: 'UTC' };
}

function parseEvent(event: ICAL.Component, lineNumber: number): SourceMatch {
  if (event.hasProperty('rrule')) throw new InputError('a match cannot recur (RRULE)');
  const { homeTeam, awayTeam, notes, hasResult } = parseSummary(getText(event, 'summary'));
  const statusTexts = [...notes, getText(event, 'status')].filter((text) => text !== '');
  const isPlayed = hasResult || hasScoreLine(getText(event, 'description'), homeTeam, awayTeam);
  const statedStatus: MatchStatus | null | undefined = statusTexts
    .map(matchStatusPrefix)
    .find((status) => status !== null && status !== 'scheduled');
  return {
    lineNumber,
    homeTeam,
    awayTeam,
    ...parseStart(event),
    isProvisional: statusTexts.some(isUndecided),
    status: statedStatus ?? (isPlayed ? 'played' : 'scheduled'),
    round: null,
    venue: getText(event, 'location') || null,
  };
}

function parseCalendars(text: string): ICAL.Component[] {
  try {
    const parsed = ICAL.parse(text) as unknown[];
    const calendars = (typeof parsed[0] === 'string' ? [parsed] : parsed) as unknown[][];
    return calendars.map((calendar) => new ICAL.Component(calendar));
  } catch (error) {
    throw new InputError(`invalid iCalendar data: ${error instanceof Error ? error.message : ''}`);
  }
}

export function parseIcs(text: string): SourceMatch[] {
  const lines = text.split(/\r*\n|\r/);
  const eventLineNumbers = lines.flatMap((line, index) =>
    /^BEGIN:VEVENT\s*$/i.test(line) ? [index + 1] : [],
  );
  if (!/END:VCALENDAR$/i.test(text.trimEnd())) {
    throw createLineError(lines.length, 'the file does not end with END:VCALENDAR');
  }
  const content = lines.map((line) => (/^(?:BEGIN|END):/i.test(line) ? line.trim() : line));
  return parseCalendars(content.join('\n').trim())
    .flatMap((calendar) => calendar.getAllSubcomponents('vevent'))
    .map((event, index) => {
      const lineNumber = eventLineNumbers[index] ?? 1;
      return runAtLine(lineNumber, () => parseEvent(event, lineNumber));
    });
}
