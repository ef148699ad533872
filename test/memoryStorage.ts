import type { KeyValueStorage } from '../src/services/storage/keyValueStorage';

/** The size of Android's CursorWindow. */
const MAX_READABLE_BYTE_COUNT = 2 * 1024 * 1024;

export interface MemoryStorage extends KeyValueStorage {
  values: Map<string, string>;
  /** Writes that would take the total length of all values beyond this fail. */
  capacity: number;
  /** After this many more writes and removals, all of them fail, as if the process had ended. */
  remainingWriteCount: number;
  unreadableKeys: Set<string>;
  /** Leaves no free space. */
  fill(): void;
}

/** Behaves like AsyncStorage on Android: UTF-8 text, and no value over 2 MB can be read. */
export function createMemoryStorage(): MemoryStorage {
  const values = new Map<string, string>();
  const getUsedLength = () => [...values.values()].reduce((sum, text) => sum + text.length, 0);

  function countWrite(): void {
    if (storage.remainingWriteCount <= 0) throw new Error('Write interrupted');
    storage.remainingWriteCount -= 1;
  }

  const storage: MemoryStorage = {
    values,
    capacity: Infinity,
    remainingWriteCount: Infinity,
    unreadableKeys: new Set(),
    fill() {
      storage.capacity = getUsedLength();
    },
    async getItem(key) {
      if (storage.unreadableKeys.has(key)) throw new Error('Disk I/O error');
      const text = values.get(key) ?? null;
      if (text !== null && Buffer.byteLength(text) > MAX_READABLE_BYTE_COUNT) {
        throw new Error('Row too big to fit into CursorWindow');
      }
      return text;
    },
    async setItem(key, text) {
      countWrite();
      const usedLength = getUsedLength() - (values.get(key)?.length ?? 0) + text.length;
      if (usedLength > storage.capacity) throw new Error('Database or disk is full');
      values.set(key, Buffer.from(text).toString());
    },
    async removeItem(key) {
      countWrite();
      values.delete(key);
    },
    getAllKeys: async () => [...values.keys()],
  };
  return storage;
}
