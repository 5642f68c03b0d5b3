import {useQuery, useQueryClient} from '@tanstack/react-query';
import {
  listAlarmMutes,
  muteAlarms,
  unmuteAlarms,
  type AlarmMute,
} from '../api/alarms';
import {hasErrorCode} from '../api/apiError';
import type {Schemas} from '../api/types';
import {applyMuteChanges} from '../domain/alarmMutes';
import {useServerTime} from '../hooks/useServerTime';
import {useLiveListOptions, type LiveList} from './liveList';
import {reloadQueries} from './queryClient';
import {useWrite} from './useWrite';

export const MUTE_LIST: LiveList<AlarmMute> = {
  queryKey: ['alarmMutes'],
  permission: 'events.view',
  messageKind: 'alarmMute',
  listItems: listAlarmMutes,
  applyMessages: (mutes, messages) =>
    applyMuteChanges(
      mutes,
      messages.filter(message => message.kind === 'alarmMute'),
    ),
};

/** Leaves out the mutes of an offline copy that have ended since. */
export function useActiveMutes(sourceId?: string): AlarmMute[] {
  const {data: mutes = []} = useQuery(useLiveListOptions(MUTE_LIST));
  const now = useServerTime();
  return mutes.filter(
    mute =>
      Date.parse(mute.endsAt) > now &&
      (sourceId === undefined || mute.sourceId === sourceId),
  );
}

function useRecordMuteChange() {
  const queryClient = useQueryClient();
  const {queryKey} = MUTE_LIST;
  return (id: string, mute: AlarmMute | null) => {
    queryClient.setQueryData<AlarmMute[]>(queryKey, (mutes = []) =>
      applyMuteChanges(mutes, [{id, mute}]),
    );
    // A mute has no revision, and a slow response may predate another operator's change.
    reloadQueries(queryClient, {queryKey});
  };
}

export function useMuteAlarms(name: string) {
  const recordChange = useRecordMuteChange();
  return useWrite({
    name: `mute:${name}`,
    send: (api, request: Schemas['MuteRequest']) => muteAlarms(api, request),
    onSuccess: mute => recordChange(mute.id, mute),
  });
}

type UnmuteHandlers = {onEnded: () => void; onError: (error: Error) => void};

/** The handlers also run when the socket has already removed the mute's row. */
export function useUnmuteAlarms(
  id: string,
  {onEnded, onError}: UnmuteHandlers,
) {
  const recordChange = useRecordMuteChange();
  return useWrite({
    name: `unmute:${id}`,
    send: api =>
      unmuteAlarms(api, id).catch(error => {
        // NOT_FOUND means that it has expired, or that another operator ended it first.
        if (!hasErrorCode(error, 'NOT_FOUND')) {
          throw error;
        }
      }),
    onSuccess() {
      recordChange(id, null);
      onEnded();
    },
    onError,
  });
}
