import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { CardSlice } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Screen, ScreenHeader, useContentStyle } from '../../components/ui/Screen';
import { SectionLabel } from '../../components/ui/Section';
import { SkeletonRows } from '../../components/ui/SkeletonRows';
import { StatusView } from '../../components/ui/StatusView';
import { LoadErrorView } from '../../components/LoadErrorView';
import { spacing } from '../../config/theme';
import { useDeviceState } from '../../context/AppContext';
import { useFormatter } from '../../context/FormatterContext';
import { groupByCountry } from '../../domain/competitions';
import type { Competition } from '../../domain/model';
import { useCompetitions } from '../../hooks/useSeason';
import { joinDetails } from '../../i18n/formatter';

export function CoverageScreen() {
  const { t } = useTranslation();
  const { getAssociationName } = useFormatter();
  const query = useCompetitions();
  const competitions = groupByCountry(query.data ?? [], getAssociationName).flatMap(
    ({ data }) => data,
  );
  const liveCompetitions = competitions.filter(({ upcomingMatchCount }) => upcomingMatchCount > 0);
  const sections = [
    { key: 'live', title: t('coverage.live'), data: liveCompetitions },
    {
      key: 'waiting',
      title: t('coverage.waiting'),
      data: competitions.filter(({ upcomingMatchCount }) => upcomingMatchCount === 0),
    },
  ].filter(({ data }) => data.length > 0);

  function renderEmptyState() {
    if (query.isPending) return <SkeletonRows layout="text" rowCount={8} />;
    if (query.isError)
      return <LoadErrorView error={query.error} onRetry={() => void query.refetch()} />;
    return <StatusView icon="trophy-outline" message={t('coverage.empty')} />;
  }

  return (
    <Screen>
      <ScreenHeader title={t('coverage.title')} hasBackButton />
      <SectionList
        sections={sections}
        keyExtractor={(competition) => competition.id}
        contentContainerStyle={useContentStyle()}
        stickySectionHeadersEnabled
        tabIndex={0}
        ListHeaderComponent={
          competitions.length > 0 ? (
            <AppText color="textSecondary" style={styles.summary}>
              {t('coverage.summary', {
                liveCount: liveCompetitions.length,
                totalCount: competitions.length,
              })}
            </AppText>
          ) : null
        }
        ListEmptyComponent={renderEmptyState()}
        renderSectionHeader={({ section }) => <SectionLabel title={section.title} />}
        renderSectionFooter={() => <View style={styles.sectionGap} />}
        renderItem={({ item, index, section }) => (
          <CardSlice index={index} count={section.data.length}>
            <CoverageRow competition={item} />
          </CardSlice>
        )}
      />
    </Screen>
  );
}

function CoverageRow({ competition }: { competition: Competition }) {
  const { t } = useTranslation();
  const { formatRelativeTime, getAssociationName } = useFormatter();
  const nowMs = useDeviceState((device) => device.nowMs);
  const { name, sourceName: source, lastCheckedAt, upcomingMatchCount: count } = competition;
  const sourceText = lastCheckedAt
    ? t('coverage.checked', { source, relativeTime: formatRelativeTime(lastCheckedAt, nowMs) })
    : t('coverage.neverChecked', { source });
  return (
    <ListRow
      title={name}
      value={count > 0 ? t('common.matchCount', { count }) : undefined}
      subtitle={joinDetails(getAssociationName(competition), sourceText)}
    />
  );
}

const styles = StyleSheet.create({
  summary: { paddingBottom: spacing.md },
  sectionGap: { height: spacing.md },
});
