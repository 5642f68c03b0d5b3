import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/common';
import {DoorResultList} from '../../components/doors';
import {DetailScreen} from '../../components/layout';
import type {DetailScreenProps} from '../../navigation/routes';
import {useCommand} from '../../queries/commands';
import {useDoors} from '../../queries/equipment';

export function DoorResultsScreen({
  route,
  navigation,
}: DetailScreenProps<'DoorResults'>) {
  const {t} = useTranslation();
  const command = useCommand(route.params.commandId);
  const {data: doors = []} = useDoors();

  return (
    <DetailScreen title={t('doors.results.title')}>
      {command ? (
        <DoorResultList
          command={command}
          doors={doors}
          onPressDoor={doorId => navigation.navigate('DoorDetail', {doorId})}
        />
      ) : (
        // The route is restored after an expired session, but that session's commands store is not.
        <EmptyState
          icon="history"
          tone="neutral"
          {...t('doors.results.expired', {returnObjects: true})}
        />
      )}
    </DetailScreen>
  );
}
