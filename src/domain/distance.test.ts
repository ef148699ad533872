import { LONDON, MADRID } from '../../test/builders';
import { calculateDistanceKm } from './distance';

describe('calculateDistanceKm', () => {
  it.each([
    ['London to Madrid', LONDON, MADRID, 1263.5],
    ['a degree across the antimeridian', { lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 }, 111.2],
    ['two degrees across the pole', { lat: 89, lon: 0 }, { lat: 89, lon: 180 }, 222.4],
    ['antipodes', { lat: 10, lon: 20 }, { lat: -10, lon: -160 }, 20015.1],
    ['one point', LONDON, LONDON, 0],
  ])('measures %s on a sphere of 6371 km', (_, from, to, expectedKm) => {
    expect(calculateDistanceKm(from, to)).toBeCloseTo(expectedKm, 0);
  });
});
