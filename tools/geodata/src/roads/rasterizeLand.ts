import {
  LAND_CELLS_PER_DEGREE,
  LAND_COLUMN_COUNT,
} from '../../../../server/src/eta/roadGraphFile.js';
import { listSegments, type Point } from './geometry.js';

const MIN_LAT = -57;
const MAX_LAT = 72;

/**
 * A run-length land mask with cells of 0.01°: the ascending indexes (row × 36,000 + column) of the
 * cells at which water changes to land or back. Rings combine by the even-odd rule, so lake
 * outlines cut holes in the land.
 */
export function rasterizeLand(rings: Point[][]): Int32Array {
  const transitionCells = new Set<number>();

  for (const [start, end] of rings.flatMap(listSegments)) {
    const [south, north] = start[1] < end[1] ? [start, end] : [end, start];
    const firstRow = getFirstRowAbove(Math.max(south[1], MIN_LAT));
    const endRow = getFirstRowAbove(Math.min(north[1], MAX_LAT));
    for (let row = firstRow; row < endRow; row += 1) {
      const lat = (row + 0.5) / LAND_CELLS_PER_DEGREE - 90;
      const lon = south[0] + ((lat - south[1]) / (north[1] - south[1])) * (north[0] - south[0]);
      const cell = row * LAND_COLUMN_COUNT + Math.round((lon + 180) * LAND_CELLS_PER_DEGREE);
      // Two transitions in one cell cancel out.
      if (!transitionCells.delete(cell)) transitionCells.add(cell);
    }
  }
  return Int32Array.from(transitionCells).sort();
}

function getFirstRowAbove(lat: number): number {
  return Math.ceil((lat + 90) * LAND_CELLS_PER_DEGREE - 0.5);
}
