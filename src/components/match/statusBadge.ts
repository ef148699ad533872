import type { TFunction } from 'i18next';
import type { DisplayStatus } from '../../domain/matchStatus';
import type { BadgeProps } from '../ui/Badge';

const STATUS_TONES = {
  scheduled: 'primary',
  postponed: 'warning',
  cancelled: 'error',
  played: 'text',
  unlisted: 'error',
} as const;

export function getStatusBadge(status: DisplayStatus, t: TFunction): BadgeProps {
  return { label: t(`match.status.${status}`), tone: STATUS_TONES[status] };
}
