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
  async function readPosition(): Promise<LocationResult> {
    const isGranted = canPrompt || (await location.hasPermission());
    if (!isGranted) return { status: 'denied' };
    return { status: 'located', position: await location.getPosition() };
  }

  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    if (canPrompt && !(await location.requestPermission())) return { status: 'denied' };
    const timeout = new Promise<LocationResult>((resolve) => {
      timer = setTimeout(() => resolve({ status: 'unavailable' }), LOCATION_TIMEOUT_MS);
    });
    return await Promise.race([readPosition(), timeout]);
  } catch {
    return { status: 'unavailable' };
  } finally {
    clearTimeout(timer);
  }
}
