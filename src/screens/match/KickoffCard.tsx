import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Badge } from '../../components/ui/Badge';
import { RowGroup } from '../../components/ui/Card';
import { useHasLargeText } from '../../components/ui/useHasLargeText';
import { spacing } from '../../config/theme';
import { useDeviceState } from '../../context/AppContext';
import { useFormatter } from '../../context/FormatterContext';
import { createThemedStyles } from '../../context/ThemeContext';
import { getKickoffMs, getStadiumDateTime } from '../../domain/kickoff';
import { isCalledOff, type DisplayStatus } from '../../domain/matchStatus';
import type { Fixture } from '../../domain/model';
import { getTimeZoneCity, toDeviceDateTime } from '../../domain/timeZone';
import { joinDetails } from '../../i18n/formatter';

export function KickoffCard({ fixture, status }: { fixture: Fixture; status: DisplayStatus }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const { formatDate, formatTime, uses24HourClock } = useFormatter();
  const deviceTimeZone = useDeviceState((device) => device.timeZone);
  const { match, stadium } = fixture;
  const isOff = isCalledOff(status);
  const isTbc = status === 'scheduled' && !match.kickoffConfirmed;

  const stadiumClock = { dateTime: getStadiumDateTime(match), city: stadium.city };
  const clocks =
    match.hasKickoffTime && stadium.timeZone !== deviceTimeZone
      ? [
          { ...stadiumClock, label: t('match.stadiumTime') },
          {
            dateTime: toDeviceDateTime(getKickoffMs(match), deviceTimeZone),
            city: getTimeZoneCity(deviceTimeZone),
            label: t('match.yourTime'),
          },
        ]
      : [{ ...stadiumClock, label: t(isOff ? 'match.originalKickoff' : 'match.kickoff') }];

  return (
    <RowGroup>
      <View style={hasLargeText ? styles.stackedClocks : styles.clocks}>
        {clocks.map(({ label, dateTime, city }, index) => (
          <View
            key={label}
            testID="kickoff-clock"
            accessible
            style={!hasLargeText && [styles.column, index > 0 && styles.secondColumn]}
          >
            <AppText variant="caption" color="textSecondary" isCentered>
              {label}
            </AppText>
            <AppText
              variant={uses24HourClock || clocks.length === 1 ? 'display' : 'title'}
              color={isOff ? 'textSecondary' : 'text'}
              isCentered
              isTabular
              style={isOff && styles.struckOut}
            >
              {match.hasKickoffTime
                ? formatTime(dateTime)
                : formatDate(dateTime.date, 'weekdayDayMonth')}
            </AppText>
            <AppText variant="footnote" color="textSecondary" isCentered>
              {joinDetails(
                match.hasKickoffTime && formatDate(dateTime.date, 'weekdayDayMonth'),
                city,
              )}
            </AppText>
          </View>
        ))}
      </View>
      {(isTbc || isOff) && (
        <View style={hasLargeText ? styles.stackedNote : styles.note}>
          {isTbc && <Badge label={t('match.tbc')} tone="warning" />}
          <AppText variant="caption" isCentered={hasLargeText} style={styles.noteText}>
            {isOff ? t(`match.${status}Note`) : t('match.tbcNote')}
          </AppText>
        </View>
      )}
    </RowGroup>
  );
}

const useStyles = createThemedStyles((colors) => ({
  clocks: { flexDirection: 'row', paddingVertical: 14 },
  stackedClocks: { gap: spacing.lg, padding: 14 },
  column: { flex: 1, paddingHorizontal: spacing.sm },
  secondColumn: { borderLeftWidth: 1, borderLeftColor: colors.border },
  struckOut: { textDecorationLine: 'line-through' },
  note: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: spacing.md },
  stackedNote: { alignItems: 'center', gap: spacing.sm, padding: spacing.md },
  noteText: { flexShrink: 1 },
}));
