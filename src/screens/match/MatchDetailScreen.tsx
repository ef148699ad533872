import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ClubBadge } from '../../components/club/ClubBadge';
import { DetailFallback } from '../../components/DetailFallback';
import { DirectionsButton } from '../../components/stadium/DirectionsButton';
import { StadiumRow } from '../../components/stadium/StadiumRow';
import { Button, ButtonRow } from '../../components/ui/Button';
import { Card, RowGroup } from '../../components/ui/Card';
import { CollapsingHeader, useHeaderCollapse } from '../../components/ui/CollapsingHeader';
import { Icon } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { ListRow } from '../../components/ui/ListRow';
import { OfflineNotice } from '../../components/ui/Notice';
import { ScreenFooter } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { spacing } from '../../config/theme';
import { useFormatter } from '../../context/FormatterContext';
import { useSelection } from '../../context/SelectionContext';
import { calculateDistanceKm } from '../../domain/distance';
import { getDisplayStatus } from '../../domain/matchStatus';
import type { Fixture } from '../../domain/model';
import { useIsOffline } from '../../hooks/queryStatus';
import { useMatch } from '../../hooks/useMatch';
import { useSystemActions } from '../../hooks/useSystemActions';
import { useIsInTrip, useTripActions } from '../../hooks/useTrip';
import type { RootScreenProps } from '../../navigation/routes';
import { playSelectionHaptic } from '../../services/haptics';
import { AlsoReachable } from './AlsoReachable';
import { FixtureNotice } from './FixtureNotice';
import { KickoffCard } from './KickoffCard';
import { MatchHeader } from './MatchHeader';

const COLLAPSE_OFFSET = 12;

export function MatchDetailScreen({ route }: RootScreenProps<'MatchDetail'>) {
  const { t } = useTranslation();
  const { formatTeams, formatDistance } = useFormatter();
  const { origin } = useSelection();
  const { addToCalendar } = useSystemActions();
  const query = useMatch(route.params.matchId);
  const isOffline = useIsOffline(query);
  const { isCollapsed, scrollProps } = useHeaderCollapse(COLLAPSE_OFFSET);

  if (!query.data?.fixture) return <DetailFallback subject="match" query={query} />;

  const { fixture, isListed } = query.data;
  const { stadium } = fixture;
  const status = getDisplayStatus(fixture.match, isListed);

  return (
    <View style={styles.screen}>
      <CollapsingHeader
        title={formatTeams(fixture)}
        isCollapsed={isCollapsed}
        action={
          status === 'scheduled' && (
            <IconButton
              icon="calendar-outline"
              variant={isCollapsed ? 'card' : 'artwork'}
              accessibilityLabel={t('match.addToCalendar')}
              onPress={() => addToCalendar(fixture)}
            />
          )
        }
      />
      <ScrollView {...scrollProps}>
        <MatchHeader fixture={fixture} status={status} />
        <View style={styles.content}>
          {isOffline && <OfflineNotice message={t('match.offline')} />}
          <KickoffCard fixture={fixture} status={status} />
          <FixtureNotice competition={fixture.competition} />
          <Card>
            <StadiumRow
              stadium={stadium}
              distanceText={
                origin ? formatDistance(calculateDistanceKm(origin, stadium)) : undefined
              }
            />
          </Card>
          <ClubWebsites fixture={fixture} />
          {status === 'scheduled' && <AlsoReachable fixture={fixture} />}
        </View>
      </ScrollView>
      <ScreenFooter>
        <ButtonRow>
          <TripButton fixture={fixture} isListed={isListed} />
          <DirectionsButton stadium={stadium} variant="secondary" />
        </ButtonRow>
      </ScreenFooter>
    </View>
  );
}

function ClubWebsites({ fixture }: { fixture: Fixture }) {
  const { t } = useTranslation();
  const { openWebsite } = useSystemActions();
  const links = [fixture.homeClub, fixture.awayClub].flatMap((club) =>
    club.websiteUrl ? [{ club, url: club.websiteUrl }] : [],
  );
  if (links.length === 0) return null;
  return (
    <Section title={t('match.clubWebsites')}>
      <RowGroup>
        {links.map(({ club, url }) => (
          <ListRow
            key={club.id}
            role="link"
            accessibilityLabel={t('match.openWebsite', { club: club.name })}
            leading={<ClubBadge club={club} width={22} />}
            title={club.name}
            trailing={<Icon name="open-outline" size={18} />}
            onPress={() => openWebsite(url)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function TripButton({ fixture, isListed }: { fixture: Fixture; isListed: boolean }) {
  const { t } = useTranslation();
  const isInTrip = useIsInTrip(fixture.match.id);
  const { addMatch, removeMatch } = useTripActions();
  return (
    <Button
      label={t(isInTrip ? 'match.removeFromTrip' : 'match.addToTrip')}
      icon={isInTrip ? 'remove' : 'add'}
      variant={isInTrip ? 'secondary' : 'primary'}
      onPress={() => {
        playSelectionHaptic();
        if (isInTrip) removeMatch(fixture.match.id);
        else void addMatch(fixture, isListed);
      }}
    />
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xl,
  },
});
