import { describe, expect, it } from 'vitest';
import type { Schemas } from '../../src/api.js';
import { setUpTestDatabase } from '../support/database.js';
import { getIds, seedDatabase, WITHOUT_TIME } from '../support/seed.js';
import { setUpTestServer, startTestServer } from '../support/server.js';

const { pool, url } = setUpTestDatabase();
const api = setUpTestServer(url);

const STADIUM_PATH = '/v1/stadiums/stamford-bridge';

describe('GET /v1/stadiums/{id}', () => {
  it('lists the matches at the ground for the season ahead', async () => {
    await seedDatabase(pool, {
      stadiums: [{ id: 'wembley' }],
      matches: [
        { id: 'may', kickoff_utc: '2027-05-22T15:00Z' },
        { id: 'january', status: 'postponed' },
        { id: 'elsewhere', stadium_id: 'wembley' },
        { id: 'played', status: 'played' },
      ],
    });

    const detail = await api.getBody<Schemas['StadiumDetail']>(STADIUM_PATH);

    expect(getIds(detail.matches)).toEqual(['january', 'may']);
  });

  it('includes home clubs that have no match', async () => {
    await seedDatabase(pool);

    expect(await api.getBody(STADIUM_PATH)).toMatchObject({
      stadium: { id: 'stamford-bridge', clubIds: ['chelsea'] },
      clubs: [{ id: 'chelsea' }],
      matches: [],
    });
  });

  it('leaves out an imported tenant that has never had a league fixture', async () => {
    await seedDatabase(pool, {
      clubs: [
        {
          id: 'dissolved',
          origin: 'external',
          league_id: null,
          home_stadium_id: 'stamford-bridge',
        },
      ],
    });

    expect(await api.getBody(STADIUM_PATH)).toMatchObject({
      stadium: { clubIds: ['chelsea'] },
      clubs: [{ id: 'chelsea' }],
    });
  });

  it('answers 404 for an unknown id', async () => {
    expect((await api.get('/v1/stadiums/unknown')).status).toBe(404);
  });
});

describe('an upcoming match', () => {
  const CONFIRMED = { kickoff_utc: '2027-01-16T15:00Z' };
  const LOS_ANGELES_NOON = { kickoff_utc: '2027-01-16T20:00Z', stadium_utc_offset_minutes: -480 };
  const TOKYO_NOON = { kickoff_utc: '2027-01-16T03:00Z', stadium_utc_offset_minutes: 540 };
  const LATE_PLACEHOLDER = { kickoff_utc: '2027-01-16T23:00Z', kickoff_confirmed: false };

  it.each([
    ['is in progress', CONFIRMED, '2027-01-16T17:59Z', '2027-01-16T18:00Z'],
    [
      'has no time, west of UTC',
      { ...LOS_ANGELES_NOON, ...WITHOUT_TIME },
      '2027-01-17T07:59Z',
      '2027-01-17T08:00Z',
    ],
    [
      'has no time, east of UTC',
      { ...TOKYO_NOON, ...WITHOUT_TIME },
      '2027-01-16T14:59Z',
      '2027-01-16T15:00Z',
    ],
    ['has a placeholder time at night', LATE_PLACEHOLDER, '2027-01-17T01:59Z', '2027-01-17T02:00Z'],
  ])('stays listed while it %s', async (_description, columns, lastInstant, expiryInstant) => {
    await seedDatabase(pool, { matches: [{ id: 'match', ...columns }] });
    let now = new Date(lastInstant);
    const server = await startTestServer(url, { getNow: () => now });

    expect(await server.getBody(STADIUM_PATH)).toMatchObject({ matches: [{ id: 'match' }] });
    now = new Date(expiryInstant);
    expect(await server.getBody(STADIUM_PATH)).toMatchObject({ matches: [] });
  });
});

describe('GET /v1/clubs/{id}', () => {
  it('lists upcoming home and away matches', async () => {
    await seedDatabase(pool, {
      clubs: [{ id: 'fulham' }],
      matches: [
        { id: 'home' },
        { id: 'away', home_club_id: 'fulham', away_club_id: 'chelsea' },
        { id: 'other', home_club_id: 'fulham' },
        { id: 'past', kickoff_utc: '2027-01-02T15:00Z' },
      ],
    });

    const detail = await api.getBody<Schemas['ClubDetail']>('/v1/clubs/chelsea');

    expect(getIds(detail.matches)).toEqual(['away', 'home']);
  });

  it('includes the home stadium without a match there', async () => {
    await seedDatabase(pool);

    expect(await api.getBody('/v1/clubs/chelsea')).toMatchObject({
      club: { id: 'chelsea' },
      stadiums: [{ id: 'stamford-bridge' }],
    });
  });

  it('returns a club that has no stadium', async () => {
    await seedDatabase(pool);

    expect(await api.getBody('/v1/clubs/sunderland')).toMatchObject({ stadiums: [] });
  });

  it('answers 404 for an unknown id', async () => {
    expect((await api.get('/v1/clubs/unknown')).status).toBe(404);
  });
});

describe('GET /v1/competitions', () => {
  it('counts upcoming matches and includes competitions without any', async () => {
    await seedDatabase(pool, {
      competitions: [{ id: 'eng2', tier: 2 }],
      matches: [{ id: 'next' }, { id: 'past', kickoff_utc: '2027-01-02T15:00Z' }],
    });

    expect(await api.getBody('/v1/competitions')).toMatchObject([
      { id: 'eng1', upcomingMatchCount: 1 },
      { id: 'eng2', upcomingMatchCount: 0 },
    ]);
  });

  it('reports the state of the source', async () => {
    await seedDatabase(pool, {
      competitions: [
        { id: 'eng1', last_checked_at: '2027-01-10T05:00:00Z', last_result_date: '2027-01-03' },
      ],
    });

    expect(await api.getBody('/v1/competitions')).toMatchObject([
      { lastCheckedAt: '2027-01-10T05:00:00Z', lastResultDate: '2027-01-03' },
    ]);
  });
});

describe('GET /v1/meta', () => {
  it('gives the date of the last match at its stadium', async () => {
    await seedDatabase(pool, {
      matches: [
        { id: 'first' },
        { id: 'last', kickoff_utc: '2027-11-08T02:30Z', stadium_utc_offset_minutes: -480 },
      ],
    });

    expect(await api.getBody('/v1/meta')).toEqual({ lastSeasonDate: '2027-11-07' });
  });

  it('gives null without matches', async () => {
    await seedDatabase(pool);

    expect(await api.getBody('/v1/meta')).toEqual({ lastSeasonDate: null });
  });
});

describe('GET /v1/eta', () => {
  const FROM_LONDON = { fromLat: 51.51, fromLon: -0.13 };
  const roadApi = setUpTestServer(url, { estimateDriveTime: undefined });

  it('estimates three to five hours from London to Manchester', async () => {
    const query = { ...FROM_LONDON, toLat: 53.463, toLon: -2.291 };

    expect(await roadApi.getBody('/v1/eta', query)).toEqual({
      driveMinutes: expect.toSatisfy((minutes) => minutes > 180 && minutes < 300),
    });
  });

  it('gives null from London to New York', async () => {
    const query = { ...FROM_LONDON, toLat: 40.71, toLon: -74 };

    expect(await roadApi.getBody('/v1/eta', query)).toEqual({ driveMinutes: null });
  });
});
