import {useTranslation} from 'react-i18next';
import type {CommandDraft} from '../../domain/commands';
import {createDoorDraft, type Door} from '../../domain/doors';
import {useActionAvailability} from '../../queries/commands';
import {useIsPermitted} from '../../session/sessionScope';
import {IconBadge, IconButton, ListRow, RowGroup, Section} from '../common';
import {DoorRow, useOpenDoor} from '../doors';
import {useHomeDoors} from './useHomeDoors';

type Props = {onChoose: (draft: CommandDraft) => void};

export function FavoriteDoors({onChoose}: Props) {
  const {t} = useTranslation();
  const openDoor = useOpenDoor();
  const canControl = useIsPermitted('doors.control');
  const {doors, favorites, hasFavorites} = useHomeDoors();
  const isHintVisible = doors.length > 0 && !hasFavorites;

  return (
    (isHintVisible || favorites.length > 0) && (
      <Section title={t('doors.favorites.title')}>
        <RowGroup>
          {favorites.map(door => (
            <DoorRow
              key={door.id}
              door={door}
              onPress={openDoor}
              action={
                canControl && <UnlockButton door={door} onChoose={onChoose} />
              }
            />
          ))}
          {isHintVisible && (
            <ListRow
              leading={<IconBadge icon="star" tone="neutral" />}
              {...t('doors.favorites.empty', {returnObjects: true})}
            />
          )}
        </RowGroup>
      </Section>
    )
  );
}

function UnlockButton({door, onChoose}: Props & {door: Door}) {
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
