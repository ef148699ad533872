import { SectionList, StyleSheet, View } from 'react-native';
import { ClubBadge } from '../../components/club/ClubBadge';
import { WebsiteButton } from '../../components/club/WebsiteButton';
import { DetailFallback } from '../../components/DetailFallback';
import { SeasonListStatus, SeasonOfflineNotice } from '../../components/match/SeasonListStatus';
import { useFixtureListProps } from '../../components/match/useFixtureListProps';
import { NearbyMatchesRow } from '../../components/stadium/NearbyMatchesRow';
import { StadiumRow } from '../../components/stadium/StadiumRow';
import { RowGroup } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Screen, ScreenHeader, useContentStyle } from '../../components/ui/Screen';
import { spacing } from '../../config/theme';
import { useClubDetail } from '../../hooks/useSeasonDetail';
import type { RootScreenProps } from '../../navigation/routes';

export function ClubScreen({ route }: RootScreenProps<'Club'>) {
  const season = useClubDetail(route.params.clubId);
  const listProps = useFixtureListProps('month');
  const contentStyle = useContentStyle();

  if (!season.detail) return <DetailFallback subject="club" query={season.query} />;

  const { club, stadiums } = season.detail;
  const homeStadium = stadiums.find((stadium) => stadium.id === club.homeStadiumId);

  return (
    <Screen>
      <ScreenHeader title={club.shortName} hasBackButton />
      <SectionList
        {...listProps}
        sections={season.sections}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={
          <View style={styles.summary}>
            <RowGroup>
              <ListRow
                leading={<ClubBadge club={club} width={36} />}
                title={club.name}
                subtitle={club.leagueName}
                actions={<WebsiteButton club={club} />}
              />
              {homeStadium && <StadiumRow stadium={homeStadium} />}
              {homeStadium && <NearbyMatchesRow stadium={homeStadium} />}
            </RowGroup>
            <SeasonOfflineNotice season={season} />
          </View>
        }
        ListFooterComponent={<SeasonListStatus season={season} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
