import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useFormatter } from '../../context/FormatterContext';
import type { CalendarDate } from '../../domain/calendarDate';
import { getStadiumDateTime } from '../../domain/kickoff';
import { isCalledOff, type DisplayStatus } from '../../domain/matchStatus';
import type { Match } from '../../domain/model';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';

interface KickoffTimeProps {
  match: Match;
  status: DisplayStatus;
  isDimmed: boolean;
  /** A leading column has one width in every row, so that the teams line up. */
  layout: 'leading' | 'trailing' | 'inline';
}

export function KickoffTime({ match, status, isDimmed, layout }: KickoffTimeProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isOff = isCalledOff(status);
  return (
    <View
      style={[
        styles[layout],
        layout === 'leading' && !formatter.uses24HourClock && styles.twelveHourColumn,
      ]}
    >
      {match.hasKickoffTime && (
        <AppText
          variant="bodyStrong"
          color={isDimmed || isOff ? 'textSecondary' : 'text'}
          isTabular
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
      <AppText variant="bodyStrong" isTabular>
        {formatDate(date, 'day')}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {formatDate(date, captionPattern)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  leading: { minWidth: 52, alignItems: 'center', gap: 2 },
  trailing: { alignItems: 'flex-end', gap: 2 },
  inline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  twelveHourColumn: { minWidth: 70 },
  dateColumn: { minWidth: 44, alignItems: 'center' },
  struckOut: { textDecorationLine: 'line-through' },
});
