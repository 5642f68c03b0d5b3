import type {Schemas} from '../../api/types';
import type {TargetCommand} from '../../domain/commands';
import {selectByState} from '../../domain/equipment';

export type Partition = Schemas['Partition'];
export type PartitionAction = 'arm' | 'disarm';

/** Armed and disarmed partitions keep their order, so that one does not move when it is commanded. */
export function sortPartitions(partitions: Partition[]): Partition[] {
  const urgentPartitions = selectByState(partitions, ['alarm', 'trouble']);
  return [
    ...urgentPartitions,
    ...partitions.filter(partition => !urgentPartitions.includes(partition)),
  ];
}

/** A partition reports `disarmed` during its exit delay, when Disarm must still be able to cancel the arming. */
export function listPartitionActions(
  {state}: Partition,
  command: TargetCommand | undefined,
): PartitionAction[] {
  if (state === 'armed' || state === 'alarm') {
    return ['disarm'];
  }
  return isArming(command) ? ['arm', 'disarm'] : ['arm'];
}

/** An exit delay can exceed the command timeout, so an unconfirmed Arm may still be in progress. */
export function isArming(command: TargetCommand | undefined): boolean {
  return (
    command?.action === 'arm' &&
    (command.status === 'pending' || command.status === 'unconfirmed')
  );
}
