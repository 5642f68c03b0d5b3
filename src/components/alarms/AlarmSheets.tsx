import {useRoute} from '@react-navigation/native';
import type {AlarmGroup} from '../../api/alarms';
import type {MuteTarget} from '../../domain/alarmMutes';
import {AcknowledgementSheet} from '../events/AcknowledgementSheet';
import {GroupAcknowledgementSheet} from './GroupAcknowledgementSheet';
import {MuteSheet} from './MuteSheet';

/** `group` is a snapshot: its alarms are those that the operator saw. */
export type AlarmSheetRequest =
  {kind: 'acknowledge'; group: AlarmGroup} | {kind: 'mute'; target: MuteTarget};

type Props = {request: AlarmSheetRequest | null; onClose: () => void};

/** The sheets that a group's row opens. They outlive the row, which an acknowledgement removes. */
export function AlarmSheets({request, onClose}: Props) {
  const draftKey = `alarms:${useRoute().key}`;
  const group = request?.kind === 'acknowledge' ? request.group : null;
  return (
    <>
      <AcknowledgementSheet
        draftKey={draftKey}
        event={group?.count === 1 ? group.latestAlarm : null}
        onClose={onClose}
      />
      <GroupAcknowledgementSheet
        draftKey={`group:${draftKey}`}
        group={group && group.count > 1 ? group : null}
        onClose={onClose}
      />
      <MuteSheet
        draftKey={`mute:${draftKey}`}
        target={request?.kind === 'mute' ? request.target : null}
        onClose={onClose}
      />
    </>
  );
}
