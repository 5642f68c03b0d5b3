import type {EventType} from '../../api/events';
import type {ReceivedEvent} from '../../domain/event';

/** A duress code opens the door without an AccessGranted event. */
export const GATE_EVENT_TYPES: EventType[] = [
  'AccessGranted',
  'AccessDenied',
  'Duress',
];

/** About as long as a person takes to pass a gate. */
const CURRENT_SWIPE_DURATION_MS = 15_000;

/** By id, which follows the door's log. After a controller's clock is set back, the times do not. */
export function findLatestSwipe(
  swipes: ReceivedEvent[],
): ReceivedEvent | undefined {
  return swipes.reduce<ReceivedEvent | undefined>(
    (latest, swipe) =>
      latest && Number(latest.id) > Number(swipe.id) ? latest : swipe,
    undefined,
  );
}

/**
 * True when `swipe` both happened and arrived a moment ago. Its time alone could come from a
 * wrong clock, and its arrival alone from the backlog of a controller that was offline.
 */
export function isSwipeCurrent(
  {time, receivedAt, details}: ReceivedEvent,
  serverTime: number,
): boolean {
  return (
    receivedAt !== undefined &&
    details?.controllerTime === undefined &&
    Math.abs(Date.now() - receivedAt) < CURRENT_SWIPE_DURATION_MS &&
    Math.abs(serverTime - Date.parse(time)) < CURRENT_SWIPE_DURATION_MS
  );
}
