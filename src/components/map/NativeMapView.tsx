import {
  Camera,
  type CameraRef,
  GeoJSONSource,
  type GeoJSONSourceProps,
  type GeoJSONSourceRef,
  Layer,
  Map,
} from '@maplibre/maplibre-react-native';
import { useCallback, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { mapColors } from '../../config/mapColors';
import { createMapStyle, MAX_ZOOM, MIN_ZOOM } from '../../config/mapStyle';
import type { MapViewProps } from './mapViewProps';
import { HIT_SLOP } from './pinPress';
import { type MoveCamera, useMapController } from './useMapController';
import { useNativeBasemap } from './useNativeBasemap';
import { type Overlay, useOverlays } from './useOverlays';

const PIN_HITBOX = { top: HIT_SLOP, right: HIT_SLOP, bottom: HIT_SLOP, left: HIT_SLOP };

interface OverlaySourceProps extends Pick<GeoJSONSourceProps, 'ref' | 'hitbox' | 'onPress'> {
  overlay: Overlay;
}

function OverlaySource({ overlay, ...sourceProps }: OverlaySourceProps) {
  return (
    <GeoJSONSource id={overlay.id} {...overlay.source} {...sourceProps}>
      {overlay.layers.map((layer) => (
        <Layer key={layer.id} {...layer} beforeId={overlay.beforeId} />
      ))}
    </GeoJSONSource>
  );
}

export function NativeMapView(props: MapViewProps) {
  const { theme, accessibilityLabel, onLoadError } = props;
  const cameraRef = useRef<CameraRef>(null);
  const pinSourceRef = useRef<GeoJSONSourceRef>(null);
  // Android drops camera commands until the first style has loaded.
  const [isStyleLoaded, setIsStyleLoaded] = useState(false);

  const urls = useNativeBasemap(onLoadError);
  const mapStyle = useMemo(() => urls && createMapStyle(theme.scheme, urls), [theme.scheme, urls]);
  const overlays = useOverlays(props);

  const moveCamera = useCallback<MoveCamera>((camera, duration) => {
    if (duration === 0) cameraRef.current?.jumpTo(camera);
    else cameraRef.current?.flyTo({ ...camera, duration });
  }, []);
  const { areaCamera, handleLayout, handlePinPress } = useMapController(
    props,
    isStyleLoaded ? moveCamera : null,
  );

  const handleSourcePress: GeoJSONSourceProps['onPress'] = ({ nativeEvent }) => {
    const source = pinSourceRef.current;
    if (!source) return;
    void handlePinPress({ position: nativeEvent.lngLat, features: nativeEvent.features, source });
  };

  return (
    <View
      testID="map"
      accessible
      accessibilityRole="image"
      accessibilityLabel={accessibilityLabel}
      onLayout={handleLayout}
      style={[styles.container, { backgroundColor: mapColors[theme.scheme].land }]}
    >
      {mapStyle && areaCamera && (
        <Map
          mapStyle={mapStyle}
          // A SurfaceView does not fade or slide with its screen during a transition.
          androidView="texture"
          attribution={false}
          logo={false}
          compass={false}
          touchRotate={false}
          touchPitch={false}
          onDidFinishLoadingStyle={() => setIsStyleLoaded(true)}
          onDidFailLoadingMap={() => onLoadError()}
        >
          <Camera
            ref={cameraRef}
            initialViewState={areaCamera}
            minZoom={MIN_ZOOM}
            maxZoom={MAX_ZOOM}
          />
          <OverlaySource overlay={overlays.area} />
          <OverlaySource overlay={overlays.anchor} />
          <OverlaySource
            overlay={overlays.pins}
            ref={pinSourceRef}
            hitbox={PIN_HITBOX}
            onPress={handleSourcePress}
          />
        </Map>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
