import {EquipmentError} from '../equipmentError.js';
import {getLocalTime} from './clock.js';
import type {ControllerContext} from './controllerContext.js';
import {
  createActivateKeypadsRequest,
  createRecordDoorEventsRequest,
  createSetListenerRequest,
  createSetTimeRequest,
} from './controllerRequests.js';
import type {SendRequest} from './request.js';

export async function setClock(sendRequest: SendRequest, timeZone: string) {
  await sendRequest(createSetTimeRequest(getLocalTime(timeZone)));
}

/** Writes the settings that a new or reset controller lacks. */
export async function configureController(
  {settings, controller}: ControllerContext,
  sendRequest: SendRequest,
): Promise<void> {
  await setClock(sendRequest, settings.timeZone);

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
