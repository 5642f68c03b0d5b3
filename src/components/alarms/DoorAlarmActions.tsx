import {useState, type PropsWithChildren} from 'react';
import {useAlarmGroups} from '../../queries/alarmGroups';
import {useIsPermitted} from '../../session/sessionScope';
import {RowActions} from '../events/AlarmRowParts';
import {AcknowledgeGroupButton} from './AlarmGroupActions';
import {AlarmSheets, type AlarmSheetRequest} from './AlarmSheets';

/** A row with the button that acknowledges the door's worst alarm group, then `children`. Takes no room without either. */
export function DoorAlarmActions({
  doorId,
  children,
}: PropsWithChildren<{doorId: string}>) {
  const group = useAlarmGroups({sourceId: doorId}).groups?.[0];
  const canAcknowledge = useIsPermitted('events.acknowledge');
  const [request, setRequest] = useState<AlarmSheetRequest | null>(null);
  const button = group && canAcknowledge && (
    <AcknowledgeGroupButton
      group={group}
      onPress={() => setRequest({kind: 'acknowledge', group})}
    />
  );
  return (
    <>
      {(button || children) && (
        <RowActions>
          {button}
          {children}
        </RowActions>
      )}
      <AlarmSheets request={request} onClose={() => setRequest(null)} />
    </>
  );
}
