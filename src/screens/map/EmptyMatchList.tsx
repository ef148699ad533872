import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { SkeletonRows } from '../../components/ui/SkeletonRows';
import { StatusView } from '../../components/ui/StatusView';
import { useDeviceState } from '../../context/AppContext';
import { useFormatter } from '../../context/FormatterContext';
import { useSelection } from '../../context/SelectionContext';
import { createCustomDates, MAX_RADIUS_KM } from '../../domain/filter';
import { findAlternatives } from '../../domain/fixtureCounts';
import type { Anchor } from '../../domain/model';
import { useFixtureCounts, useSeasonEnd } from '../../hooks/useSeason';
import { useSnapshot } from '../../hooks/useSnapshot';
import { useOpenTab } from '../../hooks/useTabNavigation';
import type { RootNavigation } from '../../navigation/routes';
import { getFailureKind } from '../../services/api/fixturesApi';

/** Why the list has no rows, and what to do next. */
export function EmptyMatchList({ isLocating }: { isLocating: boolean }) {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const { anchor, view, isOffline } = useSelection();

  if (view) return <NoMatches anchor={view.anchor} />;
  if (anchor && isOffline) return <NeedsConnection />;
  if (anchor || isLocating) return <SkeletonRows layout="match" rowCount={4} />;
  return (
    <StatusView icon="location-outline" message={t('map.noAnchor')} isCompact>
      <Button
        label={t('firstLaunch.searchPlace')}
        icon="search"
        onPress={() => openTab('Search')}
      />
    </StatusView>
  );
}

function NeedsConnection() {
  const { t } = useTranslation();
  const { snapshot } = useSnapshot();
  const { refetch, restoreSnapshot, isFetching, loadError } = useSelection();
  const isRejected = getFailureKind(loadError) === 'rejected';
  return (
    <StatusView
      icon={isRejected ? 'alert-circle-outline' : 'cloud-offline-outline'}
      message={t(isRejected ? 'errors.rejectedMessage' : 'map.needsConnection')}
      isCompact
    >
      <Button label={t('common.retry')} disabled={isFetching} onPress={refetch} />
      {snapshot && (
        <Button
          label={t('map.showSaved')}
          variant="secondary"
          onPress={() => restoreSnapshot(snapshot)}
        />
      )}
    </StatusView>
  );
}

function NoMatches({ anchor }: { anchor: Anchor }) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { formatDate, formatDistance } = useFormatter();
  const { filter, updateFilter } = useSelection();
  const today = useDeviceState((device) => device.today);
  const { isSeasonOver } = useSeasonEnd();
  // The widest radius tells both what a wider distance and what other dates would find.
  const counts = useFixtureCounts(anchor, { ...filter, radiusKm: MAX_RADIUS_KM }).data;
  const alternatives = counts && findAlternatives(counts, { anchor, filter }, today);
  const { dates, radiusKm } = alternatives ?? {};
  const hasCompetitionFilter = filter.competitionIds.length > 0;
  const isRadiusUncovered = dates === null && !hasCompetitionFilter;

  if (isSeasonOver) {
    return <StatusView icon="hourglass-outline" message={t('map.seasonOver')} isCompact />;
  }
  if (alternatives?.isCovered === false && !hasCompetitionFilter) {
    return (
      <StatusView icon="earth-outline" message={t('map.notCovered')} isCompact>
        <Button label={t('map.seeCoverage')} onPress={() => navigation.navigate('Coverage')} />
      </StatusView>
    );
  }
  return (
    <StatusView
      icon={isRadiusUncovered ? undefined : 'football-outline'}
      message={t('map.noMatches')}
      hint={
        isRadiusUncovered
          ? t('map.radiusNotCovered', { distance: formatDistance(filter.radiusKm) })
          : undefined
      }
      isCompact
    >
      {dates && (
        <Button
          label={t('map.jumpToDate', { date: formatDate(dates.startDate, 'dayMonth') })}
          onPress={() => updateFilter(createCustomDates(dates))}
        />
      )}
      {!!radiusKm && (
        <Button
          label={t('map.widenDistance', { distance: formatDistance(radiusKm) })}
          variant={dates ? 'secondary' : 'primary'}
          onPress={() => updateFilter({ radiusKm })}
        />
      )}
      {hasCompetitionFilter && (
        <Button
          label={t('map.allCompetitions')}
          variant="secondary"
          onPress={() => updateFilter({ competitionIds: [] })}
        />
      )}
    </StatusView>
  );
}
