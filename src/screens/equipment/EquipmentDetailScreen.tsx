import {useTranslation} from 'react-i18next';
import {ItemPlaceholder} from '../../components/common';
import {EquipmentDetail, getItemName} from '../../components/equipment';
import {DetailScreen, ScrollContent} from '../../components/layout';
import type {DetailScreenProps} from '../../navigation/routes';
import {useEquipmentItem} from '../../queries/equipmentStatus';

export function EquipmentDetailScreen({
  route,
}: DetailScreenProps<'EquipmentDetail'>) {
  const {t} = useTranslation();
  const query = useEquipmentItem(route.params.itemId);
  const item = query.data;
  return (
    <DetailScreen title={item ? getItemName(t, item) : t('areas.Equipment')}>
      <ScrollContent onRefresh={query.refetch}>
        {item ? (
          <EquipmentDetail item={item} />
        ) : (
          <ItemPlaceholder query={query} />
        )}
      </ScrollContent>
    </DetailScreen>
  );
}
