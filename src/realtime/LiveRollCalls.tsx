import {useQueryClient} from '@tanstack/react-query';
import type {RollCall} from '../api/rollCalls';
import {storeRollCallChange} from '../queries/rollCallCache';
import {useOfflineRoster, useRunningRollCalls} from '../queries/rollCalls';
import {useSocketMessages} from '../session/connectionHooks';
import {useIsPermitted} from '../session/sessionScope';

/** A component, because each running roll call has a query and a timer of its own. */
export function LiveRollCalls() {
  const queryClient = useQueryClient();
  const {data: running = []} = useRunningRollCalls();
  useSocketMessages('rollCall', messages =>
    messages.forEach(message => storeRollCallChange(queryClient, message)),
  );
  return (
    useIsPermitted('rollCall.run') &&
    running.map(rollCall => (
      <OfflineRoster key={rollCall.id} rollCall={rollCall} />
    ))
  );
}

function OfflineRoster({rollCall}: {rollCall: RollCall}) {
  useOfflineRoster(rollCall);
  return null;
}
