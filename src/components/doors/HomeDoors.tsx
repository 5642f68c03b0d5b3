import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {filterDoors, listAttentionDoors} from '../../domain/doors';
import {useFavoriteDoors} from '../../hooks/useFavoriteDoors';
import {useDoors} from '../../queries/equipment';
import {IconBadge, ListRow, RowGroup, Section, TextButton} from '../common';
import {DoorRow} from './DoorRow';
import {useOpenDoor} from './useOpenDoor';

const MAX_FLAGGED_DOOR_COUNT = 4;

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

/** The first doors that match `filter`. Renders nothing while none does. */
export function FlaggedDoors({filter}: {filter: 'attention' | 'overridden'}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openDoor = useOpenDoor();
  const {data: allDoors = []} = useDoors();
  const doors =
    filter === 'attention'
      ? listAttentionDoors(allDoors)
      : filterDoors(allDoors, filter);

  return (
    doors.length > 0 && (
      <Section
        title={t(
          filter === 'attention' ? 'doors.attention' : 'doors.overriddenDoors',
        )}
        action={
          doors.length > MAX_FLAGGED_DOOR_COUNT && (
            <TextButton
              label={t('common.seeAll')}
              onPress={() =>
                navigation.navigate('Doors', {
                  screen: 'AreaRoot',
                  pop: true,
                  filter,
                })
              }
            />
          )
        }
      >
        <RowGroup>
          {doors.slice(0, MAX_FLAGGED_DOOR_COUNT).map(door => (
            <DoorRow key={door.id} door={door} onPress={openDoor} />
          ))}
        </RowGroup>
      </Section>
    )
  );
}
