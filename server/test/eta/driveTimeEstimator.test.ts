import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { loadDriveTimeEstimator } from '../../src/eta/driveTimeEstimator.js';

const CITIES = {
  Alanya: { lat: 36.54, lon: 32.0 },
  Ålesund: { lat: 62.47, lon: 6.15 },
  Ankara: { lat: 39.93, lon: 32.86 },
  Boston: { lat: 42.36, lon: -71.06 },
  Cardiff: { lat: 51.48, lon: -3.18 },
  Funchal: { lat: 32.65, lon: -16.91 },
  Helsingborg: { lat: 56.05, lon: 12.69 },
  Helsingør: { lat: 56.04, lon: 12.61 },
  Helsinki: { lat: 60.17, lon: 24.94 },
  Istanbul: { lat: 41.1, lon: 28.99 },
  Kadıköy: { lat: 40.99, lon: 29.04 },
  Konya: { lat: 37.87, lon: 32.48 },
  'Las Palmas': { lat: 28.1, lon: -15.45 },
  Lisbon: { lat: 38.72, lon: -9.14 },
  London: { lat: 51.51, lon: -0.13 },
  Machico: { lat: 32.72, lon: -16.77 },
  Matsuyama: { lat: 33.84, lon: 132.77 },
  Molde: { lat: 62.74, lon: 7.16 },
  Nago: { lat: 26.59, lon: 127.98 },
  'New York': { lat: 40.71, lon: -74.01 },
  Nicosia: { lat: 35.17, lon: 33.36 },
  Niigata: { lat: 37.92, lon: 139.04 },
  Ōita: { lat: 33.24, lon: 131.61 },
  Okayama: { lat: 34.68, lon: 133.92 },
  Okinawa: { lat: 26.31, lon: 127.82 },
  Osaka: { lat: 34.69, lon: 135.5 },
  Paris: { lat: 48.86, lon: 2.35 },
  'Porto Santo': { lat: 33.06, lon: -16.34 },
  Sendai: { lat: 38.27, lon: 140.87 },
  Takamatsu: { lat: 34.34, lon: 134.05 },
  Tallinn: { lat: 59.44, lon: 24.75 },
  Tenerife: { lat: 28.46, lon: -16.26 },
  Tokyo: { lat: 35.68, lon: 139.69 },
  Toyama: { lat: 36.7, lon: 137.21 },
  Tsuruoka: { lat: 38.73, lon: 139.83 },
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
    ['Niigata', 'Toyama', 140, 210],
    ['Sendai', 'Tsuruoka', 80, 140],
    ['Ōita', 'Matsuyama', 160, 260],
    ['Nago', 'Okinawa', 30, 70],
    ['Konya', 'Alanya', 170, 250],
    ['Helsingør', 'Helsingborg', 30, 60],
    ['Molde', 'Ålesund', 80, 150],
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

  it('returns null when a missing ferry forces a detour through other countries', () => {
    expect(estimate(CITIES.Nicosia, CITIES.Alanya)).toBeNull();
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
