import { GeoJSONVT, type GeoJSONVTFeature, type GeoJSONVTTile } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';

import {
  type BasemapFeature,
  type BasemapLayers,
  type BasemapProperties,
  MAX_TILE_ZOOM,
} from './basemapFeature.js';
import { projectToUnitSquare } from './geometry.js';
import { VILLAGE_RANK } from './places.js';
import { separateRings, type TileRing, unionRings } from './polygonUnion.js';

export interface Tile {
  zoom: number;
  x: number;
  y: number;
  data: Uint8Array;
}

const POINT = 1;
const POLYGON = 3;

// Extents and tolerances are in tile units. A tile is drawn 512 to 1,024 px wide, except the last.
const OVERVIEW_OPTIONS = { extent: 2048, buffer: 12, tolerance: 2.3 };
const DETAIL_OPTIONS = { extent: 4096, buffer: 16, tolerance: 1.5 };

// Most of the world's coastline and lakes are far from any stadium, so their tiles hold less detail.
const REMOTE_OPTIONS = { extent: 1024, buffer: 6, tolerance: 2.5 };
const MIN_REMOTE_ZOOM = 6;

/** Joins lines, and polygons, that have equal attributes: fewer features make smaller tiles. */
function mergeFeatures(features: GeoJSONVTFeature[]): GeoJSONVTFeature[] {
  const points: GeoJSONVTFeature[] = [];
  const groups = new Map<string, GeoJSONVTFeature & { geometry: TileRing[] }>();
  for (const feature of features) {
    const tags = (feature.tags as BasemapProperties).attributes ?? {};
    if (feature.type === POINT) {
      points.push({ ...feature, tags });
      continue;
    }
    const key = JSON.stringify([feature.type, tags]);
    const group = groups.get(key) ?? { type: feature.type, tags, geometry: [] };
    for (const part of feature.geometry) group.geometry.push(part);
    groups.set(key, group);
  }
  return [...points, ...groups.values()];
}

function repairFeature(feature: GeoJSONVTFeature): GeoJSONVTFeature {
  if (feature.type !== POLYGON) return feature;
  return { ...feature, geometry: separateRings(unionRings(feature.geometry)) };
}

function createTileReader(layers: BasemapLayers, zoom: number, options: typeof DETAIL_OPTIONS) {
  const indexes = Object.entries(layers).map(([name, allFeatures]) => {
    const features = allFeatures.filter(({ properties }) => properties.minZoom <= zoom);
    // geojson-vt does not simplify at maxZoom, so that is one more than the zoom being read.
    const indexOptions = { ...options, maxZoom: zoom + 1, indexMaxZoom: 0 };
    return { name, index: new GeoJSONVT({ type: 'FeatureCollection', features }, indexOptions) };
  });

  return (x: number, y: number): Uint8Array => {
    const tileLayers: Record<string, GeoJSONVTTile> = {};
    for (const { name, index } of indexes) {
      const features = mergeFeatures(index.getTile(zoom, x, y)?.features ?? [])
        .map(repairFeature)
        .filter(({ geometry }) => geometry.length > 0);
      if (features.length > 0) tileLayers[name] = { features };
    }
    return fromGeojsonVt(tileLayers, { version: 2, extent: options.extent });
  };
}

/** Returns the `x/y` of each tile that holds a town or city. */
function findPopulatedTiles(places: BasemapFeature[], zoom: number): Set<string> {
  const keys = places.flatMap(({ geometry, properties }) => {
    if (geometry.type !== 'Point' || properties.attributes?.rank === VILLAGE_RANK) return [];
    const [lon = 0, lat = 0] = geometry.coordinates;
    const { x, y } = projectToUnitSquare(lon, lat);
    return `${Math.floor(x * 2 ** zoom)}/${Math.floor(y * 2 ** zoom)}`;
  });
  return new Set(keys);
}

/** Yields every vector tile of a zoom, the empty ones included. */
export function* generateTiles(layers: BasemapLayers, zoom: number): Generator<Tile> {
  const options = zoom === MAX_TILE_ZOOM ? DETAIL_OPTIONS : OVERVIEW_OPTIONS;
  const readPopulatedTile = createTileReader(layers, zoom, options);
  const readRemoteTile =
    zoom < MIN_REMOTE_ZOOM ? readPopulatedTile : createTileReader(layers, zoom, REMOTE_OPTIONS);
  const populatedTiles = findPopulatedTiles(layers.places ?? [], zoom);

  for (let x = 0; x < 2 ** zoom; x++) {
    for (let y = 0; y < 2 ** zoom; y++) {
      const readTile = populatedTiles.has(`${x}/${y}`) ? readPopulatedTile : readRemoteTile;
      yield { zoom, x, y, data: readTile(x, y) };
    }
  }
}
