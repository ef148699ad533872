import type { Position } from 'geojson';
import { RADIANS_PER_DEGREE } from '../../domain/distance';

/** Web Mercator ends at this latitude. */
export const MAX_LATITUDE = 85.051129;

/** A position in a world that is 1 wide and 1 high, measured from its north-west corner. */
export interface WorldPoint {
  x: number;
  y: number;
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function projectPosition([lon = 0, lat = 0]: Position): WorldPoint {
  const latRadians = clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE;
  return { x: lon / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latRadians)) / (2 * Math.PI) };
}

/** The result is in range even when the point is beyond an edge of the world. */
export function unprojectPoint({ x, y }: WorldPoint): [lon: number, lat: number] {
  const latRadians = Math.atan(Math.sinh((0.5 - clamp(y, 0, 1)) * 2 * Math.PI));
  return [(x - Math.floor(x) - 0.5) * 360, latRadians / RADIANS_PER_DEGREE];
}
