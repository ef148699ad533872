import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { ClubBadge, getClubColor } from '../../components/club/ClubBadge';
import { WebsiteButton } from '../../components/club/WebsiteButton';
import { DetailFallback } from '../../components/DetailFallback';
import { SeasonListStatus, SeasonOfflineNotice } from '../../components/match/SeasonListStatus';
import { useFixtureListProps } from '../../components/match/useFixtureListProps';
import { DirectionsButton } from '../../components/stadium/DirectionsButton';
import { NearbyMatchesRow } from '../../components/stadium/NearbyMatchesRow';
import { AppText } from '../../components/ui/AppText';
import { Button, ButtonRow } from '../../components/ui/Button';
import { Card, RowGroup } from '../../components/ui/Card';
import { CollapsingHeader, useHeaderCollapse } from '../../components/ui/CollapsingHeader';
import { ListRow } from '../../components/ui/ListRow';
import { useContentStyle } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { spacing } from '../../config/theme';
import { useFormatter } from '../../context/FormatterContext';
import type { Club, StadiumDetail } from '../../domain/model';
import { useStadiumDetail, type SeasonDetail } from '../../hooks/useSeasonDetail';
import { useSystemActions } from '../../hooks/useSystemActions';
import type { RootNavigation, RootScreenProps } from '../../navigation/routes';
import { StadiumFacts } from './StadiumFacts';
import { StadiumPicture } from './StadiumPicture';
import { StadiumSkeleton } from './StadiumSkeleton';

const COLLAPSE_OFFSET = 130;

export function StadiumScreen({ route }: RootScreenProps<'Stadium'>) {
  const { stadiumId } = route.params;
  // A link to another stadium reuses this screen; the key resets its scroll position and sheets.
  return <StadiumContent key={stadiumId} stadiumId={stadiumId} />;
}

function StadiumContent({ stadiumId }: { stadiumId: string }) {
  const season = useStadiumDetail(stadiumId);
  const listProps = useFixtureListProps('month', { hidesStadium: true });
  const contentStyle = useContentStyle();
  const { isCollapsed, scrollProps } = useHeaderCollapse(COLLAPSE_OFFSET);
  const { detail } = season;

  if (!detail) {
    return <DetailFallback subject="stadium" query={season.query} skeleton={<StadiumSkeleton />} />;
  }

  return (
    <View style={styles.screen}>
      <CollapsingHeader title={detail.stadium.name} isCollapsed={isCollapsed} />
      <SectionList
        {...listProps}
        {...scrollProps}
        sections={season.sections}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={<StadiumSummary detail={detail} season={season} />}
        ListFooterComponent={<SeasonListStatus season={season} />}
      />
    </View>
  );
}

interface StadiumSummaryProps {
  detail: StadiumDetail;
  season: SeasonDetail<StadiumDetail>;
}

function StadiumSummary({ detail, season }: StadiumSummaryProps) {
  const { t } = useTranslation();
  const { getCountryName } = useFormatter();
  const { shareStadium } = useSystemActions();
  const { stadium, clubs, matches } = detail;
  const homeClubs = clubs.filter((club) => stadium.clubIds.includes(club.id));
  const scheduledCount = matches.filter((match) => match.status === 'scheduled').length;

  return (
    <View style={styles.summary}>
      <StadiumPicture stadium={stadium} tintColor={getClubColor(homeClubs[0])} />
      <View>
        <AppText variant="display" role="heading" maxFontSizeMultiplier={1.4}>
          {stadium.name}
        </AppText>
        <AppText color="textSecondary">{`${stadium.city}, ${getCountryName(stadium.countryCode)}`}</AppText>
      </View>
      <StadiumFacts
        stadium={stadium}
        matchCount={season.listState === 'complete' && matches.length > 0 ? scheduledCount : null}
      />
      <ButtonRow>
        <DirectionsButton stadium={stadium} variant="primary" />
        <Button
          label={t('stadium.share')}
          icon="share-outline"
          variant="secondary"
          onPress={() => shareStadium(stadium)}
        />
      </ButtonRow>
      {homeClubs.length > 0 && <HomeClubs clubs={homeClubs} />}
      <Card>
        <NearbyMatchesRow stadium={stadium} />
      </Card>
      <SeasonOfflineNotice season={season} />
    </View>
  );
}

function HomeClubs({ clubs }: { clubs: Club[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  return (
    <Section title={t('stadium.homeClub', { count: clubs.length })}>
      <RowGroup>
        {clubs.map((club) => (
          <ListRow
            key={club.id}
            leading={<ClubBadge club={club} width={32} />}
            title={club.shortName}
            subtitle={club.leagueName}
            actions={club.websiteUrl && <WebsiteButton club={club} />}
            onPress={() => navigation.push('Club', { clubId: club.id })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  summary: { gap: spacing.md, paddingBottom: spacing.md },
});
