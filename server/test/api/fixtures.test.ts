import { describe, expect, it } from 'vitest';
import type { Schemas } from '../../src/api.js';
import { setUpTestDatabase } from '../support/database.js';
import { getIds, LONDON_WEEK, seedDatabase } from '../support/seed.js';
import { setUpTestServer, type Query } from '../support/server.js';

const { pool, url } = setUpTestDatabase();
const api = setUpTestServer(url);

const getFixtures = (query: Query = {}) =>
  api.getBody<Schemas['FixtureSet']>('/v1/fixtures', { ...LONDON_WEEK, ...query });
const getMatchIds = async (query?: Query) => getIds((await getFixtures(query)).matches);

describe('GET /v1/fixtures', () => {
  it('returns a match with its instant in UTC and its stadium offset', async () => {
    await seedDatabase(pool, {
      matches: [
        {
          id: 'match',
          kickoff_utc: '2027-01-16T15:30:00+01:00',
          stadium_utc_offset_minutes: 60,
          round_name: 'Matchday 21',
        },
      ],
    });

    expect((await getFixtures()).matches).toEqual([
      {
        id: 'match',
        competitionId: 'eng1',
        homeClubId: 'chelsea',
        awayClubId: 'sunderland',
        stadiumId: 'stamford-bridge',
        kickoffUtc: '2027-01-16T14:30:00Z',
        kickoffConfirmed: true,
        hasKickoffTime: true,
        stadiumUtcOffsetMinutes: 60,
        status: 'scheduled',
        roundName: 'Matchday 21',
        updatedAt: '2027-01-01T09:00:00Z',
      },
    ]);
  });

  it('includes each referenced entity once, and no other', async () => {
    await seedDatabase(pool, {
      competitions: [{ id: 'unused' }],
      stadiums: [{ id: 'unused' }],
      clubs: [{ id: 'unused' }],
      matches: [{ id: 'first' }, { id: 'second' }],
    });

    expect(await getFixtures()).toMatchObject({
      stadiums: [{ id: 'stamford-bridge', clubIds: ['chelsea'] }],
      clubs: [{ id: 'chelsea', leagueName: 'Premier League' }, { id: 'sunderland' }],
      competitions: [{ id: 'eng1', upcomingMatchCount: 2 }],
    });
  });

  it('orders matches by kick-off and id', async () => {
    await seedDatabase(pool, {
      matches: [{ id: 'b' }, { id: 'a' }, { id: 'c', kickoff_utc: '2027-01-11T15:00:00Z' }],
    });

    expect(await getMatchIds()).toEqual(['c', 'a', 'b']);
  });

  it('includes from and excludes to', async () => {
    await seedDatabase(pool, {
      matches: [
        { id: 'before-from', kickoff_utc: '2027-01-09T23:59:59Z' },
        { id: 'at-from', kickoff_utc: LONDON_WEEK.from },
        { id: 'at-to', kickoff_utc: LONDON_WEEK.to },
      ],
    });

    expect(await getMatchIds()).toEqual(['at-from']);
  });

  it('applies the UTC offset of from', async () => {
    await seedDatabase(pool, { matches: [{ id: 'match' }] });

    expect(await getMatchIds({ from: '2027-01-16T16:00:00+01:00' })).toEqual(['match']);
  });

  it('keeps postponed and cancelled matches and excludes played ones', async () => {
    const statuses = ['cancelled', 'played', 'postponed'];
    await seedDatabase(pool, { matches: statuses.map((status) => ({ id: status, status })) });

    expect(await getMatchIds()).toEqual(['cancelled', 'postponed']);
  });

  it('locates a match at its venue, not at the ground of the home club', async () => {
    await seedDatabase(pool, {
      stadiums: [{ id: 'old-trafford', lat: 53.463, lon: -2.291 }],
      matches: [{ id: 'moved', stadium_id: 'old-trafford' }, { id: 'at-home' }],
    });

    expect(await getMatchIds()).toEqual(['at-home']);
  });

  it('includes a stadium beyond the antimeridian', async () => {
    await seedDatabase(pool, {
      stadiums: [{ id: 'stamford-bridge', lat: -17, lon: -178 }],
      matches: [{ id: 'match' }],
    });

    expect(await getMatchIds({ lat: -17, lon: 179.9, radiusKm: 500 })).toEqual(['match']);
  });

  it.each([
    ['eng2,unknown', ['championship']],
    ['', ['championship', 'premier-league']],
  ])('filters by competitionIds=%s', async (competitionIds, expectedIds) => {
    await seedDatabase(pool, {
      competitions: [{ id: 'eng2' }],
      matches: [{ id: 'premier-league' }, { id: 'championship', competition_id: 'eng2' }],
    });

    expect(await getMatchIds({ competitionIds })).toEqual(expectedIds);
  });

  it('accepts a range of 32 days', async () => {
    await seedDatabase(pool, { matches: [{ id: 'match' }] });

    expect(await getMatchIds({ to: '2027-02-11T00:00:00Z' })).toEqual(['match']);
  });

  it.each([
    ['to', '2027-02-11T00:00:01Z'],
    ['to', LONDON_WEEK.from],
    ['from', '2027-02-30T00:00:00Z'],
    ['from', '2027-01-10T00:00:00'],
    ['from', '2026-12-31T23:59:60Z'],
    ['radiusKm', 511],
    ['competitionIds', Array(301).fill('a').join()],
  ])('rejects an invalid %s (case %#)', async (name, value) => {
    const response = await api.get('/v1/fixtures', { ...LONDON_WEEK, [name]: value });

    expect(response.body).toMatchObject({
      status: 400,
      detail: expect.stringMatching(`^${name} `),
    });
  });
});

