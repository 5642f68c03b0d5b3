import {useTranslation} from 'react-i18next';
import {ItemPlaceholder} from '../../components/common';
import {FloorList} from '../../components/elevators';
import {DetailScreen, ScrollContent} from '../../components/layout';
import type {DetailScreenProps} from '../../navigation/routes';
import {useElevatorCab} from '../../queries/equipment';

export function CabDetailScreen({route}: DetailScreenProps<'CabDetail'>) {
  const {t} = useTranslation();
  const query = useElevatorCab(route.params.cabId);
  const cab = query.data;

  return (
    <DetailScreen title={cab?.name ?? t('elevators.cab')}>
      {cab ? (
        <FloorList cab={cab} onRefresh={query.refetch} />
      ) : (
        <ScrollContent>
          <ItemPlaceholder query={query} />
        </ScrollContent>
      )}
    </DetailScreen>
  );
}
