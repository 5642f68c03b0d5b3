import {createStore} from 'zustand';
import {persist} from 'zustand/middleware';
import type {KeyValueStorage} from '../services/storage';
import {createPersistOptions} from './persistOptions';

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
      createPersistOptions('favorites', storage),
    ),
  );
}
