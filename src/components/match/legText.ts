import type { TFunction } from 'i18next';
import type { TripLeg } from '../../domain/tripLeg';
import { joinDetails, type Formatter } from '../../i18n/formatter';
import type { BadgeProps } from '../ui/Badge';

const VERDICT_TONES = { fits: 'primary', tight: 'warning', clash: 'error' } as const;

export function getVerdictBadge({ verdict }: TripLeg, t: TFunction): BadgeProps | undefined {
  if (!verdict || verdict.kind === 'timeUnknown') return undefined;
  const label = t(`trip.verdict.${verdict.kind}`);
  return {
    label: verdict.isProvisional ? t('trip.provisional', { verdict: label }) : label,
    tone: VERDICT_TONES[verdict.kind],
  };
}

/** For example "22 min drive · 8 min to spare". */
export function describeLeg(leg: TripLeg, t: TFunction, formatter: Formatter): string {
  const { distanceKm, driveMinutes, verdict } = leg;

  function describeJourney(): string {
    if (distanceKm === 0) return t('trip.sameStadium');
    if (driveMinutes === null) {
      return t('trip.distanceApart', { distance: formatter.formatDistance(distanceKm) });
    }
    return t('trip.drive', { duration: formatter.formatDuration(driveMinutes) });
  }

  function describeMargin(): string | null {
    if (!verdict) return null;
    if (verdict.kind === 'timeUnknown') return t('trip.timeUnknown');
    if (verdict.spareMinutes === null) return t('trip.overlap');
    const duration = formatter.formatDuration(Math.abs(verdict.spareMinutes));
    return t(verdict.spareMinutes < 0 ? 'trip.short' : 'trip.spare', { duration });
  }

  return joinDetails(describeJourney(), describeMargin());
}
