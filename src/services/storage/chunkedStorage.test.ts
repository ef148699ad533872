import { createMemoryStorage } from '../../../test/memoryStorage';
import { createChunkedStorage } from './chunkedStorage';

const OLD_TEXT = 'o'.repeat(1_200_000);
const NEW_TEXT = 'n'.repeat(1_200_000);

async function createStorageWith(text: string) {
  const storage = createMemoryStorage();
  const chunkedStorage = createChunkedStorage(storage);
  await chunkedStorage.setItem('key', text);
  // A boolean keeps megabytes of text out of a failure message.
  const hasValue = async (expectedText: string) =>
    (await chunkedStorage.getItem('key')) === expectedText;
  return { storage, chunkedStorage, hasValue };
}

describe('createChunkedStorage', () => {
  it.each([
    ['three-byte characters', '東'.repeat(1_500_000)],
    ['surrogate pairs at even indexes', '🏟'.repeat(600_000)],
    ['surrogate pairs at odd indexes', `a${'🏟'.repeat(600_000)}`],
  ])('restores over 2 MB of %s', async (_, text) => {
    const { hasValue } = await createStorageWith(text);

    expect(await hasValue(text)).toBe(true);
  });

  it.each([0, 1, 2, 3])(
    'keeps the previous value when a write is interrupted after %d steps',
    async (writeCount) => {
      const { storage, chunkedStorage, hasValue } = await createStorageWith(OLD_TEXT);
      storage.remainingWriteCount = writeCount;

      await expect(chunkedStorage.setItem('key', NEW_TEXT)).rejects.toThrow();

      expect(await hasValue(OLD_TEXT)).toBe(true);
    },
  );

  it('keeps the previous value and frees the partial chunks when the storage fills up', async () => {
    const { storage, chunkedStorage, hasValue } = await createStorageWith(OLD_TEXT);
    const keys = await storage.getAllKeys();
    storage.capacity = 2_000_000;

    await expect(chunkedStorage.setItem('key', NEW_TEXT)).rejects.toThrow();

    expect(await hasValue(OLD_TEXT)).toBe(true);
    expect(await storage.getAllKeys()).toEqual(keys);
  });

  it('frees the chunks of a replaced value', async () => {
    const { storage, chunkedStorage } = await createStorageWith(OLD_TEXT);

    await chunkedStorage.setItem('key', 'short');

    expect([...storage.values.values()].join('').length).toBeLessThan(100);
  });

  it('frees every chunk of a removed value', async () => {
    const { storage, chunkedStorage } = await createStorageWith(OLD_TEXT);

    await chunkedStorage.removeItem('key');

    expect(await storage.getAllKeys()).toEqual([]);
  });

  it('reads a value with a missing chunk as absent', async () => {
    const { storage, chunkedStorage } = await createStorageWith(OLD_TEXT);
    storage.values.delete((await storage.getAllKeys())[1]);

    expect(await chunkedStorage.getItem('key')).toBeNull();
  });
});
