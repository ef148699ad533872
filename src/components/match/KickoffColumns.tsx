import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../context/FormatterContext';
import type { CalendarDate } from '../../domain/calendarDate';
import { getStadiumDateTime } from '../../domain/kickoff';
import { isCalledOff, type DisplayStatus } from '../../domain/matchStatus';
import type { Match } from '../../domain/model';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';

const MAX_COLUMN_FONT_SCALE = 1.4;

interface KickoffTimeProps {
  match: Match;
  status: DisplayStatus;
  isDimmed: boolean;
  /** A leading column has one width in every row, so that the teams line up. */
  isLeading: boolean;
}

export function KickoffTime({ match, status, isDimmed, isLeading }: KickoffTimeProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isOff = isCalledOff(status);
  return (
    <View
      style={
        isLeading
          ? [styles.leadingColumn, !formatter.uses24HourClock && styles.twelveHourColumn]
          : styles.trailingColumn
      }
    >
      {match.hasKickoffTime && (
        <AppText
          variant="bodyStrong"
          color={isDimmed || isOff ? 'textSecondary' : 'text'}
          isTabular
          maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}
          style={isOff && styles.struckOut}
        >
          {formatter.formatTime(getStadiumDateTime(match))}
        </AppText>
      )}
      {!match.kickoffConfirmed && <Badge label={t('match.tbc')} tone="warning" />}
    </View>
  );
}

interface KickoffDateProps {
  date: CalendarDate;
  captionPattern: 'weekday' | 'month';
}

export function KickoffDate({ date, captionPattern }: KickoffDateProps) {
  const { formatDate } = useFormatter();
  return (
    <View style={styles.dateColumn}>
      <AppText variant="bodyStrong" isTabular maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}>
        {formatDate(date, 'day')}
      </AppText>
      <AppText
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}
      >
        {formatDate(date, captionPattern)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  leadingColumn: { minWidth: 52, alignItems: 'center', gap: 2 },
  trailingColumn: { alignItems: 'flex-end', gap: 2 },
  twelveHourColumn: { minWidth: 70 },
  dateColumn: { minWidth: 44, alignItems: 'center' },
  struckOut: { textDecorationLine: 'line-through' },
});
