import {setTimeout as delay} from 'node:timers/promises';
import type {AccessPointMode, AccessPointStatus} from '../accessControl.js';
import {EquipmentError} from '../equipmentError.js';
import {
  createOpenDoorRequest,
  createSetDoorControlRequest,
} from './controllerRequests.js';
import type {DoorMonitor} from './doorMonitor.js';
import type {SendRequest} from './request.js';
import type {Wiring} from './settings.js';

const RELAY_READ_INTERVAL_MS = 100;
const RELAY_TIMEOUT_MS = 2000;

/** Runs `task` ahead of card and event traffic. Rejects as offline when the controller is. */
type RunCommandTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** A controller acknowledges a command that has no effect, so only the relay confirms one. */
export function createDoorCommands(
  monitor: DoorMonitor,
  sendRequest: SendRequest,
  runCommandTask: RunCommandTask,
) {
  async function readStatus(wiring: Wiring) {
    await monitor.readDoors([wiring]);
    monitor.reportChangedStatuses();
    return monitor.getReportedStatus(wiring);
  }

  async function executeCommand(
    wiring: Wiring,
    transmitCommand: () => Promise<unknown>,
    expected: {mode?: AccessPointMode; isRelayActive: boolean},
  ): Promise<AccessPointStatus> {
    let status = await runCommandTask(async () => {
      await transmitCommand();
      return readStatus(wiring);
    });

    // A swipe just before a lock command keeps the relay active for the unlock time.
    const timeoutMs =
      RELAY_TIMEOUT_MS +
      (expected.isRelayActive ? 0 : wiring.unlockSeconds * 1000);
    const timeoutSignal = AbortSignal.timeout(timeoutMs);
    while (status && status.mode === (expected.mode ?? status.mode)) {
      if (status.isRelayActive === expected.isRelayActive) {
        return status;
      }
      if (timeoutSignal.aborted) {
        break;
      }
      await delay(RELAY_READ_INTERVAL_MS);
      // The command was transmitted, so a failed read leaves it unconfirmed rather than offline.
      status = await runCommandTask(() => readStatus(wiring)).catch(
        () => undefined,
      );
    }
    throw new EquipmentError(
      'unconfirmed',
      `Access point ${wiring.accessPointId} did not reach ${JSON.stringify(expected)}`,
    );
  }

  return {
    setMode(wiring: Wiring, mode: AccessPointMode, deadline?: Date) {
      const request = createSetDoorControlRequest(
        wiring.relayNumber,
        mode,
        wiring.unlockSeconds,
      );
      return executeCommand(wiring, () => sendRequest(request, deadline), {
        mode,
        isRelayActive: mode === 'open',
      });
    },

    pulseRelay(wiring: Wiring, deadline: Date) {
      async function transmitCommand() {
        const request = createOpenDoorRequest(wiring.relayNumber);
        if (!(await sendRequest(request, deadline))) {
          throw new EquipmentError(
            'unconfirmed',
            `The controller refused to open access point ${wiring.accessPointId}`,
          );
        }
      }
      return executeCommand(wiring, transmitCommand, {isRelayActive: true});
    },
  };
}
