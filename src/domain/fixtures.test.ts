import {
  buildFixture,
  buildFixtureSet,
  CHAMPIONSHIP,
  EMIRATES,
  FALMER,
  LONDON,
} from '../../test/builders';
import { calculateDistanceKm } from './distance';
import {
  filterFixtures,
  groupByDay,
  groupByMonth,
  listFixtures,
  listStadiumPins,
} from './fixtures';

const CRITERIA = {
  fromMs: Date.parse('2027-01-16T00:00:00Z'),
  toMs: Date.parse('2027-01-17T00:00:00Z'),
  radiusKm: 100,
  competitionIds: [],
};

const listFromLondon = (...fieldsList) =>
  listFixtures(buildFixtureSet(fieldsList.map(buildFixture)), LONDON);
const getIds = (fixtures) => fixtures.map(({ match }) => match.id);
const summarize = (sections) => sections.map(({ key, data }) => [key, ...getIds(data)]);

describe('listFixtures', () => {
  it('sorts by kick-off, then distance, then id', () => {
    const fixtures = listFromLondon(
      { id: 'a', kickoffUtc: '2027-01-16T15:01:00Z' },
      { id: 'b', stadium: FALMER },
      { id: 'd' },
      { id: 'c' },
    );

    expect(getIds(fixtures)).toEqual(['c', 'd', 'b', 'a']);
  });

  it('throws for a match whose stadium is missing', () => {
    const fixtureSet = { ...buildFixtureSet([buildFixture()]), stadiums: [] };

    expect(() => listFixtures(fixtureSet, null)).toThrow('arsenal-chelsea');
  });
});

describe('filterFixtures', () => {
  const exactRadiusKm = calculateDistanceKm(LONDON, EMIRATES);

  it.each([
    ['at the first instant', { kickoffUtc: '2027-01-16T00:00:00Z' }, {}],
    ['at 23:59 on the last day', { kickoffUtc: '2027-01-16T23:59:00Z' }, {}],
    ['at exactly radiusKm', {}, { radiusKm: exactRadiusKm }],
    ['that is postponed', { status: 'postponed' }, {}],
    ['that is cancelled', { status: 'cancelled' }, {}],
    [
      'of a chosen competition',
      { competition: CHAMPIONSHIP },
      { competitionIds: ['championship'] },
    ],
  ])('includes a match %s', (_, fields, criteria) => {
    expect(filterFixtures(listFromLondon(fields), { ...CRITERIA, ...criteria })).toHaveLength(1);
  });

  it.each([
    ['before the first day', { kickoffUtc: '2027-01-15T23:59:00Z' }, {}],
    ['at midnight after the last day', { kickoffUtc: '2027-01-17T00:00:00Z' }, {}],
    ['a metre beyond radiusKm', {}, { radiusKm: exactRadiusKm - 0.001 }],
    ['that is played', { status: 'played' }, {}],
    ['of another competition', {}, { competitionIds: ['championship'] }],
  ])('excludes a match %s', (_, fields, criteria) => {
    expect(filterFixtures(listFromLondon(fields), { ...CRITERIA, ...criteria })).toEqual([]);
  });
});

describe('groupByDay', () => {
  it('has one section per stadium date, also where kick-off order crosses a zone border', () => {
    const fixtures = listFromLondon(
      { id: 'east', kickoffUtc: '2027-01-16T23:15:00Z', stadiumUtcOffsetMinutes: 60 },
      { id: 'west', kickoffUtc: '2027-01-16T23:30:00Z' },
      { id: 'sunday', kickoffUtc: '2027-01-17T12:00:00Z' },
    );

    expect(summarize(groupByDay(fixtures))).toEqual([
      ['2027-01-16', 'west'],
      ['2027-01-17', 'east', 'sunday'],
    ]);
  });
});

describe('groupByMonth', () => {
  it('uses the stadium date', () => {
    const fixtures = listFromLondon(
      { id: 'a' },
      { id: 'b', kickoffUtc: '2027-02-01T02:00:00Z', stadiumUtcOffsetMinutes: -300 },
      { id: 'c', kickoffUtc: '2027-02-06T15:00:00Z' },
    );

    expect(summarize(groupByMonth(fixtures))).toEqual([
      ['2027-01-01', 'a', 'b'],
      ['2027-02-01', 'c'],
    ]);
  });
});

describe('listStadiumPins', () => {
  it('has each stadium once, with its number of matches', () => {
    const pins = listStadiumPins(
      listFromLondon({ id: 'a' }, { id: 'b', stadium: FALMER }, { id: 'c' }),
    );

    expect(pins).toMatchObject([
      { stadiumId: EMIRATES.id, lat: EMIRATES.lat, lon: EMIRATES.lon, matchCount: 2 },
      { stadiumId: FALMER.id, matchCount: 1 },
    ]);
  });
});
