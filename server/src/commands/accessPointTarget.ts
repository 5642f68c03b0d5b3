import {createDeadline} from '../concurrency/deadline.js';
import {createStateMessage} from '../equipment/accessPointRecord.js';
import {
  dropOpeningOverride,
  NO_OVERRIDE,
} from '../equipment/accessPointRules.js';
import type {AccessPointCommand} from '../equipment/commandExecutor.js';
import type {Command, CommandTarget} from './commandTarget.js';
import type {CommandContext} from './context.js';

type CommandEffect = Pick<
  AccessPointCommand,
  'kind' | 'eventType' | 'getOverride'
>;

export function findAccessPointTarget(
  {equipment}: CommandContext,
  command: Command,
  accessPointId: string,
): CommandTarget | undefined {
  const record = equipment.findAccessPoint(accessPointId);
  if (record?.definition.type !== command.targetType) {
    return undefined;
  }
  const effect = getCommandEffect(command);
  const {lockdown} = record;
  return {
    id: accessPointId,
    name: record.definition.name,
    siteId: record.definition.siteId,
    state: createStateMessage(record).state,
    blockingSiteId: effect.kind === 'securing' ? undefined : lockdown?.siteId,
    executeCommand: () =>
      equipment.executeAccessPointCommand(accessPointId, {
        ...command,
        ...effect,
        lockdownId: lockdown?.id,
      }),
  };
}

/** Every command replaces or cancels a timed unlock in progress. */
function getCommandEffect({
  targetType,
  action,
  durationMinutes = 0,
}: Command): CommandEffect {
  const isDoor = targetType === 'door';
  switch (action) {
    case 'lock':
    case 'setSecured':
      return {
        kind: 'securing',
        eventType: isDoor ? 'DoorLocked' : 'FloorSecured',
        getOverride: () => ({mode: 'controlled', unlockDeadline: null}),
      };
    case 'unlock':
    case 'setFree':
      return {
        kind: 'opening',
        eventType: isDoor ? 'DoorUnlocked' : 'FloorFreed',
        getOverride: () => ({mode: 'open', unlockDeadline: null}),
      };
    case 'unlockTimed': {
      const unlockDeadline = createDeadline(
        new Date(Date.now() + durationMinutes * 60_000),
      );
      return {
        kind: 'opening',
        eventType: 'DoorUnlockedTimed',
        getOverride: previous => ({
          ...dropOpeningOverride(previous),
          unlockDeadline,
        }),
      };
    }
    case 'unlockMomentary':
      return {
        kind: 'pulse',
        eventType: 'DoorUnlockedMomentary',
        getOverride: previous => ({...previous, unlockDeadline: null}),
      };
    case 'returnToSchedule':
      return {
        kind: 'securing',
        eventType: isDoor
          ? 'DoorReturnedToSchedule'
          : 'FloorReturnedToSchedule',
        getOverride: () => NO_OVERRIDE,
      };
    default:
      throw new RangeError(
        `Action ${action} does not apply to a ${targetType}`,
      );
  }
}
