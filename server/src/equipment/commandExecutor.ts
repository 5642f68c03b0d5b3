import {EquipmentError} from '../adapters/equipmentError.js';
import type {Deadline} from '../concurrency/deadline.js';
import type {EventType} from '../events/eventTypes.js';
import type {NewEvent} from '../events/writer.js';
import type {AccessPointRecord} from './accessPointRecord.js';
import {getRequiredMode, type Override} from './accessPointRules.js';
import type {AccessPointStore} from './accessPointStore.js';
import type {EquipmentContext} from './equipmentContext.js';
import type {ModeEnforcer} from './modeEnforcer.js';
import type {ModeWriter} from './modeWriter.js';
import type {OverrideChange, WriteOverride} from './overrideWriter.js';
import type {RelockMonitor} from './relockMonitor.js';

export type EquipmentCommand = {
  id: string;
  operatorName: string;
  sessionId: string;
  /** The sender's clock, as epoch milliseconds. */
  sentTimeMs: number;
  /** The server's monotonic clock. */
  receivedTimeMs: number;
  /** No opening is transmitted or stored after it. */
  deadline: Deadline;
};

export type AccessPointCommand = EquipmentCommand & {
  /** An `opening` and a `pulse` give way to a later `securing`, which includes a return to schedule. */
  kind: 'opening' | 'pulse' | 'securing';
  eventType: EventType;
  getOverride: (previous: Override) => Override;
  /** The lockdown that was active on receipt, during which the sender may unlock. */
  lockdownId: string | undefined;
};

export type CancellationReason = 'deadlineExceeded' | 'lockdown' | 'superseded';

/** `rejected` had no effect. `reverted` opened the access point, which then returned to its required mode. */
export type ExecutionResult =
  | {status: 'confirmed'}
  | {status: 'rejected'; reason: CancellationReason | 'offline'}
  | {status: 'reverted'; reason: CancellationReason};

type Parts = {
  store: AccessPointStore;
  enforcer: ModeEnforcer;
  modeWriter: ModeWriter;
  relockMonitor: RelockMonitor;
  writeOverride: WriteOverride;
};

/** One session's requests can overtake each other on the network, so `sentTimeMs` orders those too. */
function isLaterCommand(command: EquipmentCommand, other: EquipmentCommand) {
  return (
    command.receivedTimeMs > other.receivedTimeMs ||
    (command.sessionId === other.sessionId &&
      command.sentTimeMs > other.sentTimeMs &&
      !command.deadline.hasPassed())
  );
}

