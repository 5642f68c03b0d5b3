import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {createGroupDraft, type CommandAction} from '../../domain/commands';
import type {Door} from '../../domain/doors';
import {useActionAvailability} from '../../queries/commands';
import {CommandSheet, ControlNotice} from '../commands';
import {DoorActionGrid} from './DoorActionGrid';

type Props = {doors: Door[]; onSent: (commandId: string) => void};

/** The actions for the selected doors. The confirmation names them, because a filter may hide some. */
export function SelectionControls({doors, onSent}: Props) {
  const {t} = useTranslation();
  const [chosenAction, setChosenAction] = useState<CommandAction | null>(null);
  const {isUnlockBlocked, isActionAvailable} = useActionAvailability(doors);

  return (
    <>
      {isUnlockBlocked && <ControlNotice reason="lockdown" />}
      <DoorActionGrid
        isCompact
        isActionAvailable={isActionAvailable}
        onChoose={setChosenAction}
      />
      <CommandSheet
        draft={
          chosenAction &&
          createGroupDraft({
            targetType: 'door',
            targets: doors,
            targetName: t('doors.doorCount', {count: doors.length}),
            action: chosenAction,
          })
        }
        onClose={() => setChosenAction(null)}
        onSent={onSent}
      />
    </>
  );
}
