import type {DenialReason} from '../../access/decideAccess.js';
import type {EquipmentEvent} from '../../events/equipmentEvent.js';
import type {EventType} from '../../events/eventTypes.js';
import {convertLocalTime} from './clock.js';
import type {EventRecord} from './controllerRequests.js';
import type {ControllerSettings} from './settings.js';

/** The reason that function 0x40 logs, whichever host sent it. */
export const REMOTE_OPEN_REASON_CODE = 44;

const DENIAL_REASON_BY_CODE: Record<number, DenialReason> = {
  5: 'other',
  6: 'noAccessLevel',
  7: 'wrongPin',
  8: 'other',
  9: 'other',
  10: 'other',
  11: 'other',
  12: 'other',
  13: 'outsideSchedule',
  15: 'outsideSchedule',
  18: 'unknownCard',
};

const GRANTED_REASON_CODES = [1, 2, 3];

const DOOR_EVENT_TYPE_BY_CODE: Record<number, EventType> = {
  20: 'ExitRequested',
  23: 'DoorOpened',
  24: 'DoorClosed',
  25: 'DoorOpenedByPasscode',
  31: 'ExitRefused',
  32: 'ExitRefused',
  33: 'ExitRefused',
  34: 'Duress',
  37: 'DoorHeldOpen',
  38: 'DoorForced',
  [REMOTE_OPEN_REASON_CODE]: 'UnexpectedRemoteOpen',
  45: 'UnexpectedRemoteOpen',
};

const CONTROLLER_EVENT_TYPE_BY_CODE: Record<number, EventType> = {
  28: 'ControllerRestarted',
  29: 'ControllerRestarted',
  39: 'FireAlarm',
  40: 'ForcedLockInput',
  41: 'ZoneAlarm',
  42: 'ZoneAlarm',
  43: 'EmergencyAlarm',
};

export function convertEventRecord(
  record: EventRecord,
  controller: ControllerSettings,
  timeZone: string,
): EquipmentEvent {
  const event = classifyRecord(record, controller);
  const time = convertLocalTime(record.localTime, timeZone);
  return time
    ? {...event, time}
    : {
        ...event,
        time: new Date(),
        details: {...event.details, controllerTime: record.localTime},
      };
}

/** Classifies by `reasonCode`, which is more reliable than a record's type. */
function classifyRecord(
  {reasonCode, relayNumber, ...record}: EventRecord,
  controller: ControllerSettings,
): Omit<EquipmentEvent, 'time'> {
  const controllerEventType = CONTROLLER_EVENT_TYPE_BY_CODE[reasonCode];
  if (controllerEventType) {
    return {type: controllerEventType, sourceId: controller.id};
  }

  const wiring = controller.wirings.find(
    item => item.relayNumber === relayNumber,
  );
  const sourceId = wiring?.accessPointId ?? controller.id;
  const cardNumber = String(record.cardNumber);
  if (GRANTED_REASON_CODES.includes(reasonCode)) {
    return {type: 'AccessGranted', sourceId, cardNumber};
  }
  const denialReason = DENIAL_REASON_BY_CODE[reasonCode];
  if (denialReason) {
    return {type: 'AccessDenied', sourceId, cardNumber, denialReason};
  }

  // Other records hold a placeholder or a passcode in the card number's field.
  const subject = {
    sourceId,
    cardNumber: record.isSwipe ? cardNumber : undefined,
  };
  const type = DOOR_EVENT_TYPE_BY_CODE[reasonCode];
  if (!type) {
    return {
      type: 'UnknownControllerEvent',
      ...subject,
      details: {recordCode: reasonCode},
    };
  }
  return type === 'Duress' ? {type, ...subject} : {type, sourceId};
}
