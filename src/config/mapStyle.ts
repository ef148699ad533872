import type {
  ExpressionSpecification,
  LayerSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import { type MapColors, mapColors } from './mapColors';
import type { ColorScheme } from './theme';

export const MIN_ZOOM = 1.5;
/** The archive ends at zoom 8 and looks coarse beyond this. */
export const MAX_ZOOM = 12.5;

export const mapFonts = { medium: 'InterMedium', bold: 'InterBold' };

/** The ranges in assets/map/glyphs. A label with any other character stalls its whole tile. */
export const GLYPH_RANGE_STARTS = [0, 256, 512, 7680, 8192];
export const GLYPH_RANGE_SIZE = 256;

/**
 * Hidden layers that fix the drawing order of the overlays, each of which is inserted before its
 * slot. After a style change, Android adds sources back in hash order.
 */
export const overlaySlots = { area: 'area-slot', anchor: 'anchor-slot', pins: 'pins-slot' };

export interface BasemapUrls {
  archive: string;
  /** A template with `{fontstack}` and `{range}`. */
  glyphs: string;
}

const SOURCE_ID = 'basemap';

// A place's rank is 0 for a metropolis, 1 for a city, 2 for a town and 3 for a village.
const METROPOLIS_RANK = 0;
const TOWN_RANK = 2;

const CITY_LABEL_ANCHORS = [
  'center',
  'top',
  'bottom',
  'left',
  'right',
  'top-left',
  'top-right',
  'bottom-left',
  'bottom-right',
];

function interpolateByZoom(...stops: [zoom: number, value: number][]): ExpressionSpecification {
  return ['interpolate', ['linear'], ['zoom'], ...stops.flat()];
}

function createSlotLayer(id: string): LayerSpecification {
  return { id, type: 'background', layout: { visibility: 'none' } };
}

function createSurfaceLayers(colors: MapColors): LayerSpecification[] {
  return [
    { id: 'land', type: 'background', paint: { 'background-color': colors.land } },
    {
      id: 'urban',
      type: 'fill',
      source: SOURCE_ID,
      'source-layer': 'urban',
      paint: { 'fill-color': colors.urban, 'fill-opacity': interpolateByZoom([4, 0], [5.5, 1]) },
    },
    {
      id: 'rivers',
      type: 'line',
      source: SOURCE_ID,
      'source-layer': 'rivers',
      layout: { 'line-join': 'round' },
      paint: { 'line-color': colors.water, 'line-width': interpolateByZoom([4, 0.5], [10, 2.5]) },
    },
    {
      id: 'water',
      type: 'fill',
      source: SOURCE_ID,
      'source-layer': 'water',
      paint: { 'fill-color': colors.water },
    },
  ];
}

function createLineLayers(colors: MapColors): LayerSpecification[] {
  const roads = { type: 'line', source: SOURCE_ID, 'source-layer': 'roads' } as const;
  const borders = { type: 'line', source: SOURCE_ID, 'source-layer': 'borders' } as const;
  const layout = { 'line-join': 'round', 'line-cap': 'round' } as const;
  const borderPaint = {
    'line-color': colors.border,
    'line-width': interpolateByZoom([2, 0.5], [8, 1.2]),
  };
  return [
    {
      ...roads,
      id: 'minor-roads',
      filter: ['==', ['get', 'class'], 'minor'],
      layout,
      paint: {
        'line-color': colors.minorRoad,
        'line-width': interpolateByZoom([6, 0.5], [12, 1.8]),
      },
    },
    {
      ...roads,
      id: 'major-roads',
      filter: ['==', ['get', 'class'], 'major'],
      layout,
      paint: {
        'line-color': colors.majorRoad,
        'line-opacity': interpolateByZoom([4, 0.2], [6.5, 1]),
        'line-width': interpolateByZoom([4, 0.4], [7, 0.8], [12, 2.6]),
      },
    },
    {
      ...borders,
      id: 'settled-borders',
      filter: ['==', ['get', 'class'], 'settled'],
      layout,
      paint: borderPaint,
    },
    {
      ...borders,
      id: 'disputed-borders',
      filter: ['==', ['get', 'class'], 'disputed'],
      paint: { ...borderPaint, 'line-dasharray': [3, 3] },
    },
  ];
}

function createLabelLayers(colors: MapColors): LayerSpecification[] {
  const halo = { 'text-halo-color': colors.land, 'text-halo-width': 1 };
  const places = { type: 'symbol', source: SOURCE_ID, 'source-layer': 'places' } as const;
  const isShownAtZoom: ExpressionSpecification = ['<=', ['get', 'minZoom'], ['zoom']];
  const placeLayout: SymbolLayerSpecification['layout'] = {
    'text-field': ['get', 'name'],
    'text-font': [mapFonts.medium],
    'text-max-width': 7,
    'symbol-sort-key': ['get', 'rank'],
  };
  return [
    {
      ...places,
      id: 'towns',
      filter: ['all', isShownAtZoom, ['>=', ['get', 'rank'], TOWN_RANK]],
      layout: {
        ...placeLayout,
        'text-size': interpolateByZoom([7, 11], [12, 13]),
        'text-padding': 3,
        'text-variable-anchor': ['center', 'top', 'bottom'],
        'text-radial-offset': 1.2,
      },
      paint: { ...halo, 'text-color': colors.minorLabel },
    },
    {
      ...places,
      id: 'cities',
      filter: ['all', isShownAtZoom, ['<', ['get', 'rank'], TOWN_RANK]],
      layout: {
        ...placeLayout,
        'text-size': [
          'interpolate',
          ['linear'],
          ['zoom'],
          3,
          11,
          6,
          ['match', ['get', 'rank'], METROPOLIS_RANK, 14, 12],
          11,
          ['match', ['get', 'rank'], METROPOLIS_RANK, 17, 15],
        ],
        // A city's label moves aside for a pin, except at zooms where that would misplace the city.
        'text-variable-anchor': [
          'step',
          ['zoom'],
          ['literal', ['center']],
          4,
          ['literal', CITY_LABEL_ANCHORS],
        ],
        'text-radial-offset': 1.4,
        'text-padding': 0,
      },
      paint: { ...halo, 'text-color': colors.majorLabel },
    },
    {
      id: 'countries',
      type: 'symbol',
      source: SOURCE_ID,
      'source-layer': 'countries',
      maxzoom: 5,
      layout: {
        'text-field': ['get', 'name'],
        'text-font': [mapFonts.bold],
        'text-size': interpolateByZoom([2, 9.5], [5, 12]),
        'text-transform': 'uppercase',
        'text-letter-spacing': 0.1,
        'text-max-width': 7,
        'symbol-sort-key': ['get', 'rank'],
      },
      paint: { ...halo, 'text-color': colors.countryLabel },
    },
  ];
}

export function createMapStyle(scheme: ColorScheme, urls: BasemapUrls): StyleSpecification {
  const colors = mapColors[scheme];
  return {
    version: 8,
    glyphs: urls.glyphs,
    sources: { [SOURCE_ID]: { type: 'vector', url: `pmtiles://${urls.archive}` } },
    layers: [
      ...createSurfaceLayers(colors),
      ...createLineLayers(colors),
      createSlotLayer(overlaySlots.area),
      ...createLabelLayers(colors),
      createSlotLayer(overlaySlots.anchor),
      createSlotLayer(overlaySlots.pins),
    ],
  };
}
