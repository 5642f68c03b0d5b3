import {useStore} from 'zustand';
import type {Services} from '../services/services';
import {createRequiredContext} from '../utils/requiredContext';
import {createAlertsStore, type AlertsState} from './alertsStore';
import {createDraftsStore} from './draftsStore';
import {createFavoritesStore} from './favoritesStore';
import {createSelectedSitesStore} from './selectedSitesStore';
import {createServersStore, type ServersState} from './serversStore';
import {createSessionStore, type SessionState} from './sessionStore';
import {createSettingsStore, type SettingsState} from './settingsStore';
import {createSheetsStore} from './sheetsStore';
import {createToastStore, type ToastState} from './toastStore';

/** The stores that outlive a session. */
export function createStores({settingsStorage}: Services) {
  return {
    alerts: createAlertsStore(),
    servers: createServersStore(settingsStorage),
    settings: createSettingsStore(settingsStorage),
    session: createSessionStore(settingsStorage),
    favorites: createFavoritesStore(settingsStorage),
    selectedSites: createSelectedSitesStore(settingsStorage),
    drafts: createDraftsStore(),
    sheets: createSheetsStore(),
    toast: createToastStore(),
  };
}

export type Stores = ReturnType<typeof createStores>;

export async function hydrateStores({
  servers,
  settings,
  session,
  favorites,
  selectedSites,
}: Stores): Promise<void> {
  await Promise.all(
    [servers, settings, session, favorites, selectedSites].map(store =>
      store.persist.rehydrate(),
    ),
  );
}

export const [StoresContext, useStores] =
  createRequiredContext<Stores>('StoresContext');

export function useServersStore<Value>(
  selector: (state: ServersState) => Value,
): Value {
  return useStore(useStores().servers, selector);
}

export function useSettingsStore<Value>(
  selector: (state: SettingsState) => Value,
): Value {
  return useStore(useStores().settings, selector);
}

export function useSessionStore<Value>(
  selector: (state: SessionState) => Value,
): Value {
  return useStore(useStores().session, selector);
}

export function useToastStore<Value>(
  selector: (state: ToastState) => Value,
): Value {
  return useStore(useStores().toast, selector);
}

export function useAlertsStore<Value>(
  selector: (state: AlertsState) => Value,
): Value {
  return useStore(useStores().alerts, selector);
}
