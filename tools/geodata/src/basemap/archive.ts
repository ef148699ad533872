// Writes PMTiles version 3: https://github.com/protomaps/PMTiles/blob/main/spec/v3/spec.md
import { gzipSync } from 'node:zlib';

import { Compression, type Entry, PMTiles, TileType, zxyToTileId } from 'pmtiles';

import { MAX_TILE_ZOOM } from './basemapFeature.js';
import type { Tile } from './tiles.js';

const HEADER_SIZE = 127;
const SPECIFICATION_VERSION = 3;
const LEAF_ENTRY_COUNT = 2048;
const WORLD_BOUNDS = [-180, -85.0511287, 180, 85.0511287];

function compress(data: Uint8Array | string): Buffer {
  return gzipSync(data, { level: 9 });
}

function encodeVarint(value: number): number[] {
  return value < 128 ? [value] : [(value % 128) + 128, ...encodeVarint(Math.floor(value / 128))];
}

function encodeDirectory(entries: Entry[]): Buffer {
  const values = [
    entries.length,
    ...entries.map(({ tileId }, index) => tileId - (entries[index - 1]?.tileId ?? 0)),
    ...entries.map(({ runLength }) => runLength),
    ...entries.map(({ length }) => length),
    ...entries.map(({ offset }, index) => {
      const previous = entries[index - 1];
      return previous && offset === previous.offset + previous.length ? 0 : offset + 1;
    }),
  ];
  return compress(Uint8Array.from(values.flatMap(encodeVarint)));
}

/** Stores equal tiles once, and consecutive equal tiles as one entry. */
function layOutTiles(tiles: Tile[]): { entries: Entry[]; contents: Buffer[] } {
  const sortedTiles = tiles
    .map(({ zoom, x, y, data }) => ({ tileId: zxyToTileId(zoom, x, y), data }))
    .sort((first, second) => first.tileId - second.tileId);
  const entries: Entry[] = [];
  const contents: Buffer[] = [];
  const rangesByContent = new Map<string, { offset: number; length: number }>();
  let nextOffset = 0;

  for (const { tileId, data } of sortedTiles) {
    const key = Buffer.from(data).toString('latin1');
    let range = rangesByContent.get(key);
    if (!range) {
      const content = compress(data);
      range = { offset: nextOffset, length: content.length };
      rangesByContent.set(key, range);
      contents.push(content);
      nextOffset += content.length;
    }
    const previous = entries.at(-1);
    if (previous?.offset === range.offset && previous.tileId + previous.runLength === tileId) {
      previous.runLength += 1;
    } else {
      entries.push({ tileId, runLength: 1, ...range });
    }
  }
  return { entries, contents };
}

/** The root directory must fit in the first 16 KiB, so it only points to leaf directories. */
function encodeDirectories(entries: Entry[]): { root: Buffer; leaves: Buffer } {
  const rootEntries: Entry[] = [];
  const leaves: Buffer[] = [];
  let offset = 0;
  entries.forEach(({ tileId }, index) => {
    if (index % LEAF_ENTRY_COUNT !== 0) return;
    const leaf = encodeDirectory(entries.slice(index, index + LEAF_ENTRY_COUNT));
    rootEntries.push({ tileId, offset, length: leaf.length, runLength: 0 });
    leaves.push(leaf);
    offset += leaf.length;
  });
  return { root: encodeDirectory(rootEntries), leaves: Buffer.concat(leaves) };
}

/**
 * @param sections The root directory, metadata, leaf directories and tile data.
 * @param counts The numbers of addressed tiles, tile entries and tile contents.
 */
function encodeHeader(sections: Buffer[], counts: number[]): Buffer {
  const header = Buffer.alloc(HEADER_SIZE);
  let position = header.writeUInt8(SPECIFICATION_VERSION, header.write('PMTiles'));

  let sectionOffset = HEADER_SIZE;
  for (const { length } of sections) {
    position = header.writeBigUInt64LE(BigInt(sectionOffset), position);
    position = header.writeBigUInt64LE(BigInt(length), position);
    sectionOffset += length;
  }
  for (const count of counts) position = header.writeBigUInt64LE(BigInt(count), position);

  const isClustered = 1;
  const flags = [isClustered, Compression.Gzip, Compression.Gzip, TileType.Mvt, 0, MAX_TILE_ZOOM];
  for (const flag of flags) position = header.writeUInt8(flag, position);
  for (const degrees of WORLD_BOUNDS) {
    position = header.writeInt32LE(Math.round(degrees * 1e7), position);
  }
  // The remaining bytes are the default centre and its zoom, all zero.
  return header;
}

export function encodeArchive(tiles: Tile[], metadata: object): Buffer {
  const { entries, contents } = layOutTiles(tiles);
  const { root, leaves } = encodeDirectories(entries);
  const sections = [root, compress(JSON.stringify(metadata)), leaves, Buffer.concat(contents)];
  const header = encodeHeader(sections, [tiles.length, entries.length, contents.length]);
  return Buffer.concat([header, ...sections]);
}

/** Throws unless the reference reader returns every tile unchanged. */
export async function verifyArchive(archive: Buffer, tiles: Tile[]): Promise<void> {
  const reader = new PMTiles({
    getKey: () => 'basemap',
    getBytes: (offset, length) =>
      Promise.resolve({ data: new Uint8Array(archive.subarray(offset, offset + length)).buffer }),
  });
  for (const { zoom, x, y, data } of tiles) {
    const stored = await reader.getZxy(zoom, x, y);
    if (!stored || !Buffer.from(stored.data).equals(data)) {
      throw new Error(`Tile ${zoom}/${x}/${y} in the archive differs from its input`);
    }
  }
}
