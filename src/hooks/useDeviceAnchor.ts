import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/ui/toast';
import { useDeviceState, useServices } from '../context/AppContext';
import { useSelection } from '../context/SelectionContext';
import { calculateDistanceKm } from '../domain/distance';
import type { Anchor } from '../domain/model';
import { locateDevice } from '../services/location';

/** A smaller movement would refit the camera and reload the list for nothing. */
const MIN_MOVEMENT_KM = 0.2;

/**
 * Follows the device on launch and on foreground. Without a position the anchor falls back to the
 * last place; `onNoAnchor` is called when there is none.
 */
export function useDeviceAnchor(onNoAnchor: () => void) {
  const { t } = useTranslation();
  const { location, stores, system } = useServices();
  const { setAnchor } = useSelection();
  const isForeground = useDeviceState((device) => device.isForeground);
  const [isLocating, setIsLocating] = useState(false);

  function fallBackToLastPlace(status: 'denied' | 'unavailable'): void {
    const settingsAction = { label: t('location.openSettings'), onPress: system.openAppSettings };
    showToast(t(`location.${status}`), status === 'denied' ? settingsAction : undefined);
    void stores.anchors.update(({ lastPlace, followsDevice }) => ({
      active: lastPlace,
      lastPlace,
      followsDevice: followsDevice && status === 'unavailable',
    }));
    if (stores.anchors.getState().active === null) onNoAnchor();
  }

  /** Resolves to null on failure, and when the user has chosen another anchor in the meantime. */
  async function findDeviceAnchor(canPrompt: boolean): Promise<Anchor | null> {
    const previousAnchor = stores.anchors.getState().active;
    const result = await locateDevice(location, { canPrompt });
    if (stores.anchors.getState().active !== previousAnchor) return null;
    if (result.status !== 'located') {
      fallBackToLastPlace(result.status);
      return null;
    }
    const isUnmoved =
      previousAnchor?.type === 'device' &&
      calculateDistanceKm(previousAnchor, result.position) < MIN_MOVEMENT_KM;
    return isUnmoved
      ? previousAnchor
      : { type: 'device', label: '', description: '', ...result.position };
  }

  const followDevice = useEffectEvent(async () => {
    if (!stores.anchors.getState().followsDevice) return;
    const active = await findDeviceAnchor(false);
    if (active) void stores.anchors.update((anchors) => ({ ...anchors, active }));
  });

  useEffect(() => {
    if (isForeground) void followDevice();
  }, [isForeground]);

  async function requestDeviceAnchor(): Promise<void> {
    setIsLocating(true);
    const anchor = await findDeviceAnchor(true);
    if (anchor) setAnchor(anchor);
    setIsLocating(false);
  }

  return { isLocating, requestDeviceAnchor };
}
