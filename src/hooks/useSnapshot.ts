import { useStore } from 'zustand';
import { useServices } from '../context/AppContext';

export function useSnapshot() {
  const store = useServices().stores.snapshot;
  return {
    snapshot: useStore(store),
    /** Resolves to whether the stored copy was deleted. */
    clearSnapshot: () => store.update(() => null),
  };
}
