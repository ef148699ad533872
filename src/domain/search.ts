import { listFixtures, type ListedFixture } from './fixtures';
import type { Club, Competition, FixtureSet, SearchResults, Stadium } from './model';
import { matchesQuery } from './textMatch';

export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 100;

const MAX_RECENT_SEARCH_COUNT = 20;
const MAX_OFFLINE_RESULT_COUNT = 6;

export interface RecentSearch {
  id: string;
  query: string;
  createdAt: string;
}

export interface SearchHits {
  clubs: Club[];
  stadiums: Stadium[];
  competitions: Competition[];
  fixtures: ListedFixture[];
}

export function toSearchHits(results: SearchResults): SearchHits {
  const { clubs, stadiums, competitions, matches, related } = results;
  return { clubs, stadiums, competitions, fixtures: listFixtures({ ...related, matches }, null) };
}

export function searchFixtureSet(fixtureSet: FixtureSet, query: string): SearchHits {
  function findHits<Item>(items: Item[], getTexts: (item: Item) => string[]): Item[] {
    return items
      .filter((item) => matchesQuery(getTexts(item), query))
      .slice(0, MAX_OFFLINE_RESULT_COUNT);
  }
  const getClubNames = (club: Club) => [club.name, club.shortName, club.abbreviation];

  return {
    clubs: findHits(fixtureSet.clubs, getClubNames),
    stadiums: findHits(fixtureSet.stadiums, (stadium) => [stadium.name, stadium.city]),
    competitions: findHits(fixtureSet.competitions, (competition) => [competition.name]),
    fixtures: findHits(listFixtures(fixtureSet, null), ({ homeClub, awayClub }) =>
      [homeClub, awayClub].flatMap(getClubNames),
    ),
  };
}

/** Newest first. Repeating a query moves it to the front. */
export function addRecentSearch(searches: RecentSearch[], search: RecentSearch): RecentSearch[] {
  const otherSearches = searches.filter(
    ({ query }) => query.toLowerCase() !== search.query.toLowerCase(),
  );
  return [search, ...otherSearches].slice(0, MAX_RECENT_SEARCH_COUNT);
}

export function countHits({ clubs, stadiums, competitions, fixtures }: SearchHits): number {
  return clubs.length + stadiums.length + competitions.length + fixtures.length;
}
