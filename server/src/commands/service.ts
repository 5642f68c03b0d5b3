import {EquipmentError} from '../adapters/equipmentError.js';
import {insertAuditEntries} from '../audit/repository.js';
import {hasPermission, type Actor} from '../authorization/actor.js';
import type {Permission} from '../authorization/permissions.js';
import {filterBySite} from '../authorization/siteAccess.js';
import {createNotFoundProblem, ProblemError} from '../common/problem.js';
import {createDeadline} from '../concurrency/deadline.js';
import {isDatabaseOutageError} from '../db/connectionError.js';
import {runInTransaction} from '../db/pool.js';
import {findAccessPointTarget} from './accessPointTarget.js';
import {
  createAuditEntry,
  recordOutcomes,
  type CommandOutcome,
  type OutcomeReason,
} from './auditTrail.js';
import type {Command, CommandTarget} from './commandTarget.js';
import type {CommandContext} from './context.js';
import {findPartitionTarget} from './partitionTarget.js';
import {insertCommandId} from './repository.js';
import type {
  CommandAction,
  CommandReceipt,
  CommandRequest,
  CommandTargetType,
} from './schemas.js';

const COMMAND_LIFETIME_MS = 10_000;

/** These execute although the database cannot write. */
const SECURING_ACTIONS: CommandAction[] = ['lock', 'setSecured', 'arm'];

const PERMISSION_BY_TARGET_TYPE: Record<CommandTargetType, Permission> = {
  door: 'doors.control',
  floor: 'elevators.control',
  partition: 'intrusion.control',
};

type Rejection = {reason: OutcomeReason; problem: ProblemError};

/** Resolves once the command is accepted. Each target's result follows on the socket. */
export async function submitCommand(
  actor: Actor,
  context: CommandContext,
  request: CommandRequest,
): Promise<CommandReceipt> {
  const command = createCommand(actor, request);
  const findTarget =
    command.targetType === 'partition'
      ? findPartitionTarget
      : findAccessPointTarget;
  const targets = [...new Set(command.targetIds)].flatMap(
    targetId => findTarget(context, command, targetId) ?? [],
  );

  const rejection = findRejection(actor, command, targets);
  if (rejection) {
    await recordRejection(actor, context, command, targets, rejection.reason);
    throw rejection.problem;
  }

  const isRecorded = await recordAndExecute(actor, context, command, targets);
  return {id: command.id, isRecorded};
}

/** Executes `command` unless its id was received before. Resolves with false when its record is deferred. */
async function recordAndExecute(
  actor: Actor,
  context: CommandContext,
  command: Command,
  targets: CommandTarget[],
): Promise<boolean> {
  const {deferredWrites} = context;
  const storeCommand = prepareCommandRecord(actor, context, command, targets);
  const execute = () =>
    targets.map(target => executeOnTarget(context, command, target));
  try {
    await deferredWrites.flush();
    const entryIds = await storeCommand();
    if (entryIds) {
      recordOutcomes(context, command, entryIds, execute());
    }
    return true;
  } catch (error) {
    if (
      !SECURING_ACTIONS.includes(command.action) ||
      !isDatabaseOutageError(error)
    ) {
      throw error;
    }
  }

  const description = `command ${command.id}: ${command.action} of ${command.targetIds.join()} by ${actor.username}`;
  if (!deferredWrites.isDeferred(description)) {
    const outcomes = execute();
    deferredWrites.deferWrite(description, async () =>
      recordOutcomes(context, command, (await storeCommand()) ?? [], outcomes),
    );
  }
  return false;
}

function createCommand(actor: Actor, request: CommandRequest): Command {
  const sentTimeMs = Date.parse(request.sentAt);
  return {
    ...request,
    operatorName: actor.displayName,
    sessionId: actor.sessionId,
    sentTimeMs,
    receivedTimeMs: performance.now(),
    deadline: createDeadline(
      new Date(Math.min(sentTimeMs, Date.now()) + COMMAND_LIFETIME_MS),
    ),
  };
}

