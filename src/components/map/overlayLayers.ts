import type {
  FilterSpecification,
  LayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import { mapColors } from '../../config/mapColors';
import { mapFonts } from '../../config/mapStyle';
import type { Theme } from '../../config/theme';

export const overlaySourceIds = { area: 'area', anchor: 'anchor', pins: 'pins' };

const PIN_RADIUS = 7;
const CLUSTER_RADIUS = 14;
const CLUSTER_HALO_RADIUS = 20;
const ANCHOR_RADIUS = 4;
const OUTLINE_WIDTH = 2;
const STADIUM_NAME_MIN_ZOOM = 9;

const IS_CLUSTER: FilterSpecification = ['has', 'point_count'];
const IS_STADIUM: FilterSpecification = ['has', 'stadiumId'];

/** Labels avoid only other symbols, so each marker has an invisible one of about its own size. */
function createCollisionSymbol(
  radius: number,
): Pick<SymbolLayerSpecification, 'type' | 'layout' | 'paint'> {
  return {
    type: 'symbol',
    layout: {
      'text-field': 'W',
      'text-font': [mapFonts.bold],
      'text-size': 2 * radius,
      'text-line-height': 1,
      'text-padding': 0,
      'text-allow-overlap': true,
    },
    paint: { 'text-opacity': 0 },
  };
}

export function createAreaLayers({ scheme, colors }: Theme): LayerSpecification[] {
  const source = overlaySourceIds.area;
  return [
    {
      id: 'area-outside',
      type: 'fill',
      source,
      filter: ['==', ['get', 'part'], 'outside'],
      // Antialiasing would draw a line where the polygon's western and eastern edges meet.
      paint: { 'fill-color': mapColors[scheme].outsideArea, 'fill-antialias': false },
    },
    {
      id: 'area-outline',
      type: 'line',
      source,
      filter: ['==', ['get', 'part'], 'outline'],
      layout: { 'line-join': 'round', 'line-cap': 'round' },
      paint: { 'line-color': colors.primary, 'line-width': 1.5, 'line-opacity': 0.85 },
    },
  ];
}

export function createAnchorLayers({ scheme }: Theme): LayerSpecification[] {
  const source = overlaySourceIds.anchor;
  return [
    {
      id: 'anchor-marker',
      type: 'circle',
      source,
      paint: {
        'circle-radius': ANCHOR_RADIUS,
        'circle-color': mapColors[scheme].anchor,
        'circle-stroke-width': OUTLINE_WIDTH,
        'circle-stroke-color': mapColors[scheme].markerOutline,
      },
    },
    { id: 'anchor-collision', source, ...createCollisionSymbol(ANCHOR_RADIUS) },
  ];
}

export function createPinLayers({ scheme, colors }: Theme): LayerSpecification[] {
  const stadiums = { source: overlaySourceIds.pins, filter: IS_STADIUM };
  const clusters = { source: overlaySourceIds.pins, filter: IS_CLUSTER };
  const markerPaint = {
    'circle-color': colors.primary,
    'circle-stroke-width': OUTLINE_WIDTH,
    'circle-stroke-color': mapColors[scheme].markerOutline,
  };
  return [
    {
      ...clusters,
      id: 'cluster-halos',
      type: 'circle',
      paint: {
        'circle-radius': CLUSTER_HALO_RADIUS,
        'circle-color': colors.primary,
        'circle-opacity': 0.2,
      },
    },
    {
      ...clusters,
      id: 'clusters',
      type: 'circle',
      paint: { ...markerPaint, 'circle-radius': CLUSTER_RADIUS },
    },
    {
      ...stadiums,
      id: 'stadiums',
      type: 'circle',
      paint: { ...markerPaint, 'circle-radius': PIN_RADIUS },
    },
    {
      ...stadiums,
      id: 'stadium-names',
      type: 'symbol',
      minzoom: STADIUM_NAME_MIN_ZOOM,
      layout: {
        'text-field': ['get', 'label'],
        'text-font': [mapFonts.bold],
        'text-size': 12,
        'text-max-width': 9,
        'text-variable-anchor': ['top', 'bottom', 'left', 'right'],
        'text-radial-offset': 1.1,
        'text-justify': 'auto',
        'symbol-sort-key': ['get', 'labelSortKey'],
      },
      paint: {
        'text-color': colors.primary,
        'text-halo-color': mapColors[scheme].land,
        'text-halo-width': 1.5,
      },
    },
    { ...stadiums, id: 'stadium-collision', ...createCollisionSymbol(PIN_RADIUS) },
    { ...clusters, id: 'cluster-collision', ...createCollisionSymbol(CLUSTER_RADIUS) },
    {
      ...clusters,
      id: 'cluster-counts',
      type: 'symbol',
      layout: {
        'text-field': ['to-string', ['get', 'point_count']],
        'text-font': [mapFonts.bold],
        'text-size': 13,
        'text-allow-overlap': true,
      },
      paint: { 'text-color': colors.onPrimary },
    },
  ];
}
