import Flatbush from 'flatbush';

import { crossesOpenWater } from '../../../../server/src/eta/landMask.js';
import type { RoadClass } from '../../../../server/src/eta/roadGraphFile.js';
import { KM_PER_DEGREE } from '../../../../server/src/geo/distance.js';
import {
  calculateSegmentKm,
  findCrossing,
  getLongitudeScale,
  getPointKey,
  listSegments,
  projectOntoSegment,
  toCoordinates,
  type Point,
} from './geometry.js';
import type { Road } from './readRoads.js';

const ROAD_SNAP_KM = 2;
const DEAD_END_SNAP_KM = 7;
const PORT_SNAP_KM = 12;

export interface Segment {
  roadClass: RoadClass;
  start: Point;
  end: Point;
}

interface SourceSegment extends Segment {
  road: Road;
  splitPoints: Point[];
}

interface SegmentIndex {
  segments: SourceSegment[];
  tree: Flatbush;
}

interface Projection {
  segment: SourceSegment;
  point: Point;
  distanceKm: number;
}

/**
 * Natural Earth's roads are drawn for display: lines cross without a shared vertex and stop short
 * of each other. Returns segments that share an end point wherever a car can change between them.
 */
export function connectRoads(roads: Road[], landTransitions: Int32Array): Segment[] {
  const landRoads = roads.filter(({ roadClass }) => roadClass !== 'ferry');
  const ferries = roads.filter(({ roadClass }) => roadClass === 'ferry');
  const landIndex = indexSegments(landRoads);
  const ferryIndex = indexSegments(ferries);

  splitAtCrossings(landIndex);
  const connectors = [
    ...landRoads.flatMap((road) => connectRoadEnds(road, landIndex, landTransitions)),
    ...ferries.flatMap((ferry) => connectFerryEnds(ferry, landIndex, ferryIndex)),
  ];
  return [...landIndex.segments, ...ferryIndex.segments].flatMap(splitSegment).concat(connectors);
}

function indexSegments(roads: Road[]): SegmentIndex {
  const segments = roads.flatMap((road) =>
    listSegments(road.points)
      .filter(([start, end]) => getPointKey(start) !== getPointKey(end))
      .map(([start, end]): SourceSegment => {
        return { roadClass: road.roadClass, start, end, road, splitPoints: [] };
      }),
  );
  const tree = new Flatbush(segments.length);
  for (const segment of segments) tree.add(...getBounds(segment));
  tree.finish();
  return { segments, tree };
}

function getBounds({ start, end }: Segment): [number, number, number, number] {
  return [
    Math.min(start[0], end[0]),
    Math.min(start[1], end[1]),
    Math.max(start[0], end[0]),
    Math.max(start[1], end[1]),
  ];
}

function splitAtCrossings({ segments, tree }: SegmentIndex): void {
  segments.forEach((segment, segmentIndex) => {
    for (const otherIndex of tree.search(...getBounds(segment))) {
      const other = segments[otherIndex];
      if (!other || otherIndex <= segmentIndex) continue;
      const crossing = findCrossing([segment.start, segment.end], [other.start, other.end]);
      if (!crossing) continue;
      segment.splitPoints.push(crossing);
      other.splitPoints.push(crossing);
    }
  });
}

/** The nearest point of each other road within `radiusKm`, nearest first. */
function findProjections(
  { segments, tree }: SegmentIndex,
  origin: Point,
  radiusKm: number,
  excludedRoad: Road,
): Projection[] {
  const [lon, lat] = origin;
  const latRadius = radiusKm / KM_PER_DEGREE;
  const lonRadius = latRadius / getLongitudeScale(origin);
  const nearestByRoad = new Map<Road, Projection>();

  for (const index of tree.search(
    lon - lonRadius,
    lat - latRadius,
    lon + lonRadius,
    lat + latRadius,
  )) {
    const segment = segments[index];
    if (!segment || segment.road === excludedRoad) continue;
    const point = projectOntoSegment(origin, segment.start, segment.end);
    const distanceKm = calculateSegmentKm(origin, point);
    if (distanceKm < (nearestByRoad.get(segment.road)?.distanceKm ?? radiusKm)) {
      nearestByRoad.set(segment.road, { segment, point, distanceKm });
    }
  }
  return [...nearestByRoad.values()].sort((a, b) => a.distanceKm - b.distanceKm);
}

function listEnds({ points }: Road): Point[] {
  return points.filter((_point, index) => index === 0 || index === points.length - 1);
}

function attachTo({ segment, point }: Projection, start: Point, roadClass: RoadClass): Segment {
  segment.splitPoints.push(point);
  return { roadClass, start, end: point };
}

/** An end with no road within ROAD_SNAP_KM joins only the nearest one, unless water lies between. */
function connectRoadEnds(
  road: Road,
  landIndex: SegmentIndex,
  landTransitions: Int32Array,
): Segment[] {
  return listEnds(road).flatMap((end) => {
    const projections = findProjections(landIndex, end, DEAD_END_SNAP_KM, road);
    return projections
      .filter(({ distanceKm }, index) => distanceKm < ROAD_SNAP_KM || index === 0)
      .filter(
        ({ point }) => !crossesOpenWater(landTransitions, toCoordinates(end), toCoordinates(point)),
      )
      .map((projection) => attachTo(projection, end, 'road'));
  });
}

/** A `port` segment runs from a ferry to land. Routes that branch at sea join each other. */
function connectFerryEnds(
  ferry: Road,
  landIndex: SegmentIndex,
  ferryIndex: SegmentIndex,
): Segment[] {
  return listEnds(ferry).flatMap((end) => {
    const [nearestRoad] = findProjections(landIndex, end, PORT_SNAP_KM, ferry);
    if (nearestRoad) return [attachTo(nearestRoad, end, 'port')];

    // On an island without roads, the port is the only point at which a route can start.
    const isolatedPort: Segment = { roadClass: 'port', start: end, end };
    const [nearestFerry] = findProjections(ferryIndex, end, PORT_SNAP_KM, ferry);
    return nearestFerry ? [isolatedPort, attachTo(nearestFerry, end, 'ferry')] : [isolatedPort];
  });
}

function splitSegment({ roadClass, start, end, splitPoints }: SourceSegment): Segment[] {
  const orderedPoints = splitPoints.toSorted(
    (a, b) => calculateSegmentKm(start, a) - calculateSegmentKm(start, b),
  );
  return listSegments([start, ...orderedPoints, end]).map(([partStart, partEnd]) => ({
    roadClass,
    start: partStart,
    end: partEnd,
  }));
}
