import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/ui/Notice';
import { useDeviceState } from '../../context/AppContext';
import { useFormatter } from '../../context/FormatterContext';
import { findStaleSourceDate } from '../../domain/competitions';
import type { Competition } from '../../domain/model';

/** The warning that fixtures change, with how current the source is. */
export function FixtureNotice({ competition }: { competition: Competition }) {
  const { t } = useTranslation();
  const { formatDate, formatRelativeTime } = useFormatter();
  const nowMs = useDeviceState((device) => device.nowMs);
  const staleDate = useDeviceState((device) => findStaleSourceDate(competition, device.today));
  const { sourceName: source, lastCheckedAt } = competition;

  const details: string[] = [
    lastCheckedAt
      ? t('match.sourceChecked', { source, relativeTime: formatRelativeTime(lastCheckedAt, nowMs) })
      : t('match.source', { source }),
  ];
  if (staleDate)
    details.push(t('match.sourceStale', { date: formatDate(staleDate, 'dayMonthYear') }));

  return (
    <Notice icon="alert-circle" tone="warning" message={t('match.notice')} details={details} />
  );
}
