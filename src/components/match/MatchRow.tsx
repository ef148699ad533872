import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useDeviceState } from '../../context/AppContext';
import { useFormatter } from '../../context/FormatterContext';
import { getStadiumDateTime, hasEnded } from '../../domain/kickoff';
import { getDisplayStatus } from '../../domain/matchStatus';
import type { Club, Fixture } from '../../domain/model';
import { useOpenMatch } from '../../hooks/useMatch';
import { useIsInTrip } from '../../hooks/useTrip';
import { joinDetails } from '../../i18n/formatter';
import { ClubBadge } from '../club/ClubBadge';
import { AppText } from '../ui/AppText';
import { Badge, type BadgeProps } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { useHasLargeText } from '../ui/useHasLargeText';
import { KickoffDate, KickoffTime } from './KickoffColumns';
import { getStatusBadge } from './statusBadge';

export interface MatchRowProps {
  fixture: Fixture;
  /** The heading above the row: the row adds what that heading leaves out of the date. */
  heading: 'day' | 'month' | 'none';
  /** A distance or city. It follows the details unless the heading is a day. */
  trailingText?: string;
  badge?: BadgeProps;
  /** A line under the details. */
  note?: string;
  hidesStadium?: boolean;
  hidesTripMark?: boolean;
  isListed?: boolean;
  onOpen?: () => void;
}

export const MatchRow = memo(function MatchRow({
  fixture,
  heading,
  trailingText,
  badge,
  note,
  hidesStadium = false,
  hidesTripMark = false,
  isListed = true,
  onOpen,
}: MatchRowProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const openMatch = useOpenMatch();
  const hasLargeText = useHasLargeText();
  const { match, homeClub, awayClub, stadium, competition } = fixture;
  const hasTripMark = useIsInTrip(match.id) && !hidesTripMark;
  const isDimmed = useDeviceState((device) => hasEnded(match, device.nowMs));
  const status = getDisplayStatus(match, isListed);
  const shownBadge = status === 'scheduled' ? badge : getStatusBadge(status, t);
  const dateTime = getStadiumDateTime(match);
  const timeColumn = heading === 'day' ? 'leading' : 'trailing';
  const timeLayout = hasLargeText ? 'inline' : timeColumn;
  const kickoffTime = (
    <KickoffTime match={match} status={status} isDimmed={isDimmed} layout={timeLayout} />
  );

  const spokenLabel = [
    formatter.formatTeams(fixture),
    formatter.formatDate(dateTime.date, 'fullDate'),
    match.hasKickoffTime && formatter.formatTime(dateTime),
    !match.kickoffConfirmed && t('match.tbcSpoken'),
    competition.name,
    stadium.name,
    trailingText,
    shownBadge?.label,
    note,
    hasTripMark && t('match.inTrip'),
  ];

  return (
    <Touchable
      testID="match-row"
      accessibilityLabel={spokenLabel.filter(Boolean).join(', ')}
      onPress={() => {
        onOpen?.();
        openMatch(fixture, isListed);
      }}
      style={styles.row}
    >
      {timeLayout === 'leading' && kickoffTime}
      {heading !== 'day' && (
        <KickoffDate
          date={dateTime.date}
          captionPattern={heading === 'month' ? 'weekday' : 'month'}
        />
      )}
      <View style={styles.body}>
        {timeLayout === 'inline' && kickoffTime}
        <View style={styles.teamsAndTrailing}>
          <View style={styles.teams}>
            <TeamLine club={homeClub} isHome isDimmed={isDimmed} />
            <TeamLine club={awayClub} isHome={false} isDimmed={isDimmed} />
          </View>
          <View style={styles.trailing}>
            {hasTripMark && <Icon name="ticket" size={16} color="primary" />}
            {heading === 'day' && (
              <AppText
                variant="caption"
                color="textSecondary"
                numberOfLines={1}
                style={styles.trailingText}
              >
                {trailingText}
              </AppText>
            )}
            {timeLayout === 'trailing' && kickoffTime}
          </View>
        </View>
        <AppText variant="footnote" color="textSecondary">
          {joinDetails(
            competition.name,
            !hidesStadium && stadium.name,
            heading !== 'day' && trailingText,
          )}
        </AppText>
        {(shownBadge || note) && (
          <View style={styles.noteLine}>
            {shownBadge && <Badge {...shownBadge} />}
            {note && <AppText variant="footnote">{note}</AppText>}
          </View>
        )}
      </View>
    </Touchable>
  );
});

function TeamLine({ club, isHome, isDimmed }: { club: Club; isHome: boolean; isDimmed: boolean }) {
  return (
    <View style={styles.teamLine}>
      <ClubBadge club={club} width={18} />
      <AppText
        variant={isHome ? 'bodyStrong' : 'body'}
        color={isDimmed ? 'textSecondary' : 'text'}
        numberOfLines={2}
        style={styles.teamName}
      >
        {club.shortName}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 10,
    paddingHorizontal: spacing.md,
  },
  body: { flex: 1, gap: spacing.xs },
  teamsAndTrailing: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: spacing.sm,
  },
  teams: { flexGrow: 1, maxWidth: '100%', gap: 2 },
  teamLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  teamName: { flexShrink: 1 },
  trailing: {
    minHeight: 21,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  trailingText: { flexShrink: 1 },
  noteLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6, marginTop: 2 },
});
