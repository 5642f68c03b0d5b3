import {useQuery, useQueryClient} from '@tanstack/react-query';
import {storeGroupChanges, useAllAlarmGroups} from '../queries/alarmGroups';
import {MUTE_LIST} from '../queries/alarmMutes';
import {useLiveListOptions} from '../queries/liveList';
import {useSocketMessages} from '../session/connectionHooks';

/** Loads the alarm groups and the mutes once per connection. The messages carry every later change. */
export function useLiveAlarms(): void {
  const queryClient = useQueryClient();
  const muteOptions = useLiveListOptions(MUTE_LIST);
  useQuery(muteOptions);
  useAllAlarmGroups();

  useSocketMessages('alarmGroup', changes =>
    storeGroupChanges(queryClient, changes),
  );
  useSocketMessages('alarmMute', messages =>
    queryClient.setQueryData(
      muteOptions.queryKey,
      mutes => mutes && MUTE_LIST.applyMessages(mutes, messages),
    ),
  );
}
