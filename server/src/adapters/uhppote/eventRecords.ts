import type {DenialReason} from '../../access/decideAccess.js';
import type {EquipmentEvent} from '../../events/equipmentEvent.js';
import type {EventType} from '../../events/eventTypes.js';
import {convertLocalTime} from './clock.js';
import type {EventRecord} from './controllerRequests.js';
import type {ControllerSettings} from './settings.js';

const GRANTED_REASON_CODE = 1;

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

// Contact changes (23, 24) are followed through the status, and a remote open (44) is the server's own command.
const DOOR_EVENT_TYPE_BY_CODE: Record<number, EventType> = {
  20: 'ExitRequested',
  // A passcode stored by other software opens the door without a card.
  25: 'AccessGranted',
  37: 'DoorHeldOpen',
  38: 'DoorForced',
};

const CONTROLLER_EVENT_TYPE_BY_CODE: Record<number, EventType> = {
  28: 'ControllerRestarted',
  29: 'ControllerRestarted',
  39: 'FireAlarm',
};

/** Classifies by reason, which is more reliable than a record's type. Returns null for a record of no interest. */
export function convertEventRecord(
  record: EventRecord,
  controller: ControllerSettings,
  timeZone: string,
): EquipmentEvent | null {
  if (record.index === 0 || record.isOverwritten) {
    return null;
  }
  const time = convertLocalTime(record.localTime, timeZone);
  const controllerEventType = CONTROLLER_EVENT_TYPE_BY_CODE[record.reasonCode];
  if (controllerEventType) {
    return {type: controllerEventType, time, sourceId: controller.id};
  }

  const wiring = controller.wirings.find(
    ({relayNumber}) => relayNumber === record.relayNumber,
  );
  const sourceId = wiring?.accessPointId ?? controller.id;
  const doorEventType = DOOR_EVENT_TYPE_BY_CODE[record.reasonCode];
  if (doorEventType) {
    // The record's card number is a placeholder.
    return {type: doorEventType, time, sourceId};
  }

  const swipe = {time, sourceId, cardNumber: String(record.cardNumber)};
  if (record.reasonCode === GRANTED_REASON_CODE) {
    return {type: 'AccessGranted', ...swipe};
  }
  const denialReason = DENIAL_REASON_BY_CODE[record.reasonCode];
  return denialReason ? {type: 'AccessDenied', ...swipe, denialReason} : null;
}
