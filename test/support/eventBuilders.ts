import type {SecurityEvent} from '../../src/api/events';

/** A granted access at the current time. Its `changeSequence` defaults to its numeric id. */
export function buildEvent(
  overrides: Partial<SecurityEvent> = {},
): SecurityEvent {
  return {
    id: '1',
    changeSequence: Number(overrides.id ?? 1),
    time: new Date().toISOString(),
    type: 'AccessGranted',
    priority: 0,
    sourceType: 'door',
    sourceId: 'd12',
    message: 'Front lobby',
    siteId: 'office',
    cardId: null,
    cardNumber: null,
    cardholderName: null,
    cardPhotoId: null,
    operatorName: null,
    cameraId: null,
    acknowledged: false,
    ackAt: null,
    ackBy: null,
    ackComment: null,
    ...overrides,
  };
}

export function buildAlarm(
  overrides: Partial<SecurityEvent> = {},
): SecurityEvent {
  return buildEvent({type: 'DoorForced', priority: 3, ...overrides});
}
