import {EquipmentError} from '../adapters/equipmentError.js';
import {resolveSchedules} from '../schedules/catalog.js';
import {decryptPin} from '../secrets/pinEncryption.js';
import type {CardSyncContext} from './context.js';
import type {SyncFailureReason} from './schemas.js';
import type {SyncItem} from './taskRepository.js';

/**
 * Makes the controller hold what the item's number should open now. Resolves with the
 * reason when it cannot hold the card, and rejects when the request must be repeated.
 */
export async function sendItem(
  {adapters: {accessControl}, config, installation}: CardSyncContext,
  controllerId: string,
  item: SyncItem,
): Promise<SyncFailureReason | null> {
  const {numberValue, cardId, encryptedPin, validFrom, expiresOn} = item;
  const deleteCredential = () =>
    accessControl
      .deleteCredential(controllerId, numberValue)
      .catch(ignoreUnsupportedNumber);

  if (cardId === null || item.grants.length === 0) {
    await deleteCredential();
    return null;
  }

  const pin =
    encryptedPin && decryptPin(config.pinEncryptionKey, cardId, encryptedPin);
  if (encryptedPin && pin === null) {
    // Written without its PIN, the card would open more easily than intended.
    await deleteCredential();
    return 'pinUnreadable';
  }

  const grants = resolveSchedules(
    installation,
    item.grants.map(([accessPointId, scheduleId]) => ({
      accessPointId,
      scheduleId,
    })),
  );
  return accessControl
    .writeCredential(controllerId, {
      cardNumber: numberValue,
      pin,
      validFrom,
      expiresOn,
      grants,
    })
    .then(() => null, getPermanentFailure);
}

/** A controller never held a number that it cannot represent. */
function ignoreUnsupportedNumber(error: unknown): void {
  if (getPermanentFailure(error) !== 'cardNumberUnsupported') {
    throw error;
  }
}

function getPermanentFailure(error: unknown): SyncFailureReason {
  if (!(error instanceof EquipmentError)) {
    throw error;
  }
  switch (error.failure) {
    case 'offline':
    case 'deadlineExceeded':
    case 'unconfirmed':
    case 'relockUnavailable':
      throw error;
    default:
      return error.failure;
  }
}
