import { calculateDistanceKm, type Coordinates } from '../../../../server/src/geo/distance.js';

/** Longitude and latitude in degrees, as in GeoJSON. */
export type Point = readonly [lon: number, lat: number];

export function toCoordinates([lon, lat]: Point): Coordinates {
  return { lat, lon };
}

export function getLongitudeScale([, lat]: Point): number {
  return Math.cos((lat * Math.PI) / 180);
}

export function calculateSegmentKm(start: Point, end: Point): number {
  return calculateDistanceKm(toCoordinates(start), toCoordinates(end));
}

export function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  return [start[0] + (end[0] - start[0]) * fraction, start[1] + (end[1] - start[1]) * fraction];
}

/** The point of the segment from `start` to `end` that is nearest to `point`. */
export function projectOntoSegment(point: Point, start: Point, end: Point): Point {
  const longitudeScale = getLongitudeScale(point);
  const segmentX = (end[0] - start[0]) * longitudeScale;
  const segmentY = end[1] - start[1];
  const dotProduct =
    (point[0] - start[0]) * longitudeScale * segmentX + (point[1] - start[1]) * segmentY;
  const fraction = dotProduct / (segmentX ** 2 + segmentY ** 2);
  return interpolatePoint(start, end, Math.min(1, Math.max(0, fraction)));
}

/** Null unless the segments cross in the interior of both. */
export function findCrossing(
  [startA, endA]: readonly [Point, Point],
  [startB, endB]: readonly [Point, Point],
): Point | null {
  const [deltaAX, deltaAY] = [endA[0] - startA[0], endA[1] - startA[1]];
  const [deltaBX, deltaBY] = [endB[0] - startB[0], endB[1] - startB[1]];
  const [offsetX, offsetY] = [startB[0] - startA[0], startB[1] - startA[1]];
  const determinant = deltaAX * deltaBY - deltaAY * deltaBX;
  const fractionA = (offsetX * deltaBY - offsetY * deltaBX) / determinant;
  const fractionB = (offsetX * deltaAY - offsetY * deltaAX) / determinant;
  const isInterior = fractionA > 0 && fractionA < 1 && fractionB > 0 && fractionB < 1;
  return isInterior ? interpolatePoint(startA, endA, fractionA) : null;
}

export function listSegments(points: readonly Point[]): [Point, Point][] {
  return points.flatMap((end, index): [Point, Point][] => {
    const start = points[index - 1];
    return start ? [[start, end]] : [];
  });
}

/** Points with equal keys are one vertex of the network. The precision is about 10 m. */
export function getPointKey([lon, lat]: Point): number {
  return Math.round((lon + 180) * 1e4) * 2e6 + Math.round((lat + 90) * 1e4);
}
