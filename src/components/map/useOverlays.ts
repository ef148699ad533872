import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { FeatureCollection } from 'geojson';
import { useMemo } from 'react';

import { overlaySlots } from '../../config/mapStyle';
import type { MapViewProps } from './mapViewProps';
import { createAnchorData, createAreaData, createPinData } from './overlayData';
import {
  createAnchorLayers,
  createAreaLayers,
  createPinLayers,
  overlaySourceIds,
} from './overlayLayers';
import { CLUSTER_OPTIONS } from './pinPress';

/** A GeoJSON source and its layers, drawn over the basemap. */
export interface Overlay {
  id: string;
  /** The basemap layer before which the layers are inserted. */
  beforeId: string;
  source: { data: FeatureCollection; tolerance?: number } & Partial<typeof CLUSTER_OPTIONS>;
  layers: LayerSpecification[];
}

type OverlayProps = Pick<MapViewProps, 'theme' | 'area' | 'pins'>;

export function createOverlays({ theme, area, pins }: OverlayProps) {
  return {
    area: {
      id: overlaySourceIds.area,
      beforeId: overlaySlots.area,
      // The default simplification gives the circle visible corners.
      source: { data: createAreaData(area), tolerance: 0.01 },
      layers: createAreaLayers(theme),
    },
    anchor: {
      id: overlaySourceIds.anchor,
      beforeId: overlaySlots.anchor,
      source: { data: createAnchorData(area) },
      layers: createAnchorLayers(theme),
    },
    pins: {
      id: overlaySourceIds.pins,
      beforeId: overlaySlots.pins,
      source: { data: createPinData(pins), ...CLUSTER_OPTIONS },
      layers: createPinLayers(theme),
    },
  } satisfies Record<string, Overlay>;
}

export function useOverlays({ theme, area, pins }: OverlayProps) {
  return useMemo(() => createOverlays({ theme, area, pins }), [theme, area, pins]);
}
