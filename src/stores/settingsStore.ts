import {createStore} from 'zustand';
import {persist} from 'zustand/middleware';
import type {Language} from '../domain/languages';
import type {KeyValueStorage} from '../services/storage';
import {createPersistOptions} from './persistOptions';

export type SettingsState = {
  /** Null follows the device. */
  language: Language | null;
  /** The accounts that use biometric unlock. On a shared device, each operator opts in. */
  biometricAccountKeys: string[];
  /** The event priorities that raise a push alert. */
  alertPriorities: number[];
  setLanguage(language: Language | null): void;
  setBiometricUnlock(accountKey: string, isEnabled: boolean): void;
  setAlertPriority(priority: number, isEnabled: boolean): void;
};

function setMembership<Item>(
  items: Item[],
  item: Item,
  isMember: boolean,
): Item[] {
  const otherItems = items.filter(otherItem => otherItem !== item);
  return isMember ? [...otherItems, item] : otherItems;
}

export function createSettingsStore(storage: KeyValueStorage) {
  return createStore<SettingsState>()(
    persist(
      set => ({
        language: null,
        biometricAccountKeys: [],
        alertPriorities: [2, 3],
        setLanguage: language => set({language}),
        setBiometricUnlock: (accountKey, isEnabled) =>
          set(state => ({
            biometricAccountKeys: setMembership(
              state.biometricAccountKeys,
              accountKey,
              isEnabled,
            ),
          })),
        setAlertPriority: (priority, isEnabled) =>
          set(state => ({
            alertPriorities: setMembership(
              state.alertPriorities,
              priority,
              isEnabled,
            ),
          })),
      }),
      createPersistOptions('settings', storage),
    ),
  );
}
