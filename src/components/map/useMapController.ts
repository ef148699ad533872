import { useCallback, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, type LayoutChangeEvent } from 'react-native';

import { calculateAreaCamera, type MapCamera } from './camera';
import type { MapViewProps } from './mapViewProps';
import { type PinPress, resolvePinPress } from './pinPress';

const CAMERA_DURATION_MS = 600;

export type MoveCamera = (camera: MapCamera, durationMs: number) => void;

/**
 * The behaviour that both map components share: framing the area and answering presses.
 * @param moveCamera Null until the map can take commands. A new identity refits the camera.
 */
export function useMapController(
  { area, insets, cameraResetCount, onStadiumsPress }: MapViewProps,
  moveCamera: MoveCamera | null,
) {
  const [size, setSize] = useState<{ width: number; height: number } | null>(null);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const isHidden = layout.width === 0 || layout.height === 0;
    const isUnchanged = layout.width === size?.width && layout.height === size.height;
    if (!isHidden && !isUnchanged) setSize({ width: layout.width, height: layout.height });
  }

  // These depend on numbers, so that an equal object in a new render does not undo the user's pan.
  const { top, bottom } = insets;
  const viewport = useMemo(() => size && { ...size, insets: { top, bottom } }, [size, top, bottom]);
  const [lat, lon, radiusKm] = [area?.center.lat, area?.center.lon, area?.radiusKm];
  const areaCamera = useMemo(() => {
    const hasArea = lat !== undefined && lon !== undefined && radiusKm !== undefined;
    return (
      viewport && calculateAreaCamera(hasArea ? { center: { lat, lon }, radiusKm } : null, viewport)
    );
  }, [lat, lon, radiusKm, viewport]);

  const animateCamera = useCallback(
    async (camera: MapCamera) => {
      const isMotionReduced = await AccessibilityInfo.isReduceMotionEnabled();
      moveCamera?.(camera, isMotionReduced ? 0 : CAMERA_DURATION_MS);
    },
    [moveCamera],
  );

  useEffect(() => {
    if (areaCamera) void animateCamera(areaCamera);
  }, [areaCamera, animateCamera, cameraResetCount]);

  async function handlePinPress(press: PinPress) {
    if (!viewport) return;
    // The source rejects a cluster id when the pins have changed since the press.
    const action = await resolvePinPress(press, viewport).catch(() => null);
    if (action?.type === 'open') onStadiumsPress(action.stadiumIds);
    if (action?.type === 'zoom') await animateCamera(action.camera);
  }

  /** `areaCamera` is null until the first layout. */
  return { areaCamera, handleLayout, handlePinPress };
}
