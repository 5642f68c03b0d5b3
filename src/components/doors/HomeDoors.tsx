import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {listAttentionDoors} from '../../domain/doors';
import {useFavoriteDoors} from '../../hooks/useFavoriteDoors';
import {useDoors} from '../../queries/equipment';
import {IconBadge, ListRow, RowGroup, Section, TextButton} from '../common';
import {DoorRow} from './DoorRow';
import {useOpenDoor} from './useOpenDoor';

const MAX_ATTENTION_DOOR_COUNT = 4;

export function FavoriteDoors() {
  const {t} = useTranslation();
  const openDoor = useOpenDoor();
  const {favoriteDoorIds} = useFavoriteDoors();
  const favoriteDoors = useDoors().data?.filter(door =>
    favoriteDoorIds.includes(door.id),
  );

  return (
    favoriteDoors && (
      <Section title={t('doors.favorites.title')}>
        <RowGroup>
          {favoriteDoors.map(door => (
            <DoorRow key={door.id} door={door} onPress={openDoor} />
          ))}
          {favoriteDoors.length === 0 && (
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

/** The most urgent doors. Renders nothing while no door needs attention. */
export function AttentionDoors() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openDoor = useOpenDoor();
  const doors = listAttentionDoors(useDoors().data ?? []);

  return (
    doors.length > 0 && (
      <Section
        title={t('doors.attention')}
        action={
          doors.length > MAX_ATTENTION_DOOR_COUNT && (
            <TextButton
              label={t('common.seeAll')}
              onPress={() => navigation.navigate('Doors')}
            />
          )
        }
      >
        <RowGroup>
          {doors.slice(0, MAX_ATTENTION_DOOR_COUNT).map(door => (
            <DoorRow key={door.id} door={door} onPress={openDoor} />
          ))}
        </RowGroup>
      </Section>
    )
  );
}
