import type { Geometry, Position } from 'geojson';

import { KM_PER_DEGREE } from '../../../../server/src/geo/distance.js';

const SMOOTHING_PASS_COUNT = 2;

function interpolate([fromX = 0, fromY = 0]: Position, [toX = 0, toY = 0]: Position, t: number) {
  return [fromX + (toX - fromX) * t, fromY + (toY - fromY) * t];
}

/** One pass of Chaikin's algorithm, without the end points. */
function cutCorners(line: Position[]): Position[] {
  return line.flatMap((from, index) => {
    const to = line[index + 1];
    return to ? [interpolate(from, to, 0.25), interpolate(from, to, 0.75)] : [];
  });
}

function smoothLine(line: Position[]): Position[] {
  return [...line.slice(0, 1), ...cutCorners(line), ...line.slice(-1)];
}

function smoothRing(ring: Position[]): Position[] {
  const openRing = cutCorners(ring);
  return [...openRing, ...openRing.slice(0, 1)];
}

function applySmoothingPass(geometry: Geometry): Geometry {
  switch (geometry.type) {
    case 'LineString':
      return { ...geometry, coordinates: smoothLine(geometry.coordinates) };
    case 'MultiLineString':
      return { ...geometry, coordinates: geometry.coordinates.map(smoothLine) };
    case 'Polygon':
      return { ...geometry, coordinates: geometry.coordinates.map(smoothRing) };
    case 'MultiPolygon':
      return {
        ...geometry,
        coordinates: geometry.coordinates.map((rings) => rings.map(smoothRing)),
      };
    default:
      return geometry;
  }
}

/** Rounds the corners of 1:10,000,000 geometry, which looks angular at city scale. */
export function smoothGeometry(geometry: Geometry): Geometry {
  let smoothed = geometry;
  for (let pass = 0; pass < SMOOTHING_PASS_COUNT; pass++) smoothed = applySmoothingPass(smoothed);
  return smoothed;
}

/** Uses an equirectangular projection at the ring's first latitude. */
export function measureRing(ring: Position[]): { areaKm2: number; perimeterKm: number } {
  const kmPerLonDegree = KM_PER_DEGREE * Math.cos(((ring[0]?.[1] ?? 0) * Math.PI) / 180);
  const points = ring.map(([lon = 0, lat = 0]) => ({
    x: lon * kmPerLonDegree,
    y: lat * KM_PER_DEGREE,
  }));
  let doubleArea = 0;
  let perimeterKm = 0;
  points.forEach((from, index) => {
    const to = points[index + 1] ?? from;
    doubleArea += from.x * to.y - to.x * from.y;
    perimeterKm += Math.hypot(to.x - from.x, to.y - from.y);
  });
  return { areaKm2: Math.abs(doubleArea) / 2, perimeterKm };
}

/** Web Mercator, with the world as a unit square. */
export function projectToUnitSquare(lon: number, lat: number): { x: number; y: number } {
  const y = 0.5 - Math.atanh(Math.sin((lat * Math.PI) / 180)) / (2 * Math.PI);
  return { x: lon / 360 + 0.5, y };
}
