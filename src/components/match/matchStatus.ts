import type { TFunction } from 'i18next';
import type { Match } from '../../domain/model';
import type { BadgeProps } from '../ui/Badge';

const STATUS_TONES = {
  scheduled: 'primary',
  postponed: 'warning',
  cancelled: 'error',
  played: 'text',
  unlisted: 'error',
} as const;

export type DisplayStatus = keyof typeof STATUS_TONES;

export function getDisplayStatus(match: Match, isListed: boolean): DisplayStatus {
  return isListed ? match.status : 'unlisted';
}

export function getStatusBadge(status: DisplayStatus, t: TFunction): BadgeProps {
  return { label: t(`match.status.${status}`), tone: STATUS_TONES[status] };
}

/** Whether the listed kick-off no longer holds. */
export function isMatchOff(
  status: DisplayStatus,
): status is 'postponed' | 'cancelled' | 'unlisted' {
  return status !== 'scheduled' && status !== 'played';
}
