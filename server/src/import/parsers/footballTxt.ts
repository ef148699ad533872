import type { DateTime } from 'luxon';
import { runAtLine } from '../InputError.js';
import { formatDate, type SourceMatch } from '../sourceMatch.js';
import { matchDatePrefix } from './dateText.js';
import { readScheduleLines, type TextLine } from './footballTxtLines.js';
import { parseMatchText, VERSUS_PATTERN } from './footballTxtMatch.js';
import { parseHeadingSeason, resolveDate, type HeadingSeason } from './footballTxtYear.js';
import { matchStatusPrefix } from './statusText.js';
import { matchTimePrefix, matchZonePrefix, type TimeParts } from './timeText.js';

/** What a match line inherits from the lines above it. */
interface ParserState {
  season: HeadingSeason | null;
  scheduleTeam: string | null;
  stage: string | null;
  /** One name per outline level (`▪`, `▪▪`, …). */
  rounds: string[];
  previousDate: DateTime | null;
  localDate: string | null;
  time: TimeParts | null;
  venue: string | null;
  matches: SourceMatch[];
}

const HEADING_PATTERN = /^(?<marker>=+)(?<title>.*)$/;
const ROUND_PATTERN = /^(?<marker>[▪»]+|::|--(?!:))\uFE0F?(?<title>.*)$/;
/** Older files have no round marker. */
const UNMARKED_ROUND_PATTERN =
  /^(?<title>(?:(?:matchday|round|week|spieltag) (?:of )?\d+|\d+\. (?:round|runde|spieltag)|group \w{1,3}|(?:quarter|semi)?[- ]?finals?)\s*(?:\|.*)?)$/i;
const UNDECIDED_DATE_PATTERN = /^(?:date )?tb[acd](?:\s*\(.*\))?$/i;
const UNDECIDED_TIME_PATTERN = /^(?:[-?_]{1,2}[:.][-?_]{2}|tb[acd](?=\s\s+(?!vs?\.?\s|-\s)))/i;
/** A row of punctuation, or a team without an opponent in this round. */
const IGNORED_LINE_PATTERN = /^[-=_*~. ]+$|\sbye$/i;

function resetDate(state: ParserState): void {
  state.localDate = null;
  state.time = null;
  state.venue = null;
}

function applyHeading(state: ParserState, level: number, title: string): void {
  resetDate(state);
  state.rounds = [];
  state.stage = level > 1 ? title : null;
  if (level > 1) return;
  state.season = parseHeadingSeason(title) ?? state.season;
  state.scheduleTeam =
    title
      .split('|')[1]
      ?.replace(/\s[\d/-]{4,9}$/, '')
      .trim() ?? null;
}

function applyRound(state: ParserState, level: number, title: string): void {
  resetDate(state);
  const [name = ''] = title.split('|');
  state.rounds = [...state.rounds.slice(0, level - 1), name.replace(/[-▪\s]+$/, '').trim()];
}

/** Applies a heading, round or other line without a match. Returns false for any other line. */
function applyOutlineLine(state: ParserState, text: string): boolean {
  if (IGNORED_LINE_PATTERN.test(text)) return true;
  const heading = HEADING_PATTERN.exec(text)?.groups;
  const round = (ROUND_PATTERN.exec(text) ?? UNMARKED_ROUND_PATTERN.exec(text))?.groups;
  if (heading) {
    applyHeading(
      state,
      heading.marker?.length ?? 1,
      heading.title?.replace(/=+$/, '').trim() ?? '',
    );
  } else if (round && !VERSUS_PATTERN.test(text)) {
    applyRound(state, round.marker?.startsWith('▪') ? round.marker.length : 1, round.title ?? '');
  } else if (UNDECIDED_DATE_PATTERN.test(text)) {
    resetDate(state);
  } else {
    return false;
  }
  return true;
}