function findRejection(
  actor: Actor,
  {action, sentAt, sentTimeMs, targetIds, targetType}: Command,
  targets: CommandTarget[],
): Rejection | undefined {
  const permission = PERMISSION_BY_TARGET_TYPE[targetType];
  if (!hasPermission(actor, permission)) {
    const detail = `A command to a ${targetType} requires permission ${permission}`;
    const problem = new ProblemError('NOT_PERMITTED', detail);
    return {reason: 'notPermitted', problem};
  }
  if (Math.abs(Date.now() - sentTimeMs) > COMMAND_LIFETIME_MS) {
    const detail = `sentAt ${sentAt} is more than ${COMMAND_LIFETIME_MS} ms from the server time ${new Date().toISOString()}`;
    const problem = new ProblemError('COMMAND_EXPIRED', detail);
    return {reason: 'deadlineExceeded', problem};
  }
  const knownIds = new Set(
    filterBySite(actor, targets).map(target => target.id),
  );
  const unknownId = targetIds.find(id => !knownIds.has(id));
  if (unknownId !== undefined) {
    const problem = createNotFoundProblem(targetType, unknownId);
    // The sender cannot tell a target of another site from an unknown one, but the audit trail can.
    const isOfOtherSite = targets.some(({id}) => id === unknownId);
    return {reason: isOfOtherSite ? 'notPermitted' : 'notFound', problem};
  }
  const siteId = targets.find(target => target.blockingSiteId)?.blockingSiteId;
  if (siteId && !hasPermission(actor, 'lockdown.end')) {
    const detail = `Site "${siteId}" is locked down; action ${action} requires permission lockdown.end`;
    const problem = new ProblemError('LOCKDOWN_ACTIVE', detail);
    return {reason: 'lockdown', problem};
  }
  return undefined;
}

/** Never rejects, so that the sender receives the rejection itself. */
async function recordRejection(
  actor: Actor,
  {database, logger}: CommandContext,
  command: Command,
  targets: CommandTarget[],
  reason: OutcomeReason,
): Promise<void> {
  const entries = targets.map(target =>
    createAuditEntry(command, target, {status: 'rejected', reason}),
  );
  await insertAuditEntries(database, actor, entries).catch((error: unknown) =>
    logger.error(
      {err: error, commandId: command.id},
      'Storing a refused command failed',
    ),
  );
}

/**
 * Captures the time and the targets' states now. The returned function stores them, and resolves
 * with the ids of the targets' audit entries, or with null when `command.id` was received before.
 */
function prepareCommandRecord(
  actor: Actor,
  {database}: CommandContext,
  command: Command,
  targets: CommandTarget[],
): () => Promise<string[] | null> {
  const time = new Date();
  const entries = targets.map(target =>
    createAuditEntry(command, target, {status: 'unconfirmed'}),
  );
  return () =>
    runInTransaction(database, async transaction =>
      (await insertCommandId(transaction, command.id, actor.operatorId))
        ? insertAuditEntries(transaction, actor, entries, time)
        : null,
    );
}

/** A failure with an unknown effect publishes nothing, which the console shows as unconfirmed. */
async function executeOnTarget(
  {logger, realtime}: CommandContext,
  {id: commandId, sessionId, targetType}: Command,
  {id: targetId, executeCommand}: CommandTarget,
): Promise<CommandOutcome> {
  const result = await executeCommand().catch((error: unknown) => {
    logger.warn({err: error, commandId, targetId}, 'Command not confirmed');
    const reason = error instanceof EquipmentError && error.failure;
    return reason === 'offline' ||
      reason === 'deadlineExceeded' ||
      reason === 'relockUnavailable'
      ? ({status: 'rejected', reason} as const)
      : ({status: 'unconfirmed'} as const);
  });
  const fields = {commandId, targetType, targetId};
  if (result.status === 'rejected') {
    realtime.publishToSession(sessionId, [
      {kind: 'commandRejection', ...fields, reason: result.reason},
    ]);
  } else if (result.status === 'reverted') {
    realtime.publishToSession(sessionId, [
      {kind: 'commandReversal', ...fields, reason: result.reason},
    ]);
  }
  return result;
}
