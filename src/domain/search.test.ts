import { buildFixtureSet, NOW } from '../../test/builders';
import { SEASON } from '../../test/season';
import { addRecentSearch, searchFixtureSet } from './search';

const listRecentQueries = (queries: string[]) =>
  queries
    .map((query) => ({ id: query, query, createdAt: NOW }))
    .reduce(addRecentSearch, [])
    .map(({ query }) => query);

describe('addRecentSearch', () => {
  it('keeps the newest 20', () => {
    const queries = Array.from({ length: 21 }, (_, index) => `query ${index}`);

    expect(listRecentQueries(queries)).toEqual(queries.slice(1).reverse());
  });

  it('moves a repeated query to the front, without regard to case', () => {
    expect(listRecentQueries(['madrid', 'porto', 'Madrid'])).toEqual(['Madrid', 'porto']);
  });
});

describe('searchFixtureSet', () => {
  const search = (query: string) => searchFixtureSet(buildFixtureSet(SEASON), query);

  it('finds a match by both clubs', () => {
    expect(search('chelsea arsenal').fixtures.map(({ match }) => match.id)).toEqual([
      'arsenal-chelsea',
    ]);
  });

  it('finds a stadium by its city', () => {
    expect(search('birmingham').stadiums.map(({ name }) => name)).toEqual(['Villa Park']);
  });

  it('finds a competition', () => {
    expect(search('liga').competitions.map(({ name }) => name)).toEqual(['La Liga']);
  });
});
