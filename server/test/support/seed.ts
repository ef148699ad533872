import type pg from 'pg';
import { runInTransaction } from '../../src/db/runInTransaction.js';
import { rebuildSearchIndex } from '../../src/search/rebuildSearchIndex.js';
import { clearFixtureData } from './database.js';

export type Row = { id: string } & Record<string, unknown>;

/** Rows by table. Each needs only the columns that differ from the defaults. */
export interface SeedData {
  competitions?: Row[];
  stadiums?: Row[];
  clubs?: Row[];
  matches?: Row[];
}

const DEFAULT_COLUMNS = {
  competitions: {
    name: 'Premier League',
    country_code: 'GB',
    country_name: 'England',
    association_code: 'ENG',
    tier: 1,
    source_name: 'openfootball',
  },
  stadiums: {
    name: 'Stamford Bridge',
    city: 'London',
    country_code: 'GB',
    lat: 51.4817,
    lon: -0.191,
    time_zone: 'Europe/London',
  },
  clubs: {
    name: 'Chelsea FC',
    short_name: 'Chelsea',
    abbreviation: 'CHE',
    association_code: 'ENG',
    league_id: 'eng1',
  },
  matches: {
    competition_id: 'eng1',
    home_club_id: 'chelsea',
    away_club_id: 'sunderland',
    stadium_id: 'stamford-bridge',
    kickoff_utc: '2027-01-16T15:00:00Z',
    kickoff_confirmed: true,
    has_kickoff_time: true,
    stadium_utc_offset_minutes: 0,
    status: 'scheduled',
    updated_at: '2027-01-01T09:00:00Z',
  },
};

/** The rows that a default match refers to. A given row with the same id is merged into them. */
const BASE_ROWS: Required<SeedData> = {
  competitions: [{ id: 'eng1' }],
  stadiums: [{ id: 'stamford-bridge' }],
  clubs: [
    { id: 'chelsea', home_stadium_id: 'stamford-bridge' },
    { id: 'sunderland', name: 'Sunderland AFC', short_name: 'Sunderland', abbreviation: 'SUN' },
  ],
  matches: [],
};

export const WITHOUT_TIME = { has_kickoff_time: false, kickoff_confirmed: false };

async function insertRow(client: pg.ClientBase, table: string, row: Row): Promise<void> {
  const columns = Object.keys(row);
  const placeholders = columns.map((_, index) => `$${index + 1}`);
  await client.query(
    `INSERT INTO ${table} (${columns.join()}) VALUES (${placeholders.join()})`,
    Object.values(row),
  );
}

/** Replaces the fixture data with the base rows and `data`. */
export async function seedDatabase(pool: pg.Pool, data: SeedData = {}): Promise<void> {
  await clearFixtureData(pool);
  await runInTransaction(pool, async (client) => {
    for (const table of ['competitions', 'stadiums', 'clubs', 'matches'] as const) {
      const rowsById = new Map<string, Row>();
      for (const row of [...BASE_ROWS[table], ...(data[table] ?? [])]) {
        rowsById.set(row.id, { ...DEFAULT_COLUMNS[table], ...rowsById.get(row.id), ...row });
      }
      for (const row of rowsById.values()) await insertRow(client, table, row);
    }
    await rebuildSearchIndex(client);
  });
}

export const getIds = (entities: { id: string }[]) => entities.map(({ id }) => id);

/** A /v1/fixtures query that includes a default match. */
export const LONDON_WEEK = {
  from: '2027-01-10T00:00:00Z',
  to: '2027-01-17T00:00:00Z',
  lat: 51.5,
  lon: -0.1,
  radiusKm: 100,
};
