import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { createMemoryTelemetry } from '../dev/memoryTelemetry';
import { App } from '../src/App';
import type { Dependencies } from '../src/dependencies';
import type { Coordinates } from '../src/domain/distance';
import type { Anchor } from '../src/domain/model';
import { DEFAULT_SETTINGS } from '../src/services/storage/storedValues';
import { loadStores, type Stores } from '../src/services/storage/stores';
import { DEVICE_TIME_ZONE, LONDON, NOW, TODAY } from './builders';
import { createFakeDevice, createFakeLocation, createFakeSystem } from './fakeDevice';
import { createFakeFixturesApi, type FakeFixturesApi } from './fakeFixturesApi';
import { FakeMapView } from './FakeMapView';
import { createMemoryStorage, type MemoryStorage } from './memoryStorage';
import { advanceTime, runAndSettle } from './userActions';

export const PUBLIC_BASE_URL = 'https://floodlit.example';

const PHONE_LAYOUT = { x: 0, y: 0, width: 390, height: 760 };

type StoredValues = { [Name in keyof Stores]?: ReturnType<Stores[Name]['getState']> };

interface RenderOptions {
  api?: FakeFixturesApi;
  /** By default, that of a returning user with `anchor` and `stored`. */
  storage?: MemoryStorage;
  anchor?: Anchor | null;
  stored?: StoredValues;
  now?: string;
  timeZone?: string;
  /** False also makes every request fail. */
  isConnected?: boolean;
  /** Null denies the location permission. */
  position?: Coordinates | null;
  installedSchemes?: string[];
  initialUrl?: string | Promise<string> | null;
  dependencies?: Partial<Dependencies>;
}

/** The storage of a user who has answered the first-launch card. */
export async function createUserStorage(stored: StoredValues, anchor: Anchor | null = LONDON) {
  const storage = createMemoryStorage();
  const stores = await loadStores(storage, TODAY, () => {});
  const followsDevice = anchor?.type === 'device';
  const values = {
    settings: { ...DEFAULT_SETTINGS, locationPrompted: true },
    anchors: { active: anchor, lastPlace: followsDevice ? null : anchor, followsDevice },
    ...stored,
  };
  for (const [name, value] of Object.entries(values)) await stores[name].update(() => value);
  return storage;
}

/** There is no layout engine in Jest, and the Map's list waits for the screen's height. */
export async function layOutMap(): Promise<void> {
  const map = screen.queryByTestId('map', { includeHiddenElements: true });
  if (!map) return;
  await runAndSettle(() => fireEvent(map, 'layout', { nativeEvent: { layout: PHONE_LAYOUT } }));
}

/** Launches the real `App` on fakes and a fixed clock. */
export async function renderApp(options: RenderOptions = {}) {
  const { api = createFakeFixturesApi(), anchor = LONDON, now = NOW } = options;
  const { timeZone = DEVICE_TIME_ZONE, isConnected = true, initialUrl = null } = options;
  jest.useFakeTimers({ now: new Date(now) });

  const storage = options.storage ?? (await createUserStorage(options.stored ?? {}, anchor));
  const device = createFakeDevice({ timeZone, isConnected, initialUrl });
  const fakes = {
    api,
    storage,
    telemetry: createMemoryTelemetry(),
    location: createFakeLocation(options.position ?? null),
    system: createFakeSystem(options.installedSchemes ?? ['waze']),
  };
  if (!isConnected) api.failRequests();

  const dependencies: Dependencies = {
    ...fakes,
    environment: { apiUrl: PUBLIC_BASE_URL, publicBaseUrl: PUBLIC_BASE_URL, appVersion: '1.2.3' },
    MapView: FakeMapView,
    linkPrefixes: ['floodlit://', PUBLIC_BASE_URL],
    getDeviceLocale: device.getDeviceLocale,
    subscribeToConnectivity: device.subscribeToConnectivity,
    createId: () => crypto.randomUUID(),
    ...options.dependencies,
  };
  const { unmountAsync } = await renderAsync(<App dependencies={dependencies} />);
  await advanceTime(0);
  await layOutMap();

  return {
    ...fakes,
    pressBack: () => runAndSettle(device.pressBack),
    openLink: (url: string) => runAndSettle(() => device.openLink(url)),
    setConnected(isNowConnected: boolean) {
      if (isNowConnected) api.restoreService();
      else api.failRequests();
      return runAndSettle(() => device.setConnected(isNowConnected));
    },
    /** Sends the app to the background, applies `change`, and returns to the foreground. */
    async resumeApp(change: { now?: string; timeZone?: string } = {}) {
      await runAndSettle(() => device.setAppState('background'));
      if (change.now) jest.setSystemTime(new Date(change.now));
      if (change.timeZone) device.setTimeZone(change.timeZone);
      await runAndSettle(() => device.setAppState('active'));
    },
    /** Ends the app and launches it again on the same storage. */
    async relaunchApp(nextOptions: RenderOptions = {}) {
      await unmountAsync();
      return renderApp({ ...nextOptions, storage });
    },
  };
}
