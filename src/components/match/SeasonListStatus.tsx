import { useTranslation } from 'react-i18next';
import type { SeasonDetail } from '../../hooks/useSeasonDetail';
import { OfflineNotice } from '../ui/Notice';
import { SkeletonRows } from '../ui/SkeletonRows';
import { StatusView } from '../ui/StatusView';

/** The end of a stadium's or club's list: more rows loading, or the empty state. */
export function SeasonListStatus({ season }: { season: SeasonDetail<unknown> }) {
  const { t } = useTranslation();
  if (season.listState === 'loading') return <SkeletonRows layout="match" rowCount={3} />;
  if (season.listState === 'partial' || season.sections.length > 0) return null;
  return <StatusView icon="calendar-clear-outline" message={t('stadium.noFixtures')} isCompact />;
}

export function SeasonOfflineNotice({ season }: { season: SeasonDetail<unknown> }) {
  const { t } = useTranslation();
  if (!season.isOffline) return null;
  return (
    <OfflineNotice
      message={t(season.listState === 'partial' ? 'stadium.partial' : 'match.offline')}
    />
  );
}
