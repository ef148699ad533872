import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from './keyValueStorage';
import {
  readStoredValue,
  writeStoredValue,
  type ReadResult,
  type StoredValue,
} from './storedValue';

export interface PersistedStore<Value> extends Pick<
  StoreApi<Value>,
  'getState' | 'getInitialState' | 'subscribe'
> {
  /** Applies the change at once, and resolves to whether it was also saved. */
  update(getNextValue: (value: Value) => Value): Promise<boolean>;
  /** Writes the value if an earlier write failed, and resolves to whether it is now saved. */
  flush(): Promise<boolean>;
  /** Deletes the stored copy to free its space. The value stays in memory. */
  evict(): Promise<void>;
  /** False when the stored value could not be read, and so must not be overwritten. */
  isWritable: boolean;
}

export async function loadPersistedStore<Value>(
  storage: KeyValueStorage,
  storedValue: StoredValue<Value>,
  defaultValue: Value,
): Promise<PersistedStore<Value>> {
  let readResult: ReadResult<Value> = {};
  let isWritable = true;
  try {
    readResult = await readStoredValue(storage, storedValue);
  } catch {
    // What users created may still be intact, so it must not be overwritten.
    isWritable = storedValue.recoverySchema === undefined;
  }

  const { value: initialValue = defaultValue, unreadableText } = readResult;
  const store = createStore<Value>(() => initialValue);
  let savedValue = initialValue;
  let lastWrite: Promise<unknown> = Promise.resolve();

  async function writeCurrentValue(): Promise<boolean> {
    const value = store.getState();
    if (value === savedValue) return true;
    if (!isWritable) return false;
    try {
      if (unreadableText) await storage.setItem(`${storedValue.key}.unreadable`, unreadableText);
      await writeStoredValue(storage, storedValue, value);
      savedValue = value;
      return true;
    } catch {
      return false;
    }
  }

  /** `write` must not reject. */
  function enqueueWrite<Result>(write: () => Promise<Result>): Promise<Result> {
    const result = lastWrite.then(write);
    lastWrite = result;
    return result;
  }

  const flush = () => enqueueWrite(writeCurrentValue);

  return {
    getState: store.getState,
    getInitialState: store.getInitialState,
    subscribe: store.subscribe,
    update(getNextValue) {
      store.setState(getNextValue(store.getState()), true);
      return flush();
    },
    flush,
    isWritable,
    evict: () => enqueueWrite(() => storage.removeItem(storedValue.key).catch(() => undefined)),
  };
}
