import {useEffect, useMemo, useRef} from 'react';
import type {Permission} from '../api/types';
import type {TargetType} from '../domain/commands';
import {
  listOutdatedFailures,
  type CommandTarget,
} from '../domain/commandTargets';
import {useDoors, useElevatorCabs, usePartitions} from '../queries/equipment';
import {
  useIsPermitted,
  useSession,
  useSessionScope,
} from '../session/sessionScope';
import {selectTargetCommand} from '../stores/commandsStore';

/** Stops showing a command's failure once its cause has ended, whether a message or a reload reports that. */
export function useFailureExpiry(): void {
  const {data: cabs} = useElevatorCabs();
  const floors = useMemo(() => cabs?.flatMap(cab => cab.floors), [cabs]);
  useTargetFailureExpiry('door', useDoors().data);
  useTargetFailureExpiry('floor', floors);
  useTargetFailureExpiry('partition', usePartitions().data);
  useSessionFailureExpiry('door', 'doors.control');
  useSessionFailureExpiry('floor', 'elevators.control');
  useSessionFailureExpiry('partition', 'intrusion.control');
}

function useSessionFailureExpiry(
  targetType: TargetType,
  permission: Permission,
): void {
  const {commandsStore} = useSessionScope();
  const {isDatabaseWritable} = useSession();
  const isPermitted = useIsPermitted(permission);

  useEffect(() => {
    if (isPermitted) {
      commandsStore.getState().dismissFailure(targetType, 'notPermitted');
    }
  }, [commandsStore, targetType, isPermitted]);

  useEffect(() => {
    if (isDatabaseWritable) {
      commandsStore.getState().dismissFailure(targetType, 'notWritable');
    }
  }, [commandsStore, targetType, isDatabaseWritable]);
}

function useTargetFailureExpiry(
  targetType: TargetType,
  targets: CommandTarget[] | undefined,
): void {
  const {commandsStore} = useSessionScope();
  const previousTargetsRef = useRef(targets);

  useEffect(() => {
    const previousTargets = previousTargetsRef.current;
    previousTargetsRef.current = targets;
    const state = commandsStore.getState();
    if (!targets || state.commandIdsByTargetKey.size === 0) {
      return;
    }
    const previousTargetsById = new Map(
      previousTargets?.map(target => [target.id, target]),
    );
    const outdatedIds = targets
      .filter(target => {
        const previous = previousTargetsById.get(target.id);
        const failure = selectTargetCommand(
          state,
          targetType,
          target.id,
        )?.failure;
        return (
          previous &&
          failure &&
          listOutdatedFailures(previous, target).includes(failure)
        );
      })
      .map(target => target.id);
    if (outdatedIds.length > 0) {
      state.dismissTargets(targetType, outdatedIds);
    }
  }, [commandsStore, targetType, targets]);
}
