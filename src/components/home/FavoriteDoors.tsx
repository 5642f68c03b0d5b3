import {useTranslation} from 'react-i18next';
import type {CommandDraft} from '../../domain/commands';
import {useIsPermitted} from '../../session/sessionScope';
import {IconBadge, ListRow, RowGroup, Section} from '../common';
import {DoorRow, useOpenDoor} from '../doors';
import {UnlockButton} from './UnlockButton';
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
