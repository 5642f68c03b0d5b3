import type {TFunction} from 'i18next';
import {
  countResults,
  getFailure,
  type Command,
  type CommandFailure,
  type TargetCommand,
} from '../domain/commands';
import type {Toast} from '../stores/toastStore';

export function getFailureTone(failure: CommandFailure) {
  return failure === 'unconfirmed' || failure === 'superseded'
    ? 'warning'
    : 'critical';
}

/** Returns undefined for a confirmed command, whose target shows its new state instead. */
export function getCommandStatusText(
  t: TFunction,
  command: TargetCommand | undefined,
): string | undefined {
  if (command?.status === 'pending') {
    return t(`commands.actions.${command.action}.pending`);
  }
  return command?.failure && t(`commands.failures.${command.failure}.title`);
}

export function getConfirmedCountText(t: TFunction, command: Command): string {
  return t('commands.confirmedCount', {
    confirmedCount: countResults(command, 'confirmed'),
    totalCount: command.targetIds.length,
  });
}

/** Describes a command that has no pending target. */
export function summarizeCommand(t: TFunction, command: Command): Toast {
  const toast = summarizeResults(t, command);
  return command.isRecordDeferred && countResults(command, 'confirmed') > 0
    ? {
        message: t('commands.notRecorded', {summary: toast.message}),
        tone: 'warning',
      }
    : toast;
}

function summarizeResults(t: TFunction, command: Command): Toast {
  const [failure, ...otherOutcomes] = new Set(
    [...command.resultsByTargetId.values()].map(getFailure),
  );
  if (otherOutcomes.length > 0) {
    return {message: getConfirmedCountText(t, command), tone: 'warning'};
  }
  const result = failure
    ? t(`commands.failures.${failure}.title`)
    : t(`commands.actions.${command.action}.confirmed`);
  return {
    message: t('commands.summary', {result, target: command.targetName}),
    tone: failure ? getFailureTone(failure) : 'secure',
  };
}
