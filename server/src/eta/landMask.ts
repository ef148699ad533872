import { calculateDistanceKm, type Coordinates } from '../geo/distance.js';
import { LAND_CELLS_PER_DEGREE, LAND_COLUMN_COUNT } from './roadGraphFile.js';
import { countValuesUpTo } from './typedArrays.js';

const SAMPLE_SPACING_KM = 0.5;

/** Narrower water is assumed to be bridged, or to be an error of the generalised coastline. */
const MAX_BRIDGED_WATER_KM = 3;

/** Whether the straight line between two nearby points runs over a sea, estuary or lake. */
export function crossesOpenWater(
  landTransitions: Int32Array,
  from: Coordinates,
  to: Coordinates,
): boolean {
  const distanceKm = calculateDistanceKm(from, to);
  const sampleCount = Math.ceil(distanceKm / SAMPLE_SPACING_KM);
  const lonDelta = wrapLongitude(to.lon - from.lon);
  let waterKm = 0;

  for (let index = 0; index < sampleCount; index += 1) {
    const fraction = (index + 0.5) / sampleCount;
    const lat = from.lat + (to.lat - from.lat) * fraction;
    const lon = wrapLongitude(from.lon + lonDelta * fraction);
    if (!isLand(landTransitions, { lat, lon })) waterKm += distanceKm / sampleCount;
    if (waterKm > MAX_BRIDGED_WATER_KM) return true;
  }
  return false;
}

function isLand(landTransitions: Int32Array, { lat, lon }: Coordinates): boolean {
  const row = Math.floor((lat + 90) * LAND_CELLS_PER_DEGREE);
  const column = Math.floor((lon + 180) * LAND_CELLS_PER_DEGREE);
  return countValuesUpTo(landTransitions, row * LAND_COLUMN_COUNT + column) % 2 === 1;
}

function wrapLongitude(lon: number): number {
  return ((lon + 540) % 360) - 180;
}
