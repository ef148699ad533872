import KDBush from 'kdbush';

import { KM_PER_DEGREE, calculateDistanceKm, type Coordinates } from '../geo/distance.js';
import { crossesOpenWater } from './landMask.js';
import { UNITS_PER_DEGREE, type RoadGraphFile } from './roadGraphFile.js';
import { calculateOffsets, countValuesUpTo, getValue } from './typedArrays.js';

/** The graph has main roads only, so the nearest one is often not the one a driver would join. */
const SEARCH_RADII_KM = [20, 40, 80];

/** A point at which a trip joins or leaves the graph. */
export interface AccessPoint {
  edge: number;
  /** Position along the edge, from 0 at its start node to 1 at its end node. */
  fraction: number;
  distanceKm: number;
}

export type AccessPointFinder = (origin: Coordinates) => AccessPoint[];

/** The finder returns the points that are reachable over land within the smallest radius. */
export function createAccessPointFinder(file: RoadGraphFile): AccessPointFinder {
  const { accessPointLons, accessPointLats, edgeAccessPointCounts, landTransitions } = file;
  const edgeOffsets = calculateOffsets(edgeAccessPointCounts);
  const tree = new KDBush(accessPointLons.length, 64, Int32Array);
  accessPointLons.forEach((lon, index) => tree.add(lon, getValue(accessPointLats, index)));
  tree.finish();

  function findWithinRadius(origin: Coordinates, radiusKm: number): AccessPoint[] {
    return tree.range(...getSearchBounds(origin, radiusKm)).flatMap((index) => {
      const position = {
        lat: getValue(accessPointLats, index) / UNITS_PER_DEGREE,
        lon: getValue(accessPointLons, index) / UNITS_PER_DEGREE,
      };
      const distanceKm = calculateDistanceKm(origin, position);
      if (distanceKm > radiusKm || crossesOpenWater(landTransitions, origin, position)) return [];

      const edge = countValuesUpTo(edgeOffsets, index) - 1;
      const indexOnEdge = index - getValue(edgeOffsets, edge);
      const fraction = (indexOnEdge + 0.5) / getValue(edgeAccessPointCounts, edge);
      return [{ edge, fraction, distanceKm }];
    });
  }

  return (origin) => {
    for (const radiusKm of SEARCH_RADII_KM) {
      const accessPoints = findWithinRadius(origin, radiusKm);
      if (accessPoints.length > 0) return accessPoints;
    }
    return [];
  };
}

function getSearchBounds(
  { lat, lon }: Coordinates,
  radiusKm: number,
): [number, number, number, number] {
  const latRadius = radiusKm / KM_PER_DEGREE;
  const lonRadius = latRadius / Math.cos((lat * Math.PI) / 180);
  return [
    (lon - lonRadius) * UNITS_PER_DEGREE,
    (lat - latRadius) * UNITS_PER_DEGREE,
    (lon + lonRadius) * UNITS_PER_DEGREE,
    (lat + latRadius) * UNITS_PER_DEGREE,
  ];
}
