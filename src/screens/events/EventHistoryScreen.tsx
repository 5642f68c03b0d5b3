import {CommonActions} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {SecurityEvent} from '../../api/events';
import {SkeletonRows} from '../../components/common';
import {
  AcknowledgementSheet,
  FilteredEvents,
  HistoryReportButton,
} from '../../components/events';
import {DetailScreen, ScrollContent} from '../../components/layout';
import {createAnchoredSelection} from '../../components/events/investigation';
import type {DetailRoute} from '../../navigation/areaContext';
import type {DetailScreenProps} from '../../navigation/routes';
import {useLaterEvents} from '../../queries/laterEvents';
import {useSession, useSessionScope} from '../../session/sessionScope';

export function EventHistoryScreen({
  route,
  navigation,
}: DetailScreenProps<'EventHistory'>) {
  const {t} = useTranslation();
  const {
    title = t('events.investigation.siteTitle'),
    anchor,
    selection: initialSelection,
    ...scope
  } = route.params;
  const {timeZone} = useSession();
  const {getServerTime} = useSessionScope();
  const [now] = useState(getServerTime);
  const laterEvents = useLaterEvents(anchor, scope);
  const [editedSelection, setEditedSelection] = useState(initialSelection);
  const selection =
    editedSelection ??
    (anchor && laterEvents
      ? createAnchoredSelection(anchor, scope, laterEvents, {timeZone, now})
      : {});
  const [alarmToAcknowledge, setAlarmToAcknowledge] =
    useState<SecurityEvent | null>(null);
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
      {laterEvents ? (
        <FilteredEvents
          ignoresSelectedSite
          scope={scope.sourceId || scope.cardId ? scope : undefined}
          anchor={editedSelection ? undefined : anchor}
          highlightedEventId={anchor?.id}
          selection={selection}
          onChangeSelection={setEditedSelection}
          onOpenDetail={openDetail}
          onAcknowledge={setAlarmToAcknowledge}
        />
      ) : (
        <ScrollContent>
          <SkeletonRows />
        </ScrollContent>
      )}
      <AcknowledgementSheet
        event={alarmToAcknowledge}
        onClose={() => setAlarmToAcknowledge(null)}
      />
    </DetailScreen>
  );
}
