import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { CalendarSheet } from '../../components/dates/CalendarSheet';
import { Chip } from '../../components/ui/Chip';
import { spacing } from '../../config/theme';
import { useDeviceState } from '../../context/AppContext';
import { useSelection } from '../../context/SelectionContext';
import { createDateRange, getUpcomingWeekendRange, isSameRange } from '../../domain/dateRange';
import { createCustomDates, createPresetDates } from '../../domain/filter';
import { useCompetitions } from '../../hooks/useSeason';

export function FilterChips() {
  const { t } = useTranslation();
  const { filter, updateFilter } = useSelection();
  const today = useDeviceState((device) => device.today);
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);

  const shortcuts = [
    { label: t('dates.today'), dates: createCustomDates(createDateRange(today, 1)) },
    { label: t('dates.weekend'), dates: createCustomDates(getUpcomingWeekendRange(today)) },
    { label: t('dates.d7'), dates: createPresetDates('d7', today) },
    { label: t('dates.d14'), dates: createPresetDates('d14', today) },
  ];
  const activeShortcut = shortcuts.find(
    ({ dates }) =>
      dates.preset === filter.preset && (dates.preset !== 'custom' || isSameRange(dates, filter)),
  );

  return (
    <View style={styles.rows}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}
      >
        {shortcuts.map((shortcut) => (
          <Chip
            key={shortcut.label}
            label={shortcut.label}
            accessibilityLabel={shortcut.label}
            isSelected={shortcut === activeShortcut}
            onPress={() => updateFilter(shortcut.dates)}
          />
        ))}
        <Chip
          icon="calendar-outline"
          accessibilityLabel={t('dates.choose')}
          isSelected={!activeShortcut}
          onPress={() => setIsCalendarOpen(true)}
        />
      </ScrollView>
      {filter.competitionIds.length > 0 && (
        <View style={styles.row}>
          <CompetitionChip />
        </View>
      )}
      {isCalendarOpen && (
        <CalendarSheet
          filter={filter}
          onSelect={(range) => {
            updateFilter(createCustomDates(range));
            setIsCalendarOpen(false);
          }}
          onRadiusChange={(radiusKm) => updateFilter({ radiusKm })}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </View>
  );
}

function CompetitionChip() {
  const { t } = useTranslation();
  const { filter, view, updateFilter } = useSelection();
  const competitions = useCompetitions().data ?? view?.snapshot.fixtureSet.competitions ?? [];
  const count = filter.competitionIds.length;
  const onlyCompetition =
    count === 1 && competitions.find(({ id }) => id === filter.competitionIds[0]);
  const name = onlyCompetition ? onlyCompetition.name : t('map.competitionCount', { count });
  return (
    <Chip
      label={name}
      icon="close"
      accessibilityLabel={t('map.removeCompetitionFilter', { name })}
      isSelected
      onPress={() => updateFilter({ competitionIds: [] })}
    />
  );
}

const styles = StyleSheet.create({
  rows: { pointerEvents: 'box-none' },
  row: { flexDirection: 'row', gap: 6, paddingHorizontal: spacing.lg, pointerEvents: 'box-none' },
});
