import {EquipmentError} from '../adapters/equipmentError.js';
import type {AuditAction} from '../audit/actions.js';
import {insertAuditEntries, type NewAuditEntry} from '../audit/repository.js';
import {requirePermission, type Actor} from '../authorization/actor.js';
import type {Permission} from '../authorization/permissions.js';
import {ProblemError} from '../common/problem.js';
import {createDeadline} from '../concurrency/deadline.js';
import {runInTransaction} from '../db/pool.js';
import {createAccessPointTarget} from './accessPointTarget.js';
import type {Command, CommandTarget} from './commandTarget.js';
import type {CommandContext} from './context.js';
import {createPartitionTarget} from './partitionTarget.js';
import {insertCommandId} from './repository.js';
import type {
  CommandRejectionReason,
  CommandRequest,
  CommandTargetType,
} from './schemas.js';

const COMMAND_LIFETIME_MS = 10_000;

export const PERMISSION_BY_TARGET_TYPE: Record<CommandTargetType, Permission> =
  {
    door: 'doors.control',
    floor: 'elevators.control',
    partition: 'intrusion.control',
  };

const AUDIT_ACTION_BY_TARGET_TYPE: Record<CommandTargetType, AuditAction> = {
  door: 'commandDoor',
  floor: 'commandFloor',
  partition: 'commandPartition',
};

/** Resolves once the command is accepted. Each target's result follows on the socket. */
export async function submitCommand(
  actor: Actor,
  context: CommandContext,
  request: CommandRequest,
): Promise<{id: string}> {
  requirePermission(actor, PERMISSION_BY_TARGET_TYPE[request.targetType]);
  const receivedAt = new Date();
  const command: Command = {
    ...request,
    receivedAt,
    deadline: createDeadline(getDeadline(request.sentAt, receivedAt)),
    operatorName: actor.displayName,
  };
  const targets = [...new Set(command.targetIds)].map(targetId =>
    command.targetType === 'partition'
      ? createPartitionTarget(context, command, targetId)
      : createAccessPointTarget(actor, context, command, targetId),
  );

  const isNew = await runInTransaction(context.database, async transaction => {
    if (!(await insertCommandId(transaction, command.id, actor.operatorId))) {
      return false;
    }
    await insertAuditEntries(
      transaction,
      actor,
      targets.map(target => createAuditEntry(command, target)),
    );
    return true;
  });
  if (isNew) {
    for (const target of targets) {
      void executeOnTarget(actor, context, command, target);
    }
  }
  return {id: command.id};
}

function getDeadline(sentAt: string, receivedAt: Date): Date {
  const sentTime = Date.parse(sentAt);
  const receivedTime = receivedAt.getTime();
  if (Math.abs(receivedTime - sentTime) > COMMAND_LIFETIME_MS) {
    throw new ProblemError(
      'COMMAND_EXPIRED',
      `sentAt ${sentAt} is more than ${COMMAND_LIFETIME_MS} ms from the server time ${receivedAt.toISOString()}`,
    );
  }
  return new Date(Math.min(sentTime, receivedTime) + COMMAND_LIFETIME_MS);
}

function createAuditEntry(
  {targetType, action, durationMinutes}: Command,
  target: CommandTarget,
): NewAuditEntry {
  return {
    action: AUDIT_ACTION_BY_TARGET_TYPE[targetType],
    targetId: target.id,
    targetName: target.name,
    before: {state: target.state},
    after: {command: action, ...(durationMinutes && {durationMinutes})},
  };
}

/** A failure with an unknown effect publishes nothing, which the console shows as unconfirmed. */
async function executeOnTarget(
  actor: Actor,
  {logger, realtime}: CommandContext,
  {id: commandId, targetType}: Command,
  {id: targetId, executeCommand}: CommandTarget,
): Promise<void> {
  function publishRejection(reason: CommandRejectionReason) {
    realtime.publishToSession(actor.sessionId, [
      {kind: 'commandRejection', commandId, targetType, targetId, reason},
    ]);
  }

  try {
    const outcome = await executeCommand();
    if (outcome !== 'confirmed') {
      publishRejection(outcome);
    }
  } catch (error) {
    logger.warn({err: error, commandId, targetId}, 'Command not confirmed');
    const failure = error instanceof EquipmentError && error.failure;
    if (failure === 'offline' || failure === 'deadlineExceeded') {
      publishRejection(failure);
    }
  }
}
