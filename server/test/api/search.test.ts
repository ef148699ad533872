import { beforeAll, describe, expect, it } from 'vitest';
import type { Schemas } from '../../src/api.js';
import { setUpTestDatabase } from '../support/database.js';
import { getIds, seedDatabase, type Row } from '../support/seed.js';
import { setUpTestServer } from '../support/server.js';

const { pool, url } = setUpTestDatabase({ withGazetteer: true });
const api = setUpTestServer(url);

const search = (q: string) => api.getBody<Schemas['SearchResults']>('/v1/search', { q });

function buildClub(id: string, name: string, shortName: string, columns: object = {}): Row {
  return { id, name, short_name: shortName, abbreviation: '-', ...columns };
}

function buildMatch(home: string, away: string, stadiumId: string, date: string): Row {
  return {
    id: `${home}-${away}`,
    home_club_id: home,
    away_club_id: away,
    stadium_id: stadiumId,
    kickoff_utc: `${date}T15:00Z`,
  };
}

beforeAll(() =>
  seedDatabase(pool, {
    competitions: [
      { id: 'ger1', name: 'Bundesliga', country_name: 'Germany' },
      { id: 'mls', name: 'Major League Soccer' },
      { id: 'caf-cl', name: 'CAF Champions League' },
      { id: 'uefa-cl', name: 'UEFA Champions League' },
      { id: 'eng0', name: 'Welsh Premier League' },
      { id: 'wal2', name: 'Premier League 2' },
    ],
    stadiums: [
      { id: 'emirates', name: 'Emirates Stadium', aliases: ['Ashburton Grove'], capacity: 60000 },
      { id: 'st-james-park', name: 'St James’ Park', city: 'Newcastle upon Tyne' },
      { id: 'westfalen', name: 'Signal Iduna Park', city: 'Dortmund', capacity: 81365 },
      { id: 'rote-erde', name: 'Stadion Rote Erde', city: 'Dortmund', capacity: 9999 },
      { id: 'rheinenergie', name: 'RheinEnergieStadion', city: 'Köln' },
      { id: 'san-siro', name: 'San Siro', city: 'Milan', capacity: 75000 },
      { id: 'yokohama', name: 'International Stadium', city: 'Yokohama', capacity: 72000 },
    ],
    clubs: [
      buildClub('arsenal', 'Arsenal FC', 'Arsenal FC', { home_stadium_id: 'emirates' }),
      buildClub('arsenal-tula', 'Arsenal Tula', 'Arsenal'),
      buildClub('tottenham', 'Tottenham Hotspur', 'Tottenham', { nicknames: ['Spurs'] }),
      buildClub('man-united', 'Manchester United', 'Manchester United'),
      buildClub('gladbach', 'Borussia Mönchengladbach', 'Gladbach'),
      buildClub('dortmund', 'Borussia Dortmund', 'Dortmund', { home_stadium_id: 'westfalen' }),
      buildClub('inter', 'FC Internazionale', 'Inter', { home_stadium_id: 'san-siro' }),
      buildClub('sparta', 'Sparta Praha', 'Sparta'),
      buildClub('lens', 'RC Lens', 'Lens'),
      buildClub('betis', 'Real Betis Sevilla', 'Betis'),
      buildClub('psg', 'Paris Saint-Germain', 'Paris SG', { abbreviation: 'PSG' }),
      buildClub('fortuna', 'Fortuna Düsseldorf', 'Fortuna'),
      buildClub('widzew', 'Widzew Łódź', 'Widzew'),
      buildClub('brondby', 'Brøndby IF', 'Brøndby'),
      buildClub('koln', '1. FC Köln', 'Köln', { home_stadium_id: 'rheinenergie' }),
    ],
    matches: [
      buildMatch('chelsea', 'arsenal', 'stamford-bridge', '2027-04-03'),
      buildMatch('arsenal', 'chelsea', 'emirates', '2027-02-06'),
      buildMatch('arsenal', 'man-united', 'emirates', '2027-01-16'),
      buildMatch('dortmund', 'gladbach', 'westfalen', '2027-01-23'),
      buildMatch('koln', 'dortmund', 'rheinenergie', '2027-01-16'),
      buildMatch('dortmund', 'fortuna', 'westfalen', '2027-01-02'),
    ],
  }),
);

