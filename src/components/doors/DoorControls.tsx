import {useState} from 'react';
import type {CommandAction} from '../../domain/commands';
import type {Door} from '../../domain/doors';
import {useActionAvailability, useTargetCommand} from '../../queries/commands';
import {useIsPermitted} from '../../session/sessionScope';
import {CommandFailures, CommandSheet, ControlNotice} from '../commands';
import {DoorActionGrid} from './DoorActionGrid';

export function DoorControls({door}: {door: Door}) {
  const [chosenAction, setChosenAction] = useState<CommandAction | null>(null);
  const command = useTargetCommand('door', door.id);
  const {isUnlockBlocked, isActionAvailable} = useActionAvailability([door]);
  const isControllerOffline = door.state === 'offline';

  if (!useIsPermitted('doors.control')) {
    return <ControlNotice reason="viewOnly" />;
  }
  return (
    <>
      <CommandFailures targetType="door" targetIds={[door.id]} />
      {isControllerOffline ? (
        <ControlNotice reason="controllerOffline" />
      ) : (
        isUnlockBlocked && <ControlNotice reason="lockdown" />
      )}
      <DoorActionGrid
        pendingAction={
          command?.status === 'pending' ? command.action : undefined
        }
        isActionAvailable={action =>
          !isControllerOffline && isActionAvailable(action)
        }
        onChoose={setChosenAction}
      />
      <CommandSheet
        draft={
          chosenAction && {
            targetType: 'door',
            targetIds: [door.id],
            targetName: door.name,
            action: chosenAction,
          }
        }
        onClose={() => setChosenAction(null)}
      />
    </>
  );
}
