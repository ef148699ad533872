import { expect, it } from 'vitest';
import { parseIcs } from '../../src/import/parsers/ics.js';
import { inspect } from './support.js';

const START = 'DTSTART:20270220T010000Z';
const SUMMARY = 'SUMMARY:North vs. South';

function buildCalendar(eventLines: string[], calendarLines: string[] = []): string {
  const event = ['BEGIN:VEVENT', ...eventLines, 'END:VEVENT'];
  return ['BEGIN:VCALENDAR', ...calendarLines, ...event, 'END:VCALENDAR'].join('\r\n');
}

it.each([
  [START, '2027-02-19', '20:00'],
  ['DTSTART;TZID=America/Chicago:20270220T190000', '2027-02-20', '20:00'],
  ['DTSTART:20270220T190000', '2027-02-20', '19:00'],
  ['DTSTART;VALUE=DATE:20270220', '2027-02-20', null],
  ['DTSTART:20270220', '2027-02-20', null],
])('reads %s in the competition zone', (start, localDate, localTime) => {
  expect(inspect('a.ics', buildCalendar([SUMMARY, start]), 'America/New_York')).toMatchObject([
    { localDate, localTime },
  ]);
});

it('uses a zone that the file defines', () => {
  const text = buildCalendar(
    [SUMMARY, 'DTSTART;TZID=Tokyo Standard Time:20270220T190000'],
    [
      'BEGIN:VTIMEZONE',
      'TZID:Tokyo Standard Time',
      'BEGIN:STANDARD',
      'DTSTART:16010101T000000',
      'TZOFFSETFROM:+0900',
      'TZOFFSETTO:+0900',
      'END:STANDARD',
      'END:VTIMEZONE',
    ],
  );

  expect(inspect('a.ics', text, 'UTC')).toMatchObject([{ localTime: '10:00' }]);
});

it.each([
  [['SUMMARY:North - South'], 'scheduled'],
  [['SUMMARY:South @ North'], 'scheduled'],
  [[SUMMARY, 'DESCRIPTION:League 2026-27\\n\\nNorth vs. South'], 'scheduled'],
  [[SUMMARY, 'DESCRIPTION:League\\n\\nNorth 1 - South 1'], 'played'],
  [['SUMMARY:North* vs. South'], 'played'],
  [['SUMMARY:North 2-1 South'], 'played'],
  [['SUMMARY:Postponed: North v South', 'STATUS:CONFIRMED'], 'postponed'],
  [[SUMMARY, 'STATUS:CANCELLED'], 'cancelled'],
])('reads %j as %s', (lines, status) => {
  expect(parseIcs(buildCalendar([...lines, START]))).toMatchObject([
    { homeTeam: 'North', awayTeam: 'South', status },
  ]);
});

it('unfolds and unescapes the location', () => {
  const text = buildCalendar([SUMMARY, START, 'LOCATION:North Pa', ' rk\\, London']);

  expect(parseIcs(text)[0]?.venue).toBe('North Park, London');
});

it('marks a tentative event as provisional', () => {
  expect(parseIcs(buildCalendar([SUMMARY, START, 'STATUS:TENTATIVE']))[0]?.isProvisional).toBe(
    true,
  );
});

it('reads a calendar without events', () => {
  expect(parseIcs('BEGIN:VCALENDAR\nEND:VCALENDAR\n')).toEqual([]);
});

it.each([
  [[SUMMARY], /line 2: the event has no DTSTART/],
  [['SUMMARY:Training', START], /line 2: SUMMARY "Training"/],
  [[SUMMARY, 'DTSTART:20270230T190000Z'], /line 2: .* not a valid date/],
  [[SUMMARY, 'DTSTART;TZID=Nowhere:20270220T190000'], /line 2: TZID "Nowhere"/],
  [[SUMMARY, START, 'RRULE:FREQ=WEEKLY'], /line 2: a match cannot recur/],
])('refuses %j', (lines, message) => {
  expect(() => parseIcs(buildCalendar(lines))).toThrow(message);
});

it('refuses a truncated file', () => {
  expect(() => parseIcs(buildCalendar([SUMMARY, START]).slice(0, -20))).toThrow(/END:VCALENDAR/);
});
