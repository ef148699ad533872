import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';

export const ROAD_GRAPH_URL = new URL('../../data/road-graph.bin.gz', import.meta.url);

export const FORMAT_VERSION = 1;
export const UNITS_PER_DEGREE = 500;
export const LENGTH_UNITS_PER_KM = 100;
export const LAND_CELLS_PER_DEGREE = 100;
export const LAND_COLUMN_COUNT = 360 * LAND_CELLS_PER_DEGREE;

/** Indexed by the codes in `edgeClasses`. */
export const ROAD_CLASSES = ['expressway', 'road', 'ferry', 'port'] as const;

export type RoadClass = (typeof ROAD_CLASSES)[number];

/** The columns that tools/geodata writes; docs/drive-times.md specifies them. */
export interface RoadGraphFile {
  edgeStartNodes: Int32Array;
  edgeEndNodes: Int32Array;
  edgeClasses: Int32Array;
  edgeLengths: Int32Array;
  edgeAccessPointCounts: Int32Array;
  accessPointLons: Int32Array;
  accessPointLats: Int32Array;
  landTransitions: Int32Array;
}

export async function readRoadGraphFile(): Promise<RoadGraphFile> {
  return decodeRoadGraphFile(await promisify(gunzip)(await readFile(ROAD_GRAPH_URL)));
}

export function decodeRoadGraphFile(buffer: Buffer): RoadGraphFile {
  let offset = 0;

  function readInteger(): number {
    offset += 4;
    return buffer.readInt32LE(offset - 4);
  }

  function readColumn(): Int32Array {
    let value = 0;
    return new Int32Array(readInteger()).map(() => (value += readInteger()));
  }

  const [version] = readColumn();
  if (version !== FORMAT_VERSION) {
    throw new Error(`Road graph format version must be ${FORMAT_VERSION}, received ${version}`);
  }
  return {
    edgeStartNodes: readColumn(),
    edgeEndNodes: readColumn(),
    edgeClasses: readColumn(),
    edgeLengths: readColumn(),
    edgeAccessPointCounts: readColumn(),
    accessPointLons: readColumn(),
    accessPointLats: readColumn(),
    landTransitions: readColumn(),
  };
}
