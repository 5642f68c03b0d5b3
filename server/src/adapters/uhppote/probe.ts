import {createGetCardCountRequest} from './cardRequests.js';
import {createGetStatusRequest} from './controllerRequests.js';
import type {ControllerSettings} from './settings.js';
import {createTransport} from './transport.js';

/** Describes a controller without changing it. Rejects when it does not answer to its serial number. */
export async function probeController(
  controller: ControllerSettings,
  requestTimeoutMs: number,
): Promise<string> {
  const sendRequest = createTransport(controller, requestTimeoutMs);
  const status = await sendRequest(createGetStatusRequest());
  const cardCount = await sendRequest(createGetCardCountRequest());
  const openDoors = controller.wirings.filter(
    ({hasDoorContact, relayNumber}) =>
      hasDoorContact && status.openContactNumbers.includes(relayNumber),
  );
  return [
    `clock ${status.localTime}`,
    `${cardCount} card(s)`,
    ...openDoors.map(({accessPointId}) => `${accessPointId} reads open`),
  ].join(', ');
}
