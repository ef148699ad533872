import { writeFile } from 'node:fs/promises';

import { encodeArchive, verifyArchive } from './archive.js';
import { MAX_TILE_ZOOM } from './basemapFeature.js';
import { readNaturalEarthLayers } from './naturalEarth.js';
import { readPlaces } from './places.js';
import { generateTiles, type Tile } from './tiles.js';
import { readWater } from './water.js';

const OUTPUT_FILE = new URL('../../../../assets/map/basemap.pmtiles', import.meta.url);
const MAX_ARCHIVE_BYTES = 25_000_000;

const [naturalEarthDirectory] = process.argv.slice(2);
if (!naturalEarthDirectory) {
  console.error('Usage: npm run build:basemap -- <Natural Earth directory>');
  process.exit(2);
}

const layers = {
  ...(await readNaturalEarthLayers(naturalEarthDirectory)),
  water: await readWater(),
  places: await readPlaces(),
};
for (const [name, features] of Object.entries(layers)) {
  console.log(`${name}: ${features.length} features`);
}

const tiles: Tile[] = [];
for (let zoom = 0; zoom <= MAX_TILE_ZOOM; zoom++) {
  for (const tile of generateTiles(layers, zoom)) {
    if (tile.data.length > 0) tiles.push(tile);
  }
  console.log(`Zoom ${zoom}: ${tiles.length} tiles in total`);
}

const archive = encodeArchive(tiles, {
  name: 'Floodlit basemap',
  attribution: '© OpenStreetMap contributors, GeoNames, Natural Earth',
  vector_layers: Object.keys(layers).map((id) => ({ id, fields: {} })),
});
if (archive.length > MAX_ARCHIVE_BYTES) {
  throw new Error(`The archive must be at most ${MAX_ARCHIVE_BYTES} bytes, is ${archive.length}`);
}
await verifyArchive(archive, tiles);
await writeFile(OUTPUT_FILE, archive);
console.log(`basemap.pmtiles: ${archive.length} bytes`);
