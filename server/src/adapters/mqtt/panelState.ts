import type {PartitionState} from '../intrusion.js';

/** The panel is between two states, during an exit or entry delay. */
const TRANSITION_PAYLOADS = ['arming', 'pending', 'disarming'];

export type PartitionReport = {state: PartitionState; isInTransition: boolean};

const UNKNOWN_REPORT: PartitionReport = {
  state: 'trouble',
  isInTransition: false,
};

/**
 * What the current broker connection has shown of the panel. The broker retains
 * a state after the panel has gone, so a state counts only while the panel is
 * online, and not if it dates from before the panel went offline.
 */
export function createPanelState() {
  let isOnline = false;
  let hasBeenOffline = false;
  const reportsByPartitionId = new Map<string, PartitionReport>();

  return {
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
      const previousReport =
        reportsByPartitionId.get(partitionId) ?? UNKNOWN_REPORT;
      reportsByPartitionId.set(
        partitionId,
        TRANSITION_PAYLOADS.includes(payload)
          ? {state: previousReport.state, isInTransition: true}
          : {state: parseState(payload), isInTransition: false},
      );
    },

    getReport(partitionId: string): PartitionReport {
      const report = reportsByPartitionId.get(partitionId);
      return isOnline && report ? report : UNKNOWN_REPORT;
    },
  };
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
