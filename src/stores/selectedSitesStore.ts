import {createStore} from 'zustand';
import {persist} from 'zustand/middleware';
import type {KeyValueStorage} from '../services/storage';
import {createPersistOptions} from './persistOptions';

/** A null `siteId` selects all sites. */
type SiteSelection = {
  serverId: string;
  operatorId: string;
  siteId: string | null;
};

type SelectedSitesState = {
  selections: SiteSelection[];
  selectSite(selection: SiteSelection): void;
  deleteServerSelections(serverId: string): void;
};

export function createSelectedSitesStore(storage: KeyValueStorage) {
  return createStore<SelectedSitesState>()(
    persist(
      set => ({
        selections: [],
        selectSite: selection =>
          set(({selections}) => ({
            selections: [
              ...selections.filter(
                ({serverId, operatorId}) =>
                  serverId !== selection.serverId ||
                  operatorId !== selection.operatorId,
              ),
              selection,
            ],
          })),
        deleteServerSelections: serverId =>
          set(({selections}) => ({
            selections: selections.filter(
              selection => selection.serverId !== serverId,
            ),
          })),
      }),
      createPersistOptions('selectedSites', storage),
    ),
  );
}
