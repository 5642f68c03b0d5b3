import {EquipmentError} from '../equipmentError.js';
import type {ControllerContext} from './controllerContext.js';
import {
  createGetStatusRequest,
  createSetListenerRequest,
} from './controllerRequests.js';
import {MAGIC_WORD} from './packet.js';
import {
  createRefreshTasksRequest,
  createSetRelockWindowRequest,
} from './relock.js';
import {createWriteRequest, type Request, type SendRequest} from './request.js';
import {RELAY_NUMBERS, type Wiring} from './settings.js';

/** What `clearForeignSettings` resets, as `site adopt` lists it. */
export const FOREIGN_SETTING_NAMES = [
  'keypad passcodes',
  'tasks',
  'first-card rules',
  'host control',
  'interlock',
  'anti-passback',
  'event listener',
];

const createClearTasksRequest = () =>
  createWriteRequest(0xa6, packet => packet.writeUInt32LE(MAGIC_WORD, 8));

const createClearPasscodesRequest = (relayNumber: number) =>
  createWriteRequest(0x8c, packet => packet.writeUInt8(relayNumber, 8));

const createDisableHostControlRequest = () =>
  createWriteRequest(0xa0, packet => packet.writeUInt32LE(MAGIC_WORD, 8));

const createDisableInterlockRequest = () => createWriteRequest(0xa2, () => {});

const createDisableAntiPassbackRequest = () =>
  createWriteRequest(0x84, () => {});

/** Resets what other software may have left on the controller. */
export function createForeignSettingsCleaner(
  {settings, controller, logger}: ControllerContext,
  sendRequest: SendRequest,
) {
  const missingFunctionCodes = new Set<number>();
  /** The relays that may still have a first-card window of other software. */
  let unclearedRelayNumbers: number[] = [];

  /** Returns null when the controller answers a status request but not `request`. */
  function sendOrProbe(request: Request<boolean>) {
    return sendRequest(request).catch(async () => {
      await sendRequest(createGetStatusRequest());
      return null;
    });
  }

  /** Returns false for a refusal. Firmware ignores a function that it lacks, and then has no such setting. */
  async function clearSetting(request: Request<boolean>): Promise<boolean> {
    const {functionCode} = request;
    if (missingFunctionCodes.has(functionCode)) {
      return true;
    }
    const isAccepted =
      (await sendOrProbe(request)) ?? (await sendOrProbe(request));
    if (isAccepted === null) {
      missingFunctionCodes.add(functionCode);
      logger.warn(
        {functionCode: `0x${functionCode.toString(16)}`},
        'The controller does not implement a function',
      );
    }
    return isAccepted ?? true;
  }

  async function clearForeignSettings(): Promise<void> {
    const requiredRequests = [
      createClearTasksRequest(),
      createDisableHostControlRequest(),
      ...controller.wirings.map(({relayNumber}) =>
        createClearPasscodesRequest(relayNumber),
      ),
    ];
    for (const request of requiredRequests) {
      if (!(await clearSetting(request))) {
        throw new EquipmentError(
          'unconfirmed',
          `Controller ${controller.id} refused function 0x${request.functionCode.toString(16)}`,
        );
      }
    }

    // A model with fewer relays refuses some of these.
    const optionalRequests = [
      ...RELAY_NUMBERS.filter(relayNumber =>
        controller.wirings.every(wiring => wiring.relayNumber !== relayNumber),
      ).map(createClearPasscodesRequest),
      createDisableInterlockRequest(),
      createDisableAntiPassbackRequest(),
      ...(settings.listener ? [] : [createSetListenerRequest('0.0.0.0', 0)]),
      createRefreshTasksRequest(),
    ];
    for (const request of optionalRequests) {
      await clearSetting(request);
    }
    unclearedRelayNumbers = [...RELAY_NUMBERS];
  }

  /** The window of a door in the open mode may be the server's relock, so it stays until a call finds that door secured. */
  async function clearForeignWindows(isOpen: (wiring: Wiring) => boolean) {
    const isRelayOpen = (relayNumber: number) =>
      controller.wirings.some(
        wiring => wiring.relayNumber === relayNumber && isOpen(wiring),
      );
    const relayNumbers = unclearedRelayNumbers.filter(
      relayNumber => !isRelayOpen(relayNumber),
    );
    if (relayNumbers.length === 0) {
      return;
    }
    for (const relayNumber of relayNumbers) {
      await clearSetting(createSetRelockWindowRequest(relayNumber, null));
    }
    await clearSetting(createRefreshTasksRequest());
    unclearedRelayNumbers = unclearedRelayNumbers.filter(isRelayOpen);
  }

  return {clearForeignSettings, clearForeignWindows};
}
