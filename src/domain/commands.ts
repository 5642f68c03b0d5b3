import {ApiError, type ApiErrorCode} from '../api/apiError';
import type {Schemas, SocketMessage} from '../api/types';

export const COMMAND_TIMEOUT_MS = 10_000;
export const MIN_UNLOCK_MINUTES = 1;
export const MAX_UNLOCK_MINUTES = 120;

export type CommandAction = Schemas['CommandRequest']['action'];
export type TargetType = Schemas['CommandTargetType'];

type RejectionReason =
  | Schemas['CommandRejectionReason']
  | 'notPermitted'
  | 'notFound'
  | 'notWritable'
  | 'refused';

const FAILURE_BY_REVERSAL_REASON = {
  deadlineExceeded: 'revertedAfterDeadline',
  lockdown: 'revertedByLockdown',
  superseded: 'revertedByCommand',
} as const;

type ReversalReason = Schemas['CommandReversalReason'];

export type CommandFailure =
  | RejectionReason
  | (typeof FAILURE_BY_REVERSAL_REASON)[ReversalReason]
  | 'unconfirmed';

export type CommandResult =
  | {status: 'pending' | 'confirmed' | 'unconfirmed'}
  | {status: 'rejected'; reason: RejectionReason}
  | {status: 'reverted'; reason: ReversalReason};

/** A command that the operator has chosen and not yet sent. */
export type CommandDraft = Omit<Schemas['CommandRequest'], 'id' | 'sentAt'> & {
  /** Names all targets in a sentence, such as "Server room" or "3 doors". */
  targetName: string;
  /** The confirmation lists them when `targetName` is only a count. */
  targetNames?: string[];
};

export type Command = CommandDraft & {
  id: string;
  resultsByTargetId: ReadonlyMap<string, CommandResult>;
  /** The server accepted the command while its database could not write. */
  isRecordDeferred?: boolean;
};

export type ResultUpdate = {
  commandId: string;
  targetId: string;
  result: CommandResult;
};

/** The state of the last command on one target. */
export type TargetCommand = {
  action: CommandAction;
  status: CommandResult['status'];
  failure: CommandFailure | undefined;
};

const UNLOCKING_ACTIONS: CommandAction[] = [
  'unlock',
  'unlockTimed',
  'unlockMomentary',
  'setFree',
];

const REASON_BY_ERROR_CODE: Partial<Record<ApiErrorCode, RejectionReason>> = {
  NOT_PERMITTED: 'notPermitted',
  NOT_FOUND: 'notFound',
  LOCKDOWN_ACTIVE: 'lockdown',
  COMMAND_EXPIRED: 'deadlineExceeded',
  DATABASE_NOT_WRITABLE: 'notWritable',
};

export function createGroupDraft({
  targets,
  ...fields
}: Pick<CommandDraft, 'targetType' | 'action' | 'targetName'> & {
  targets: {id: string; name: string}[];
}): CommandDraft {
  return {
    ...fields,
    targetIds: targets.map(target => target.id),
    targetNames: targets.map(target => target.name),
  };
}

export function isUnlockingAction(action: CommandAction): boolean {
  return UNLOCKING_ACTIONS.includes(action);
}

/** Returns undefined unless `text` is an integer within the limits of a timed unlock. */
export function parseUnlockMinutes(text: string): number | undefined {
  const minuteCount = Number(text);
  return /^\d+$/.test(text) &&
    minuteCount >= MIN_UNLOCK_MINUTES &&
    minuteCount <= MAX_UNLOCK_MINUTES
    ? minuteCount
    : undefined;
}

/** Only a 4xx problem or DATABASE_NOT_WRITABLE proves that the command did not execute. */
export function getRequestErrorResult(error: unknown): CommandResult {
  return error instanceof ApiError &&
    error.problem &&
    (error.problem.status < 500 || error.code === 'DATABASE_NOT_WRITABLE')
    ? {
        status: 'rejected',
        reason: REASON_BY_ERROR_CODE[error.code] ?? 'refused',
      }
    : {status: 'unconfirmed'};
}

/** A state message without a commandId, such as one for a swipe, confirms nothing. */
export function listResultUpdates(messages: SocketMessage[]): ResultUpdate[] {
  return messages.flatMap((message): ResultUpdate[] => {
    switch (message.kind) {
      case 'commandRejection': {
        const {commandId, targetId, reason} = message;
        return [{commandId, targetId, result: {status: 'rejected', reason}}];
      }
      case 'commandReversal': {
        const {commandId, targetId, reason} = message;
        return [{commandId, targetId, result: {status: 'reverted', reason}}];
      }
      case 'door':
      case 'floor':
      case 'partition': {
        const {commandId, id: targetId} = message;
        return commandId === undefined
          ? []
          : [{commandId, targetId, result: {status: 'confirmed'}}];
      }
      default:
        return [];
    }
  });
}

/** Returns `command` itself when no update changes it. */
export function applyResultUpdates(
  command: Command,
  updates: ResultUpdate[],
): Command {
  const changes = updates
    .filter(
      ({commandId, targetId, result}) =>
        commandId === command.id &&
        canReplaceResult(command.resultsByTargetId.get(targetId), result),
    )
    .map(({targetId, result}) => [targetId, result] as const);
  return changes.length === 0
    ? command
    : {
        ...command,
        resultsByTargetId: new Map([...command.resultsByTargetId, ...changes]),
      };
}

/** A result from the server is final, and replaces `unconfirmed` also when it arrives late. */
function canReplaceResult(
  current: CommandResult | undefined,
  next: CommandResult,
): boolean {
  return (
    current?.status === 'pending' ||
    (current?.status === 'unconfirmed' && next.status !== 'unconfirmed')
  );
}

export function getFailure(result: CommandResult): CommandFailure | undefined {
  if (result.status === 'rejected') {
    return result.reason;
  }
  if (result.status === 'reverted') {
    return FAILURE_BY_REVERSAL_REASON[result.reason];
  }
  return result.status === 'unconfirmed' ? 'unconfirmed' : undefined;
}

export function getTargetCommand(
  command: Command | undefined,
  targetId: string,
): TargetCommand | undefined {
  const result = command?.resultsByTargetId.get(targetId);
  return (
    command &&
    result && {
      action: command.action,
      status: result.status,
      failure: getFailure(result),
    }
  );
}

export function countResults(
  command: Command,
  status: CommandResult['status'],
): number {
  return [...command.resultsByTargetId.values()].filter(
    result => result.status === status,
  ).length;
}
