import {EquipmentError} from '../../src/adapters/equipmentError.js';
import type {Deadline} from '../../src/concurrency/deadline.js';

export type ConfirmationGate = ReturnType<typeof createConfirmationGate>;

/** Suspends transmitted requests while confirmations are disabled, as slow equipment would. */
export function createConfirmationGate() {
  const waiters: {resolve: () => void; reject: (error: Error) => void}[] = [];
  let isEnabled = true;

  return {
    setEnabled(isConfirmationEnabled: boolean) {
      isEnabled = isConfirmationEnabled;
      if (isEnabled) {
        waiters.splice(0).forEach(({resolve}) => resolve());
      }
    },
    async transmitRequest(targetId: string, deadline?: Deadline) {
      if (deadline?.hasPassed()) {
        throw new EquipmentError(
          'deadlineExceeded',
          `The deadline of the request to "${targetId}" has passed`,
        );
      }
      if (!isEnabled) {
        await new Promise<void>((resolve, reject) =>
          waiters.push({resolve, reject}),
        );
      }
    },
    countPendingRequests: () => waiters.length,
    /** Ends the suspended requests without effect. */
    dropPendingRequests() {
      for (const {reject} of waiters.splice(0)) {
        reject(new EquipmentError('unconfirmed', 'The request timed out'));
      }
    },
  };
}
