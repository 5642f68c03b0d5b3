import {useQueryClient} from '@tanstack/react-query';
import {storeRollCallChange} from '../queries/rollCallCache';
import {useOfflineRosters} from '../queries/rollCalls';
import {useSocketMessages} from '../session/connectionHooks';

export function useLiveRollCalls(): void {
  const queryClient = useQueryClient();
  useOfflineRosters();
  useSocketMessages('rollCall', messages =>
    messages.forEach(message => storeRollCallChange(queryClient, message)),
  );
}
