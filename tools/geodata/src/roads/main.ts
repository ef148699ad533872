import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { ROAD_GRAPH_URL } from '../../../../server/src/eta/roadGraphFile.js';
import { connectRoads } from './connectRoads.js';
import { contractSegments } from './contractSegments.js';
import { MISSING_ROADS } from './corrections.js';
import { encodeRoadGraph } from './encodeRoadGraph.js';
import { rasterizeLand } from './rasterizeLand.js';
import { readRings, readRoads } from './readRoads.js';

const naturalEarthDirectory = process.argv[2];
if (!naturalEarthDirectory) {
  console.error('Usage: npm run build:roads -- <Natural Earth directory>');
  process.exit(2);
}

const [roads, landRings, lakeRings] = await Promise.all([
  readRoads(path.join(naturalEarthDirectory, 'cultural/ne_10m_roads.shp')),
  readRings(path.join(naturalEarthDirectory, 'physical/ne_10m_land.shp')),
  readRings(path.join(naturalEarthDirectory, 'physical/ne_10m_lakes.shp')),
]);
const landTransitions = rasterizeLand([...landRings, ...lakeRings]);
const graph = contractSegments(connectRoads([...roads, ...MISSING_ROADS], landTransitions));
const file = encodeRoadGraph(graph, landTransitions);
await writeFile(ROAD_GRAPH_URL, file);

console.log(`${graph.nodeCount} nodes, ${graph.edges.length} edges, ${file.length} bytes`);
