import {createJSONStorage} from 'zustand/middleware';
import type {KeyValueStorage} from '../services/storage';

/** The store loads only in `hydrateStores`, so that the app can wait for it. */
export function createPersistOptions<State>(
  name: string,
  storage: KeyValueStorage,
) {
  return {
    name,
    version: 1,
    storage: createJSONStorage<State>(() => storage),
    skipHydration: true,
  };
}
