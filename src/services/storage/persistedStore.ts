import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from './keyValueStorage';
import { readStoredValue, writeStoredValue, type StoredValue } from './storedValue';

export interface PersistedStore<Value> extends Pick<
  StoreApi<Value>,
  'getState' | 'getInitialState' | 'subscribe'
> {
  /** Applies the change at once, and resolves to whether it was also saved. */
  update(getNextValue: (value: Value) => Value): Promise<boolean>;
  /** Writes the value if an earlier write failed, and resolves to whether it is now saved. */
  flush(): Promise<boolean>;
}

export async function loadPersistedStore<Value>(
  storage: KeyValueStorage,
  storedValue: StoredValue<Value>,
  defaultValue: Value,
): Promise<PersistedStore<Value>> {
  let initialValue = defaultValue;
  let isWritable = true;
  try {
    initialValue = (await readStoredValue(storage, storedValue)) ?? defaultValue;
  } catch {
    // What users created may still be intact, so it must not be overwritten.
    isWritable = storedValue.recoverySchema === undefined;
  }

  const store = createStore<Value>(() => initialValue);
  let savedValue = initialValue;
  let lastWrite = Promise.resolve(true);

  async function writeCurrentValue(): Promise<boolean> {
    const value = store.getState();
    if (value === savedValue) return true;
    if (!isWritable) return false;
    try {
      await writeStoredValue(storage, storedValue, value);
      savedValue = value;
      return true;
    } catch {
      return false;
    }
  }

  function flush(): Promise<boolean> {
    lastWrite = lastWrite.then(writeCurrentValue);
    return lastWrite;
  }

  return {
    getState: store.getState,
    getInitialState: store.getInitialState,
    subscribe: store.subscribe,
    update(getNextValue) {
      store.setState(getNextValue(store.getState()), true);
      return flush();
    },
    flush,
  };
}
