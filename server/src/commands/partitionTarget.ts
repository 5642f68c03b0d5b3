import {createNotFoundProblem} from '../common/problem.js';
import type {Command, CommandTarget} from './commandTarget.js';
import type {CommandContext} from './context.js';

/** Requests to a partition are not queued: a disarm must not wait for the exit delay of an arm. */
export function createPartitionTarget(
  {adapters, equipment}: CommandContext,
  command: Command,
  partitionId: string,
): CommandTarget {
  const {intrusion} = adapters;
  if (!intrusion) {
    throw createNotFoundProblem('partition', partitionId);
  }
  const {partitions} = equipment;
  const partition = partitions.getPartition(partitionId);
  const request = {
    partitionId,
    state: command.action === 'arm' ? 'armed' : 'disarmed',
    operatorName: command.operatorName,
  } as const;

  return {
    id: partitionId,
    name: partition.name,
    state: partition.state,
    async executeCommand() {
      if (equipment.isStopped()) {
        return 'offline';
      }
      partitions.pendingRequests.add(request);
      try {
        partitions.applyStatus(
          await intrusion.setPartitionState(
            partitionId,
            request.state,
            command.deadline,
          ),
        );
      } finally {
        partitions.pendingRequests.delete(request);
      }
      partitions.publishState(partition, command.id);
      return 'confirmed';
    },
  };
}
