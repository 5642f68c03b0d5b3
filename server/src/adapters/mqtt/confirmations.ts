import {EquipmentError} from '../equipmentError.js';
import type {PartitionState, PartitionStatus} from '../intrusion.js';
import type {PartitionReport} from './panelState.js';

/** Longer than the exit delay of common panels, which is at most 255 s. */
const CONFIRMATION_TIMEOUT_MS = 300_000;

type PendingRequest = PartitionStatus & {
  confirm(): void;
  fail(reason: string): void;
};

/** Tracks the transmitted requests that the panel has not answered yet. */
export function createConfirmations() {
  const pendingRequests = new Set<PendingRequest>();

  function listRequests(partitionId: string): PendingRequest[] {
    return [...pendingRequests].filter(
      request => request.partitionId === partitionId,
    );
  }

  return {
    hasPendingRequest: (partitionId: string) =>
      listRequests(partitionId).length > 0,

    waitForState(
      partitionId: string,
      state: PartitionState,
    ): Promise<PartitionStatus> {
      listRequests(partitionId)
        .filter(request => request.state !== state)
        .forEach(request => request.fail(`${state} was requested later`));

      return new Promise((resolve, reject) => {
        const timer = setTimeout(
          () => request.fail(`${CONFIRMATION_TIMEOUT_MS} ms passed`),
          CONFIRMATION_TIMEOUT_MS,
        );
        function removeRequest() {
          clearTimeout(timer);
          pendingRequests.delete(request);
        }
        const request: PendingRequest = {
          partitionId,
          state,
          confirm() {
            removeRequest();
            resolve({partitionId, state});
          },
          fail(reason) {
            removeRequest();
            reject(
              new EquipmentError(
                'unconfirmed',
                `Partition "${partitionId}" did not report ${state}: ${reason}`,
              ),
            );
          },
        };
        pendingRequests.add(request);
      });
    },

    settleRequests(partitionId: string, report: PartitionReport): void {
      for (const request of listRequests(partitionId)) {
        if (report.state === 'trouble') {
          request.fail('its state became unknown');
        } else if (report.state === request.state && !report.isInTransition) {
          request.confirm();
        }
      }
    },
  };
}
