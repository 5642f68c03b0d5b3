import {
  createChunkedStorage,
  MAX_CHUNK_LENGTH,
  type BatchStorage,
} from '../../src/native/chunkedStorage';

const MAX_ROW_BYTE_COUNT = 2 * 1024 * 1024;
const LARGE_VALUE = '门'.repeat(1_000_000);

/** Stores UTF-8 and refuses to read a large row, as SQLite on Android does. */
function createStorage() {
  const rows = new Map<string, Buffer>();
  const database: BatchStorage = {
    async getItem(key) {
      const row = rows.get(key);
      if (row && row.length > MAX_ROW_BYTE_COUNT) {
        throw new Error(`Row "${key}" of ${row.length} bytes is too large`);
      }
      return row?.toString() ?? null;
    },
    setMany: async entries =>
      Object.entries(entries).forEach(([key, value]) =>
        rows.set(key, Buffer.from(value)),
      ),
    removeMany: async keys => keys.forEach(key => rows.delete(key)),
    getAllKeys: async () => [...rows.keys()],
  };
  return {rows, storage: createChunkedStorage(database)};
}

test('reads back a value that is larger than one row', async () => {
  const {storage} = createStorage();

  await storage.setItem('cache', LARGE_VALUE);

  expect(await storage.getItem('cache')).toBe(LARGE_VALUE);
});

test('reads back a short value that replaced a large one', async () => {
  const {storage} = createStorage();
  await storage.setItem('cache', LARGE_VALUE);

  await storage.setItem('cache', 'short');

  expect(await storage.getItem('cache')).toBe('short');
});

test('keeps a surrogate pair at the end of a chunk whole', async () => {
  const {storage} = createStorage();
  const value = `${'a'.repeat(MAX_CHUNK_LENGTH - 1)}𠮷田`;

  await storage.setItem('cache', value);

  expect(await storage.getItem('cache')).toBe(value);
});

test('reads a value that was stored as one plain row', async () => {
  const {rows, storage} = createStorage();

  rows.set('cache', Buffer.from('plain'));

  expect(await storage.getItem('cache')).toBe('plain');
});

test('returns null for a key that was never stored', async () => {
  const {storage} = createStorage();

  expect(await storage.getItem('cache')).toBeNull();
});

test('removes the rows of an earlier, larger value too', async () => {
  const {rows, storage} = createStorage();
  await storage.setItem('cache', LARGE_VALUE);
  await storage.setItem('cache', 'short');

  await storage.removeItem('cache');

  expect([...rows.keys()]).toEqual([]);
});
