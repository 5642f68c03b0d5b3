import {useQueryClient} from '@tanstack/react-query';
import {storeGroupChanges, useAllAlarmGroups} from '../queries/alarmGroups';
import {MUTE_LIST} from '../queries/alarmMutes';
import {useSocketMessages} from '../session/connectionHooks';
import {useLiveList} from './useLiveList';

/** Loads the alarm groups and the mutes once per connection. The messages carry every later change. */
export function useLiveAlarms(): void {
  const queryClient = useQueryClient();
  useLiveList(MUTE_LIST);
  useAllAlarmGroups();

  useSocketMessages('alarmGroup', changes =>
    storeGroupChanges(queryClient, changes),
  );
}
