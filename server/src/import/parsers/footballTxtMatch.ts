import { InputError } from '../InputError.js';
import { UNDECIDED_VENUE, type MatchStatus } from '../sourceMatch.js';
import { isUndecided, matchStatusPrefix } from './statusText.js';

/** The part of a match line that follows its date and time. */
export interface MatchText {
  homeTeam: string;
  awayTeam: string;
  status: MatchStatus;
  isProvisional: boolean;
  venue: string | null;
}

const GOALS = String.raw`\d{1,2}-\d{1,2}`;
const SCORE_SUFFIX = String.raw`(?:a\.?e\.?t\.?(?:/[gs]\.?g\.?)?|agget|asdet|asget|pens?\.?|p\.?s\.?o\.?|p\.)`;
const STATUS_WORD = String.raw`(?:abd|awd|ppd|postp|canc|susp)\.?|n/p|w/o|p-p|postponed|cancell?ed|abandoned`;
const RESULT_PATTERN = new RegExp(
  String.raw`(?<=\s)(?:(?<statusWord>${STATUS_WORD})|${GOALS}(?:[\s,]*(?:${SCORE_SUFFIX}|\([^()]*\))|[\s,]+${GOALS})*)(?=\s|$)`,
  'i',
);
/** `(aet, win 3-4 on pens)` and the footnote mark `(*)`, but not `(ENG)`. */
const ANNOTATION_PATTERN = new RegExp(
  String.raw`\s\((?:\*+|${SCORE_SUFFIX}|[^()]*\d-\d[^()]*)\)$`,
  'i',
);
const NOTE_PATTERN = /\[([^[\]]*)\]/g;
const TEAM_SCHEDULE_PATTERN = /^\((?<side>[han])\)\s+/;

export const VERSUS_PATTERN = /\s(?:v|vs\.?)\s/;

function splitTeams(text: string): string[] {
  return text.split(VERSUS_PATTERN.test(text) ? VERSUS_PATTERN : /\s-\s/);
}

function parseTeamName(text: string): string {
  const name = text
    .trim()
    .replace(ANNOTATION_PATTERN, '')
    .trim()
    .replace(/\s+(?=\([A-Za-z]{3}\)$)/, ' ');
  // Two spaces end a name, so anything after them is text that the format does not define.
  if (!/[\p{L}\p{N}?]/u.test(name) || /\s\s|\d:\d|[[\]<>{}|]/.test(name)) {
    throw new InputError(`"${name}" is not a team name`);
  }
  return name;
}

/** Returns the names around the separator or the result; a valid match line has two. */
function findTeamNames(text: string, result: RegExpExecArray | null): string[] {
  if (!result) return splitTeams(text);
  const before = text.slice(0, result.index);
  const after = text.slice(result.index + result[0].length).trim();
  if (after === '') return splitTeams(before);
  return VERSUS_PATTERN.test(text) ? [] : [before, after];
}

function getStatus(notes: string[], result: RegExpExecArray | null): MatchStatus {
  const statusWord = result?.groups?.statusWord;
  const hasScore = result !== null && statusWord === undefined;
  const statedStatus = [...notes, statusWord ?? ''].map(matchStatusPrefix).find((status) => status);
  if (statedStatus === 'cancelled' && !notes.some((note) => /\bawarded\b/.test(note))) {
    return 'cancelled';
  }
  return hasScore ? 'played' : (statedStatus ?? 'scheduled');
}

/**
 * Parses `Home v Away  2-1`, `Home  2-1  Away` or `(h) Away  2-1`, with optional `@ venue` and
 * `[note]`. `scheduleTeam` is the team named by the heading of a single team's schedule.
 */
export function parseMatchText(text: string, scheduleTeam: string | null): MatchText {
  const notes = [...text.matchAll(NOTE_PATTERN)].map((match) => match[1] ?? '');
  const [teamsText = '', venue] = text.replace(NOTE_PATTERN, '  ').split('@', 2);
  const side = scheduleTeam ? TEAM_SCHEDULE_PATTERN.exec(teamsText)?.groups?.side : undefined;
  const pairingText = side
    ? teamsText.replace(TEAM_SCHEDULE_PATTERN, () => `${scheduleTeam} v `)
    : teamsText;

  const result = RESULT_PATTERN.exec(pairingText);
  const names = findTeamNames(pairingText, result);
  const [homeTeam, awayTeam] = side === 'a' ? names.toReversed() : names;
  if (homeTeam === undefined || awayTeam === undefined || names.length > 2) {
    throw new InputError(
      `expected a date, a round or a match such as "Home v Away", found "${text}"`,
    );
  }
  return {
    homeTeam: parseTeamName(homeTeam),
    awayTeam: parseTeamName(awayTeam),
    status: getStatus(notes, result),
    isProvisional: notes.some((note) => /\w/.test(note) && isUndecided(note)),
    venue: venue?.trim() ?? (side === 'n' ? UNDECIDED_VENUE : null),
  };
}
