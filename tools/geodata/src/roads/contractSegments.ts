import type { RoadClass } from '../../../../server/src/eta/roadGraphFile.js';
import type { Segment } from './connectRoads.js';
import {
  calculateSegmentKm,
  getPointKey,
  interpolatePoint,
  listSegments,
  type Point,
} from './geometry.js';

const ACCESS_POINT_SPACING_KM = 4;

export interface Edge {
  roadClass: RoadClass;
  startNode: number;
  endNode: number;
  lengthKm: number;
  /** Where a trip can join the edge. Point `i` of `n` lies at `(i + 0.5) / n` of its length. */
  accessPoints: Point[];
}

export interface ContractedGraph {
  nodeCount: number;
  edges: Edge[];
}

interface Link {
  segment: Segment;
  startKey: number;
  endKey: number;
  isVisited: boolean;
}

/** Merges each chain of segments between two junctions into one edge. */
export function contractSegments(segments: Segment[]): ContractedGraph {
  const linksByVertex = groupLinksByVertex(segments);
  const nodeByVertex = new Map<number, number>();
  const edges: Edge[] = [];

  function getNode(vertexKey: number): number {
    const node = nodeByVertex.get(vertexKey) ?? nodeByVertex.size;
    nodeByVertex.set(vertexKey, node);
    return node;
  }

  for (const [vertexKey, links] of linksByVertex) {
    if (!isJunction(links)) continue;
    for (const link of links) {
      if (link.isVisited) continue;
      const { points, endKey } = traverseChain(linksByVertex, vertexKey, link);
      const { roadClass } = link.segment;
      const lengthKm = calculateLengthKm(points);
      edges.push({
        roadClass,
        startNode: getNode(vertexKey),
        endNode: getNode(endKey),
        lengthKm,
        accessPoints: roadClass === 'ferry' ? [] : sampleAccessPoints(points, lengthKm),
      });
    }
  }
  return { nodeCount: nodeByVertex.size, edges };
}

function groupLinksByVertex(segments: Segment[]): Map<number, Link[]> {
  const linksByVertex = new Map<number, Link[]>();
  for (const segment of segments) {
    // Ferry vertices have negative keys, so that every change to a road passes through a port.
    const startsAtSea = segment.roadClass === 'ferry' || segment.roadClass === 'port';
    const startKey = getPointKey(segment.start) * (startsAtSea ? -1 : 1);
    const endKey = getPointKey(segment.end) * (segment.roadClass === 'ferry' ? -1 : 1);
    const isDuplicate = linksByVertex
      .get(startKey)
      ?.some(
        (link) =>
          link.segment.roadClass === segment.roadClass && getOppositeKey(link, startKey) === endKey,
      );
    if (startKey === endKey || isDuplicate) continue;

    const link = { segment, startKey, endKey, isVisited: false };
    for (const key of [startKey, endKey]) {
      linksByVertex.set(key, [...(linksByVertex.get(key) ?? []), link]);
    }
  }
  return linksByVertex;
}

function getOppositeKey({ startKey, endKey }: Link, vertexKey: number): number {
  return vertexKey === startKey ? endKey : startKey;
}

/** Ports stay separate edges, because each one adds a boarding time. */
function isJunction(links: Link[]): boolean {
  const [firstClass, secondClass] = links.map(({ segment }) => segment.roadClass);
  return links.length !== 2 || firstClass !== secondClass || firstClass === 'port';
}

function traverseChain(linksByVertex: Map<number, Link[]>, startKey: number, firstLink: Link) {
  const { start, end } = firstLink.segment;
  const points = [firstLink.startKey === startKey ? start : end];
  let vertexKey = startKey;
  let link: Link | undefined = firstLink;

  while (link) {
    link.isVisited = true;
    points.push(link.startKey === vertexKey ? link.segment.end : link.segment.start);
    vertexKey = getOppositeKey(link, vertexKey);
    const links: Link[] = linksByVertex.get(vertexKey) ?? [];
    link = isJunction(links) ? undefined : links.find(({ isVisited }) => !isVisited);
  }
  return { points, endKey: vertexKey };
}

function calculateLengthKm(points: Point[]): number {
  return listSegments(points).reduce(
    (sum, [start, end]) => sum + calculateSegmentKm(start, end),
    0,
  );
}

function sampleAccessPoints(points: Point[], lengthKm: number): Point[] {
  if (lengthKm === 0) return points.slice(0, 1);

  const spacingKm = lengthKm / Math.ceil(lengthKm / ACCESS_POINT_SPACING_KM);
  const accessPoints: Point[] = [];
  let remainingKm = spacingKm / 2;
  for (const [start, end] of listSegments(points)) {
    const segmentKm = calculateSegmentKm(start, end);
    for (; remainingKm < segmentKm; remainingKm += spacingKm) {
      accessPoints.push(interpolatePoint(start, end, remainingKm / segmentKm));
    }
    remainingKm -= segmentKm;
  }
  return accessPoints;
}
