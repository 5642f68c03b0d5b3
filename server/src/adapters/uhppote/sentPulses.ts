import type {EquipmentEvent} from '../../events/equipmentEvent.js';
import {EquipmentError} from '../equipmentError.js';
import {MAX_DRIFT_MS} from './clock.js';

/** A record's time is truncated to the second. */
const TIME_TOLERANCE_MS = MAX_DRIFT_MS + 1000;
/** Far longer than a pulse request can take. */
const PULSE_RETENTION_MS = 5 * 60_000;

type PulseOutcome = 'confirmed' | 'unconfirmed' | 'notTransmitted';

type SentPulse = {
  accessPointId: string;
  startTime: number;
  result: Promise<{outcome: PulseOutcome; endTime: number}>;
  /** Set by the first match, so that a record that is read again finds the same pulse. */
  recordIndex?: number;
};

function getFailureOutcome(error: unknown): PulseOutcome {
  const isNotTransmitted =
    error instanceof EquipmentError &&
    (error.failure === 'offline' || error.failure === 'deadlineExceeded');
  return isNotTransmitted ? 'notTransmitted' : 'unconfirmed';
}

/** Matches remote-open records with this server's pulses, one to one. A record does not name the host that caused it. */
export function createSentPulses() {
  let pulses: SentPulse[] = [];

  async function claimPulse(
    {sourceId, time}: EquipmentEvent,
    recordIndex: number,
  ) {
    for (const pulse of pulses.filter(
      item => item.accessPointId === sourceId,
    )) {
      const {outcome, endTime} = await pulse.result;
      if (
        outcome !== 'notTransmitted' &&
        (pulse.recordIndex ?? recordIndex) === recordIndex &&
        time.getTime() >= pulse.startTime - TIME_TOLERANCE_MS &&
        time.getTime() <= endTime + TIME_TOLERANCE_MS
      ) {
        pulse.recordIndex = recordIndex;
        return outcome;
      }
    }
    return undefined;
  }

  return {
    /** Returns `request`. */
    trackPulse<Result>(accessPointId: string, request: Promise<Result>) {
      const result = request
        .then((): PulseOutcome => 'confirmed', getFailureOutcome)
        .then(outcome => ({outcome, endTime: Date.now()}));
      pulses.push({accessPointId, startTime: Date.now(), result});
      return request;
    },

    /** Returns null for a confirmed pulse, whose command stores the event with its operator. */
    async attributeRemoteOpen(
      event: EquipmentEvent,
      recordIndex: number,
    ): Promise<EquipmentEvent | null> {
      const outcome = await claimPulse(event, recordIndex);
      if (outcome === 'confirmed') {
        return null;
      }
      return outcome ? {...event, type: 'DoorUnlockedMomentary'} : event;
    },

    /** Call only when the log has been read to its end. */
    deleteExpiredPulses() {
      pulses = pulses.filter(
        ({startTime}) => Date.now() - startTime < PULSE_RETENTION_MS,
      );
    },
  };
}
