import {useState} from 'react';
import {useAlarmGroups} from '../../queries/alarmGroups';
import {useIsPermitted} from '../../session/sessionScope';
import {AcknowledgeGroupButton} from './AlarmGroupActions';
import {AlarmSheets, type AlarmSheetRequest} from './AlarmSheets';

/** Acknowledges the door's worst alarm group. Takes no room without one, or without the permission. */
export function DoorAcknowledgeButton({doorId}: {doorId: string}) {
  const group = useAlarmGroups({sourceId: doorId}).groups?.[0];
  const canAcknowledge = useIsPermitted('events.acknowledge');
  const [request, setRequest] = useState<AlarmSheetRequest | null>(null);
  return (
    <>
      {group && canAcknowledge && (
        <AcknowledgeGroupButton
          group={group}
          onPress={() => setRequest({kind: 'acknowledge', group})}
        />
      )}
      <AlarmSheets request={request} onClose={() => setRequest(null)} />
    </>
  );
}
