import type { Match } from './model';

export type DisplayStatus = Match['status'] | 'unlisted';

export function getDisplayStatus(match: Match, isListed: boolean): DisplayStatus {
  return isListed ? match.status : 'unlisted';
}

/** Whether the listed kick-off no longer holds. */
export function isCalledOff(
  status: DisplayStatus,
): status is 'postponed' | 'cancelled' | 'unlisted' {
  return status !== 'scheduled' && status !== 'played';
}
