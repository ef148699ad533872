import { AppState, BackHandler, Linking, Platform, type AppStateStatus } from 'react-native';
import type { Coordinates } from '../src/domain/distance';
import type { DeviceLocale } from '../src/services/deviceLocale';
import type { LocationService } from '../src/services/location';
import type { SystemService } from '../src/services/system';
import { setProcessTimeZone } from './timeZone';

/** A null `position` means that permission is denied. */
export function createFakeLocation(position: Coordinates | null): jest.Mocked<LocationService> {
  return {
    hasPermission: jest.fn(async () => position !== null),
    requestPermission: jest.fn(async () => position !== null),
    getPosition: jest.fn(async () => ({ lat: position?.lat, lon: position?.lon })),
  };
}

export function createFakeSystem(installedSchemes: string[]): jest.Mocked<SystemService> {
  const createAction = () => jest.fn().mockResolvedValue(undefined);
  return {
    platform: Platform.OS,
    canOpenUrl: jest.fn(async (url) => installedSchemes.includes(url.split(':')[0])),
    openUrl: createAction(),
    openWebsite: createAction(),
    openAppSettings: createAction(),
    shareText: createAction(),
    copyText: createAction(),
    addCalendarEvent: createAction(),
    setColorScheme: jest.fn(),
  };
}

/** Replaces `addEventListener` of a React Native module, and returns the live list of listeners. */
function captureListeners(emitter) {
  const listeners = [];
  jest.spyOn(emitter, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.push(listener);
    return { remove: () => listeners.splice(listeners.indexOf(listener), 1) };
  });
  return listeners;
}

interface FakeDeviceOptions {
  timeZone: string;
  isConnected: boolean;
  initialUrl: string | Promise<string> | null;
}

/** The operating system's side of the app: zone, connectivity, life cycle, links and Back. */
export function createFakeDevice({ timeZone, isConnected, initialUrl }: FakeDeviceOptions) {
  const locale: DeviceLocale = {
    languageTags: ['en-GB'],
    timeZone,
    uses24HourClock: true,
    firstWeekdayIndex: 1,
  };
  const connectivityListeners = new Set<(isConnected: boolean) => void>();
  const appStateListeners = captureListeners(AppState);
  const backListeners = captureListeners(BackHandler);
  const linkListeners = captureListeners(Linking);
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(initialUrl);
  setProcessTimeZone(timeZone);

  return {
    getDeviceLocale: () => ({ ...locale }),
    subscribeToConnectivity(listener: (isConnected: boolean) => void) {
      connectivityListeners.add(listener);
      listener(isConnected);
      return () => void connectivityListeners.delete(listener);
    },
    setConnected(isNowConnected: boolean) {
      connectivityListeners.forEach((listener) => listener(isNowConnected));
    },
    setTimeZone(nextTimeZone: string) {
      locale.timeZone = nextTimeZone;
      setProcessTimeZone(nextTimeZone);
    },
    setAppState: (status: AppStateStatus) =>
      [...appStateListeners].forEach((listener) => listener(status)),
    openLink: (url: string) => [...linkListeners].forEach((listener) => listener({ url })),
    /** As on Android, the newest listener is asked first. */
    pressBack: () => [...backListeners].reverse().some((listener) => listener()),
  };
}
