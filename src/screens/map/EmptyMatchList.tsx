import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { StatusView } from '../../components/ui/StatusView';
import { useFormatter } from '../../context/FormatterContext';
import { useSelection } from '../../context/SelectionContext';
import { createCustomDates } from '../../domain/filter';
import type { Anchor } from '../../domain/model';
import { useAlternatives } from '../../hooks/useAlternatives';
import { useSeasonEnd } from '../../hooks/useSeason';
import { useSnapshot } from '../../hooks/useSnapshot';
import { useOpenTab } from '../../hooks/useTabNavigation';
import type { RootNavigation } from '../../navigation/routes';
import { getFailureKind } from '../../services/api/fixturesApi';

/** Why the list has no rows, and what to do next. */
export function EmptyMatchList() {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const { anchor, view } = useSelection();

  if (view) return <NoMatches anchor={view.anchor} />;
  if (anchor) return <NeedsConnection />;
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
  const { isSeasonOver } = useSeasonEnd();
  const alternatives = useAlternatives({ anchor, filter });
  const { dates, radiusKm } = alternatives ?? {};
  const hasCompetitionFilter = filter.competitionIds.length > 0;
  const isRadiusUncovered = dates === null && !hasCompetitionFilter;

  if (isSeasonOver || (alternatives?.isCovered === false && !hasCompetitionFilter)) {
    return (
      <StatusView
        icon={isSeasonOver ? 'hourglass-outline' : 'earth-outline'}
        message={t(isSeasonOver ? 'map.seasonOver' : 'map.notCovered')}
        isCompact
      >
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
