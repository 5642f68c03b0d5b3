import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {CommandAction} from '../../domain/commands';
import type {Door} from '../../domain/doors';
import {formatNameList} from '../../i18n/nameList';
import {useActionAvailability} from '../../queries/commands';
import {colors} from '../../theme';
import {CommandSheet, ControlNotice} from '../commands';
import {AppText, Panel} from '../common';
import {DoorActionGrid} from './DoorActionGrid';

const MAX_NAMED_DOOR_COUNT = 12;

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
          chosenAction && {
            targetType: 'door',
            targetIds: doors.map(door => door.id),
            targetName: t('doors.doorCount', {count: doors.length}),
            action: chosenAction,
          }
        }
        onClose={() => setChosenAction(null)}
        onSent={onSent}
      >
        <Panel>
          <AppText color={colors.foregroundSecondary}>
            {formatNameList(
              t,
              doors.map(door => door.name),
              MAX_NAMED_DOOR_COUNT,
            )}
          </AppText>
        </Panel>
      </CommandSheet>
    </>
  );
}
