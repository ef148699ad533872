import FlatQueue from 'flatqueue';

import type { RoadNetwork } from './roadNetwork.js';
import { getValue } from './typedArrays.js';

/** A point on an edge, with the time between it and the trip's origin or destination. */
export interface Terminal {
  edge: number;
  fraction: number;
  minutes: number;
}

export type Router = (sources: Terminal[], targets: Terminal[]) => number | null;

/** The router runs Dijkstra's algorithm from any source to any target; null means no route. */
export function createRouter(network: RoadNetwork, edgeMinutes: Float64Array): Router {
  const { edgeStartNodes, edgeEndNodes, arcOffsets, arcTargets, arcEdges } = network;
  // Reused, which is safe because a search is synchronous.
  const nodeMinutes = new Float64Array(network.nodeComponents.length);

  function getComponent({ edge }: Terminal): number {
    return getValue(network.nodeComponents, getValue(edgeStartNodes, edge));
  }

  function mapNodesToMinutes(terminals: Terminal[]): Map<number, number> {
    const minutesByNode = new Map<number, number>();
    for (const { edge, fraction, minutes } of terminals) {
      for (const [node, edgeFraction] of [
        [getValue(edgeStartNodes, edge), fraction],
        [getValue(edgeEndNodes, edge), 1 - fraction],
      ] as const) {
        const totalMinutes = minutes + edgeFraction * getValue(edgeMinutes, edge);
        minutesByNode.set(node, Math.min(totalMinutes, minutesByNode.get(node) ?? Infinity));
      }
    }
    return minutesByNode;
  }

  /** A route that stays on one edge visits no node, so the search cannot find it. */
  function findSingleEdgeMinutes(sources: Terminal[], targets: Terminal[]): number {
    let bestMinutes = Infinity;
    for (const source of sources) {
      for (const target of targets) {
        if (source.edge !== target.edge) continue;
        const edgeFraction = Math.abs(source.fraction - target.fraction);
        const drivingMinutes = edgeFraction * getValue(edgeMinutes, source.edge);
        bestMinutes = Math.min(bestMinutes, source.minutes + drivingMinutes + target.minutes);
      }
    }
    return bestMinutes;
  }

  function search(sources: Terminal[], targets: Terminal[]): number {
    const remainingMinutesByNode = mapNodesToMinutes(targets);
    const queue = new FlatQueue<number>();
    nodeMinutes.fill(Infinity);
    for (const [node, minutes] of mapNodesToMinutes(sources)) {
      nodeMinutes[node] = minutes;
      queue.push(node, minutes);
    }

    let bestMinutes = findSingleEdgeMinutes(sources, targets);
    for (;;) {
      const minutes = queue.peekValue() ?? Infinity;
      const node = queue.pop();
      if (node === undefined || minutes >= bestMinutes) return bestMinutes;
      if (minutes > getValue(nodeMinutes, node)) continue;

      bestMinutes = Math.min(bestMinutes, minutes + (remainingMinutesByNode.get(node) ?? Infinity));
      const endArc = getValue(arcOffsets, node + 1);
      for (let arc = getValue(arcOffsets, node); arc < endArc; arc += 1) {
        const neighbor = getValue(arcTargets, arc);
        const neighborMinutes = minutes + getValue(edgeMinutes, getValue(arcEdges, arc));
        if (neighborMinutes < getValue(nodeMinutes, neighbor)) {
          nodeMinutes[neighbor] = neighborMinutes;
          queue.push(neighbor, neighborMinutes);
        }
      }
    }
  }

  return (sources, targets) => {
    const targetComponents = new Set(targets.map(getComponent));
    const connectedSources = sources.filter((source) => targetComponents.has(getComponent(source)));
    return connectedSources.length > 0 ? search(connectedSources, targets) : null;
  };
}
