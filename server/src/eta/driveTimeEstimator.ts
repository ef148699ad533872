import { calculateDistanceKm, type Coordinates } from '../geo/distance.js';
import { createAccessPointFinder, type AccessPointFinder } from './accessIndex.js';
import { crossesOpenWater } from './landMask.js';
import { FITTED_PARAMETERS, type DriveTimeParameters } from './parameters.js';
import { readRoadGraphFile, type RoadGraphFile } from './roadGraphFile.js';
import { buildRoadNetwork, calculateEdgeMinutes, type RoadNetwork } from './roadNetwork.js';
import { createRouter, type Terminal } from './shortestPath.js';

/** The graph is too coarse for short trips: its weight rises from 0 to 1 between these distances. */
const BLEND_START_KM = 30;
const BLEND_END_KM = 85;

/** A route slower than a long ferry crossing is probably a detour around a link that the graph lacks. */
const MAX_BASE_MINUTES = 60;
const MAX_MINUTES_PER_KM = 3;

/** Whole minutes without traffic, or null when no plausible route connects the points. */
export type DriveTimeEstimator = (from: Coordinates, to: Coordinates) => number | null;

export interface RoadGraph {
  file: RoadGraphFile;
  network: RoadNetwork;
  findAccessPoints: AccessPointFinder;
}

export async function loadDriveTimeEstimator(): Promise<DriveTimeEstimator> {
  return createDriveTimeEstimator(await loadRoadGraph(), FITTED_PARAMETERS);
}

export async function loadRoadGraph(): Promise<RoadGraph> {
  const file = await readRoadGraphFile();
  return { file, network: buildRoadNetwork(file), findAccessPoints: createAccessPointFinder(file) };
}

export function createDriveTimeEstimator(
  { file, network, findAccessPoints }: RoadGraph,
  parameters: DriveTimeParameters,
): DriveTimeEstimator {
  const findRouteMinutes = createRouter(network, calculateEdgeMinutes(file, parameters));

  function findTerminals(origin: Coordinates): Terminal[] {
    return findAccessPoints(origin).map(({ edge, fraction, distanceKm }) => ({
      edge,
      fraction,
      minutes: (distanceKm / parameters.accessKmh) * 60,
    }));
  }

  function estimateMinutes(from: Coordinates, to: Coordinates, distanceKm: number): number | null {
    const findGraphMinutes = () => findRouteMinutes(findTerminals(from), findTerminals(to));
    if (distanceKm >= BLEND_END_KM) return findGraphMinutes();

    const directMinutes = parameters.directFactor * distanceKm ** parameters.directExponent;
    if (crossesOpenWater(file.landTransitions, from, to)) {
      // Only the graph knows the bridge, ferry or detour, and none is faster than a trip over land.
      const crossingMinutes = findGraphMinutes();
      return crossingMinutes === null ? null : Math.max(crossingMinutes, directMinutes);
    }
    if (distanceKm <= BLEND_START_KM) return directMinutes;

    const graphMinutes = findGraphMinutes() ?? directMinutes;
    const graphWeight = (distanceKm - BLEND_START_KM) / (BLEND_END_KM - BLEND_START_KM);
    return directMinutes + (graphMinutes - directMinutes) * graphWeight;
  }

  return (from, to) => {
    const distanceKm = calculateDistanceKm(from, to);
    const minutes = estimateMinutes(from, to, distanceKm);
    const maxMinutes = MAX_BASE_MINUTES + MAX_MINUTES_PER_KM * distanceKm;
    return minutes === null || minutes > maxMinutes ? null : Math.max(1, Math.round(minutes));
  };
}
