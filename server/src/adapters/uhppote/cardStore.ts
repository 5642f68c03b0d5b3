import {isDeepStrictEqual} from 'node:util';
import {createTaskQueue} from '../../concurrency/taskQueue.js';
import type {Credential} from '../accessControl.js';
import {EquipmentError} from '../equipmentError.js';
import {clampValidity, parseCardNumber, parsePin} from './cardFields.js';
import {
  computeCardDigest,
  readCardInventory,
  type CardInventory,
} from './cardInventory.js';
import {
  createDeleteCardRequest,
  createGetCardRequest,
  createPutCardRequest,
} from './cardRequests.js';
import type {ControllerContext} from './controllerContext.js';
import {writeTimeProfiles} from './profileWriter.js';
import type {SendRequest} from './request.js';

/** Keeps one controller's cards equal to what the server wrote. */
export function createCardStore(
  {controller, listener, digestRepository, logger}: ControllerContext,
  sendRequest: SendRequest,
) {
  const runTask = createTaskQueue();
  /** Undefined until reconciled, and again whenever the controller's contents are uncertain. */
  let currentInventory: CardInventory | undefined;

  function runWithInventory(
    operation?: (inventory: CardInventory) => Promise<void>,
  ) {
    return runTask('low', async () => {
      try {
        currentInventory ??= await reconcileCards();
        await operation?.(currentInventory);
      } catch (error) {
        if (!isCapacityError(error)) {
          currentInventory = undefined;
        }
        throw error;
      }
    });
  }

  /** Deletes each card that the server did not write as it stands, and has missing ones written again. */
  async function reconcileCards(): Promise<CardInventory> {
    const digests = await digestRepository.listDigests(controller.id);
    const inventory = await readCardInventory(sendRequest);
    const cardNumbers = new Set([
      ...inventory.cardsByNumber.keys(),
      ...digests.keys(),
    ]);
    const mismatchedNumbers = [...cardNumbers].filter(cardNumber => {
      const card = inventory.cardsByNumber.get(cardNumber);
      const digest =
        card && computeCardDigest(card, inventory, controller.wirings);
      return digest !== digests.get(cardNumber);
    });

    // Reported before the deletions, which remove the evidence that a crash would need.
    if (mismatchedNumbers.length > 0 || digests.size === 0) {
      await listener.onCredentialsLost(controller.id);
    }
    for (const cardNumber of mismatchedNumbers) {
      await deleteCard(inventory, cardNumber);
    }
    logger.info(
      {
        matchedCardCount: inventory.cardsByNumber.size,
        mismatchedCardCount: mismatchedNumbers.length,
      },
      'Cards reconciled',
    );
    return inventory;
  }

  async function putCard(
    inventory: CardInventory,
    cardNumber: number,
    credential: Credential,
  ) {
    const validity = clampValidity(credential);
    if (!validity) {
      return deleteCard(inventory, cardNumber);
    }
    const pin = parsePin(credential.pin);
    const permissions = await writeTimeProfiles(
      sendRequest,
      inventory,
      controller.wirings,
      credential.grants,
    );
    const card = {cardNumber, ...validity, permissions, pin};

    // The fields are within the controller's limits, so a refusal means that its memory is full.
    if (!(await sendRequest(createPutCardRequest(card)))) {
      throw new EquipmentError(
        'cardMemoryFull',
        `Controller ${controller.id} refused card ${cardNumber}`,
      );
    }
    const storedCard = await sendRequest(createGetCardRequest(cardNumber));
    if (storedCard && storedCard.pin !== pin) {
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
    inventory.cardsByNumber.set(cardNumber, card);
    await digestRepository.saveDigest(
      controller.id,
      cardNumber,
      computeCardDigest(card, inventory, controller.wirings),
    );
  }

  async function deleteCard(inventory: CardInventory, cardNumber: number) {
    // The reply is a refusal when the card is already absent, so only the read confirms.
    await sendRequest(createDeleteCardRequest(cardNumber));
    if (await sendRequest(createGetCardRequest(cardNumber))) {
      throw new EquipmentError(
        'unconfirmed',
        `Controller ${controller.id} still holds card ${cardNumber}`,
      );
    }
    inventory.cardsByNumber.delete(cardNumber);
    await digestRepository.deleteDigest(controller.id, cardNumber);
  }

  return {
    /** Makes the next operation reconcile first. */
    invalidateInventory: () =>
      void runTask('high', async () => {
        currentInventory = undefined;
      }),

    reconcileIfInvalidated: () => runWithInventory(),

    async writeCredential(credential: Credential): Promise<void> {
      const cardNumber = parseCardNumber(credential.cardNumber);
      if (cardNumber === null) {
        throw new EquipmentError(
          'cardNumberUnsupported',
          `Card number ${credential.cardNumber} is reserved or exceeds 32 bits`,
        );
      }
      await runWithInventory(inventory =>
        putCard(inventory, cardNumber, credential).catch(
          async (error: unknown) => {
            // The previous record may grant more than the credential does.
            if (error instanceof EquipmentError) {
              await deleteCard(inventory, cardNumber);
            }
            throw error;
          },
        ),
      );
    },

    async deleteCredential(cardNumberText: string): Promise<void> {
      const cardNumber = parseCardNumber(cardNumberText);
      if (cardNumber !== null) {
        await runWithInventory(inventory => deleteCard(inventory, cardNumber));
      }
    },
  };
}

/** After such an error the card is known to be absent, so the inventory still holds. */
function isCapacityError(error: unknown): boolean {
  return (
    error instanceof EquipmentError &&
    ['pinUnsupported', 'cardMemoryFull', 'scheduleMemoryFull'].includes(
      error.failure,
    )
  );
}
