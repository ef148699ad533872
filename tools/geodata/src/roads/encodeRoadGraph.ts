import { gzipSync } from 'node:zlib';

import {
  FORMAT_VERSION,
  LENGTH_UNITS_PER_KM,
  ROAD_CLASSES,
  UNITS_PER_DEGREE,
} from '../../../../server/src/eta/roadGraphFile.js';
import type { ContractedGraph } from './contractSegments.js';

/** The format is specified in docs/drive-times.md and read by server/src/eta/roadGraphFile.ts. */
export function encodeRoadGraph({ edges }: ContractedGraph, landTransitions: Int32Array): Buffer {
  const accessPoints = edges.flatMap((edge) => edge.accessPoints);
  const columns = [
    [FORMAT_VERSION],
    edges.map((edge) => edge.startNode),
    edges.map((edge) => edge.endNode),
    edges.map((edge) => ROAD_CLASSES.indexOf(edge.roadClass)),
    edges.map((edge) => Math.round(edge.lengthKm * LENGTH_UNITS_PER_KM)),
    edges.map((edge) => edge.accessPoints.length),
    accessPoints.map(([lon]) => Math.round(lon * UNITS_PER_DEGREE)),
    accessPoints.map(([, lat]) => Math.round(lat * UNITS_PER_DEGREE)),
    landTransitions,
  ];
  return gzipSync(Buffer.concat(columns.map(encodeColumn)), { level: 9 });
}

/** The value count, then each value's difference from the previous one. */
function encodeColumn(values: number[] | Int32Array): Buffer {
  const buffer = Buffer.alloc((values.length + 1) * 4);
  buffer.writeInt32LE(values.length);
  values.forEach((value, index) => {
    buffer.writeInt32LE(value - (values[index - 1] ?? 0), (index + 1) * 4);
  });
  return buffer;
}
