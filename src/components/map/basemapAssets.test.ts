import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import {
  createMapStyle,
  GLYPH_RANGE_SIZE,
  GLYPH_RANGE_STARTS,
  mapFonts,
} from '../../config/mapStyle';

const ASSET_DIRECTORY = join(__dirname, '../../../assets/map');
const ARCHIVE_PATH = join(ASSET_DIRECTORY, 'basemap.pmtiles');

function readArchiveLayerIds(): string[] {
  const archive = readFileSync(ARCHIVE_PATH);
  const metadataOffset = Number(archive.readBigUInt64LE(24));
  const metadataLength = Number(archive.readBigUInt64LE(32));
  const json = gunzipSync(archive.subarray(metadataOffset, metadataOffset + metadataLength));
  const metadata: { vector_layers: { id: string }[] } = JSON.parse(json.toString());
  return metadata.vector_layers.map(({ id }) => id);
}

describe('the basemap archive', () => {
  it('is at most 25 MB', () => {
    expect(statSync(ARCHIVE_PATH).size).toBeLessThanOrEqual(25_000_000);
  });

  it('holds exactly the layers that the style reads', () => {
    const { layers } = createMapStyle('dark', { archive: '', glyphs: '' });

    const sourceLayers = layers.flatMap((layer) =>
      'source-layer' in layer ? layer['source-layer'] : [],
    );

    expect(new Set(sourceLayers)).toEqual(new Set(readArchiveLayerIds()));
  });
});

describe('the glyphs', () => {
  const expectedFileNames = Object.values(mapFonts)
    .flatMap((font) =>
      GLYPH_RANGE_STARTS.map((start) => `${font}_${start}-${start + GLYPH_RANGE_SIZE - 1}.pbf`),
    )
    .sort();

  it('are built for every font and range', () => {
    expect(readdirSync(join(ASSET_DIRECTORY, 'glyphs')).sort()).toEqual(expectedFileNames);
  });

  it('are each bundled under their own file name', () => {
    jest.doMock(ARCHIVE_PATH, () => 'basemap.pmtiles');
    for (const name of expectedFileNames) {
      jest.doMock(join(ASSET_DIRECTORY, 'glyphs', name), () => name);
    }

    const { glyphModules } = jest.requireActual('./basemapAssets');

    expect(glyphModules).toEqual(Object.fromEntries(expectedFileNames.map((name) => [name, name])));
  });
});