/** Returns a function that executes a command on one door or floor. It rejects when the adapter does. */
export function createCommandExecutor(
  {adapters}: EquipmentContext,
  {store, enforcer, modeWriter, relockMonitor, writeOverride}: Parts,
) {
  const securingCommandsByRecord = new Map<
    AccessPointRecord,
    AccessPointCommand
  >();

  /** A lockdown or a securing command cancels every opening sent before it, whoever sent it. */
  function findConflict(
    record: AccessPointRecord,
    command: AccessPointCommand,
  ) {
    if (record.lockdown && record.lockdown.id !== command.lockdownId) {
      return 'lockdown';
    }
    const securingCommand = securingCommandsByRecord.get(record);
    return securingCommand && isLaterCommand(securingCommand, command)
      ? 'superseded'
      : undefined;
  }

  function findCancellationReason(
    record: AccessPointRecord,
    command: AccessPointCommand,
  ): CancellationReason | undefined {
    return (
      findConflict(record, command) ??
      (command.deadline.hasPassed() ? 'deadlineExceeded' : undefined)
    );
  }

  function createEvent(
    record: AccessPointRecord,
    {eventType, operatorName}: AccessPointCommand,
  ): NewEvent {
    const sourceId = record.definition.id;
    return {type: eventType, time: new Date(), sourceId, operatorName};
  }

  function commitCommand(
    record: AccessPointRecord,
    command: AccessPointCommand,
    options?: Pick<OverrideChange, 'isDeferrable' | 'isSuperseded'>,
  ) {
    return writeOverride({
      record,
      getOverride: command.getOverride,
      event: createEvent(record, command),
      commandId: command.id,
      ...options,
    });
  }

  /** An unconfirmed command is stored too, so that the enforcer repeats it instead of opening again. */
  async function executeSecuring(
    record: AccessPointRecord,
    command: AccessPointCommand,
  ): Promise<ExecutionResult> {
    try {
      await modeWriter.writeMode(record, {mode: 'controlled'});
    } catch (error) {
      if (error instanceof EquipmentError && error.failure === 'unconfirmed') {
        await writeOverride({
          record,
          getOverride: command.getOverride,
          isDeferrable: true,
        });
      }
      throw error;
    }
    await commitCommand(record, command, {isDeferrable: true});
    return {status: 'confirmed'};
  }

  /** A pulse is over when it is reported, so only its deadline keeps it from being confirmed. */
  async function executePulse(
    record: AccessPointRecord,
    command: AccessPointCommand,
    deadline: Deadline,
  ): Promise<ExecutionResult> {
    store.applyStatus(
      await adapters.accessControl.pulseRelay(record.definition.id, deadline),
    );
    const event = createEvent(record, command);
    relockMonitor.handleEvents([event]);
    const reason = findCancellationReason(record, command);
    if (reason) {
      enforcer.endPulse(record);
    }
    if (reason && command.deadline.hasPassed()) {
      relockMonitor.recordRevertedOpening(event);
      return {status: 'reverted', reason};
    }
    await commitCommand(record, command, {isDeferrable: true});
    return {status: 'confirmed'};
  }

  /** The override is stored only after a timely confirmation. Without it, the enforcer undoes the opening. */
  async function executeOpening(
    record: AccessPointRecord,
    command: AccessPointCommand,
    deadline: Deadline,
  ): Promise<ExecutionResult> {
    const wasOpen = record.status?.mode === 'open';
    const event = createEvent(record, command);
    try {
      await modeWriter.writeMode(
        record,
        getRequiredModeAfter(record, command),
        deadline,
      );
      const isCommitted =
        !deadline.hasPassed() &&
        (await commitCommand(record, command, {
          isSuperseded: () => findConflict(record, command) !== undefined,
        }));
      if (isCommitted) {
        return {status: 'confirmed'};
      }
    } catch (error) {
      const isOutcomeUnknown =
        !(error instanceof EquipmentError) || error.failure === 'unconfirmed';
      if (isOutcomeUnknown && !wasOpen) {
        relockMonitor.trackUnconfirmedOpening(event);
      }
      throw error;
    }
    relockMonitor.recordRevertedOpening(event);
    const reason = findConflict(record, command) ?? 'deadlineExceeded';
    return {status: 'reverted', reason};
  }

  function getRequiredModeAfter(
    record: AccessPointRecord,
    {getOverride}: AccessPointCommand,
  ) {
    return getRequiredMode({...record, override: getOverride(record.override)});
  }

  async function executeQueuedCommand(
    record: AccessPointRecord,
    command: AccessPointCommand,
  ): Promise<ExecutionResult> {
    if (!enforcer.isEnabled()) {
      return {status: 'rejected', reason: 'offline'};
    }
    store.updatePlanStatus(record);
    if (
      command.kind === 'securing' &&
      getRequiredModeAfter(record, command).mode === 'controlled'
    ) {
      return executeSecuring(record, command);
    }
    const reason = findCancellationReason(record, command);
    if (reason) {
      return {status: 'rejected', reason};
    }
    // A cancellation also stops the adapter's retransmissions.
    const deadline = {
      hasPassed: () => findCancellationReason(record, command) !== undefined,
    };
    const execute = command.kind === 'pulse' ? executePulse : executeOpening;
    return execute(record, command, deadline).catch((error: unknown) => {
      const conflict = findConflict(record, command);
      if (
        conflict &&
        error instanceof EquipmentError &&
        error.failure === 'deadlineExceeded'
      ) {
        return {status: 'rejected', reason: conflict};
      }
      throw error;
    });
  }

  return function executeCommand(
    accessPointId: string,
    command: AccessPointCommand,
  ): Promise<ExecutionResult> {
    const record = store.getRecord(accessPointId);
    const previous = securingCommandsByRecord.get(record);
    if (
      command.kind === 'securing' &&
      !(previous && isLaterCommand(previous, command))
    ) {
      securingCommandsByRecord.set(record, command);
    }
    return record.requestQueue
      .runTask(() => executeQueuedCommand(record, command))
      .finally(() => enforcer.enforceModes([record]));
  };
}
