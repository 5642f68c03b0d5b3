import {useTranslation} from 'react-i18next';
import type {CommandDraft} from '../../domain/commands';
import {createDoorDraft, type Door} from '../../domain/doors';
import {useActionAvailability} from '../../queries/commands';
import {IconButton} from '../common';

type Props = {door: Door; onChoose: (draft: CommandDraft) => void};

/** A favorite door's shortcut to a momentary unlock. */
export function UnlockButton({door, onChoose}: Props) {
  const {t} = useTranslation();
  const {isActionAvailable} = useActionAvailability([door]);
  return (
    <IconButton
      icon="momentary"
      variant="selected"
      label={t('doors.favorites.unlock', {name: door.name})}
      isDisabled={
        door.state !== 'locked' || !isActionAvailable('unlockMomentary')
      }
      onPress={() => onChoose(createDoorDraft(door, 'unlockMomentary'))}
    />
  );
}
