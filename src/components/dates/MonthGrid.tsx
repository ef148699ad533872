import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, TOUCH_TARGET_SIZE, type ThemeColors } from '../../config/theme';
import { useDeviceState } from '../../context/AppContext';
import { useFormatter } from '../../context/FormatterContext';
import { createThemedStyles } from '../../context/ThemeContext';
import { listMonthWeeks, type CalendarDate } from '../../domain/calendarDate';
import type { DateRange } from '../../domain/dateRange';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

/** Six rows hold any month, so the sheet keeps its height when the month changes. */
const MAX_WEEK_COUNT = 6;
const MAX_GRID_FONT_SCALE = 1.3;

interface MonthGridProps {
  monthStart: CalendarDate;
  selectedRange: DateRange | null;
  isSelectable: (date: CalendarDate) => boolean;
  getMatchCount: (date: CalendarDate) => number;
  onSelect: (date: CalendarDate) => void;
}

export function MonthGrid({ monthStart, ...dayProps }: MonthGridProps) {
  const styles = useStyles();
  const { formatDate } = useFormatter();
  const firstWeekdayIndex = useDeviceState((device) => device.firstWeekdayIndex);
  const weeks = listMonthWeeks(monthStart, firstWeekdayIndex);
  // The second week of a month is always complete.
  const weekdayDates = (weeks[1] ?? []).filter((date) => date !== null);

  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {weekdayDates.map((date) => (
          <AppText
            key={date}
            variant="caption"
            color="textSecondary"
            isCentered
            maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
            style={styles.weekday}
          >
            {formatDate(date, 'weekday').charAt(0).toUpperCase()}
          </AppText>
        ))}
      </View>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((date, columnIndex) =>
            date ? (
              <DayCell key={date} date={date} {...dayProps} />
            ) : (
              <View key={columnIndex} style={styles.cell} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

type DayCellProps = Omit<MonthGridProps, 'monthStart'> & { date: CalendarDate };

function DayCell({ date, selectedRange, isSelectable, getMatchCount, onSelect }: DayCellProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useFormatter();
  const isToday = useDeviceState((device) => device.today === date);
  const isDisabled = !isSelectable(date);
  const matchCount = isDisabled ? 0 : getMatchCount(date);
  const isStart = date === selectedRange?.startDate;
  const isEnd = date === selectedRange?.endDate;
  const isBoundary = isStart || isEnd;
  const isSelected =
    !!selectedRange && date >= selectedRange.startDate && date <= selectedRange.endDate;

  function getTextColor(): keyof ThemeColors {
    if (isBoundary) return 'onPrimary';
    if (isDisabled) return 'textDisabled';
    return isToday ? 'primary' : 'text';
  }

  const spokenLabel = [
    formatDate(date, 'fullDate'),
    matchCount > 0 && t('common.matchCount', { count: matchCount }),
  ];

  return (
    <Touchable
      testID={`day-${date}`}
      accessibilityLabel={spokenLabel.filter(Boolean).join(', ')}
      accessibilityState={{ selected: isSelected }}
      disabled={isDisabled}
      onPress={() => onSelect(date)}
      style={styles.cell}
    >
      {isSelected && (
        <View style={[styles.band, isStart && styles.bandStart, isEnd && styles.bandEnd]} />
      )}
      <View style={[styles.circle, isBoundary && styles.boundaryCircle]}>
        <AppText
          variant={isBoundary || isToday ? 'bodyStrong' : 'body'}
          color={getTextColor()}
          isTabular
          maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
        >
          {Number(date.slice(8))}
        </AppText>
        {matchCount > 0 && <View style={[styles.dot, isBoundary && styles.boundaryDot]} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The negative margin keeps seven 44 pt columns on a 320 pt screen.
  grid: { height: 26 + MAX_WEEK_COUNT * TOUCH_TARGET_SIZE, marginHorizontal: -10 },
  week: { flexDirection: 'row' },
  weekday: { flex: 1, height: 26 },
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  band: { ...StyleSheet.absoluteFill, top: 2, bottom: 2, backgroundColor: colors.primarySurface },
  bandStart: { left: '50%' },
  bandEnd: { right: '50%' },
  circle: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  boundaryCircle: { backgroundColor: colors.primary },
  dot: {
    position: 'absolute',
    bottom: 4,
    width: 4,
    height: 4,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
  boundaryDot: { backgroundColor: colors.onPrimary },
}));
