import { DateTime } from 'luxon';

export const MATCH_STATUSES = ['scheduled', 'postponed', 'cancelled', 'played'] as const;
export type MatchStatus = (typeof MATCH_STATUSES)[number];

/** The `venue` of a match whose source states that it is not at the home ground, or not decided. */
export const UNDECIDED_VENUE = 'TBC';

/** One match as a source states it. Every parser returns this type. */
export interface SourceMatch {
  lineNumber: number;
  homeTeam: string;
  awayTeam: string;
  /** `YYYY-MM-DD`. */
  localDate: string | null;
  /** `HH:mm`. */
  localTime: string | null;
  /** The zone of `localDate` and `localTime`, when the source overrides the competition's. */
  timeZone: string | null;
  /** The source marks the kick-off as subject to confirmation. */
  isProvisional: boolean;
  status: MatchStatus;
  round: string | null;
  /** Null means the home club's stadium. */
  venue: string | null;
}

/** Returns the kick-off in `competitionTimeZone`, or null unless the match has a date and a time. */
export function getSourceKickoff(match: SourceMatch, competitionTimeZone: string): DateTime | null {
  if (match.localDate === null || match.localTime === null) return null;
  return DateTime.fromISO(`${match.localDate}T${match.localTime}`, {
    zone: match.timeZone ?? competitionTimeZone,
  }).setZone(competitionTimeZone);
}

export function formatDate(dateTime: DateTime): string {
  return dateTime.toFormat('yyyy-MM-dd');
}

export function formatTime(dateTime: DateTime): string {
  return dateTime.toFormat('HH:mm');
}

/** Returns the fields that `inspect:fixtures` prints, with the kick-off in `timeZone`. */
export function summarizeMatch(match: SourceMatch, timeZone: string) {
  const kickoff = match.timeZone === null ? null : getSourceKickoff(match, timeZone);
  return {
    homeTeam: match.homeTeam,
    awayTeam: match.awayTeam,
    localDate: kickoff ? formatDate(kickoff) : match.localDate,
    localTime: kickoff ? formatTime(kickoff) : match.localTime,
    status: match.status,
  };
}
