import {useState} from 'react';
import type {CommandAction} from '../../domain/commands';
import {isActionApplicable} from '../../domain/commandTargets';
import {
  createDoorDraft,
  getSuggestedDoorAction,
  type Door,
} from '../../domain/doors';
import {useActionAvailability, useTargetCommand} from '../../queries/commands';
import {useIsPermitted} from '../../session/sessionScope';
import {
  CommandFailures,
  CommandSheet,
  ControlNotice,
  FaultBanner,
} from '../commands';
import {DoorActionGrid} from './DoorActionGrid';

export function DoorControls({door}: {door: Door}) {
  const [chosenAction, setChosenAction] = useState<CommandAction | null>(null);
  const command = useTargetCommand('door', door.id);
  const {isUnlockBlocked, isActionAvailable} = useActionAvailability([door]);

  // Omitted when `CommandFailures` shows the same cause.
  const faultBanner = door.fault && door.fault !== command?.failure && (
    <FaultBanner fault={door.fault} />
  );

  if (!useIsPermitted('doors.control')) {
    return (
      <>
        {faultBanner}
        <ControlNotice reason="viewOnly" />
      </>
    );
  }
  return (
    <>
      {faultBanner}
      <CommandFailures targetType="door" targetIds={[door.id]} />
      {door.state === 'offline'
        ? door.fault !== 'notAdopted' && (
            <ControlNotice reason="controllerOffline" />
          )
        : isUnlockBlocked && <ControlNotice reason="lockdown" />}
      <DoorActionGrid
        primaryAction={getSuggestedDoorAction(door)}
        pendingAction={
          command?.status === 'pending' ? command.action : undefined
        }
        isActionAvailable={action =>
          isActionApplicable([door], action) && isActionAvailable(action)
        }
        onChoose={setChosenAction}
      />
      <CommandSheet
        draft={chosenAction && createDoorDraft(door, chosenAction)}
        onClose={() => setChosenAction(null)}
      />
    </>
  );
}
