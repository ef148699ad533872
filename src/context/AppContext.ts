import { useStore } from 'zustand';
import type { Dependencies } from '../dependencies';
import type { DeviceState, DeviceStore } from '../services/deviceState';
import type { Settings } from '../services/storage/storedValues';
import type { Stores } from '../services/storage/stores';
import { createRequiredContext } from './createRequiredContext';

export interface AppServices extends Dependencies {
  stores: Stores;
  deviceStore: DeviceStore;
}

export const [AppContext, useServices] = createRequiredContext<AppServices>('AppContext');

export function useDeviceState<Selected>(select: (state: DeviceState) => Selected): Selected {
  return useStore(useServices().deviceStore, select);
}

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useServices().stores.settings, (settings) => settings[key]);
}

export function useUpdateSettings(): (change: Partial<Settings>) => void {
  const { stores } = useServices();
  return (change) => void stores.settings.update((settings) => ({ ...settings, ...change }));
}
