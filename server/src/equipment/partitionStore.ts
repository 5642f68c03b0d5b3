import type {PartitionState, PartitionStatus} from '../adapters/intrusion.js';
import {createNotFoundProblem} from '../common/problem.js';
import type {EventType} from '../events/eventTypes.js';
import {getSiteName} from '../installation/definition.js';
import type {EquipmentCommand} from './commandExecutor.js';
import type {EquipmentContext} from './equipmentContext.js';
import {getNextRevision} from './revision.js';
import type {Partition} from './schemas.js';
import {loadStateLog} from './stateLog.js';

/** An adapter reports `trouble` until it has connected, so that state raises no alarm for this long after the start. */
const STARTUP_GRACE_PERIOD_MS = 15_000;

const EVENT_TYPE_BY_STATE: Record<PartitionState, EventType> = {
  armed: 'PartitionArmed',
  disarmed: 'PartitionDisarmed',
  alarm: 'IntrusionAlarm',
  trouble: 'PartitionTrouble',
};

type PendingRequest = PartitionStatus & {operatorName: string};

/** Holds the live state of every partition, and turns its changes into events. */
export async function loadPartitionStore(context: EquipmentContext) {
  const {adapters, realtime, installation} = context;
  const stateLog = await loadStateLog<PartitionState>(context, 'partitions');
  const startTime = new Date();
  const partitions = (adapters.intrusion ? installation.partitions : []).map(
    ({id, name, siteId, cameraId}): Partition => ({
      id,
      name,
      siteId,
      siteName: getSiteName(installation, siteId),
      state: 'trouble',
      cameraId: cameraId ?? null,
      updatedAt: (stateLog.findState(id)?.changedAt ?? startTime).toISOString(),
      revision: getNextRevision(),
    }),
  );
  const connectingPartitions = new Set(partitions);
  /** Requests that await the panel. The event of a matching state gets their `operatorName`. */
  const pendingRequests = new Set<PendingRequest>();

  function getPartition(partitionId: string): Partition {
    const partition = partitions.find(({id}) => id === partitionId);
    if (!partition) {
      throw createNotFoundProblem('partition', partitionId);
    }
    return partition;
  }

  function publishState(partition: Partition, commandId?: string) {
    partition.revision = getNextRevision(partition.revision);
    realtime.publish([{kind: 'partition', ...partition, commandId}]);
  }

  function recordState(partition: Partition) {
    const {id, state} = partition;
    const isFirstNormalState =
      !stateLog.findState(id) && (state === 'armed' || state === 'disarmed');
    const operatorName = [...pendingRequests].findLast(
      request => request.partitionId === id && request.state === state,
    )?.operatorName;
    const event = {type: EVENT_TYPE_BY_STATE[state], operatorName};
    if (
      stateLog.recordState(id, state, isFirstNormalState ? undefined : event)
    ) {
      partition.updatedAt = new Date().toISOString();
    }
    connectingPartitions.delete(partition);
    publishState(partition);
  }

  function applyStatus({partitionId, state}: PartitionStatus) {
    const partition = getPartition(partitionId);
    if (partition.state !== state) {
      partition.state = state;
      recordState(partition);
    }
  }

  return {
    listPartitions: (): Readonly<Partition>[] => [...partitions],
    applyStatus,
    /** Requests are not queued: a disarm must not wait for the exit delay of an arm. */
    async requestState(
      partitionId: string,
      state: 'armed' | 'disarmed',
      {id, deadline, operatorName}: EquipmentCommand,
    ) {
      if (!adapters.intrusion) {
        throw createNotFoundProblem('partition', partitionId);
      }
      const request = {partitionId, state, operatorName};
      pendingRequests.add(request);
      try {
        applyStatus(
          await adapters.intrusion.setPartitionState(
            partitionId,
            state,
            deadline,
          ),
        );
      } finally {
        pendingRequests.delete(request);
      }
      publishState(getPartition(partitionId), id);
    },
    /** Records the trouble of partitions that the panel has not reported within the grace period. */
    checkStartupTimeout() {
      if (Date.now() - startTime.getTime() >= STARTUP_GRACE_PERIOD_MS) {
        connectingPartitions.forEach(recordState);
      }
    },
    savePendingStates: stateLog.savePendingStates,
  };
}
