import {EquipmentError} from '../adapters/equipmentError.js';
import {resolveSchedules} from '../schedules/catalog.js';
import {decryptPin} from '../secrets/pinEncryption.js';
import type {LaneContext} from './lane.js';
import type {SyncFailureReason} from './schemas.js';
import type {SyncItem} from './syncItem.js';
import {saveFailure} from './taskRepository.js';

type SendOptions = {keepIfPinUnreadable: boolean};

type SendResult = {wasWritten: boolean; failure: SyncFailureReason | null};

/**
 * Makes the controller hold what the item's number should open now, or records why it
 * cannot. Returns whether a card was written, and rejects when the request must be repeated.
 */
export async function sendItem(
  context: LaneContext,
  item: SyncItem,
  options: SendOptions,
): Promise<boolean> {
  const {wasWritten, failure} = await applyItem(context, item, options);
  if (failure !== item.storedFailure) {
    await context.store.runQuery(database =>
      saveFailure(database, context.controllerId, item.numberValue, failure),
    );
    context.publishStatus([item.cardId ?? item.queuedCardId]);
  }
  return wasWritten;
}

async function applyItem(
  {adapters: {accessControl}, config, installation, controllerId}: LaneContext,
  item: SyncItem,
  {keepIfPinUnreadable}: SendOptions,
): Promise<SendResult> {
  const {numberValue, cardId, encryptedPin, validFrom, expiresOn} = item;
  const deleteCredential = () =>
    accessControl
      .deleteCredential(controllerId, numberValue)
      .catch(ignoreUnsupportedNumber);

  if (cardId === null || item.grants.length === 0) {
    await deleteCredential();
    return {wasWritten: false, failure: null};
  }

  const pin =
    encryptedPin && decryptPin(config.pinEncryptionKey, cardId, encryptedPin);
  if (encryptedPin && pin === null) {
    // Written without its PIN, the card would open more easily than intended.
    if (!keepIfPinUnreadable) {
      await deleteCredential();
    }
    return {wasWritten: false, failure: 'pinUnreadable'};
  }

  const grants = resolveSchedules(
    installation,
    item.grants.map(([accessPointId, scheduleId, isResponder]) => ({
      accessPointId,
      scheduleId,
      isResponder: isResponder === 'true',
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
    .then(
      wasWritten => ({wasWritten, failure: null}),
      (error: unknown) => ({
        wasWritten: false,
        failure: getPermanentFailure(error),
      }),
    );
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
