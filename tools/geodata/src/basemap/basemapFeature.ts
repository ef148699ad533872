import type { Feature, Geometry } from 'geojson';

/** The archive's last zoom. The app overzooms these tiles. */
export const MAX_TILE_ZOOM = 8;

export interface BasemapProperties {
  /** The feature is left out of tiles below this zoom. */
  minZoom: number;
  /** Written to the tile, for the style to read. */
  attributes?: Record<string, string | number>;
}

export type BasemapFeature = Feature<Geometry, BasemapProperties>;

/** Features by source-layer name. */
export type BasemapLayers = Record<string, BasemapFeature[]>;

export function createFeature(geometry: Geometry, properties: BasemapProperties): BasemapFeature {
  return { type: 'Feature', geometry, properties };
}
