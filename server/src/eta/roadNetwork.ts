import { FERRY_KMH, PORT_MINUTES, type DriveTimeParameters } from './parameters.js';
import {
  LENGTH_UNITS_PER_KM,
  ROAD_CLASSES,
  type RoadClass,
  type RoadGraphFile,
} from './roadGraphFile.js';
import { calculateOffsets, getValue } from './typedArrays.js';

/** An undirected graph in compressed sparse row form: each edge has one arc per direction. */
export interface RoadNetwork {
  edgeStartNodes: Int32Array;
  edgeEndNodes: Int32Array;
  /** The arcs that leave node `n` are `arcOffsets[n]` up to `arcOffsets[n + 1]`. */
  arcOffsets: Int32Array;
  arcTargets: Int32Array;
  arcEdges: Int32Array;
  /** Two nodes are connected exactly when their components are equal. */
  nodeComponents: Int32Array;
}

export function buildRoadNetwork({
  edgeStartNodes,
  edgeEndNodes,
}: Pick<RoadGraphFile, 'edgeStartNodes' | 'edgeEndNodes'>): RoadNetwork {
  const edgeCount = edgeStartNodes.length;
  const edgeNodes = new Int32Array(edgeCount * 2);
  edgeNodes.set(edgeStartNodes);
  edgeNodes.set(edgeEndNodes, edgeCount);

  const degrees = new Int32Array(edgeNodes.reduce((a, b) => Math.max(a, b), -1) + 1);
  for (const node of edgeNodes) degrees[node] = getValue(degrees, node) + 1;

  const arcOffsets = calculateOffsets(degrees);
  const nextArcs = arcOffsets.slice();
  const arcTargets = new Int32Array(edgeNodes.length);
  const arcEdges = new Int32Array(edgeNodes.length);
  edgeNodes.forEach((node, index) => {
    const arc = getValue(nextArcs, node);
    nextArcs[node] = arc + 1;
    arcTargets[arc] = getValue(edgeNodes, (index + edgeCount) % edgeNodes.length);
    arcEdges[arc] = index % edgeCount;
  });

  const nodeComponents = labelComponents(arcOffsets, arcTargets);
  return { edgeStartNodes, edgeEndNodes, arcOffsets, arcTargets, arcEdges, nodeComponents };
}

function labelComponents(arcOffsets: Int32Array, arcTargets: Int32Array): Int32Array {
  const components = new Int32Array(arcOffsets.length - 1).fill(-1);
  for (let root = 0; root < components.length; root += 1) {
    const stack = [root];
    for (let node = stack.pop(); node !== undefined; node = stack.pop()) {
      if (components[node] !== -1) continue;
      components[node] = root;
      stack.push(...arcTargets.subarray(arcOffsets[node], arcOffsets[node + 1]));
    }
  }
  return components;
}

export function calculateEdgeMinutes(
  { edgeClasses, edgeLengths }: RoadGraphFile,
  { expresswayKmh, roadKmh }: DriveTimeParameters,
): Float64Array {
  const speedsKmh: Record<RoadClass, number> = {
    expressway: expresswayKmh,
    road: roadKmh,
    ferry: FERRY_KMH,
    port: FERRY_KMH,
  };
  return new Float64Array(edgeLengths).map((length, edge) => {
    const roadClass = ROAD_CLASSES[getValue(edgeClasses, edge)] ?? 'road';
    const travelMinutes = (length / LENGTH_UNITS_PER_KM / speedsKmh[roadClass]) * 60;
    return travelMinutes + (roadClass === 'port' ? PORT_MINUTES : 0);
  });
}
