import { getKickoffMs, getStadiumDateTime } from './kickoff';
import { getDisplayStatus, isCalledOff } from './matchStatus';
import type { Match } from './model';
import type { TripEntry } from './trip';

export type TripChange =
  | 'unlisted'
  | 'cancelled'
  | 'postponed'
  | 'reinstated'
  | 'moved'
  | 'timeConfirmed'
  | 'timeProposed'
  | 'timeWithdrawn'
  | 'venueChanged';

function findKickoffChange(before: Match, after: Match): TripChange | null {
  const hasMoved =
    before.hasKickoffTime && after.hasKickoffTime
      ? getKickoffMs(before) !== getKickoffMs(after)
      : getStadiumDateTime(before).date !== getStadiumDateTime(after).date;
  if (hasMoved) return 'moved';
  if (!before.kickoffConfirmed && after.kickoffConfirmed) return 'timeConfirmed';
  if (!before.hasKickoffTime && after.hasKickoffTime) return 'timeProposed';
  if (before.kickoffConfirmed && !after.kickoffConfirmed) return 'timeWithdrawn';
  if (before.hasKickoffTime && !after.hasKickoffTime) return 'timeWithdrawn';
  return null;
}

/** What differs from the state that the user last acknowledged, most important first. */
export function listTripChanges({ match, isListed, acknowledged }: TripEntry): TripChange[] {
  if (!isListed) return acknowledged.isListed ? ['unlisted'] : [];
  if (match.status === 'played') {
    // The user may still be planning for the saved date.
    return findKickoffChange(acknowledged.match, match) === 'moved' ? ['moved'] : [];
  }
  if (match.status !== 'scheduled') {
    return match.status === acknowledged.match.status && acknowledged.isListed
      ? []
      : [match.status];
  }

  const changes: TripChange[] = [];
  const kickoffChange = findKickoffChange(acknowledged.match, match);
  if (isCalledOff(getDisplayStatus(acknowledged.match, acknowledged.isListed)))
    changes.push('reinstated');
  else if (kickoffChange) changes.push(kickoffChange);
  if (match.stadiumId !== acknowledged.match.stadiumId) changes.push('venueChanged');
  return changes;
}
