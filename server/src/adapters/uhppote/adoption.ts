import type {StoredCredential} from '../driver.js';
import {
  createGetCardCountRequest,
  NO_ACCESS,
  type CardRecord,
} from './cardRequests.js';
import {readAllCards} from './cardScan.js';
import type {ControllerContext} from './controllerContext.js';
import type {SendRequest} from './request.js';
import {RELAY_NUMBERS, type ControllerSettings} from './settings.js';
import {createTransport} from './transport.js';

/** Returns whether the server may write to the controller. One without cards has nothing to lose, so it is adopted. */
export async function adoptIfBlank(
  {controller, managedControllers}: ControllerContext,
  sendRequest: SendRequest,
): Promise<boolean> {
  if (await managedControllers.isManaged(controller)) {
    return true;
  }
  if ((await sendRequest(createGetCardCountRequest())) > 0) {
    return false;
  }
  await managedControllers.markManaged(controller);
  return true;
}

export async function readStoredCredentials(
  controller: ControllerSettings,
  requestTimeoutMs: number,
): Promise<StoredCredential[]> {
  const sendRequest = createTransport(controller, requestTimeoutMs);
  const credentials: StoredCredential[] = [];
  for await (const card of readAllCards(sendRequest)) {
    credentials.push(convertCardRecord(card));
  }
  return credentials;
}

function convertCardRecord(card: CardRecord): StoredCredential {
  return {
    cardNumber: String(card.cardNumber),
    validFrom: card.validFrom,
    expiresOn: card.expiresOn,
    hasPin: card.pin !== 0,
    relayNumbers: RELAY_NUMBERS.filter(
      relayNumber => card.permissions[relayNumber - 1] !== NO_ACCESS,
    ),
  };
}
