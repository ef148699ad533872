import type { Position } from 'geojson';

import { MAX_ZOOM, MIN_ZOOM } from '../../config/mapStyle';
import { createAreaGeometry } from './areaGeometry';
import type { MapArea, MapInsets } from './mapViewProps';
import { clamp, projectPosition, unprojectPoint } from './mercator';

export interface MapCamera {
  center: [lon: number, lat: number];
  zoom: number;
}

export interface Viewport {
  width: number;
  height: number;
  insets: MapInsets;
}

interface FitOptions {
  margin: { horizontal: number; vertical: number };
  minZoom: number;
  maxZoom: number;
}

const WORLD_SIZE_AT_ZOOM_0 = 512;

/** With large text on a small phone, the insets can leave less than this. */
const MIN_FIT_SIZE = 96;

const AREA_FIT: FitOptions = {
  margin: { horizontal: 24, vertical: 12 },
  minZoom: MIN_ZOOM,
  maxZoom: MAX_ZOOM,
};

const EUROPE_CORNERS: Position[] = [
  [-10, 42],
  [18, 56],
];

/**
 * Frames positions between the insets. The result needs no camera padding, which Android, iOS and
 * maplibre-gl each apply and retain differently.
 */
export function fitCamera(
  positions: Position[],
  viewport: Viewport,
  options: FitOptions,
): MapCamera {
  const { width, height, insets } = viewport;
  const points = positions.map(projectPosition);
  const xs = points.map(({ x }) => x);
  const ys = points.map(({ y }) => y);
  const [west, east] = [Math.min(...xs), Math.max(...xs)];
  const [north, south] = [Math.min(...ys), Math.max(...ys)];

  const fitWidth = width - 2 * options.margin.horizontal;
  const fitHeight = height - insets.top - insets.bottom - 2 * options.margin.vertical;
  const fitWorldSize = Math.min(
    Math.max(fitWidth, MIN_FIT_SIZE) / (east - west),
    Math.max(fitHeight, MIN_FIT_SIZE) / (south - north),
  );
  const fitZoom = Math.log2(fitWorldSize / WORLD_SIZE_AT_ZOOM_0);
  const zoom = clamp(fitZoom, options.minZoom, options.maxZoom);

  const insetOffset = (insets.bottom - insets.top) / 2 / (WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom);
  const center = unprojectPoint({ x: (west + east) / 2, y: (north + south) / 2 + insetOffset });
  return { center, zoom };
}

/** Frames the circle, or Europe when there is none. */
export function calculateAreaCamera(area: MapArea | null, viewport: Viewport): MapCamera {
  const positions = area ? createAreaGeometry(area).outline.coordinates : EUROPE_CORNERS;
  return fitCamera(positions, viewport, AREA_FIT);
}
