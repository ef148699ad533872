import * as Location from 'expo-location';
import type { Coordinates } from '../domain/distance';

const LOCATION_TIMEOUT_MS = 10_000;
const MAX_POSITION_AGE_MS = 300_000;

export interface LocationService {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  getPosition(): Promise<Coordinates>;
}

export type LocationResult =
  { status: 'located'; position: Coordinates } | { status: 'denied' } | { status: 'unavailable' };

export const deviceLocation: LocationService = {
  hasPermission: async () => (await Location.getForegroundPermissionsAsync()).granted,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).granted,
  async getPosition() {
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      (await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.Balanced,
        // Android's dialog would reappear on every return to the foreground.
        mayShowUserSettingsDialog: false,
      }));
    return { lat: coords.latitude, lon: coords.longitude };
  },
};

/** The timeout starts after the permission dialog, which waits for the user. */
export async function locateDevice(
  location: LocationService,
  { canPrompt }: { canPrompt: boolean },
): Promise<LocationResult> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    const isGranted = await (canPrompt ? location.requestPermission() : location.hasPermission());
    if (!isGranted) return { status: 'denied' };
    const timeout = new Promise<null>((resolve) => {
      timer = setTimeout(() => resolve(null), LOCATION_TIMEOUT_MS);
    });
    const position = await Promise.race([location.getPosition(), timeout]);
    return position ? { status: 'located', position } : { status: 'unavailable' };
  } catch {
    return { status: 'unavailable' };
  } finally {
    clearTimeout(timer);
  }
}