/** Applies the date and the time at the start of `lineText`, and returns the remaining text. */
function consumeDateAndTime(state: ParserState, lineText: string): string {
  let text = lineText;
  const dateParts = matchDatePrefix(text.replace(/^\[/, ''));
  if (dateParts) {
    resetDate(state);
    state.previousDate = resolveDate(dateParts, state.season, state.previousDate);
    state.localDate = formatDate(state.previousDate);
    text = text.replace(/^\[([^\]]*)\]/, '$1');
    text = text.slice(dateParts.text.length).replace(/^[\s,]+/, '');
  }
  const time = matchTimePrefix(text);
  const timeText = time?.text ?? UNDECIDED_TIME_PATTERN.exec(text)?.[0];
  if (timeText === undefined) return text;
  state.time = time;
  // A second time in parentheses is the same instant in another zone.
  return text.slice(timeText.length).replace(/^\s*(?:\(\d\d?[:.]\d\d[^)]*\)\s*)?/, '');
}

/** Splits `Arena, Natal (UTC-3),  att: 3_000` into the venue and the zone. */
function parseVenue(text: string | null): { venue: string | null; timeZone: string | null } {
  if (text === null) return { venue: null, timeZone: null };
  const venue = text.replace(/,?\s+att\w*:.*$/i, '').trim();
  const zoneIndex = venue.search(/\(?\bUTC/);
  const zone = zoneIndex < 0 ? null : matchZonePrefix(venue.slice(zoneIndex));
  return zone
    ? { venue: venue.slice(0, zoneIndex).trim(), timeZone: zone.timeZone }
    : { venue, timeZone: null };
}

function applyNoteLine(state: ParserState, note: string): void {
  const previousMatch = state.matches.at(-1);
  if (previousMatch?.status === 'scheduled')
    previousMatch.status = matchStatusPrefix(note) ?? 'scheduled';
}

function applyMatchLine(state: ParserState, { lineNumber, text: lineText }: TextLine): void {
  let text = consumeDateAndTime(state, lineText.replace(/^\(\d+\)\s+/, ''));
  if (text === '') return;
  if (/^\[[^\]]*\]$/.test(text)) {
    if (text === lineText) applyNoteLine(state, text);
    return;
  }
  const inlineRound = /^▪\s?(?<name>\S+(?: [^\s(]\S*)*)\s+/.exec(text);
  text = text.slice(inlineRound?.[0].length ?? 0);

  // A venue before the teams ends at two spaces. On a line of its own it applies to the date.
  const leadingVenue = /^@\s*(?<name>(?:,\s+|\S| (?! ))*)\s*/.exec(text);
  text = text.slice(leadingVenue?.[0].length ?? 0);
  if (text === '') {
    state.venue = leadingVenue?.groups?.name ?? null;
    return;
  }

  const match = parseMatchText(text, state.scheduleTeam);
  const { venue, timeZone } = parseVenue(match.venue ?? leadingVenue?.groups?.name ?? state.venue);
  const roundNames = [state.stage, ...state.rounds, inlineRound?.groups?.name];
  state.matches.push({
    ...match,
    lineNumber,
    localDate: state.localDate,
    localTime: state.time?.localTime ?? null,
    timeZone: state.time?.timeZone ?? timeZone,
    round: roundNames.filter((name) => name).join(', ') || null,
    venue,
  });
}

/** Parses openfootball's Football.TXT. A line that the format does not define is an InputError. */
export function parseFootballTxt(text: string): SourceMatch[] {
  const state: ParserState = {
    season: null,
    scheduleTeam: null,
    stage: null,
    rounds: [],
    previousDate: null,
    localDate: null,
    time: null,
    venue: null,
    matches: [],
  };
  for (const line of readScheduleLines(text)) {
    runAtLine(line.lineNumber, () => {
      if (!applyOutlineLine(state, line.text)) applyMatchLine(state, line);
    });
  }
  return state.matches;
}
