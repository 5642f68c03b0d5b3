import {CommonActions} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {SiteEvent} from '../../api/events';
import {
  AcknowledgementSheet,
  FilteredEvents,
  HistoryReportButton,
} from '../../components/events';
import {DetailScreen} from '../../components/layout';
import type {EventSelection} from '../../domain/eventSelection';
import {createAnchoredSelection} from '../../components/events/investigation';
import type {DetailRoute} from '../../navigation/areaContext';
import type {DetailScreenProps} from '../../navigation/routes';
import {useSession, useSessionScope} from '../../session/sessionScope';

export function EventHistoryScreen({
  route,
  navigation,
}: DetailScreenProps<'EventHistory'>) {
  const {t} = useTranslation();
  const {
    title = t('events.investigation.siteTitle'),
    anchor,
    ...scope
  } = route.params;
  const {timeZone} = useSession();
  const {getServerTime} = useSessionScope();
  const [initialSelection] = useState<EventSelection>(() =>
    anchor
      ? createAnchoredSelection(anchor, scope, {timeZone, now: getServerTime()})
      : {},
  );
  const [selection, setSelection] = useState(initialSelection);
  const [alarmToAcknowledge, setAlarmToAcknowledge] =
    useState<SiteEvent | null>(null);
  const openDetail = useCallback(
    ({name, params}: DetailRoute) =>
      navigation.dispatch(CommonActions.navigate(name, params)),
    [navigation],
  );

  return (
    <DetailScreen
      title={title}
      actions={
        <HistoryReportButton
          name={title}
          anchor={anchor}
          scope={scope}
          selection={selection}
        />
      }
    >
      <FilteredEvents
        scope={scope.sourceId || scope.cardId ? scope : undefined}
        anchor={selection === initialSelection ? anchor : undefined}
        highlightedEventId={anchor?.id}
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
