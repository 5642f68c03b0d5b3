import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../api/types';
import {useOpenArea} from '../../navigation/useOpenArea';
import {IconBadge, ListRow} from '../common';
import {describeEquipmentCounts} from './summaries';

type Props = {counts: Schemas['DashboardCounts']['equipment']};

export function EquipmentManageRow({counts}: Props) {
  const {t} = useTranslation();
  const openArea = useOpenArea();
  const hasFault = counts && counts.offlineCount + counts.faultCount > 0;
  return (
    <ListRow
      leading={
        <IconBadge icon="controller" tone={hasFault ? 'warning' : 'primary'} />
      }
      title={t('areas.Equipment')}
      subtitle={counts && describeEquipmentCounts(t, counts)}
      hasChevron
      onPress={() => openArea('Equipment')}
    />
  );
}
