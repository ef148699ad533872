import type { Geometry, Position } from 'geojson';
import { read } from 'shapefile';

import type { RoadClass } from '../../../../server/src/eta/roadGraphFile.js';
import type { Point } from './geometry.js';

export interface Road {
  roadClass: RoadClass;
  points: Point[];
}

export async function readRoads(shapefilePath: string): Promise<Road[]> {
  const { features } = await read(shapefilePath);
  return features.flatMap(({ geometry, properties }) => {
    const isFerry = String(properties?.type).startsWith('Ferry');
    const roadClass = isFerry ? 'ferry' : properties?.expressway === 1 ? 'expressway' : 'road';
    return listLines(geometry).map((points): Road => ({ roadClass, points }));
  });
}

/** Every outer and inner ring of a polygon shapefile. */
export async function readRings(shapefilePath: string): Promise<Point[][]> {
  const { features } = await read(shapefilePath);
  return features.flatMap(({ geometry }) => listLines(geometry));
}

function listLines(geometry: Geometry | null): Point[][] {
  switch (geometry?.type) {
    case 'LineString':
      return [toPoints(geometry.coordinates)];
    case 'MultiLineString':
    case 'Polygon':
      return geometry.coordinates.map(toPoints);
    case 'MultiPolygon':
      return geometry.coordinates.flat().map(toPoints);
    default:
      return [];
  }
}

function toPoints(positions: Position[]): Point[] {
  return positions.map(([lon = 0, lat = 0]) => [lon, lat]);
}
