import { describe, expect, it } from 'vitest';
import { findNearestPlace } from '../../src/places/findNearestPlace.js';
import { loadGazetteer } from '../../src/places/loadGazetteer.js';
import { setUpTestDatabase } from '../support/database.js';

const { pool } = setUpTestDatabase({ withGazetteer: true });

describe('findNearestPlace', () => {
  it('names the city rather than a nearer suburb', async () => {
    expect(await findNearestPlace(pool, { lat: 45.478, lon: 9.124 })).toMatchObject({
      city: 'Milan',
      countryCode: 'IT',
      timeZone: 'Europe/Rome',
    });
  });

  it('stays in the country of the point when a larger city is across the border', async () => {
    expect(await findNearestPlace(pool, { lat: 48.572, lon: 7.825 })).toMatchObject({
      city: 'Kehl',
      countryCode: 'DE',
    });
  });

  it('returns null in the open ocean', async () => {
    expect(await findNearestPlace(pool, { lat: -40, lon: -120 })).toBeNull();
  });
});

describe('loadGazetteer', () => {
  it('does nothing when the database has the bundled version', async () => {
    expect(await loadGazetteer(pool)).toBe(false);
  });

  it('replaces the places of another version', async () => {
    await pool.query(`UPDATE gazetteer_version SET version = 'previous'`);
    await pool.query(`UPDATE places SET name = 'Previous' WHERE name = 'Milan'`);

    await loadGazetteer(pool);

    expect(await findNearestPlace(pool, { lat: 45.46, lon: 9.19 })).toMatchObject({
      city: 'Milan',
    });
  });
});
