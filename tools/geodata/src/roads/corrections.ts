import type { RoadClass } from '../../../../server/src/eta/roadGraphFile.js';
import type { Point } from './geometry.js';
import type { Road } from './readRoads.js';

function createRoad(roadClass: RoadClass, ...points: Point[]): Road {
  return { roadClass, points };
}

/**
 * Crossings between football cities that Natural Earth lacks. The lines are approximate, and
 * extend inland until they meet one of its roads.
 */
export const MISSING_CROSSINGS: Road[] = [
  // Great Seto Bridge, Kurashiki to Sakaide
  createRoad('expressway', [133.82, 34.7], [133.8, 34.45], [133.84, 34.33], [133.86, 34.2]),
  // Shimanami Kaidō, Onomichi to Imabari
  createRoad(
    'road',
    [133.2, 34.5],
    [133.17, 34.33],
    [133.04, 34.23],
    [133.03, 34.12],
    [132.93, 33.85],
  ),
  // Tokyo Bay Aqua-Line, Kawasaki to Kisarazu
  createRoad('expressway', [139.62, 35.56], [139.79, 35.51], [139.92, 35.43], [140.02, 35.36]),
  // Osmangazi Bridge, Gebze to Orhangazi
  createRoad('expressway', [29.5, 40.85], [29.52, 40.73], [29.38, 40.55], [29.25, 40.45]),
  // Buenos Aires to Colonia del Sacramento
  createRoad('ferry', [-58.37, -34.6], [-57.84, -34.47]),
];
