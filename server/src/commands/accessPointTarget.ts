import {hasPermission, type Actor} from '../authorization/actor.js';
import {convertToLocalTime} from '../common/localTime.js';
import {createNotFoundProblem, ProblemError} from '../common/problem.js';
import {
  createStateMessage,
  type AccessPointRecord,
} from '../equipment/accessPointRecord.js';
import {
  getRequiredMode,
  NO_OVERRIDE,
  type Override,
} from '../equipment/accessPointRules.js';
import type {EventType} from '../events/eventTypes.js';
import type {Command, CommandTarget} from './commandTarget.js';
import type {CommandContext} from './context.js';
import type {CommandAction} from './schemas.js';

const UNLOCKING_ACTIONS: CommandAction[] = [
  'unlock',
  'unlockTimed',
  'unlockMomentary',
  'setFree',
];

type CommandEffect = {eventType: EventType; fields: Partial<Override>};

export function createAccessPointTarget(
  actor: Actor,
  context: CommandContext,
  command: Command,
  accessPointId: string,
): CommandTarget {
  const {equipment} = context;
  const record = equipment.accessPoints.getRecord(accessPointId);
  const {type, name, siteId} = record.definition;
  if (type !== command.targetType) {
    throw createNotFoundProblem(command.targetType, accessPointId);
  }
  const isUnlocking = UNLOCKING_ACTIONS.includes(command.action);
  const lockdownAtReceipt = record.lockdown;
  if (
    isUnlocking &&
    lockdownAtReceipt &&
    !hasPermission(actor, 'lockdown.end')
  ) {
    throw new ProblemError(
      'LOCKDOWN_ACTIVE',
      `Site "${siteId}" is locked down; action ${command.action} requires permission lockdown.end`,
    );
  }

  /** A lockdown overrides every unlock sent before it, whoever sent it. */
  const isSuperseded = () =>
    isUnlocking && ![null, lockdownAtReceipt].includes(record.lockdown);

  // The override is stored only after the confirmation, so an unconfirmed unlock is never
  // applied later, and one that took effect without being stored is secured again.
  async function transmitAndCommit() {
    if (equipment.isStopped()) {
      return 'offline';
    }
    if (isSuperseded()) {
      return 'lockdown';
    }
    const {eventType, fields} = getCommandEffect(command);
    equipment.accessPoints.applyStatus(
      await transmitCommand(context, command, record, fields),
    );
    const isCommitted = await equipment.writeOverride({
      record,
      fields,
      event: {
        type: eventType,
        time: new Date(),
        sourceId: accessPointId,
        operatorName: command.operatorName,
      },
      commandId: command.id,
      isSuperseded,
    });
    return isCommitted ? 'confirmed' : 'lockdown';
  }

  return {
    id: accessPointId,
    name,
    state: createStateMessage(record).state,
    executeCommand: () =>
      record.requestQueue
        .runTask(transmitAndCommit)
        .finally(() => equipment.enforceModes([record])),
  };
}

function transmitCommand(
  {adapters, installation}: CommandContext,
  {action, deadline}: Command,
  record: AccessPointRecord,
  fields: Partial<Override>,
) {
  const {id} = record.definition;
  if (action === 'unlockMomentary') {
    return adapters.accessControl.pulseRelay(id, deadline);
  }
  const now = new Date();
  const mode = getRequiredMode(
    {...record, override: {...record.override, ...fields}},
    now,
    convertToLocalTime(now, installation.timeZone),
  );
  return adapters.accessControl.setMode(id, mode, {deadline});
}

/** Every command replaces or cancels a timed unlock in progress. */
function getCommandEffect({
  targetType,
  action,
  durationMinutes = 0,
  receivedAt,
}: Command): CommandEffect {
  const isDoor = targetType === 'door';
  switch (action) {
    case 'lock':
    case 'setSecured':
      return {
        eventType: isDoor ? 'DoorLocked' : 'FloorSecured',
        fields: {mode: 'controlled', unlockUntil: null},
      };
    case 'unlock':
    case 'setFree':
      return {
        eventType: isDoor ? 'DoorUnlocked' : 'FloorFreed',
        fields: {mode: 'open', unlockUntil: null},
      };
    case 'unlockTimed':
      return {
        eventType: 'DoorUnlockedTimed',
        fields: {
          unlockUntil: new Date(
            receivedAt.getTime() + durationMinutes * 60_000,
          ),
        },
      };
    case 'unlockMomentary':
      return {eventType: 'DoorUnlockedMomentary', fields: {unlockUntil: null}};
    case 'returnToSchedule':
      return {
        eventType: isDoor
          ? 'DoorReturnedToSchedule'
          : 'FloorReturnedToSchedule',
        fields: NO_OVERRIDE,
      };
    default:
      throw new RangeError(
        `Action ${action} does not apply to a ${targetType}`,
      );
  }
}
