import {setTimeout as delay} from 'node:timers/promises';
import type {Deadline} from '../../concurrency/deadline.js';
import type {
  AccessPointMode,
  AccessPointStatus,
  SetModeOptions,
} from '../accessControl.js';
import {EquipmentError} from '../equipmentError.js';
import type {ControllerContext} from './controllerContext.js';
import {
  createOpenDoorRequest,
  createSetDoorControlRequest,
} from './controllerRequests.js';
import type {DoorMonitor} from './doorMonitor.js';
import {
  MAX_RELOCK_DELAY_MS,
  planRelockWindow,
  writeRelockWindow,
} from './relock.js';
import type {SendRequest} from './request.js';
import type {Wiring} from './settings.js';

const RELAY_READ_INTERVAL_MS = 100;
const RELAY_TIMEOUT_MS = 2000;

/** Runs `task` ahead of card and event traffic. Rejects as offline when the controller is. */
type RunCommandTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** A controller acknowledges a command that has no effect, so only the relay confirms one. */
export function createDoorCommands(
  {settings}: ControllerContext,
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

  /** A window that cannot be withdrawn only ends an unlock early, so that failure does not prevent the opening. */
  async function prepareOpening(
    wiring: Wiring,
    {deadline, relockAt}: SetModeOptions,
  ) {
    const {accessPointId, relayNumber} = wiring;
    if (deadline?.hasPassed()) {
      throw new EquipmentError(
        'deadlineExceeded',
        `The deadline passed before opening access point ${accessPointId}`,
      );
    }
    const window = relockAt
      ? planRelockWindow(new Date(), relockAt, settings.timeZone)
      : null;
    const isWritten = await writeRelockWindow(sendRequest, relayNumber, window);
    if (window && !isWritten) {
      throw new EquipmentError(
        'relockUnavailable',
        `The controller did not accept the first-card window (function 0xAA) of access point ${accessPointId}`,
      );
    }
    monitor.setRelockEnd(
      wiring,
      relockAt && new Date(relockAt.getTime() + MAX_RELOCK_DELAY_MS),
    );
  }

  return {
    setMode(
      wiring: Wiring,
      mode: AccessPointMode,
      options: SetModeOptions = {},
    ) {
      // Securing leaves the window in place: it can only secure, and each opening replaces it.
      // The mode follows the window, because firmware may apply the window's start mode at once.
      async function transmitCommand() {
        if (mode === 'open') {
          await prepareOpening(wiring, options);
        }
        await sendRequest(
          createSetDoorControlRequest(
            wiring.relayNumber,
            mode,
            wiring.unlockSeconds,
          ),
          options.deadline,
        );
      }
      return executeCommand(wiring, transmitCommand, {
        mode,
        isRelayActive: mode === 'open',
      });
    },

    pulseRelay(wiring: Wiring, deadline: Deadline) {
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
