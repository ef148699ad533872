import type { LineString, Polygon, Position } from 'geojson';

import { EARTH_RADIUS_KM, RADIANS_PER_DEGREE } from '../../domain/distance';
import type { MapArea } from './mapViewProps';
import { clamp, MAX_LATITUDE } from './mercator';

const HALF_CIRCLE_SEGMENT_COUNT = 90;

interface CirclePoint {
  lonOffset: number;
  lat: number;
}

/** The eastern half of a circle in the northern hemisphere, from north to south. */
function calculateHalfCircle(centerLat: number, radiusRadians: number): CirclePoint[] {
  const latSine = Math.sin(centerLat * RADIANS_PER_DEGREE);
  const latCosine = Math.cos(centerLat * RADIANS_PER_DEGREE);
  return Array.from({ length: HALF_CIRCLE_SEGMENT_COUNT + 1 }, (_, index) => {
    const bearing = (index / HALF_CIRCLE_SEGMENT_COUNT) * Math.PI;
    const up = Math.cos(radiusRadians);
    const north = Math.sin(radiusRadians) * Math.cos(bearing);
    const east = Math.sin(radiusRadians) * Math.sin(bearing);
    return {
      lonOffset: Math.atan2(east, latCosine * up - latSine * north) / RADIANS_PER_DEGREE,
      lat: Math.asin(clamp(latSine * up + latCosine * north, -1, 1)) / RADIANS_PER_DEGREE,
    };
  });
}

/**
 * The points at `radiusKm` from the centre, and the part of the world beyond them. Longitudes pass
 * ±180° instead of wrapping, so the shapes stay whole across the antimeridian.
 */
export function createAreaGeometry({ center, radiusKm }: MapArea): {
  outline: LineString;
  outside: Polygon;
} {
  const hemisphereSign = center.lat < 0 ? -1 : 1;
  const toPosition = (lonOffset: number, lat: number): Position => [
    center.lon + lonOffset,
    hemisphereSign * Math.min(lat, MAX_LATITUDE),
  ];

  const radiusRadians = radiusKm / EARTH_RADIUS_KM;
  const halfCircle = calculateHalfCircle(Math.abs(center.lat), radiusRadians);
  const east = halfCircle.map(({ lonOffset, lat }) => toPosition(lonOffset, lat));
  const west = halfCircle.map(({ lonOffset, lat }) => toPosition(-lonOffset, lat)).reverse();
  const outline = [...east, ...west.slice(1)];

  // Around a pole, the outline is an open line across all longitudes, and so an edge of the outside.
  const containsPole = Math.abs(center.lat) + radiusRadians / RADIANS_PER_DEGREE > 90;
  const nearEdge = containsPole ? outline : [toPosition(180, 90), toPosition(-180, 90)];
  const farEdge = [toPosition(-180, -MAX_LATITUDE), toPosition(180, -MAX_LATITUDE)];
  const outerRing = [...nearEdge, ...farEdge, ...nearEdge.slice(0, 1)];

  return {
    outline: { type: 'LineString', coordinates: outline },
    outside: { type: 'Polygon', coordinates: containsPole ? [outerRing] : [outerRing, outline] },
  };
}
