import {setTimeout as delay} from 'node:timers/promises';
import {EquipmentError} from '../equipmentError.js';
import {
  createDeleteCardRequest,
  createGetCardCountRequest,
} from './cardRequests.js';
import {readAllCards} from './cardScan.js';
import {createGetStatusRequest} from './controllerRequests.js';
import {secureUnwiredRelays} from './controllerSetup.js';
import type {SendRequest} from './request.js';

/** Outlasts the pulse of a last swipe at the default unlock time. */
const RELAY_TIMEOUT_MS = 7000;
const RELAY_READ_INTERVAL_MS = 250;

/** Secures every relay and deletes every card. Resolves with the number of cards, once both are read back. */
export async function clearController(
  sendRequest: SendRequest,
): Promise<number> {
  await secureUnwiredRelays(sendRequest, []);

  // A deletion may renumber the slots, so the scan ends first.
  const cardNumbers: number[] = [];
  for await (const {cardNumber} of readAllCards(sendRequest)) {
    cardNumbers.push(cardNumber);
  }
  for (const cardNumber of cardNumbers) {
    await sendRequest(createDeleteCardRequest(cardNumber));
  }
  const remainingCount = await sendRequest(createGetCardCountRequest());
  if (remainingCount > 0) {
    throw new EquipmentError(
      'unconfirmed',
      `${remainingCount} card(s) remain on the controller`,
    );
  }
  await waitUntilRelaysAreOff(sendRequest);
  return cardNumbers.length;
}

async function waitUntilRelaysAreOff(sendRequest: SendRequest) {
  const timeoutSignal = AbortSignal.timeout(RELAY_TIMEOUT_MS);
  for (;;) {
    const {activeRelayNumbers} = await sendRequest(createGetStatusRequest());
    if (activeRelayNumbers.length === 0) {
      return;
    }
    if (timeoutSignal.aborted) {
      throw new EquipmentError(
        'unconfirmed',
        `Relay ${activeRelayNumbers.join(', ')} is still active`,
      );
    }
    await delay(RELAY_READ_INTERVAL_MS);
  }
}
