import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MatchRow, type MatchRowProps } from '../../components/match/MatchRow';
import { IconButton } from '../../components/ui/IconButton';
import { spacing } from '../../config/theme';
import { useFormatter } from '../../context/FormatterContext';
import type { TripEntry } from '../../domain/trip';
import { listTripChanges } from '../../domain/tripChanges';
import { useTripActions } from '../../hooks/useTrip';

export function TripMatchRow({
  entry,
  heading,
}: {
  entry: TripEntry;
  heading: MatchRowProps['heading'];
}) {
  const { t } = useTranslation();
  const { formatTeams } = useFormatter();
  const { removeMatch } = useTripActions();
  const [change] = listTripChanges(entry);
  return (
    <View style={styles.row}>
      <View style={styles.match}>
        <MatchRow
          fixture={entry}
          heading={heading}
          trailingText={entry.stadium.city}
          badge={
            change && {
              label: t(change === 'moved' ? 'trip.movedBadge' : 'trip.changedBadge'),
              tone: 'warning',
            }
          }
          isListed={entry.isListed}
          hidesTripMark
        />
      </View>
      <IconButton
        icon="close"
        accessibilityLabel={t('trip.remove', { teams: formatTeams(entry) })}
        onPress={() => removeMatch(entry.match.id)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  // The icon button's own padding replaces the row's.
  match: { flex: 1, marginRight: -spacing.md },
});
