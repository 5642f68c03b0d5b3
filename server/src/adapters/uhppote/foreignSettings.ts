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
import {RELAY_NUMBERS} from './settings.js';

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

/** Returns a function that resets what other software may have left on the controller. */
export function createForeignSettingsCleaner(
  {settings, controller, logger}: ControllerContext,
  sendRequest: SendRequest,
) {
  const missingFunctionCodes = new Set<number>();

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

  return async function clearForeignSettings(): Promise<void> {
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

    const {activeRelayNumbers} = await sendRequest(createGetStatusRequest());
    // A model with fewer relays refuses some of these.
    const optionalRequests = [
      ...RELAY_NUMBERS.filter(relayNumber =>
        controller.wirings.every(wiring => wiring.relayNumber !== relayNumber),
      ).map(createClearPasscodesRequest),
      createDisableInterlockRequest(),
      createDisableAntiPassbackRequest(),
      ...(settings.listener ? [] : [createSetListenerRequest('0.0.0.0', 0)]),
      // The window of an active relay may be the server's relock.
      ...RELAY_NUMBERS.filter(
        relayNumber => !activeRelayNumbers.includes(relayNumber),
      ).map(relayNumber => createSetRelockWindowRequest(relayNumber, null)),
      createRefreshTasksRequest(),
    ];
    for (const request of optionalRequests) {
      await clearSetting(request);
    }
  };
}
