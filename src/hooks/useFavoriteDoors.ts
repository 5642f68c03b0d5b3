import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import {useSession} from '../session/sessionScope';
import {useStores} from '../stores';

/** The signed-in operator's favorite doors on this server. */
export function useFavoriteDoors() {
  const {serverId, operatorId} = useSession();
  const store = useStores().favorites;
  const favoriteDoorIds = useStore(
    store,
    useShallow(({favorites}) =>
      favorites
        .filter(
          favorite =>
            favorite.serverId === serverId &&
            favorite.operatorId === operatorId,
        )
        .map(favorite => favorite.doorId),
    ),
  );
  return {
    favoriteDoorIds,
    toggleFavoriteDoor: (doorId: string) =>
      store.getState().toggleFavorite({serverId, operatorId, doorId}),
  };
}
