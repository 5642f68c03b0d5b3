import {useNavigation} from '@react-navigation/native';
import type {EquipmentItem} from '../../api/equipmentStatus';
import {useSites} from '../../queries/sites';
import {useIsPermitted} from '../../session/sessionScope';
import {IconBadge, ListRow} from '../common';

const ICON_BY_TYPE = {
  door: 'door',
  floor: 'elevator',
  partition: 'shield',
  camera: 'video',
} as const;

type Props = {servedItem: EquipmentItem['servedItems'][number]};

export function ServedItemRow({servedItem: {id, type, name, siteId}}: Props) {
  const navigation = useNavigation();
  const sites = useSites().data ?? [];
  const canViewDoors = useIsPermitted('doors.view');

  function getPressHandler() {
    if (type === 'camera') {
      return () => navigation.navigate('EquipmentDetail', {itemId: id});
    }
    return type === 'door' && canViewDoors
      ? () => navigation.navigate('DoorDetail', {doorId: id})
      : undefined;
  }

  const onPress = getPressHandler();
  return (
    <ListRow
      title={name}
      subtitle={
        sites.length > 1
          ? sites.find(site => site.id === siteId)?.name
          : undefined
      }
      leading={<IconBadge icon={ICON_BY_TYPE[type]} />}
      hasChevron={onPress !== undefined}
      onPress={onPress}
    />
  );
}
