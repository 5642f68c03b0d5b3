import {useRoute, type RouteProp} from '@react-navigation/native';
import {useEffect, useState, type ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import type {SecurityEvent} from '../../api/events';
import {
  AlarmGroupList,
  AlarmSheets,
  type AlarmSheetRequest,
} from '../../components/alarms';
import {EmptyState} from '../../components/common';
import {
  AcknowledgementSheet,
  FilteredEvents,
  LivePill,
} from '../../components/events';
import {AreaScreen} from '../../components/layout';
import {
  getAlarmGroupFilter,
  includeAcknowledgedAlarms,
  type EventSelection,
} from '../../domain/eventSelection';
import {useArea} from '../../navigation/areaContext';
import {AreaStack} from '../../navigation/AreaStack';
import type {AreaParamList} from '../../navigation/routes';

export function EventsArea() {
  const {t} = useTranslation();
  const requestedSelection =
    useRoute<RouteProp<AreaParamList, 'Events'>>().params?.selection;
  const [selection, setSelection] = useState<EventSelection>(
    requestedSelection ?? {},
  );
  useEffect(() => {
    if (requestedSelection) {
      setSelection(requestedSelection);
    }
  }, [requestedSelection]);
  const [alarmToAcknowledge, setAlarmToAcknowledge] =
    useState<SecurityEvent | null>(null);
  const [sheetRequest, setSheetRequest] = useState<AlarmSheetRequest | null>(
    null,
  );

  return (
    <>
      <AreaStack
        emptyDetail={
          <EmptyState
            icon="activity"
            tone="neutral"
            {...t('events.noSelection', {returnObjects: true})}
          />
        }
      >
        <EventsScreen
          selection={selection}
          onChangeSelection={setSelection}
          onAcknowledge={setAlarmToAcknowledge}
          onOpenSheet={setSheetRequest}
        />
      </AreaStack>
      <AcknowledgementSheet
        event={alarmToAcknowledge}
        onClose={() => setAlarmToAcknowledge(null)}
      />
      <AlarmSheets
        request={sheetRequest}
        onClose={() => setSheetRequest(null)}
      />
    </>
  );
}

type ScreenProps = Omit<
  ComponentProps<typeof FilteredEvents>,
  'onOpenDetail'
> & {
  onOpenSheet: (request: AlarmSheetRequest) => void;
};

function EventsScreen({onOpenSheet, ...listProps}: ScreenProps) {
  const {selection, onChangeSelection} = listProps;
  const {t} = useTranslation();
  const {selectedRoute, openDetail} = useArea();
  const isEventSelected =
    selectedRoute?.name === 'EventDetail' ||
    selectedRoute?.name === 'VideoPlayer';
  const highlightedEventId = isEventSelected
    ? selectedRoute.params.eventId
    : undefined;
  const groupFilter = getAlarmGroupFilter(selection);

  return (
    <AreaScreen title={t('events.title')} actions={<LivePill />}>
      <FilteredEvents
        {...listProps}
        highlightedEventId={highlightedEventId}
        onOpenDetail={openDetail}
        alarmGroups={
          groupFilter && (
            <AlarmGroupList
              filter={groupFilter}
              highlightedEventId={highlightedEventId}
              onOpenDetail={openDetail}
              onOpenSheet={onOpenSheet}
              onIncludeAcknowledged={() =>
                onChangeSelection(includeAcknowledgedAlarms(selection))
              }
            />
          )
        }
      />
    </AreaScreen>
  );
}
