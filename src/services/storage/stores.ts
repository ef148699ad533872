import type { CalendarDate } from '../../domain/calendarDate';
import { createDefaultFilter } from '../../domain/filter';
import { createChunkedStorage } from './chunkedStorage';
import type { KeyValueStorage } from './keyValueStorage';
import { loadPersistedStore, type PersistedStore } from './persistedStore';
import type { StoredValue } from './storedValue';
import * as values from './storedValues';

export type Stores = Awaited<ReturnType<typeof loadStores>>;

export async function loadStores(
  storage: KeyValueStorage,
  today: CalendarDate,
  onSaveFailure: () => void,
) {
  const snapshotLoad = loadPersistedStore(
    createChunkedStorage(storage),
    values.STORED_SNAPSHOT,
    null,
  );

  /**
   * For what users cannot load again. When a write fails, the snapshot is evicted; a second
   * failure is reported.
   */
  async function loadUserStore<Value>(
    storedValue: StoredValue<Value>,
    defaultValue: Value,
  ): Promise<PersistedStore<Value>> {
    const store = await loadPersistedStore(storage, storedValue, defaultValue);
    return {
      ...store,
      async update(getNextValue) {
        if (await store.update(getNextValue)) return true;
        if (store.isWritable) await (await snapshotLoad).evict();
        const isSaved = await store.flush();
        if (!isSaved) onSaveFailure();
        return isSaved;
      },
    };
  }

  const [snapshot, settings, anchors, filter, places, recentSearches, trip, driveTimes] =
    await Promise.all([
      snapshotLoad,
      loadUserStore(values.STORED_SETTINGS, values.DEFAULT_SETTINGS),
      loadPersistedStore(storage, values.STORED_ANCHORS, {
        active: null,
        lastPlace: null,
        followsDevice: false,
      }),
      loadPersistedStore(storage, values.STORED_FILTER, createDefaultFilter(today)),
      loadUserStore(values.STORED_PLACES, []),
      loadPersistedStore(storage, values.STORED_RECENT_SEARCHES, []),
      loadUserStore(values.STORED_TRIP, []),
      loadPersistedStore(storage, values.STORED_DRIVE_TIMES, {}),
    ]);
  return { snapshot, settings, anchors, filter, places, recentSearches, trip, driveTimes };
}
