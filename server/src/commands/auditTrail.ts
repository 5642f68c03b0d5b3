import type {AuditAction} from '../audit/actions.js';
import {
  insertAuditOutcomes,
  type AuditOutcome,
  type NewAuditEntry,
} from '../audit/repository.js';
import {createCoalescedJob} from '../concurrency/coalescedJob.js';
import type {Command, CommandTarget} from './commandTarget.js';
import type {CommandContext} from './context.js';
import type {CommandRejectionReason, CommandTargetType} from './schemas.js';

const AUDIT_ACTION_BY_TARGET_TYPE: Record<CommandTargetType, AuditAction> = {
  door: 'commandDoor',
  floor: 'commandFloor',
  partition: 'commandPartition',
};

export type OutcomeReason =
  CommandRejectionReason | 'notPermitted' | 'notFound';

export type CommandOutcome =
  | {status: 'confirmed' | 'unconfirmed'}
  | {status: 'rejected' | 'reverted'; reason: OutcomeReason};

function createOutcomeFields(outcome: CommandOutcome) {
  return {
    outcome: outcome.status,
    ...('reason' in outcome && {outcomeReason: outcome.reason}),
  };
}

export function createAuditEntry(
  {targetType, action, durationMinutes}: Command,
  target: CommandTarget,
  outcome: CommandOutcome,
): NewAuditEntry {
  return {
    action: AUDIT_ACTION_BY_TARGET_TYPE[targetType],
    targetId: target.id,
    targetName: target.name,
    siteIds: target.siteId,
    before: {state: target.state},
    after: {
      command: action,
      ...(durationMinutes && {durationMinutes}),
      ...createOutcomeFields(outcome),
    },
  };
}

/** Outcomes that arrive during one write share the next. An entry whose outcome is not stored stays unconfirmed. */
export function recordOutcomes(
  {database, deferredWrites, logger}: CommandContext,
  command: Command,
  entryIds: string[],
  outcomePromises: Promise<CommandOutcome>[],
): void {
  const pendingOutcomes: AuditOutcome[] = [];

  async function writePendingOutcomes() {
    const outcomes = pendingOutcomes.splice(0);
    await deferredWrites.writeOrDefer(`outcomes of command ${command.id}`, () =>
      insertAuditOutcomes(database, outcomes),
    );
  }

  const job = createCoalescedJob(writePendingOutcomes, error =>
    logger.error({err: error}, 'Storing command outcomes failed'),
  );
  entryIds.forEach((entryId, index) => {
    void outcomePromises[index]?.then(outcome => {
      if (outcome.status !== 'unconfirmed') {
        pendingOutcomes.push({entryId, fields: createOutcomeFields(outcome)});
        job.requestRun();
      }
    });
  });
}
