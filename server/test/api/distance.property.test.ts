import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import { calculateDistanceKm, roundCoordinates } from '../../../src/domain/distance.js';
import type { Schemas } from '../../src/api.js';
import { setUpTestDatabase } from '../support/database.js';
import { getIds, LONDON_WEEK, seedDatabase } from '../support/seed.js';
import { setUpTestServer } from '../support/server.js';

interface Point {
  lat: number;
  lon: number;
}

const SEED = 20270110;
/** Methods differ by rounding, so a stadium this close to the circle may be on either side. */
const TOLERANCE_KM = 1e-5;

const { pool, url } = setUpTestDatabase();
const api = setUpTestServer(url);

const createDegrees = (min: number, max: number) =>
  fc.integer({ min: min * 1e4, max: max * 1e4 }).map((value) => value / 1e4);
const anyLon = createDegrees(-180, 180);
const pointArbitrary: fc.Arbitrary<Point> = fc.oneof(
  fc.record({ lat: createDegrees(84, 90), lon: anyLon }),
  fc.record({ lat: createDegrees(-90, -84), lon: anyLon }),
  fc.record({ lat: fc.constantFrom(-90, 90), lon: anyLon }),
  fc.record({ lat: createDegrees(-20, -12), lon: createDegrees(175, 180) }),
  fc.record({ lat: createDegrees(-20, -12), lon: createDegrees(-180, -175) }),
  fc.record({ lat: createDegrees(46, 56), lon: createDegrees(-6, 10) }),
);

const stadiums = fc
  .sample(pointArbitrary, { seed: SEED, numRuns: 400 })
  .map((point, index) => ({ id: `stadium-${index}`, ...point }));

/** An independent method: the angle subtended by the chord between two unit vectors. */
function calculateReferenceDistanceKm(from: Point, to: Point): number {
  function toVector({ lat, lon }: Point): [number, number, number] {
    const [phi, lambda] = [(lat * Math.PI) / 180, (lon * Math.PI) / 180];
    return [Math.cos(phi) * Math.cos(lambda), Math.cos(phi) * Math.sin(lambda), Math.sin(phi)];
  }
  const [[x1, y1, z1], [x2, y2, z2]] = [toVector(from), toVector(to)];
  return 2 * 6371 * Math.asin(Math.min(1, Math.hypot(x2 - x1, y2 - y1, z2 - z1) / 2));
}

function expectBruteForceResult(actualIds: string[], anchor: Point, radiusKm: number) {
  const findIds = (limitKm: number) =>
    getIds(stadiums.filter((stadium) => calculateReferenceDistanceKm(anchor, stadium) <= limitKm));
  expect(actualIds).toEqual(expect.arrayContaining(findIds(radiusKm - TOLERANCE_KM)));
  expect(findIds(radiusKm + TOLERANCE_KM)).toEqual(expect.arrayContaining(actualIds));
}

async function fetchStadiums(anchor: Point, radiusKm: number) {
  const query = { ...LONDON_WEEK, ...anchor, radiusKm };
  return (await api.getBody<Schemas['FixtureSet']>('/v1/fixtures', query)).stadiums;
}

function assertForAreas(check: (anchor: Point, radiusKm: number) => Promise<void>) {
  const property = fc.asyncProperty(pointArbitrary, fc.integer({ min: 25, max: 500 }), check);
  return fc.assert(property, { seed: SEED + 1, numRuns: 150 });
}

beforeAll(() =>
  seedDatabase(pool, { stadiums, matches: stadiums.map(({ id }) => ({ id, stadium_id: id })) }),
);

describe('distance filtering, including the poles and the antimeridian', () => {
  it('agrees with brute force on the server', () =>
    assertForAreas(async (anchor, radiusKm) => {
      expectBruteForceResult(getIds(await fetchStadiums(anchor, radiusKm)), anchor, radiusKm);
    }));

  it('agrees with brute force on the device, after a request with a rounded anchor', () =>
    assertForAreas(async (anchor, radiusKm) => {
      const received = await fetchStadiums(roundCoordinates(anchor, 1), radiusKm + 10);

      const shown = received.filter((stadium) => calculateDistanceKm(anchor, stadium) <= radiusKm);

      expectBruteForceResult(getIds(shown), anchor, radiusKm);
    }));

  it('returns a stadium that the device finds exactly on the circle', () =>
    assertForAreas(async (anchor, maxRadiusKm) => {
      const stadium = stadiums.find((candidate) => {
        const distanceKm = calculateDistanceKm(anchor, candidate);
        return distanceKm >= 1 && distanceKm <= maxRadiusKm;
      });
      if (!stadium) return fc.pre(false);

      const received = await fetchStadiums(anchor, calculateDistanceKm(anchor, stadium));

      expect(getIds(received)).toContain(stadium.id);
    }));
});
