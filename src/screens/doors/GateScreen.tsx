import {useTranslation} from 'react-i18next';
import {ItemPlaceholder, UnavailableState} from '../../components/common';
import {GateView} from '../../components/gate';
import {DetailScreen, ScrollContent} from '../../components/layout';
import type {DetailScreenProps} from '../../navigation/routes';
import {useDoor} from '../../queries/equipment';
import {useIsPermitted} from '../../session/sessionScope';

export function GateScreen({route}: DetailScreenProps<'Gate'>) {
  const {t} = useTranslation();
  const query = useDoor(route.params.doorId);
  const isPermitted = useIsPermitted('events.view');
  const door = query.data;

  return (
    <DetailScreen title={door?.name ?? t('swipes.gate.title')}>
      {door && isPermitted ? (
        <GateView key={door.id} door={door} />
      ) : (
        <ScrollContent>
          {isPermitted ? (
            <ItemPlaceholder query={query} />
          ) : (
            <UnavailableState reason="notPermitted" />
          )}
        </ScrollContent>
      )}
    </DetailScreen>
  );
}
