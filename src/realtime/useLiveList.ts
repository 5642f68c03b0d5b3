import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useLiveListOptions, type LiveList} from '../queries/liveList';
import {useSocketMessages} from '../session/connectionHooks';

/** Loads `list` for the whole session, and applies its messages. */
export function useLiveList<Item>(list: LiveList<Item>): void {
  const queryClient = useQueryClient();
  useQuery({...useLiveListOptions(list), notifyOnChangeProps: []});
  useSocketMessages(list.messageKind, messages =>
    queryClient.setQueryData<Item[]>(
      list.queryKey,
      items => items && list.applyMessages(items, messages),
    ),
  );
}
