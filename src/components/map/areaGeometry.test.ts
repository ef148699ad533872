import type { Polygon, Position } from 'geojson';

import { calculateDistanceKm } from '../../domain/distance';
import { createAreaGeometry } from './areaGeometry';
import { MAX_LATITUDE } from './mercator';

const LONDON = { lat: 51.5085, lon: -0.1257 };

/** Ray casting; a position inside a hole crosses an even number of edges. */
function containsPosition({ coordinates }: Polygon, [x = 0, y = 0]: Position): boolean {
  const crossings = coordinates.flatMap((ring) =>
    ring.slice(1).filter(([toX = 0, toY = 0], index) => {
      const [fromX = 0, fromY = 0] = ring[index] ?? [];
      return fromY > y !== toY > y && x < fromX + ((y - fromY) / (toY - fromY)) * (toX - fromX);
    }),
  );
  return crossings.length % 2 === 1;
}

describe('createAreaGeometry', () => {
  it.each([
    ['London', LONDON],
    ['Sydney', { lat: -33.87, lon: 151.21 }],
    ['the equator', { lat: 0, lon: 0 }],
    ['the antimeridian', { lat: -17, lon: 179.9 }],
    ['Svalbard', { lat: 78.22, lon: 15.65 }],
  ])('keeps the outline at radiusKm from %s', (_name, center) => {
    const { outline } = createAreaGeometry({ center, radiusKm: 500 });

    for (const [lon = 0, lat = 0] of outline.coordinates) {
      expect(calculateDistanceKm(center, { lat, lon })).toBeCloseTo(500, 3);
    }
  });

  it('closes the outline', () => {
    const { coordinates } = createAreaGeometry({ center: LONDON, radiusKm: 100 }).outline;

    expect(coordinates.at(-1)).toEqual(coordinates[0]);
  });

  it('dims only what is beyond the radius', () => {
    const { outside } = createAreaGeometry({ center: LONDON, radiusKm: 100 });

    expect(containsPosition(outside, [-0.4, 51.65])).toBe(false);
    expect(containsPosition(outside, [2.35, 48.86])).toBe(true);
  });

  it('continues across the antimeridian', () => {
    const { outside } = createAreaGeometry({ center: { lat: -17, lon: 179.9 }, radiusKm: 500 });

    expect(containsPosition(outside, [183, -17.1])).toBe(false);
    expect(containsPosition(outside, [186, -17.1])).toBe(true);
  });

  it.each([
    ['north', 1],
    ['south', -1],
  ])('dims the rest of the world when the circle contains the %s pole', (_name, sign) => {
    const { outside } = createAreaGeometry({ center: { lat: sign * 86, lon: 10 }, radiusKm: 500 });

    expect(containsPosition(outside, [10, sign * 84])).toBe(false);
    expect(containsPosition(outside, [10, sign * 80])).toBe(true);
    expect(containsPosition(outside, [170, sign * 84])).toBe(true);
  });

  it('stays within the projection at a pole', () => {
    const { outline } = createAreaGeometry({ center: { lat: 90, lon: 0 }, radiusKm: 25 });

    expect(outline.coordinates.every(([, lat]) => lat === MAX_LATITUDE)).toBe(true);
  });
});
