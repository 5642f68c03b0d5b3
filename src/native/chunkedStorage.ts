import type {AsyncStorage} from '@react-native-async-storage/async-storage';
import type {KeyValueStorage} from '../services/storage';

/** At most 900 KB in UTF-8. Android's SQLite cursor cannot read a row over 2 MB, and a large installation's cache exceeds that. */
export const MAX_CHUNK_LENGTH = 300_000;

const MAX_SINGLE_UNIT_CODE_POINT = 0xffff;

export type BatchStorage = Pick<
  AsyncStorage,
  'getItem' | 'setMany' | 'removeMany' | 'getAllKeys'
>;

/** Stores a value in the rows `key`, `key#1`, `key#2` and so on, up to an empty one, in one transaction. */
export function createChunkedStorage(storage: BatchStorage): KeyValueStorage {
  return {
    async getItem(key) {
      const chunks: string[] = [];
      let chunk = await storage.getItem(key);
      while (chunk) {
        chunks.push(chunk);
        chunk = await storage.getItem(getChunkKey(key, chunks.length));
      }
      return chunks.join('') || chunk;
    },

    setItem(key, value) {
      const rows = [...splitIntoChunks(value), ''].map((chunk, index) => [
        getChunkKey(key, index),
        chunk,
      ]);
      return storage.setMany(Object.fromEntries(rows));
    },

    async removeItem(key) {
      const rowKeys = await storage.getAllKeys();
      const chunkKeys = rowKeys.filter(rowKey => rowKey.startsWith(`${key}#`));
      await storage.removeMany([key, ...chunkKeys]);
    },
  };
}

function getChunkKey(key: string, index: number): string {
  return index === 0 ? key : `${key}#${index}`;
}

function splitIntoChunks(value: string): string[] {
  const chunks: string[] = [];
  let startIndex = 0;
  while (startIndex < value.length) {
    let endIndex = startIndex + MAX_CHUNK_LENGTH;
    // Half of a surrogate pair has no UTF-8 encoding.
    if ((value.codePointAt(endIndex - 1) ?? 0) > MAX_SINGLE_UNIT_CODE_POINT) {
      endIndex--;
    }
    chunks.push(value.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return chunks;
}
