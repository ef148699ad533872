import { DateTime } from 'luxon';
import type { MatchOverride } from '../config/overrides.js';
import { formatDate, getSourceKickoff, type SourceMatch } from '../sourceMatch.js';

export interface Kickoff {
  kickoff_utc: Date;
  kickoff_confirmed: boolean;
  has_kickoff_time: boolean;
  stadium_utc_offset_minutes: number;
}

function createKickoff(stadiumTime: DateTime, hasTime: boolean, isConfirmed: boolean): Kickoff {
  return {
    kickoff_utc: stadiumTime.toJSDate(),
    kickoff_confirmed: isConfirmed,
    has_kickoff_time: hasTime,
    stadium_utc_offset_minutes: stadiumTime.offset,
  };
}

interface KickoffContext {
  competitionTimeZone: string;
  stadiumTimeZone: string;
  isPlaceholder: boolean;
  override: MatchOverride | undefined;
}

/** Returns null for a match without a date. A match without a time is at 12:00 stadium time. */
export function calculateKickoff(match: SourceMatch, context: KickoffContext): Kickoff | null {
  const { competitionTimeZone, stadiumTimeZone, isPlaceholder, override } = context;
  const sourceKickoff = getSourceKickoff(match, competitionTimeZone)?.setZone(stadiumTimeZone);
  if (sourceKickoff && !override?.localDate && !override?.localTime) {
    return createKickoff(sourceKickoff, true, !isPlaceholder && !match.isProvisional);
  }
  const date = override?.localDate ?? (sourceKickoff ? formatDate(sourceKickoff) : match.localDate);
  if (date === null) return null;
  const time = override?.localTime;
  const zone = override?.timeZone ?? stadiumTimeZone;
  const kickoff = DateTime.fromISO(`${date}T${time ?? '12:00'}`, { zone });
  return createKickoff(kickoff.setZone(stadiumTimeZone), Boolean(time), Boolean(time));
}
