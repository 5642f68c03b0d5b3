import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/common';
import {AreaStack} from '../../navigation/AreaStack';
import {LevelListScreen} from './LevelListScreen';

export function LevelsArea() {
  const {t} = useTranslation();
  const [search, setSearch] = useState('');
  return (
    <AreaStack
      emptyDetail={
        <EmptyState
          icon="key"
          tone="neutral"
          {...t('levels.noSelection', {returnObjects: true})}
        />
      }
    >
      <LevelListScreen search={search} onChangeSearch={setSearch} />
    </AreaStack>
  );
}
