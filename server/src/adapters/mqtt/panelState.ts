import type {PartitionState} from '../intrusion.js';

/** The payloads of an exit or entry delay, each with the state that the delay starts from. */
const ORIGIN_STATES_BY_TRANSITION = new Map<string, PartitionState>([
  ['arming', 'disarmed'],
  ['pending', 'armed'],
  ['disarming', 'armed'],
]);

export type PartitionReport = {state: PartitionState; isInTransition: boolean};

const UNKNOWN_REPORT: PartitionReport = {
  state: 'trouble',
  isInTransition: false,
};

/**
 * Holds the partition states received on the current broker connection. The broker
 * retains a state after the panel disconnects, so a state is valid only while the
 * panel is online, and only if it was published after the panel's last "offline".
 */
export function createPanelState() {
  let isOnline = false;
  let hasBeenOffline = false;
  const reportsByPartitionId = new Map<string, PartitionReport>();

  return {
    isOnline: () => isOnline,

    reset(): void {
      isOnline = false;
      hasBeenOffline = false;
      reportsByPartitionId.clear();
    },

    applyAvailability(isNowOnline: boolean): void {
      isOnline = isNowOnline;
      if (!isOnline) {
        hasBeenOffline = true;
        reportsByPartitionId.clear();
      }
    },

    applyState(partitionId: string, payload: string, isRetained: boolean) {
      // A broker may deliver the returning panel's "online" before the old retained state.
      if (isRetained && hasBeenOffline) {
        return;
      }
      const previousState = reportsByPartitionId.get(partitionId)?.state;
      reportsByPartitionId.set(
        partitionId,
        parseReport(payload, previousState),
      );
    },

    getReport(partitionId: string): PartitionReport {
      const report = reportsByPartitionId.get(partitionId);
      return isOnline && report ? report : UNKNOWN_REPORT;
    },
  };
}

function parseReport(
  payload: string,
  previousState: PartitionState = 'trouble',
): PartitionReport {
  const originState = ORIGIN_STATES_BY_TRANSITION.get(payload);
  if (!originState) {
    return {state: parseState(payload), isInTransition: false};
  }
  // After a connection during the delay, 'trouble' would refuse the Disarm that ends it.
  const state = previousState === 'trouble' ? originState : previousState;
  return {state, isInTransition: true};
}

function parseState(payload: string): PartitionState {
  if (payload.startsWith('armed_')) {
    return 'armed';
  }
  if (payload === 'triggered') {
    return 'alarm';
  }
  return payload === 'disarmed' ? 'disarmed' : 'trouble';
}
