import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';

import { createMapStyle } from '../../config/mapStyle';
import { type ColorScheme, themes } from '../../config/theme';
import { createOverlays } from './useOverlays';

const URLS = { archive: 'file:///basemap.pmtiles', glyphs: 'file:///{fontstack}_{range}.pbf' };
const AREA = { center: { lat: 51.5085, lon: -0.1257 }, radiusKm: 100 };
const PIN = { stadiumId: 'the-valley', name: 'The Valley', lat: 51.49, lon: 0.04, matchCount: 1 };

describe.each<ColorScheme>(['light', 'dark'])('the %s map style', (scheme) => {
  const style = createMapStyle(scheme, URLS);
  const overlays = Object.values(
    createOverlays({ theme: themes[scheme], area: AREA, pins: [PIN] }),
  );

  it('follows the style specification, overlays included', () => {
    const overlaySources = overlays.map(({ id, source }) => [id, { type: 'geojson', ...source }]);

    const errors = validateStyleMin({
      ...style,
      sources: { ...style.sources, ...Object.fromEntries(overlaySources) },
      layers: [...style.layers, ...overlays.flatMap(({ layers }) => layers)],
    });

    expect(errors).toEqual([]);
  });

  it('draws the circle below the place labels, and the pins above them', () => {
    const expectedOrder = [overlays[0]?.beforeId, 'cities', overlays[2]?.beforeId];

    const layerIds = style.layers.map(({ id }) => id);

    expect(layerIds.filter((id) => expectedOrder.includes(id))).toEqual(expectedOrder);
  });
});
