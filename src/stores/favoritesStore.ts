import {createStore} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';
import type {KeyValueStorage} from '../services/storage';

type Favorite = {serverId: string; operatorId: string; doorId: string};

type FavoritesState = {
  favorites: Favorite[];
  toggleFavorite(favorite: Favorite): void;
  deleteServerFavorites(serverId: string): void;
};

export function createFavoritesStore(storage: KeyValueStorage) {
  return createStore<FavoritesState>()(
    persist(
      set => ({
        favorites: [],
        toggleFavorite: favorite =>
          set(({favorites}) => {
            const otherFavorites = favorites.filter(
              ({serverId, operatorId, doorId}) =>
                serverId !== favorite.serverId ||
                operatorId !== favorite.operatorId ||
                doorId !== favorite.doorId,
            );
            return {
              favorites:
                otherFavorites.length < favorites.length
                  ? otherFavorites
                  : [...favorites, favorite],
            };
          }),
        deleteServerFavorites: serverId =>
          set(({favorites}) => ({
            favorites: favorites.filter(
              favorite => favorite.serverId !== serverId,
            ),
          })),
      }),
      {
        name: 'favorites',
        version: 1,
        storage: createJSONStorage(() => storage),
        skipHydration: true,
      },
    ),
  );
}