describe('GET /v1/matches', () => {
  it('returns played matches and leaves out unknown ids', async () => {
    await seedDatabase(pool, {
      matches: [{ id: 'old', status: 'played', kickoff_utc: '2026-08-01T15:00Z' }, { id: 'other' }],
    });

    const body = await api.getBody<Schemas['FixtureSet']>('/v1/matches', {
      ids: 'old,unknown,old',
    });

    expect(getIds(body.matches)).toEqual(['old']);
  });

  it('accepts 100 ids of the maximum length', async () => {
    const response = await api.get('/v1/matches', { ids: Array(100).fill('a'.repeat(119)).join() });

    expect(response.status).toBe(200);
  });

  it('rejects 101 ids', async () => {
    const response = await api.get('/v1/matches', { ids: Array(101).fill('a').join() });

    expect(response.body.detail).toBe('ids must have at most 100 ids, received 101');
  });
});

describe('GET /v1/fixture-counts', () => {
  const getCounts = (query: Query = {}) =>
    api.getBody<Schemas['FixtureCounts']>('/v1/fixture-counts', {
      lat: 51.5,
      lon: -0.1,
      radiusKm: 100,
      ...query,
    });

  it('counts upcoming scheduled matches in the area by day, with their stadiums', async () => {
    await seedDatabase(pool, {
      stadiums: [
        { id: 'wembley', lat: 51.556, lon: -0.28 },
        { id: 'distant', lat: 55 },
      ],
      matches: [
        { id: 'may', stadium_id: 'wembley', kickoff_utc: '2027-05-22T15:00Z' },
        { id: 'january-1' },
        { id: 'january-2', stadium_id: 'wembley' },
        { id: 'distant', stadium_id: 'distant' },
        { id: 'postponed', status: 'postponed' },
        { id: 'past', kickoff_utc: '2027-01-09T15:00Z' },
      ],
    });

    expect(await getCounts()).toEqual({
      stadiums: [
        { lat: 51.4817, lon: -0.191 },
        { lat: 51.556, lon: -0.28 },
      ],
      days: [
        { date: '2027-01-16', matchCount: 2, stadiumIndexes: [0, 1] },
        { date: '2027-05-22', matchCount: 1, stadiumIndexes: [1] },
      ],
    });
  });

  it.each([
    [{}, '2027-01-15'],
    [{ timeZone: 'Europe/London' }, '2027-01-16'],
    [{ timeZone: 'Asia/Calcutta' }, '2027-01-16'],
    [{ timeZone: 'America/Chicago' }, '2027-01-15'],
  ])('dates a match at 20:00 New York time with %o', async (query, expectedDate) => {
    await seedDatabase(pool, {
      matches: [{ id: 'a', kickoff_utc: '2027-01-16T01:00Z', stadium_utc_offset_minutes: -300 }],
    });

    expect((await getCounts(query)).days).toMatchObject([{ date: expectedDate }]);
  });

  it('filters by competitionIds', async () => {
    await seedDatabase(pool, { matches: [{ id: 'match' }] });

    expect(await getCounts({ competitionIds: 'eng2' })).toEqual({ stadiums: [], days: [] });
  });
});
