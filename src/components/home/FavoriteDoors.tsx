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
  const {favorites} = useHomeDoors();

  return (
    favorites.length > 0 && (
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
        </RowGroup>
      </Section>
    )
  );
}

/** Says how to add a favorite. It is separate from FavoriteDoors, so that it takes no room above the tasks. */
export function FavoritesHint() {
  const {t} = useTranslation();
  const {doors, hasFavorites} = useHomeDoors();
  return (
    doors.length > 0 &&
    !hasFavorites && (
      <Section title={t('doors.favorites.title')}>
        <RowGroup>
          <ListRow
            leading={<IconBadge icon="star" tone="neutral" />}
            {...t('doors.favorites.empty', {returnObjects: true})}
          />
        </RowGroup>
      </Section>
    )
  );
}
