import { describe, expect, it } from 'vitest';

import { buildRoadNetwork } from '../../src/eta/roadNetwork.js';
import { createRouter } from '../../src/eta/shortestPath.js';

// A triangle of nodes 0, 1 and 2 with one slow side, a spur to node 3, and an isolated edge.
const EDGES = [
  { startNode: 0, endNode: 1, minutes: 10 },
  { startNode: 1, endNode: 2, minutes: 10 },
  { startNode: 0, endNode: 2, minutes: 100 },
  { startNode: 2, endNode: 3, minutes: 8 },
  { startNode: 4, endNode: 5, minutes: 10 },
];

const findRouteMinutes = createRouter(
  buildRoadNetwork({
    edgeStartNodes: Int32Array.from(EDGES, (edge) => edge.startNode),
    edgeEndNodes: Int32Array.from(EDGES, (edge) => edge.endNode),
  }),
  Float64Array.from(EDGES, (edge) => edge.minutes),
);

function buildTerminal(edge: number, fraction: number, minutes = 0) {
  return { edge, fraction, minutes };
}

describe('router', () => {
  it('prefers two fast edges to one slow edge', () => {
    expect(findRouteMinutes([buildTerminal(0, 0)], [buildTerminal(3, 1)])).toBe(28);
  });

  it('traverses edges in both directions', () => {
    expect(findRouteMinutes([buildTerminal(3, 1)], [buildTerminal(0, 0)])).toBe(28);
  });

  it('counts only the driven part of the first and last edge', () => {
    expect(findRouteMinutes([buildTerminal(0, 0.5)], [buildTerminal(3, 0.25)])).toBe(17);
  });

  it('routes between two points of one edge', () => {
    expect(findRouteMinutes([buildTerminal(0, 0.25)], [buildTerminal(0, 0.75)])).toBe(5);
  });

  it('chooses the source with the lowest total time', () => {
    const sources = [buildTerminal(0, 0, 1), buildTerminal(1, 1, 15)];

    expect(findRouteMinutes(sources, [buildTerminal(3, 1)])).toBe(23);
  });

  it('returns null between separate components', () => {
    expect(findRouteMinutes([buildTerminal(0, 0)], [buildTerminal(4, 0)])).toBeNull();
  });

  it('returns null without a target', () => {
    expect(findRouteMinutes([buildTerminal(0, 0)], [])).toBeNull();
  });
});
