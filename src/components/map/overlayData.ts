import type { Feature, FeatureCollection, Geometry } from 'geojson';

import { GLYPH_RANGE_SIZE, GLYPH_RANGE_STARTS } from '../../config/mapStyle';
import type { Coordinates } from '../../domain/distance';
import { createAreaGeometry } from './areaGeometry';
import type { StadiumPin } from '../../domain/fixtures';
import type { MapArea } from './mapViewProps';

function createFeature(geometry: Geometry, properties: Feature['properties']): Feature {
  return { type: 'Feature', geometry, properties };
}

function createPoint({ lon, lat }: Coordinates): Geometry {
  return { type: 'Point', coordinates: [lon, lat] };
}

function createCollection(features: Feature[]): FeatureCollection {
  return { type: 'FeatureCollection', features };
}

function hasGlyph(character: string): boolean {
  const codePoint = character.codePointAt(0) ?? 0;
  return GLYPH_RANGE_STARTS.includes(codePoint - (codePoint % GLYPH_RANGE_SIZE));
}

/** Removes the characters that the bundled glyphs cannot draw. */
export function formatMapLabel(name: string): string {
  return [...name.normalize('NFC')].filter(hasGlyph).join('').replace(/\s+/g, ' ').trim();
}

export function createPinData(pins: StadiumPin[]): FeatureCollection {
  return createCollection(
    pins.map((pin) =>
      createFeature(createPoint(pin), {
        stadiumId: pin.stadiumId,
        label: formatMapLabel(pin.name),
        // MapLibre places labels with lower keys first.
        labelSortKey: -pin.matchCount,
      }),
    ),
  );
}

export function createAnchorData(area: MapArea | null): FeatureCollection {
  return createCollection(area ? [createFeature(createPoint(area.center), {})] : []);
}

export function createAreaData(area: MapArea | null): FeatureCollection {
  if (!area) return createCollection([]);
  const { outline, outside } = createAreaGeometry(area);
  return createCollection([
    createFeature(outside, { part: 'outside' }),
    createFeature(outline, { part: 'outline' }),
  ]);
}
