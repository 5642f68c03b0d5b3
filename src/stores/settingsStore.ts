import {createStore} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';
import type {Language} from '../i18n/languages';
import type {KeyValueStorage} from '../services/storage';

export type SettingsState = {
  /** Null follows the device. */
  language: Language | null;
  setLanguage(language: Language | null): void;
};

export function createSettingsStore(storage: KeyValueStorage) {
  return createStore<SettingsState>()(
    persist(
      set => ({
        language: null,
        setLanguage: language => set({language}),
      }),
      {
        name: 'settings',
        version: 1,
        storage: createJSONStorage(() => storage),
        skipHydration: true,
      },
    ),
  );
}
