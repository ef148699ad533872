import type { RoadClass } from '../../../../server/src/eta/roadGraphFile.js';
import type { Point } from './geometry.js';
import type { Road } from './readRoads.js';

function createRoad(roadClass: RoadClass, ...points: Point[]): Road {
  return { roadClass, points };
}

/**
 * Roads and ferries between football cities that Natural Earth lacks. The lines are approximate, and
 * extend inland until they meet one of its roads.
 */
export const MISSING_ROADS: Road[] = [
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
  // Saganoseki to Misaki, with the road from Ōita and the road to Yawatahama and Ōzu
  createRoad('road', [131.6, 33.22], [131.75, 33.24], [131.86, 33.25]),
  createRoad('ferry', [131.86, 33.25], [132.12, 33.39]),
  createRoad('road', [132.12, 33.39], [132.35, 33.49], [132.43, 33.46], [132.62, 33.52]),
  // Yamagata to Tsuruoka, over the Gassan pass
  createRoad(
    'road',
    [140.42, 38.36],
    [140.14, 38.43],
    [139.95, 38.54],
    [139.82, 38.62],
    [139.8, 38.76],
  ),
  // Okinawa Expressway, Naha to Nago
  createRoad(
    'expressway',
    [127.73, 26.21],
    [127.8, 26.33],
    [127.82, 26.44],
    [127.93, 26.48],
    [127.97, 26.55],
  ),
  // Helsingør to Helsingborg
  createRoad('ferry', [12.62, 56.03], [12.69, 56.04]),
  // Molde to Vestnes, on the way to Ålesund
  createRoad('ferry', [7.17, 62.74], [7.09, 62.65]),
  // Akseki to Seydişehir, between Alanya and Konya
  createRoad('road', [31.76, 36.95], [31.79, 37.1], [31.95, 37.25], [31.87, 37.44]),
  // Osmangazi Bridge, Gebze to Orhangazi
  createRoad('expressway', [29.5, 40.85], [29.52, 40.73], [29.38, 40.55], [29.25, 40.45]),
  // Buenos Aires to Colonia del Sacramento
  createRoad('ferry', [-58.37, -34.6], [-57.84, -34.47]),
];
