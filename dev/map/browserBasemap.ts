import { Asset } from 'expo-asset';
import { addProtocol } from 'maplibre-gl';
import { Protocol } from 'pmtiles';

import {
  archiveModule,
  GLYPH_FILE_TEMPLATE,
  glyphModules,
} from '../../src/components/map/basemapAssets';
import type { BasemapUrls } from '../../src/config/mapStyle';

const GLYPH_URL_PREFIX = 'glyphs://';

function resolveAssetUrl(assetModule: number | string): string {
  return new URL(Asset.fromModule(assetModule).uri, window.location.href).href;
}

async function fetchGlyphs({ url }: { url: string }, { signal }: AbortController) {
  const assetModule = glyphModules[url.slice(GLYPH_URL_PREFIX.length)];
  if (assetModule === undefined) throw new Error(`No glyph asset matches ${url}`);
  const response = await fetch(resolveAssetUrl(assetModule), { signal });
  if (!response.ok) throw new Error(`Fetching ${url} returned status ${response.status}`);
  return { data: await response.arrayBuffer() };
}

export function getBasemapUrls(): BasemapUrls {
  return {
    archive: resolveAssetUrl(archiveModule),
    glyphs: `${GLYPH_URL_PREFIX}${GLYPH_FILE_TEMPLATE}`,
  };
}

/** Call for each new map: a Protocol caches a failed request, which would defeat a retry. */
export function registerBasemapProtocols(): void {
  addProtocol('pmtiles', new Protocol().tile);
  addProtocol('glyphs', fetchGlyphs);
}
