import type {AccessPointMode, AccessPointStatus} from '../accessControl.js';
import type {Wiring} from './settings.js';

export type DoorReading = {
  /** Of the monotonic clock, in milliseconds. */
  time: number;
  mode: AccessPointMode;
  isRelayActive: boolean;
  isContactOpen: boolean;
};

export type TrackedDoor = DoorReading & {
  alarm: AccessPointStatus['alarm'];
  /** The `time` of the first reading with the contact open and no unlock in effect. */
  openSince: number | null;
};

/** Derives the alarms from the contact and the relay, because no request makes a controller report them. */
export function deriveDoorState(
  wiring: Wiring,
  previous: TrackedDoor | undefined,
  reading: DoorReading,
): TrackedDoor {
  if (
    !wiring.hasDoorContact ||
    !reading.isContactOpen ||
    (reading.mode === 'open' && reading.isRelayActive)
  ) {
    return {...reading, alarm: null, openSince: null};
  }
  const openSince = previous?.openSince ?? reading.time;
  if (previous?.alarm) {
    return {...reading, alarm: previous.alarm, openSince};
  }
  if (previous && isForcedOpen(wiring, previous, reading)) {
    return {...reading, alarm: 'forced', openSince};
  }
  const isHeldOpen = reading.time - openSince >= wiring.heldOpenSeconds * 1000;
  return {...reading, alarm: isHeldOpen ? 'heldOpen' : null, openSince};
}

function isForcedOpen(
  wiring: Wiring,
  previous: DoorReading,
  reading: DoorReading,
): boolean {
  const couldHaveMissedPulse =
    reading.time - previous.time >= wiring.unlockSeconds * 1000;
  return (
    !previous.isContactOpen &&
    !previous.isRelayActive &&
    !reading.isRelayActive &&
    !couldHaveMissedPulse
  );
}
