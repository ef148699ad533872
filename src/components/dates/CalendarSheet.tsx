import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDeviceState } from '../../context/AppContext';
import { useFormatter } from '../../context/FormatterContext';
import { useSelection } from '../../context/SelectionContext';
import {
  addCalendarDays,
  getAdjacentMonthStart,
  getMonthStart,
  type CalendarDate,
} from '../../domain/calendarDate';
import {
  countRangeDays,
  isDateSelectable,
  MAX_RANGE_DAY_COUNT,
  selectDraftDate,
  type RangeDraft,
} from '../../domain/dateRange';
import { useMatchDays, useSeasonEnd } from '../../hooks/useSeason';
import { playSelectionHaptic } from '../../services/haptics';
import { AppText } from '../ui/AppText';
import { Button, ButtonRow, TextButton } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { BestWeekendsSheet, type DateSheetProps } from './BestWeekendsSheet';
import { MonthGrid } from './MonthGrid';

/** The calendar's extent while the season's last date is unknown. */
const DEFAULT_SEASON_DAY_COUNT = 365;

export function CalendarSheet(props: DateSheetProps) {
  const { filter, onSelect, onClose } = props;
  const { t } = useTranslation();
  const { formatDate, formatDateRange } = useFormatter();
  const today = useDeviceState((device) => device.today);
  const { days } = useMatchDays(useSelection().anchor, filter);
  const seasonEnd = useSeasonEnd();
  const lastDate = seasonEnd.lastDate ?? addCalendarDays(today, DEFAULT_SEASON_DAY_COUNT);
  const hasCustomDates = filter.preset === 'custom' && filter.startDate >= today;
  const [draft, setDraft] = useState<RangeDraft | null>(hasCustomDates ? filter : null);
  const [monthStart, setMonthStart] = useState(getMonthStart(draft?.startDate ?? today));
  const [showsWeekends, setShowsWeekends] = useState(false);
  const range = draft && { startDate: draft.startDate, endDate: draft.endDate ?? draft.startDate };

  if (showsWeekends) return <BestWeekendsSheet {...props} />;

  function describeDraft(): string {
    const max = MAX_RANGE_DAY_COUNT;
    if (!range) return t('dates.chooseStart');
    if (draft?.endDate === null) return t('dates.chooseEnd', { max });
    return t('dates.dayCount', { count: countRangeDays(range), max });
  }

  function selectDate(date: CalendarDate): void {
    playSelectionHaptic();
    setDraft(selectDraftDate(draft, date));
  }

  return (
    <Sheet
      title={range ? formatDateRange(range, { hasWeekdays: true }) : t('dates.choose')}
      subtitle={describeDraft()}
      headerAction={
        <>
          {draft && <TextButton label={t('common.clear')} onPress={() => setDraft(null)} />}
          <IconButton icon="close" accessibilityLabel={t('common.close')} onPress={onClose} />
        </>
      }
      onClose={onClose}
    >
      {seasonEnd.isSeasonOver && <Notice icon="hourglass-outline" message={t('map.seasonOver')} />}
      <View>
        <View style={styles.monthHeader}>
          <IconButton
            icon="chevron-back"
            color="text"
            accessibilityLabel={t('dates.previousMonth')}
            disabled={monthStart <= today}
            onPress={() => setMonthStart(getAdjacentMonthStart(monthStart, -1))}
          />
          <AppText
            variant="bodyStrong"
            role="heading"
            aria-live="polite"
            maxFontSizeMultiplier={1.4}
          >
            {formatDate(monthStart, 'monthYear')}
          </AppText>
          <IconButton
            icon="chevron-forward"
            color="text"
            accessibilityLabel={t('dates.nextMonth')}
            disabled={getAdjacentMonthStart(monthStart, 1) > lastDate}
            onPress={() => setMonthStart(getAdjacentMonthStart(monthStart, 1))}
          />
        </View>
        <MonthGrid
          monthStart={monthStart}
          selectedRange={range}
          isSelectable={(date) =>
            isDateSelectable(date, draft, { startDate: today, endDate: lastDate })
          }
          getMatchCount={(date) => days.find((day) => day.date === date)?.matchCount ?? 0}
          onSelect={selectDate}
        />
      </View>
      <ButtonRow>
        <Button
          label={t('dates.bestWeekends')}
          variant="secondary"
          onPress={() => setShowsWeekends(true)}
        />
        <Button
          label={t('dates.use')}
          disabled={!range || range.endDate > lastDate}
          onPress={() => range && onSelect(range)}
        />
      </ButtonRow>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  monthHeader: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
