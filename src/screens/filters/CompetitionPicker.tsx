import { useMemo, useRef, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, SectionList, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { TextButton } from '../../components/ui/Button';
import { CardSlice } from '../../components/ui/Card';
import { OfflineNotice } from '../../components/ui/Notice';
import { useContentStyle } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { SkeletonRows } from '../../components/ui/SkeletonRows';
import { StatusView } from '../../components/ui/StatusView';
import { LoadErrorView } from '../../components/LoadErrorView';
import { TextField } from '../../components/ui/TextField';
import { spacing } from '../../config/theme';
import { useFormatter } from '../../context/FormatterContext';
import { useSelection } from '../../context/SelectionContext';
import {
  groupByCountry,
  groupByName,
  isSelected,
  updateSelectedIds,
  type CompetitionGroup,
  type SelectedIds,
} from '../../domain/competitions';
import type { FilterState } from '../../domain/filter';
import type { Competition } from '../../domain/model';
import { matchesQuery } from '../../domain/textMatch';
import { hasFailed } from '../../hooks/queryStatus';
import { useCompetitions } from '../../hooks/useSeason';
import { useSnapshot } from '../../hooks/useSnapshot';
import { useStoredFixtureSet } from '../../hooks/useStoredFixtureSet';
import { playSelectionHaptic } from '../../services/haptics';
import { CompetitionRow } from './CompetitionRow';

interface CompetitionPickerProps {
  selectedIds: SelectedIds;
  groupBy: FilterState['groupBy'];
  onSelectedIdsChange: (selectedIds: SelectedIds) => void;
  onGroupByChange: (groupBy: FilterState['groupBy']) => void;
}

/** Competitions with upcoming matches, and any that the applied filter names, so it can be undone. */
function useOfferedCompetitions() {
  const query = useCompetitions();
  const storedSet = useStoredFixtureSet();
  const appliedIds = useSelection().filter.competitionIds;
  const isOffline = !query.data && hasFailed(query);
  const knownCompetitions = isOffline ? storedSet.competitions : query.data;
  const competitions = useMemo(
    () =>
      (knownCompetitions ?? []).filter(
        ({ id, upcomingMatchCount }) => upcomingMatchCount > 0 || appliedIds.includes(id),
      ),
    [knownCompetitions, appliedIds],
  );
  return { competitions, isOffline, query };
}

/** The Filters screen's one scrolling list. Its children are the sections above the competitions. */
export function CompetitionPicker({
  selectedIds,
  groupBy,
  onSelectedIdsChange,
  onGroupByChange,
  children,
}: PropsWithChildren<CompetitionPickerProps>) {
  const { t } = useTranslation();
  const { getAssociationName } = useFormatter();
  const { competitions, isOffline, query } = useOfferedCompetitions();
  const { snapshot } = useSnapshot();
  const [searchText, setSearchText] = useState('');
  const [sectionsHeight, setSectionsHeight] = useState(0);
  const listRef = useRef<SectionList<Competition, CompetitionGroup>>(null);

  const groups = useMemo(() => {
    const hits = competitions.filter((competition) =>
      matchesQuery([competition.name, getAssociationName(competition)], searchText),
    );
    return groupBy === 'country' ? groupByCountry(hits, getAssociationName) : groupByName(hits);
  }, [competitions, searchText, groupBy, getAssociationName]);

  const areAllSelected = (group: Competition[]) =>
    group.every(({ id }) => isSelected(selectedIds, id));

  function toggleGroup(group: Competition[]): void {
    playSelectionHaptic();
    const nextIds = updateSelectedIds(selectedIds, group, !areAllSelected(group), competitions);
    // Offline, the list of a filtered snapshot is not the list of all competitions.
    const isListFiltered = isOffline && !!snapshot?.request.competitionIds.length;
    onSelectedIdsChange(
      nextIds === 'all' && isListFiltered ? competitions.map(({ id }) => id) : nextIds,
    );
  }

  /** Keeps the search results above the keyboard. */
  function scrollToCompetitions(): void {
    listRef.current?.getScrollResponder()?.scrollTo({ y: sectionsHeight });
  }

  function renderGroupToggle(group: Competition[], groupName: string) {
    const isComplete = areAllSelected(group);
    return (
      <TextButton
        label={t(isComplete ? 'filters.clearSelection' : 'filters.selectAll')}
        accessibilityLabel={t(isComplete ? 'filters.clearGroup' : 'filters.selectGroup', {
          group: groupName,
        })}
        onPress={() => toggleGroup(group)}
      />
    );
  }

  function renderEmptyState() {
    if (isOffline && competitions.length === 0) {
      return <LoadErrorView error={query.error} onRetry={() => void query.refetch()} isCompact />;
    }
    if (query.isPending && !isOffline) return <SkeletonRows layout="text" rowCount={4} />;
    return <StatusView icon="trophy-outline" message={t('filters.noCompetitions')} isCompact />;
  }

  const listedCompetitions = groups.flatMap((group) => group.data);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <SectionList
        ref={listRef}
        sections={groups}
        keyExtractor={(competition) => competition.id}
        contentContainerStyle={useContentStyle({ isAboveBar: true })}
        stickySectionHeadersEnabled={false}
        keyboardShouldPersistTaps="handled"
        windowSize={7}
        ListHeaderComponent={
          <View style={styles.header}>
            <View
              style={styles.sections}
              onLayout={({ nativeEvent }) => setSectionsHeight(nativeEvent.layout.height)}
            >
              {children}
            </View>
            <Section
              title={t('filters.competitions')}
              action={
                listedCompetitions.length > 0 &&
                renderGroupToggle(listedCompetitions, t('filters.allCompetitions'))
              }
            >
              <SegmentedControl
                accessibilityLabel={t('filters.groupBy')}
                options={[
                  { value: 'country', label: t('filters.byCountry') },
                  { value: 'name', label: t('filters.byName') },
                ]}
                value={groupBy}
                onChange={onGroupByChange}
              />
            </Section>
            <TextField
              role="searchbox"
              icon="search"
              accessibilityLabel={t('filters.searchCompetitions')}
              placeholder={t('filters.searchCompetitions')}
              value={searchText}
              onChangeText={setSearchText}
              onFocus={scrollToCompetitions}
            />
            {isOffline && competitions.length > 0 && (
              <OfflineNotice message={t('filters.offline')} />
            )}
          </View>
        }
        ListEmptyComponent={renderEmptyState()}
        renderSectionHeader={({ section: { title, data } }) =>
          title === null ? null : (
            <View style={styles.groupHeader}>
              <AppText variant="bodyStrong" role="heading" style={styles.groupTitle}>
                {title}
              </AppText>
              {renderGroupToggle(data, title)}
            </View>
          )
        }
        renderItem={({ item, index, section }) => (
          <CardSlice index={index} count={section.data.length}>
            <CompetitionRow
              competition={item}
              isSelected={isSelected(selectedIds, item.id)}
              showsCountry={groupBy === 'name'}
              onToggle={() => toggleGroup([item])}
            />
          </CardSlice>
        )}
      />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  sections: { gap: 10 },
  header: { gap: 10, paddingBottom: spacing.sm },
  groupHeader: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  groupTitle: { flexShrink: 1 },
});
