import {createStore} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';
import type {Language} from '../domain/languages';
import type {KeyValueStorage} from '../services/storage';
import {createPersistOptions} from './persistOptions';
import {getAccountKey, type SessionState} from './sessionStore';

const DEFAULT_ALERT_PRIORITIES = [2, 3];

export type SettingsState = {
  /** Null follows the device. */
  language: Language | null;
  /** The accounts that use biometric unlock. On a shared device, each operator opts in. */
  biometricAccountKeys: string[];
  /** The event priorities that raise a push alert, for each account that has changed them. */
  alertPrioritiesByAccountKey: Partial<Record<string, number[]>>;
  defaultAlertPriorities: number[];
  setLanguage(language: Language | null): void;
  setBiometricUnlock(accountKey: string, isEnabled: boolean): void;
  setAlertPriority(
    accountKey: string,
    priority: number,
    isEnabled: boolean,
  ): void;
};

type Version1Settings = Pick<
  SettingsState,
  'language' | 'biometricAccountKeys'
> & {alertPriorities: number[]};

export function selectAlertPriorities(
  state: SettingsState,
  accountKey: string,
): number[] {
  return (
    state.alertPrioritiesByAccountKey[accountKey] ??
    state.defaultAlertPriorities
  );
}

/**
 * Version 1 had one `alertPriorities` for the device. The account of the stored session keeps it.
 * Other accounts start from its union with DEFAULT_ALERT_PRIORITIES, so that they miss no alarm.
 */
async function migrateVersion1(
  {alertPriorities, ...settings}: Version1Settings,
  storage: KeyValueStorage,
) {
  const stored = await createJSONStorage<SessionState>(() => storage)?.getItem(
    'session',
  );
  const session = stored?.state.session;
  return {
    ...settings,
    alertPrioritiesByAccountKey: session
      ? {[getAccountKey(session)]: alertPriorities}
      : {},
    defaultAlertPriorities: [
      ...new Set([...alertPriorities, ...DEFAULT_ALERT_PRIORITIES]),
    ],
  };
}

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
        alertPrioritiesByAccountKey: {},
        defaultAlertPriorities: DEFAULT_ALERT_PRIORITIES,
        setLanguage: language => set({language}),
        setBiometricUnlock: (accountKey, isEnabled) =>
          set(state => ({
            biometricAccountKeys: setMembership(
              state.biometricAccountKeys,
              accountKey,
              isEnabled,
            ),
          })),
        setAlertPriority: (accountKey, priority, isEnabled) =>
          set(state => ({
            alertPrioritiesByAccountKey: {
              ...state.alertPrioritiesByAccountKey,
              [accountKey]: setMembership(
                selectAlertPriorities(state, accountKey),
                priority,
                isEnabled,
              ),
            },
          })),
      }),
      {
        ...createPersistOptions('settings', storage),
        version: 2,
        migrate: settings =>
          migrateVersion1(settings as Version1Settings, storage),
      },
    ),
  );
}
