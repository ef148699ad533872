import { AppState } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { MS_PER_MINUTE, type CalendarDate } from '../domain/calendarDate';
import { toDeviceDateTime } from '../domain/timeZone';
import type { SubscribeToConnectivity } from './connectivity';
import type { DeviceLocale } from './deviceLocale';

export interface DeviceState extends DeviceLocale {
  nowMs: number;
  today: CalendarDate;
  isConnected: boolean;
  isForeground: boolean;
}

export type DeviceStore = StoreApi<DeviceState>;

interface DeviceSources {
  getDeviceLocale: () => DeviceLocale;
  subscribeToConnectivity: SubscribeToConnectivity;
}

function readClock(timeZone: string) {
  const nowMs = Date.now();
  return { nowMs, today: toDeviceDateTime(nowMs, timeZone).date };
}

export function createDeviceStore({ getDeviceLocale }: DeviceSources): DeviceStore {
  const locale = getDeviceLocale();
  return createStore<DeviceState>(() => ({
    ...locale,
    ...readClock(locale.timeZone),
    isConnected: true,
    isForeground: true,
  }));
}

/** Keeps `store` current until the returned function is called. */
export function watchDevice(store: DeviceStore, sources: DeviceSources): () => void {
  const timer = setInterval(
    () => store.setState(({ timeZone }) => readClock(timeZone)),
    MS_PER_MINUTE,
  );
  const appStateSubscription = AppState.addEventListener('change', (status) => {
    // iOS reports "inactive" during its own dialogs, which is not a transition to the background.
    if (status === 'inactive') return;
    const locale = sources.getDeviceLocale();
    store.setState({ ...locale, ...readClock(locale.timeZone), isForeground: status === 'active' });
  });
  const unsubscribeFromConnectivity = sources.subscribeToConnectivity((isConnected) =>
    store.setState({ isConnected }),
  );
  return () => {
    clearInterval(timer);
    appStateSubscription.remove();
    unsubscribeFromConnectivity();
  };
}
