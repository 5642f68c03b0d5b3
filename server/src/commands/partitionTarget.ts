import type {Command, CommandTarget} from './commandTarget.js';
import type {CommandContext} from './context.js';

export function findPartitionTarget(
  {equipment}: CommandContext,
  command: Command,
  partitionId: string,
): CommandTarget | undefined {
  const partition = equipment
    .listPartitions()
    .find(({id}) => id === partitionId);
  const state = command.action === 'arm' ? 'armed' : 'disarmed';
  return (
    partition && {
      id: partitionId,
      name: partition.name,
      siteId: partition.siteId,
      state: partition.state,
      executeCommand: () =>
        equipment.executePartitionCommand(partitionId, state, command),
    }
  );
}
