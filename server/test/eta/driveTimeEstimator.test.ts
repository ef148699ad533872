import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { loadDriveTimeEstimator } from '../../src/eta/driveTimeEstimator.js';

const CITIES = {
  Ankara: { lat: 39.93, lon: 32.86 },
  Boston: { lat: 42.36, lon: -71.06 },
  Cardiff: { lat: 51.48, lon: -3.18 },
  Funchal: { lat: 32.65, lon: -16.91 },
  Helsinki: { lat: 60.17, lon: 24.94 },
  Istanbul: { lat: 41.1, lon: 28.99 },
  Kadıköy: { lat: 40.99, lon: 29.04 },
  'Las Palmas': { lat: 28.1, lon: -15.45 },
  Lisbon: { lat: 38.72, lon: -9.14 },
  London: { lat: 51.51, lon: -0.13 },
  Machico: { lat: 32.72, lon: -16.77 },
  'New York': { lat: 40.71, lon: -74.01 },
  Okayama: { lat: 34.68, lon: 133.92 },
  Osaka: { lat: 34.69, lon: 135.5 },
  Paris: { lat: 48.86, lon: 2.35 },
  'Porto Santo': { lat: 33.06, lon: -16.34 },
  Takamatsu: { lat: 34.34, lon: 134.05 },
  Tallinn: { lat: 59.44, lon: 24.75 },
  Tenerife: { lat: 28.46, lon: -16.26 },
  Tokyo: { lat: 35.68, lon: 139.69 },
  'Weston-super-Mare': { lat: 51.35, lon: -2.98 },
};

const estimate = await loadDriveTimeEstimator();

function createCoordinatesArbitrary(south: number, west: number, north: number, east: number) {
  return fc.record({
    lat: fc.double({ min: south, max: north, noNaN: true }),
    lon: fc.double({ min: west, max: east, noNaN: true }),
  });
}

describe('drive time estimator', () => {
  it.each([
    ['New York', 'Boston', 180, 270],
    ['Tokyo', 'Osaka', 290, 420],
    ['Istanbul', 'Ankara', 240, 330],
    ['Istanbul', 'Kadıköy', 15, 35],
    ['Okayama', 'Takamatsu', 50, 90],
    ['London', 'Paris', 300, 420],
  ] as const)('estimates %s to %s between %i and %i minutes', (from, to, minimum, maximum) => {
    const minutes = estimate(CITIES[from], CITIES[to]);

    expect(minutes).toBeGreaterThanOrEqual(minimum);
    expect(minutes).toBeLessThanOrEqual(maximum);
  });

  it.each([
    ['London', 'New York'],
    ['Lisbon', 'Funchal'],
    ['Funchal', 'Porto Santo'],
    ['Tenerife', 'Las Palmas'],
  ] as const)('finds no route from %s to %s', (from, to) => {
    expect(estimate(CITIES[from], CITIES[to])).toBeNull();
  });

  it('drives around an estuary that is 20 km wide', () => {
    expect(estimate(CITIES.Cardiff, CITIES['Weston-super-Mare'])).toBeGreaterThan(45);
  });

  it('uses the ferry time for a short sea crossing', () => {
    expect(estimate(CITIES.Helsinki, CITIES.Tallinn)).toBeGreaterThan(150);
  });

  it('estimates a trip within an island that the graph omits', () => {
    expect(estimate(CITIES.Funchal, CITIES.Machico)).toBeGreaterThan(10);
  });

  it('returns one minute for identical points', () => {
    expect(estimate(CITIES.London, CITIES.London)).toBe(1);
  });

  it('returns null or a positive integer for any coordinates', () => {
    const anywhere = createCoordinatesArbitrary(-90, -180, 90, 180);

    fc.assert(
      fc.property(anywhere, anywhere, (from, to) => {
        const minutes = estimate(from, to);
        return minutes === null || (Number.isInteger(minutes) && minutes > 0);
      }),
    );
  });

  it('finds a route between any two points of inland central Europe', () => {
    const inland = createCoordinatesArbitrary(48, 3, 51, 20);

    fc.assert(fc.property(inland, inland, (from, to) => estimate(from, to) !== null));
  });
});
