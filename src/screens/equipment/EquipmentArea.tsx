import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/common';
import {EquipmentList} from '../../components/equipment';
import {AreaScreen} from '../../components/layout';
import {AreaStack} from '../../navigation/AreaStack';

export function EquipmentArea() {
  const {t} = useTranslation();
  const [search, setSearch] = useState('');
  return (
    <AreaStack
      emptyDetail={
        <EmptyState
          icon="controller"
          tone="neutral"
          {...t('equipment.noSelection', {returnObjects: true})}
        />
      }
    >
      <AreaScreen title={t('areas.Equipment')}>
        <EquipmentList search={search} onChangeSearch={setSearch} />
      </AreaScreen>
    </AreaStack>
  );
}
