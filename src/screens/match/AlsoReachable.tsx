import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeLeg, getVerdictBadge } from '../../components/match/legText';
import { MatchRow } from '../../components/match/MatchRow';
import { AppText } from '../../components/ui/AppText';
import { RowGroup } from '../../components/ui/Card';
import { Notice, OfflineNotice } from '../../components/ui/Notice';
import { Section } from '../../components/ui/Section';
import { SkeletonRows } from '../../components/ui/SkeletonRows';
import { spacing } from '../../config/theme';
import { useFormatter } from '../../context/FormatterContext';
import type { Fixture } from '../../domain/model';
import type { ReachableMatch } from '../../domain/reachableMatches';
import { useReachableMatches } from '../../hooks/useReachableMatches';

export function AlsoReachable({ fixture }: { fixture: Fixture }) {
  const { t } = useTranslation();
  const { matches, isLoading, isOffline } = useReachableMatches(fixture);
  const fittingMatches = matches.filter(({ leg }) => leg !== null);
  const unconfirmedMatches = matches.filter(({ leg }) => leg === null);

  function renderBody() {
    if (isOffline) return <OfflineNotice message={t('match.reachableOffline')} />;
    if (isLoading) return <SkeletonRows layout="match" rowCount={2} hasLabel={false} />;
    if (matches.length === 0)
      return <Notice icon="time-outline" message={t('match.nothingReachable')} />;
    return (
      <View style={styles.groups}>
        {fittingMatches.length > 0 && <ReachableRows matches={fittingMatches} />}
        {unconfirmedMatches.length > 0 && (
          <>
            <AppText variant="caption" color="textSecondary">
              {t('match.nearbyUnconfirmed')}
            </AppText>
            <ReachableRows matches={unconfirmedMatches} />
          </>
        )}
      </View>
    );
  }

  return <Section title={t('match.alsoReachable')}>{renderBody()}</Section>;
}

function ReachableRows({ matches }: { matches: ReachableMatch[] }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <RowGroup>
      {matches.map(({ fixture, leg }) => (
        <MatchRow
          key={fixture.match.id}
          fixture={fixture}
          heading="day"
          trailingText={formatter.formatDistance(fixture.distanceKm ?? 0)}
          badge={leg ? getVerdictBadge(leg, t) : undefined}
          note={leg ? describeLeg(leg, t, formatter) : undefined}
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ groups: { gap: spacing.sm } });
