import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import {submitCommand} from '../api/commands';
import {
  COMMAND_TIMEOUT_MS,
  getRequestErrorResult,
  isUnlockingAction,
  type CommandAction,
  type CommandDraft,
  type CommandResult,
  type TargetType,
} from '../domain/commands';
import {useIsOnline} from '../session/connectionHooks';
import {useIsPermitted, useSessionScope} from '../session/sessionScope';
import {selectTargetCommand} from '../stores/commandsStore';
import {createUuid} from '../utils/uuid';

/** After this duration, the target's row shows its live state again instead of the failure. */
const RESULT_DISPLAY_DURATION_MS = 5 * 60_000;

/** Returns a function that makes exactly one request, and returns the command's id. Its results go to the commands store. */
export function useSendCommand(): (draft: CommandDraft) => string {
  const {api, commandsStore, getServerTime} = useSessionScope();
  const {addCommand, recordResults, markRecordDeferred, dismissCommand} =
    commandsStore.getState();

  return draft => {
    const id = createUuid();
    const {targetType, targetIds, action, durationMinutes} = draft;

    function recordResultOfAllTargets(result: CommandResult) {
      recordResults(
        targetIds.map(targetId => ({commandId: id, targetId, result})),
      );
    }

    // A result can arrive on the socket before the response, so the command is stored first.
    addCommand({
      ...draft,
      id,
      resultsByTargetId: new Map(
        targetIds.map(targetId => [targetId, {status: 'pending'}]),
      ),
    });
    setTimeout(
      () => recordResultOfAllTargets({status: 'unconfirmed'}),
      COMMAND_TIMEOUT_MS,
    );
    setTimeout(() => dismissCommand(id), RESULT_DISPLAY_DURATION_MS);

    const sentAt = new Date(getServerTime()).toISOString();
    submitCommand(
      api,
      {id, targetType, targetIds, action, durationMinutes, sentAt},
      COMMAND_TIMEOUT_MS,
    ).then(
      // A server of release 1.0 sends no `isRecorded`.
      ({isRecorded}) => {
        if (isRecorded === false) {
          markRecordDeferred(id);
        }
      },
      error => recordResultOfAllTargets(getRequestErrorResult(error)),
    );
    return id;
  };
}

export function useCommand(commandId: string) {
  return useStore(useSessionScope().commandsStore, state =>
    state.commandsById.get(commandId),
  );
}

export function useTargetCommand(targetType: TargetType, targetId: string) {
  return useStore(
    useSessionScope().commandsStore,
    useShallow(state => selectTargetCommand(state, targetType, targetId)),
  );
}

/** Lists each distinct failure among the last commands on `targetIds`. */
export function useTargetFailures(targetType: TargetType, targetIds: string[]) {
  const {commandsStore} = useSessionScope();
  const failures = useStore(
    commandsStore,
    useShallow(state =>
      targetIds.map(id => selectTargetCommand(state, targetType, id)?.failure),
    ),
  );
  return [...new Set(failures)]
    .filter(failure => failure !== undefined)
    .map(failure => ({
      failure,
      dismissFailure: () =>
        commandsStore.getState().dismissTargets(
          targetType,
          targetIds.filter((_, index) => failures[index] === failure),
        ),
    }));
}

/** Mirrors the server's rule: only an operator who may end a lockdown may unlock during it. */
export function useActionAvailability(targets: {isLockedDown: boolean}[]) {
  const isOnline = useIsOnline();
  const canEndLockdown = useIsPermitted('lockdown.end');
  const isUnlockBlocked =
    !canEndLockdown && targets.some(target => target.isLockedDown);
  return {
    isUnlockBlocked,
    isActionAvailable: (action: CommandAction) =>
      isOnline &&
      targets.length > 0 &&
      !(isUnlockBlocked && isUnlockingAction(action)),
  };
}
