import { normalizeName } from '../../text/normalizeName.js';
import type { MatchStatus } from '../sourceMatch.js';

/** Each pattern applies to the first words of the normalised text. */
const STATUS_PATTERNS: [MatchStatus, RegExp][] = [
  ['postponed', /^(?:postponed|postp|ppd|pp|p p|suspended|susp)\b|^(?:試合)?(?:延期|中断)/],
  [
    'cancelled',
    /^(?:cancell?ed|canc|called off|abandoned|abd|void|annulled|not played|n p)\b|^(?:試合)?(?:中止|不実施)/,
  ],
  ['played', /^(?:played|finished|completed?|full time|ft|awarded|awd|walkover|w o)\b|^試合終了/],
  ['scheduled', /^(?:scheduled|rescheduled|confirmed|upcoming|not started|live|vs?)\b|^速報中/],
];

const UNDECIDED_PATTERN =
  /^(?:tb[acd]|to be (?:announced|confirmed|decided|determined))\b|^(?:t b [acd]|unknown|undecided|provisional|tentative|n [an]|)$|^未定/;

/** Returns the status that `text` starts with, or null for any other text. */
export function matchStatusPrefix(text: string): MatchStatus | null {
  const normalizedText = normalizeName(text);
  return STATUS_PATTERNS.find(([, pattern]) => pattern.test(normalizedText))?.[0] ?? null;
}

/** True for `TBC`, `N.N.`, `未定`, `--:--` and other spellings of "not decided yet". */
export function isUndecided(text: string): boolean {
  return UNDECIDED_PATTERN.test(normalizeName(text));
}
