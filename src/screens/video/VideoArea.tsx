import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/common';
import {AreaScreen} from '../../components/layout';
import {CameraList} from '../../components/video';
import {AreaStack} from '../../navigation/AreaStack';

export function VideoArea() {
  const {t} = useTranslation();
  const [search, setSearch] = useState('');
  return (
    <AreaStack
      emptyDetail={
        <EmptyState
          icon="video"
          tone="neutral"
          {...t('video.noSelection', {returnObjects: true})}
        />
      }
    >
      <AreaScreen title={t('video.title')}>
        <CameraList search={search} onChangeSearch={setSearch} />
      </AreaScreen>
    </AreaStack>
  );
}
