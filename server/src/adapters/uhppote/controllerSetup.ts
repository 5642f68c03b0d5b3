import {EquipmentError} from '../equipmentError.js';
import {getLocalTime} from './clock.js';
import type {ControllerContext} from './controllerContext.js';
import {
  createActivateKeypadsRequest,
  createGetDoorControlRequest,
  createGetStatusRequest,
  createRecordDoorEventsRequest,
  createSetDoorControlRequest,
  createSetListenerRequest,
  createSetTimeRequest,
} from './controllerRequests.js';
import type {SendRequest} from './request.js';
import type {Wiring} from './settings.js';

export async function setClock(sendRequest: SendRequest, timeZone: string) {
  await sendRequest(createSetTimeRequest(getLocalTime(timeZone)));
}

/** Writes the settings that a new or reset controller lacks. */
export async function configureController(
  {settings, controller}: ControllerContext,
  sendRequest: SendRequest,
): Promise<void> {
  await setClock(sendRequest, settings.timeZone);
  await secureUnwiredRelays(sendRequest, controller.wirings);

  const keypadRelayNumbers = controller.wirings
    .filter(wiring => wiring.hasKeypad)
    .map(wiring => wiring.relayNumber);
  const requests = [
    createRecordDoorEventsRequest(),
    createActivateKeypadsRequest(keypadRelayNumbers),
  ];
  if (settings.listener) {
    const {address, port} = settings.listener;
    requests.push(createSetListenerRequest(address, port));
  }
  for (const request of requests) {
    if (!(await sendRequest(request))) {
      throw new EquipmentError(
        'unconfirmed',
        `Controller ${controller.id} refused function 0x${request.functionCode.toString(16)}`,
      );
    }
  }
}

/** A door that left the site file while unlocked would otherwise stay unlocked, unseen. */
export async function secureUnwiredRelays(
  sendRequest: SendRequest,
  wirings: Wiring[],
) {
  const {activeRelayNumbers} = await sendRequest(createGetStatusRequest());
  for (const relayNumber of activeRelayNumbers) {
    if (!wirings.some(wiring => wiring.relayNumber === relayNumber)) {
      const {unlockSeconds} = await sendRequest(
        createGetDoorControlRequest(relayNumber),
      );
      await sendRequest(
        createSetDoorControlRequest(relayNumber, 'controlled', unlockSeconds),
      );
    }
  }
}
