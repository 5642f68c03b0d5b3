import {CommonActions} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import type {SiteEvent} from '../../api/events';
import {AcknowledgementSheet, FilteredEvents} from '../../components/events';
import {DetailScreen} from '../../components/layout';
import type {EventSelection} from '../../domain/eventSelection';
import type {DetailRoute} from '../../navigation/areaContext';
import type {DetailScreenProps} from '../../navigation/routes';

export function EventHistoryScreen({
  route,
  navigation,
}: DetailScreenProps<'EventHistory'>) {
  const {title, ...scope} = route.params;
  const [selection, setSelection] = useState<EventSelection>({});
  const [alarmToAcknowledge, setAlarmToAcknowledge] =
    useState<SiteEvent | null>(null);
  const openDetail = useCallback(
    ({name, params}: DetailRoute) =>
      navigation.dispatch(CommonActions.navigate(name, params)),
    [navigation],
  );

  return (
    <DetailScreen title={title}>
      <FilteredEvents
        scope={scope}
        selection={selection}
        onChangeSelection={setSelection}
        onOpenDetail={openDetail}
        onAcknowledge={setAlarmToAcknowledge}
      />
      <AcknowledgementSheet
        event={alarmToAcknowledge}
        onClose={() => setAlarmToAcknowledge(null)}
      />
    </DetailScreen>
  );
}
