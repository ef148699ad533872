import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ClubBadge } from '../../components/club/ClubBadge';
import { MatchRow } from '../../components/match/MatchRow';
import { SaveStar } from '../../components/place/SaveStar';
import { StadiumRow } from '../../components/stadium/StadiumRow';
import { RowGroup } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Section } from '../../components/ui/Section';
import { StatusView } from '../../components/ui/StatusView';
import { useFormatter } from '../../context/FormatterContext';
import { useSelection } from '../../context/SelectionContext';
import { countHits } from '../../domain/search';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { SearchOutcome } from '../../hooks/useSearch';
import { useOpenTab, useShowOnMap } from '../../hooks/useTabNavigation';
import { joinDetails } from '../../i18n/formatter';
import type { RootNavigation } from '../../navigation/routes';

interface SearchResultGroupsProps {
  outcome: SearchOutcome;
  isOffline: boolean;
  /** Called for any chosen result. */
  onOpen: () => void;
  /** Also called when the result leads to the Map, from where the user starts a new search. */
  onFinish: () => void;
}

export function SearchResultGroups({
  outcome,
  isOffline,
  onOpen,
  onFinish,
}: SearchResultGroupsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { getAssociationName } = useFormatter();
  const { updateFilter } = useSelection();
  const showOnMap = useShowOnMap();
  const openTab = useOpenTab();
  const { query, places, clubs, stadiums, competitions, fixtures } = outcome;
  const resultCount = places.length + countHits(outcome);
  useAnnouncement(t('search.resultCount', { count: resultCount }));

  if (resultCount === 0) {
    return (
      <View>
        <StatusView
          icon="search"
          title={t('search.noResults', { query })}
          message={t(isOffline ? 'errors.unreachableMessage' : 'search.noResultsHint')}
        />
      </View>
    );
  }

  return (
    <>
      <ResultGroup title={t('search.places')}>
        {places.map((place) => (
          <ListRow
            key={`${place.lat},${place.lon}`}
            icon="location"
            title={place.label}
            subtitle={place.subtitle}
            highlightedText={query}
            actions={<SaveStar place={place} />}
            onPress={() => {
              onOpen();
              onFinish();
              showOnMap(place);
            }}
          />
        ))}
      </ResultGroup>
      <ResultGroup title={t('search.clubs')}>
        {clubs.map((club) => (
          <ListRow
            key={club.id}
            leading={<ClubBadge club={club} width={34} />}
            title={club.name}
            subtitle={club.leagueName}
            highlightedText={query}
            onPress={() => {
              onOpen();
              navigation.navigate('Club', { clubId: club.id });
            }}
          />
        ))}
      </ResultGroup>
      <ResultGroup title={t('search.stadiums')}>
        {stadiums.map((stadium) => (
          <StadiumRow key={stadium.id} stadium={stadium} highlightedText={query} onOpen={onOpen} />
        ))}
      </ResultGroup>
      <ResultGroup title={t('search.competitions')}>
        {competitions.map((competition) => (
          <ListRow
            key={competition.id}
            icon="trophy"
            title={competition.name}
            subtitle={joinDetails(
              getAssociationName(competition),
              t('filters.matchesAhead', { count: competition.upcomingMatchCount }),
            )}
            highlightedText={query}
            onPress={() => {
              onOpen();
              onFinish();
              updateFilter({ competitionIds: [competition.id] });
              openTab('Map');
            }}
          />
        ))}
      </ResultGroup>
      <ResultGroup title={t('search.matches')}>
        {fixtures.map((fixture) => (
          <MatchRow key={fixture.match.id} fixture={fixture} heading="none" onOpen={onOpen} />
        ))}
      </ResultGroup>
    </>
  );
}

function ResultGroup({ title, children }: { title: string; children: ReactElement[] }) {
  if (children.length === 0) return null;
  return (
    <Section title={title}>
      <RowGroup>{children}</RowGroup>
    </Section>
  );
}
