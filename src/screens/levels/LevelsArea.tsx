import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/common';
import {AreaStack} from '../../navigation/AreaStack';
import {useAccessLevels} from '../../queries/accessLevels';
import {LevelListScreen} from './LevelListScreen';

export function LevelsArea() {
  const {t} = useTranslation();
  const [search, setSearch] = useState('');
  const hasLevels = Boolean(useAccessLevels().data?.length);
  return (
    <AreaStack
      emptyDetail={
        hasLevels && (
          <EmptyState
            icon="key"
            tone="neutral"
            {...t('levels.noSelection', {returnObjects: true})}
          />
        )
      }
    >
      <LevelListScreen search={search} onChangeSearch={setSearch} />
    </AreaStack>
  );
}
