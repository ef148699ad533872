import type { KeyValueStorage } from './keyValueStorage';

/** Android cannot read a value over about 2 MB, and a UTF-16 unit takes up to 3 bytes in UTF-8. */
const MAX_CHUNK_LENGTH = 500_000;

/** Never splits a surrogate pair, whose halves would not survive conversion to UTF-8. */
function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  for (let startIndex = 0; startIndex < text.length;) {
    const lastIndex = startIndex + MAX_CHUNK_LENGTH - 1;
    const endIndex = (text.codePointAt(lastIndex) ?? 0) > 0xffff ? lastIndex : lastIndex + 1;
    chunks.push(text.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return chunks;
}

/**
 * Stores values of any size. The key holds the comma-separated keys of the value's chunks and is
 * written last, so an interrupted write leaves the previous value readable.
 */
export function createChunkedStorage(storage: KeyValueStorage): KeyValueStorage {
  async function readChunkKeys(key: string): Promise<string[]> {
    return (await storage.getItem(key))?.split(',') ?? [];
  }

  async function removeUnreferencedChunks(key: string): Promise<void> {
    const referencedKeys = await readChunkKeys(key);
    for (const storedKey of await storage.getAllKeys()) {
      if (storedKey.startsWith(`${key}#`) && !referencedKeys.includes(storedKey)) {
        await storage.removeItem(storedKey);
      }
    }
  }

  return {
    async getItem(key) {
      const chunkKeys = await readChunkKeys(key);
      const chunks = await Promise.all(chunkKeys.map((chunkKey) => storage.getItem(chunkKey)));
      return chunks.length === 0 || chunks.includes(null) ? null : chunks.join('');
    },
    async setItem(key, value) {
      const [currentChunkKey] = await readChunkKeys(key);
      const keyPrefix = currentChunkKey?.startsWith(`${key}#a`) ? `${key}#b` : `${key}#a`;
      try {
        const chunks = splitIntoChunks(value);
        for (const [index, chunk] of chunks.entries()) {
          await storage.setItem(`${keyPrefix}${index}`, chunk);
        }
        await storage.setItem(key, chunks.map((_, index) => `${keyPrefix}${index}`).join(','));
      } finally {
        await removeUnreferencedChunks(key);
      }
    },
    async removeItem(key) {
      await storage.removeItem(key);
      await removeUnreferencedChunks(key);
    },
    getAllKeys: () => storage.getAllKeys(),
  };
}
