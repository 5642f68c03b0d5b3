import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {CommandAction} from '../../domain/commands';
import {isActionApplicable} from '../../domain/commandTargets';
import {
  createDoorDraft,
  getSuggestedDoorAction,
  type Door,
} from '../../domain/doors';
import {getRestrictionWarning} from '../../i18n/lockdownText';
import {useActionAvailability, useTargetCommand} from '../../queries/commands';
import {useIsPermitted} from '../../session/sessionScope';
import {
  CommandFailures,
  CommandSheet,
  ControlNotice,
  FaultBanner,
} from '../commands';
import {Banner} from '../common';
import {DoorActionGrid} from './DoorActionGrid';

export function DoorControls({door}: {door: Door}) {
  const {t} = useTranslation();
  const [chosenAction, setChosenAction] = useState<CommandAction | null>(null);
  const command = useTargetCommand('door', door.id);
  const {isUnlockBlocked, isActionAvailable} = useActionAvailability([door]);

  // Omitted when `CommandFailures` shows the same cause.
  const faultBanner = door.fault && door.fault !== command?.failure && (
    <FaultBanner fault={door.fault} />
  );
  const restrictionWarning = getRestrictionWarning(t, door);
  const restrictionBanner = restrictionWarning && (
    <Banner tone="warning" title={restrictionWarning} />
  );

  if (!useIsPermitted('doors.control')) {
    return (
      <>
        {faultBanner}
        {restrictionBanner}
        <ControlNotice reason="viewOnly" />
      </>
    );
  }
  return (
    <>
      {faultBanner}
      {restrictionBanner}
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
