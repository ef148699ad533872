import { join } from 'node:path';

import type { Feature, Geometry } from 'geojson';
import shapefile from 'shapefile';

import {
  type BasemapFeature,
  type BasemapLayers,
  createFeature,
  MAX_TILE_ZOOM,
} from './basemapFeature.js';
import { smoothGeometry } from './geometry.js';

type SourceFeature = Feature<Geometry, Record<string, unknown>>;

const MAJOR_ROAD_TYPES = ['Major Highway', 'Beltway', 'Bypass'];
const MAX_MAJOR_ROAD_RANK = 4;

async function readShapefile(directory: string, name: string): Promise<SourceFeature[]> {
  const path = join(directory, name);
  const { features } = await shapefile.read(`${path}.shp`, `${path}.dbf`, { encoding: 'utf-8' });
  return features
    .filter((feature) => Boolean(feature.geometry))
    .map((feature) => ({ ...feature, properties: feature.properties ?? {} }));
}

/** Some of the files pad their text fields with NUL. */
function parseText(value: unknown): string {
  return String(value).replaceAll('\0', '');
}

/** Natural Earth's zooms are for 256 px tiles; MapLibre's are for 512 px tiles. */
function convertZoom(value: unknown, lowerBound: number): number {
  return Math.min(MAX_TILE_ZOOM, Math.max(lowerBound, Math.floor(Number(value) - 1)));
}

function convertRoad({ geometry, properties }: SourceFeature): BasemapFeature[] {
  const type = parseText(properties.type);
  if (type.startsWith('Ferry')) return [];
  const isMajor =
    properties.expressway === 1 ||
    MAJOR_ROAD_TYPES.includes(type) ||
    (type === 'Unknown' && Number(properties.scalerank) <= MAX_MAJOR_ROAD_RANK);
  return [
    createFeature(smoothGeometry(geometry), {
      minZoom: isMajor ? 4 : 6,
      attributes: { class: isMajor ? 'major' : 'minor' },
    }),
  ];
}

function convertRiver({ geometry, properties }: SourceFeature): BasemapFeature {
  return createFeature(smoothGeometry(geometry), { minZoom: convertZoom(properties.min_zoom, 4) });
}

function convertUrbanArea({ geometry, properties }: SourceFeature): BasemapFeature {
  const minZoom = Math.min(6, convertZoom(properties.min_zoom, 4));
  return createFeature(smoothGeometry(geometry), { minZoom });
}

function convertBorder({ geometry, properties }: SourceFeature): BasemapFeature {
  const isSettled = parseText(properties.FEATURECLA).startsWith('International boundary');
  return createFeature(geometry, {
    minZoom: 0,
    attributes: { class: isSettled ? 'settled' : 'disputed' },
  });
}

function convertCountry({ properties }: SourceFeature): BasemapFeature {
  const coordinates = [Number(properties.LABEL_X), Number(properties.LABEL_Y)];
  return createFeature(
    { type: 'Point', coordinates },
    {
      minZoom: convertZoom(properties.MIN_LABEL, 0),
      attributes: { name: parseText(properties.NAME), rank: Number(properties.LABELRANK) },
    },
  );
}

/** @param directory Holds Natural Earth's `cultural/` and `physical/` directories. */
export async function readNaturalEarthLayers(directory: string): Promise<BasemapLayers> {
  const read = (name: string) => readShapefile(directory, name);
  return {
    urban: (await read('cultural/ne_10m_urban_areas')).map(convertUrbanArea),
    rivers: (await read('physical/ne_10m_rivers_lake_centerlines')).map(convertRiver),
    roads: (await read('cultural/ne_10m_roads')).flatMap(convertRoad),
    borders: (await read('cultural/ne_10m_admin_0_boundary_lines_land')).map(convertBorder),
    countries: (await read('cultural/ne_10m_admin_0_countries')).map(convertCountry),
  };
}
