import {isDeepStrictEqual} from 'node:util';
import {NO_RESTRICTION} from '../../access/cardRestriction.js';
import {createSerialQueue} from '../../concurrency/serialQueue.js';
import type {Credential, CredentialScan} from '../accessControl.js';
import {EquipmentError} from '../equipmentError.js';
import {clampValidity, parseCardNumber, parsePin} from './cardFields.js';
import {
  createDeleteCardRequest,
  createGetCardRequest,
  createPutCardRequest,
  MIN_DATE,
  type CardRecord,
} from './cardRequests.js';
import {startCardScan} from './cardScan.js';
import type {ControllerContext} from './controllerContext.js';
import {createProfileMemory} from './profileMemory.js';
import {createProfileTable} from './profileTable.js';
import type {SendRequest} from './request.js';
import {listSiteIds} from './settings.js';

/** Writes and deletes one controller's cards. It keeps no copy of them. */
export function createCardStore(
  {controller, listener}: ControllerContext,
  sendRequest: SendRequest,
) {
  /** Writes share the profile table. A deletion needs no profile, so it waits for none of them. */
  const writeQueue = createSerialQueue();
  const siteIds = listSiteIds(controller.wirings);
  const profileMemory = createProfileMemory(sendRequest, siteIndex => {
    // After a change of wiring, cards keep an outdated siteIndex until their reconciliation.
    const siteId = siteIds[siteIndex] ?? siteIds[0];
    return siteId ? listener.getCardRestriction(siteId) : NO_RESTRICTION;
  });
  const createTable = () =>
    createProfileTable(sendRequest, profileMemory, controller.wirings);
  let profileTable = createTable();
  let addedCount = 0;

  async function createCardRecord(
    cardNumber: number,
    credential: Credential,
  ): Promise<CardRecord> {
    const validity = clampValidity(credential);
    return {
      cardNumber,
      ...(validity ?? {validFrom: MIN_DATE, expiresOn: MIN_DATE}),
      pin: parsePin(credential.pin),
      permissions: await profileTable.storePermissions(
        validity ? credential.grants : [],
      ),
    };
  }

  async function putCard(card: CardRecord) {
    const {cardNumber} = card;
    // The fields are within the controller's limits, so a refusal means that its memory is full.
    if (!(await sendRequest(createPutCardRequest(card)))) {
      throw new EquipmentError(
        'cardMemoryFull',
        `Controller ${controller.id} refused card ${cardNumber}`,
      );
    }
    const storedCard = await sendRequest(createGetCardRequest(cardNumber));
    if (storedCard && storedCard.pin !== card.pin) {
      throw new EquipmentError(
        'pinUnsupported',
        `Controller ${controller.id} did not store the PIN of card ${cardNumber}`,
      );
    }
    if (!isDeepStrictEqual(storedCard, card)) {
      throw new EquipmentError(
        'unconfirmed',
        `Card ${cardNumber} differs when read back from controller ${controller.id}`,
      );
    }
  }

  async function deleteCard(cardNumber: number) {
    // The reply is a refusal when the card is already absent, so only the read confirms.
    await sendRequest(createDeleteCardRequest(cardNumber));
    if (await sendRequest(createGetCardRequest(cardNumber))) {
      throw new EquipmentError(
        'unconfirmed',
        `Controller ${controller.id} still holds card ${cardNumber}`,
      );
    }
  }

  async function writeCard(cardNumber: number, credential: Credential) {
    const previousCard = await sendRequest(createGetCardRequest(cardNumber));
    try {
      const card = await createCardRecord(cardNumber, credential);
      if (isDeepStrictEqual(previousCard, card)) {
        return false;
      }
      await putCard(card);
    } catch (error) {
      // The stored record may grant more than the credential does.
      if (error instanceof EquipmentError) {
        await deleteCard(cardNumber);
      }
      throw error;
    }
    if (previousCard) {
      profileTable.notifyOfRelease();
    } else {
      addedCount += 1;
    }
    return true;
  }

  return {
    /** Call when the controller's profiles may have changed unseen. */
    invalidateProfiles() {
      profileMemory.clearCache();
      profileTable = createTable();
    },

    applyCardRestrictions: profileMemory.applyRestrictions,

    async writeCredential(credential: Credential): Promise<boolean> {
      const cardNumber = parseCardNumber(credential.cardNumber);
      if (cardNumber === null) {
        throw new EquipmentError(
          'cardNumberUnsupported',
          `Card number ${credential.cardNumber} is reserved or exceeds 32 bits`,
        );
      }
      return writeQueue.runTask(() => writeCard(cardNumber, credential));
    },

    async deleteCredential(cardNumberText: string): Promise<void> {
      const cardNumber = parseCardNumber(cardNumberText);
      if (cardNumber !== null) {
        await deleteCard(cardNumber);
        profileTable.notifyOfRelease();
      }
    },

    async scanCredentials(): Promise<CredentialScan> {
      const initialAddedCount = addedCount;
      const scan = await startCardScan(
        sendRequest,
        () => addedCount - initialAddedCount,
      );
      return {
        credentialCount: scan.cardCount,
        readNextNumber: async () =>
          (await scan.readNextCard())?.cardNumber.toString() ?? null,
      };
    },
  };
}