describe('GET /v1/search', () => {
  it.each([
    ['Spurs', 'tottenham'],
    ['Man Utd', 'man-united'],
    ['Gladbach', 'gladbach'],
    ['moenchengladbach', 'gladbach'],
    ['PSG', 'psg'],
    ['paris st germain', 'psg'],
    ['dusseldorf', 'fortuna'],
    ['lodz', 'widzew'],
    ['brondby', 'brondby'],
    ['Cologne', 'koln'],
    ['seville', 'betis'],
  ])('finds the club for "%s"', async (query, expectedId) => {
    expect(getIds((await search(query)).clubs)).toEqual([expectedId]);
  });

  it.each([
    ["St James' Park", 'st-james-park'],
    ['saint james park', 'st-james-park'],
    ['ashburton', 'emirates'],
    ['arsenal stadium', 'emirates'],
  ])('finds the stadium for "%s"', async (query, expectedId) => {
    expect(getIds((await search(query)).stadiums)).toEqual([expectedId]);
  });

  it.each(['bundes', 'germany'])('finds the competition for "%s"', async (query) => {
    expect(getIds((await search(query)).competitions)).toEqual(['ger1']);
  });

  it.each([
    ['MLS', 'mls'],
    ['EPL', 'eng1'],
    ['champions league', 'uefa-cl'],
  ])('ranks first the competition that is known as "%s"', async (query, expectedId) => {
    expect((await search(query)).competitions[0]?.id).toBe(expectedId);
  });

  it('ranks the stadium of the named club above one whose name starts alike', async () => {
    expect(getIds((await search('inter')).stadiums)).toEqual(['san-siro', 'yokohama']);
  });

  it('ranks the shorter of two competition names first', async () => {
    expect(getIds((await search('premier')).competitions).slice(-2)).toEqual(['wal2', 'eng0']);
  });

  it('finds the club, the stadiums of the city and the next matches by a word prefix', async () => {
    expect(await search('dortm')).toMatchObject({
      clubs: [{ id: 'dortmund' }],
      stadiums: [{ id: 'westfalen' }, { id: 'rote-erde' }],
      matches: [{ id: 'koln-dortmund' }, { id: 'dortmund-gladbach' }],
    });
  });

  it('lists the matches played in a city for its name', async () => {
    expect(getIds((await search('london')).matches)).toEqual([
      'arsenal-man-united',
      'arsenal-chelsea',
      'chelsea-arsenal',
    ]);
  });

  it('ranks a club with fixtures above an exact name without any', async () => {
    expect(getIds((await search('arsenal')).clubs)).toEqual(['arsenal', 'arsenal-tula']);
  });

  it.each(['arsenal chelsea', 'arsenal v chelsea', 'Chelsea vs. Arsenal', 'arsenal - chel'])(
    'finds both meetings for "%s"',
    async (query) => {
      expect(getIds((await search(query)).matches)).toEqual(['arsenal-chelsea', 'chelsea-arsenal']);
    },
  );

  it('finds a match when a club name has several words', async () => {
    expect(getIds((await search('man utd arsenal')).matches)).toEqual(['arsenal-man-united']);
  });

  it('keeps the first club while the second is not typed yet', async () => {
    expect(getIds((await search('dortmund v')).clubs)).toEqual(['dortmund']);
  });

  it('includes the entities of the matches in related', async () => {
    expect((await search('gladbach')).related).toMatchObject({
      clubs: [{ id: 'dortmund' }, { id: 'gladbach' }],
      stadiums: [{ id: 'westfalen' }],
      competitions: [{ id: 'eng1' }],
    });
  });

  it('includes the home stadium of a club that plays away in related', async () => {
    expect(getIds((await search('1. fc koln')).related.stadiums)).toEqual(['rheinenergie']);
  });

  it.each(['100%', 'ars%', '__', "' OR 1=1 --", '!&|:*()', 'arsenal dortmund'])(
    'finds nothing for "%s"',
    async (query) => {
      expect(await search(query)).toMatchObject({
        clubs: [],
        stadiums: [],
        competitions: [],
        matches: [],
      });
    },
  );
});

describe('GET /v1/search with a typing mistake', () => {
  it.each([
    ['arsnal', 'arsenal'],
    ['dortmond', 'dortmund'],
    ['sprus', 'spurs'],
    ['xhelsea', 'chelsea'],
    ['manchester unted', 'manchester united'],
    ['emirtes stadium', 'emirates stadium'],
    ['bundesligua', 'bundesliga'],
    ['arsenal v chelsae', 'arsenal v chelsea'],
  ])('answers "%s" as it answers "%s"', async (query, correctQuery) => {
    expect(await search(query)).toEqual(await search(correctQuery));
  });

  it('corrects a query that is also an alternate name of the same city', async () => {
    expect(getIds((await search('milano')).stadiums)).toEqual(['san-siro']);
  });

  it('does not correct a query that has results', async () => {
    expect((await search('pari')).stadiums).toEqual([]);
  });

  it.each(['Sens', 'Tulsa', 'Isparta'])(
    'does not correct the city "%s" to a club',
    async (query) => {
      expect((await search(query)).clubs).toEqual([]);
    },
  );
});
