import { type GeoJSONSource, Map, type MapMouseEvent, type StyleSpecification } from 'maplibre-gl';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MapCamera } from '../../src/components/map/camera';
import type { MapViewProps } from '../../src/components/map/mapViewProps';
import { HIT_SLOP } from '../../src/components/map/pinPress';
import { type MoveCamera, useMapController } from '../../src/components/map/useMapController';
import { type Overlay, useOverlays } from '../../src/components/map/useOverlays';
import { mapColors } from '../../src/config/mapColors';
import { createMapStyle, MAX_ZOOM, MIN_ZOOM } from '../../src/config/mapStyle';
import type { ColorScheme } from '../../src/config/theme';
import { getBasemapUrls, registerBasemapProtocols } from './browserBasemap';

declare global {
  interface Window {
    /** The mounted map, for end-to-end tests. */
    floodlitMap?: Map;
  }
}

/** maplibre-gl applies the difference between two styles, so the overlays are part of the style. */
function composeStyle(scheme: ColorScheme, overlays: Overlay[]): StyleSpecification {
  const style = createMapStyle(scheme, getBasemapUrls());
  for (const { id, source, layers, beforeId } of overlays) {
    style.sources[id] = { type: 'geojson', ...source };
    const slotIndex = style.layers.findIndex((layer) => layer.id === beforeId);
    style.layers.splice(slotIndex, 0, ...layers);
  }
  // maplibre-gl and the phone library depend on different versions of the specification's types.
  return style as StyleSpecification;
}

function createMap(container: HTMLElement, style: StyleSpecification, camera: MapCamera | null) {
  registerBasemapProtocols();
  const map = new Map({
    container,
    style,
    ...camera,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    attributionControl: false,
    dragRotate: false,
    touchPitch: false,
    keyboard: false,
  });
  map.touchZoomRotate.disableRotation();
  // As on a phone, assistive technology gets one labelled image, and the match list.
  map.getCanvas().tabIndex = -1;
  map.getCanvas().ariaHidden = 'true';
  map.getCanvas().style.outline = 'none';
  map.getCanvasContainer().style.touchAction = 'none';
  return map;
}

/** The preview's stand-in for NativeMapView. */
export function BrowserMapView(props: MapViewProps) {
  const { theme, accessibilityLabel, onLoadError } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const [loadedMap, setLoadedMap] = useState<Map | null>(null);

  const overlays = useOverlays(props);
  const style = useMemo(
    () => composeStyle(theme.scheme, Object.values(overlays)),
    [theme.scheme, overlays],
  );

  const moveCamera = useMemo<MoveCamera | null>(
    () => loadedMap && ((camera, duration) => loadedMap.flyTo({ ...camera, duration })),
    [loadedMap],
  );
  const { areaCamera, handleLayout, handlePinPress } = useMapController(props, moveCamera);

  const handleClick = useEffectEvent(({ target: map, point, lngLat }: MapMouseEvent) => {
    const source = map.getSource<GeoJSONSource>(overlays.pins.id);
    if (!source) return;
    const features = map.queryRenderedFeatures(
      [
        [point.x - HIT_SLOP, point.y - HIT_SLOP],
        [point.x + HIT_SLOP, point.y + HIT_SLOP],
      ],
      { layers: overlays.pins.layers.map(({ id }) => id) },
    );
    void handlePinPress({ position: lngLat.toArray(), features, source });
  });
  const reportLoadError = useEffectEvent(onLoadError);
  const createInitialMap = useEffectEvent((container: HTMLElement) =>
    createMap(container, style, areaCamera),
  );

  const isMeasured = areaCamera !== null;
  useEffect(() => {
    if (!isMeasured || !containerRef.current) return;
    let map: Map;
    try {
      map = createInitialMap(containerRef.current);
    } catch {
      // The constructor throws when WebGL is unavailable.
      reportLoadError();
      return;
    }
    map.once('style.load', () => setLoadedMap(map));
    map.on('click', (event) => handleClick(event));
    map.on('error', () => reportLoadError());
    window.floodlitMap = map;
    return () => {
      delete window.floodlitMap;
      setLoadedMap(null);
      map.remove();
    };
  }, [isMeasured]);

  useEffect(() => {
    loadedMap?.setStyle(style);
  }, [loadedMap, style]);

  return (
    <View
      testID="map"
      role="img"
      aria-label={accessibilityLabel}
      onLayout={handleLayout}
      style={[styles.container, { backgroundColor: mapColors[theme.scheme].land }]}
    >
      <div ref={containerRef} style={CANVAS_CONTAINER_STYLE} />
    </View>
  );
}

const CANVAS_CONTAINER_STYLE = { position: 'absolute', inset: 0, overflow: 'hidden' } as const;

const styles = StyleSheet.create({
  container: { flex: 1 },
});
