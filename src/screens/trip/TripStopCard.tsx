import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeLeg, getVerdictBadge } from '../../components/match/legText';
import { AppText } from '../../components/ui/AppText';
import { Badge } from '../../components/ui/Badge';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { spacing } from '../../config/theme';
import { useFormatter } from '../../context/FormatterContext';
import { createThemedStyles } from '../../context/ThemeContext';
import type { Fixture } from '../../domain/model';
import type { TripStop } from '../../domain/trip';
import { useTripLeg } from '../../hooks/useTrip';
import { TripMatchRow } from './TripMatchRow';

/** A saved match, under the journey that leads to it. */
export function TripStopCard({ stop, isFirstOfDay }: { stop: TripStop; isFirstOfDay: boolean }) {
  const styles = useStyles();
  const { entry, previousEntry } = stop;
  return (
    <View style={!previousEntry && !isFirstOfDay && styles.withoutLeg}>
      {previousEntry && <Leg from={previousEntry} to={entry} />}
      <Card>
        <TripMatchRow entry={entry} heading="day" />
      </Card>
    </View>
  );
}

function Leg({ from, to }: { from: Fixture; to: Fixture }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const leg = useTripLeg(from, to);
  const badge = getVerdictBadge(leg, t);

  return (
    <View testID="trip-leg" accessible style={styles.leg}>
      <View style={styles.connector} />
      <Icon name={leg.driveMinutes === null ? 'swap-vertical' : 'car-outline'} size={16} />
      <View style={styles.legTexts}>
        <AppText variant="caption" color="textSecondary" style={styles.description}>
          {describeLeg(leg, t, formatter)}
        </AppText>
        {badge && <Badge {...badge} />}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  withoutLeg: { marginTop: spacing.sm },
  leg: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingLeft: spacing.xl },
  connector: {
    alignSelf: 'stretch',
    width: 2,
    marginRight: spacing.xs,
    backgroundColor: colors.muted,
  },
  legTexts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingVertical: 10,
  },
  description: { maxWidth: '100%' },
}));
