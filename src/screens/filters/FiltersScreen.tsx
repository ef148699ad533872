import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AlertText } from '../../components/ui/AlertText';
import { Button, ButtonRow } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { Screen, ScreenFooter, ScreenHeader } from '../../components/ui/Screen';
import { useDeviceState } from '../../context/AppContext';
import { useSelection } from '../../context/SelectionContext';
import { createDefaultFilter, type FilterState } from '../../domain/filter';
import type { RootScreenProps } from '../../navigation/routes';
import { CompetitionPicker } from './CompetitionPicker';
import { DatesSection } from './DatesSection';
import { DistanceSection } from './DistanceSection';

export function FiltersScreen({ navigation }: RootScreenProps<'Filters'>) {
  const { t } = useTranslation();
  const { filter, updateFilter } = useSelection();
  const today = useDeviceState((device) => device.today);
  const [draft, setDraft] = useState(filter);
  // Empty `competitionIds` means all, so "none selected" needs its own state.
  const [isSelectionEmpty, setIsSelectionEmpty] = useState(false);

  const updateDraft = (change: Partial<FilterState>) => setDraft({ ...draft, ...change });

  function reset(): void {
    setDraft({ ...createDefaultFilter(today), groupBy: draft.groupBy });
    setIsSelectionEmpty(false);
  }

  function apply(): void {
    updateFilter(draft);
    navigation.goBack();
  }

  const selectedIds =
    draft.competitionIds.length > 0 || isSelectionEmpty ? draft.competitionIds : 'all';

  return (
    <Screen>
      <ScreenHeader
        title={t('filters.title')}
        actions={
          <IconButton
            icon="close"
            variant="card"
            accessibilityLabel={t('common.close')}
            onPress={() => navigation.goBack()}
          />
        }
      />
      <CompetitionPicker
        selectedIds={selectedIds}
        groupBy={draft.groupBy}
        onSelectedIdsChange={(ids) => {
          setIsSelectionEmpty(ids !== 'all' && ids.length === 0);
          updateDraft({ competitionIds: ids === 'all' ? [] : ids });
        }}
        onGroupByChange={(groupBy) => updateDraft({ groupBy })}
      >
        <DatesSection draft={draft} onChange={updateDraft} />
        <DistanceSection
          radiusKm={draft.radiusKm}
          onChange={(radiusKm) => updateDraft({ radiusKm })}
        />
      </CompetitionPicker>
      <ScreenFooter>
        {isSelectionEmpty && (
          <AlertText text={t('filters.noneSelected')} color="warning" isCentered />
        )}
        <ButtonRow>
          <Button label={t('filters.reset')} variant="secondary" onPress={reset} />
          <Button
            label={t('filters.apply')}
            disabled={isSelectionEmpty}
            onPress={apply}
            style={styles.apply}
          />
        </ButtonRow>
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({ apply: { flexGrow: 5 } });
