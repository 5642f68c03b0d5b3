import {useState} from 'react';
import type {CommandAction} from '../../domain/commands';
import {
  createDoorDraft,
  getSuggestedDoorAction,
  isDoorActionApplicable,
  type Door,
} from '../../domain/doors';
import {useActionAvailability, useTargetCommand} from '../../queries/commands';
import {useIsPermitted} from '../../session/sessionScope';
import {CommandFailures, CommandSheet, ControlNotice} from '../commands';
import {DoorActionGrid} from './DoorActionGrid';

export function DoorControls({door}: {door: Door}) {
  const [chosenAction, setChosenAction] = useState<CommandAction | null>(null);
  const command = useTargetCommand('door', door.id);
  const {isUnlockBlocked, isActionAvailable} = useActionAvailability([door]);

  if (!useIsPermitted('doors.control')) {
    return <ControlNotice reason="viewOnly" />;
  }
  return (
    <>
      <CommandFailures targetType="door" targetIds={[door.id]} />
      {door.state === 'offline' ? (
        <ControlNotice reason="controllerOffline" />
      ) : (
        isUnlockBlocked && <ControlNotice reason="lockdown" />
      )}
      <DoorActionGrid
        primaryAction={getSuggestedDoorAction(door)}
        pendingAction={
          command?.status === 'pending' ? command.action : undefined
        }
        isActionAvailable={action =>
          isDoorActionApplicable(door, action) && isActionAvailable(action)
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
