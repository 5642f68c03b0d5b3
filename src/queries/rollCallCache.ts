import type {QueryClient} from '@tanstack/react-query';
import type {ApiClient} from '../api/client';
import {
  listRollCallPeople,
  type RollCall,
  type RollCallChange,
} from '../api/rollCalls';
import {
  applyRosterChange,
  applyRunningChanges,
  isRosterComplete,
  type Roster,
} from '../domain/rollCall';

/** A small first page shows the screen sooner. */
const FIRST_PAGE_SIZE = 50;
const PAGE_SIZE = 1000;

export const RUNNING_QUERY_KEY = ['rollCalls', 'running'];
export const ENDED_QUERY_KEY = ['rollCalls', 'ended'];

export const createRosterKey = (id: string) => ['rollCalls', 'roster', id];

/** Loads the changes that the cached roster lacks, and stores each page as it arrives. */
export async function synchronizeRoster(
  queryClient: QueryClient,
  api: ApiClient,
  id: string,
  signal: AbortSignal,
): Promise<Roster> {
  const queryKey = createRosterKey(id);
  for (;;) {
    const afterRevision =
      queryClient.getQueryData<Roster>(queryKey)?.syncedRevision ?? 0;
    const {rollCall, items, nextCursor} = await listRollCallPeople(
      api,
      id,
      {afterRevision, limit: afterRevision === 0 ? FIRST_PAGE_SIZE : PAGE_SIZE},
      signal,
    );
    // After a database restore, `revision` can be lower than the cached one.
    const isRestored = rollCall.revision < afterRevision;
    const roster = applyRosterChange(
      isRestored ? undefined : queryClient.getQueryData<Roster>(queryKey),
      {rollCall, afterRevision, people: items},
      Number(nextCursor ?? rollCall.revision),
    );
    if (isRosterComplete(roster)) {
      return roster;
    }
    queryClient.setQueryData(queryKey, roster);
  }
}

/** Stores a message or the result of a write, and requests whatever precedes it. */
export function storeRollCallChange(
  queryClient: QueryClient,
  change: RollCallChange,
): void {
  const queryKey = createRosterKey(change.rollCall.id);
  const roster = applyRosterChange(
    queryClient.getQueryData<Roster>(queryKey),
    change,
  );
  queryClient.setQueryData(queryKey, roster);
  // The roster's copy is the later one when a slow response follows the message of the end.
  queryClient.setQueryData<RollCall[]>(
    RUNNING_QUERY_KEY,
    running => running && applyRunningChanges(running, [roster.rollCall]),
  );
  if (!isRosterComplete(roster)) {
    queryClient.invalidateQueries({queryKey}, {cancelRefetch: false});
  }
  if (change.rollCall.endedAt !== null) {
    queryClient.invalidateQueries({queryKey: ENDED_QUERY_KEY});
  }
}
