import {ACCESS_HOLDERS_QUERY_KEY} from '../queries/history';
import {useSocketMessages} from '../session/connectionHooks';
import {useDelayedRefetch} from './useDelayedRefetch';

const MAX_CHANGE_DELAY_MS = 2000;
/** A busy door has an entry every few seconds. */
const MAX_ENTRY_DELAY_MS = 10_000;

/** Refetches the open list after a change of a card or level, and after an entry at `accessPointId`. */
export function useLiveAccessHolders(accessPointId: string): void {
  const refetchAfterChange = useDelayedRefetch(
    ACCESS_HOLDERS_QUERY_KEY,
    MAX_CHANGE_DELAY_MS,
  );
  const refetchAfterEntry = useDelayedRefetch(
    ACCESS_HOLDERS_QUERY_KEY,
    MAX_ENTRY_DELAY_MS,
  );
  useSocketMessages('card', refetchAfterChange);
  useSocketMessages('cardList', refetchAfterChange);
  useSocketMessages('event', events => {
    if (
      events.some(
        ({type, sourceId}) =>
          type === 'AccessGranted' && sourceId === accessPointId,
      )
    ) {
      refetchAfterEntry();
    }
  });
}
