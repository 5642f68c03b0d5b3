import {insertAuditEntry} from '../audit/repository.js';
import type {Actor} from '../authorization/actor.js';
import {createCardMessages} from '../cardSync/cardMessages.js';
import {runCardTransaction} from '../cardSync/transaction.js';
import {createNotFoundProblem, ProblemError} from '../common/problem.js';
import {storeWriteResult} from '../db/idempotencyKeys.js';
import type {Queryable} from '../db/pool.js';
import {createCardAuditTarget} from './audit.js';
import type {CardWriteContext} from './context.js';
import {encodePhoto} from './photoEncoding.js';
import {
  deletePhoto,
  findPhoto,
  findThumbnails,
  upsertPhoto,
} from './photoRepository.js';
import {
  type PhotoPrecondition,
  type PhotoSize,
  type Thumbnail,
} from './photoSchemas.js';
import {getCard} from './readService.js';
import type {Card} from './schemas.js';
import {requireCardSites} from './siteRules.js';

export async function getCardPhoto(
  context: CardWriteContext,
  cardId: string,
  size: PhotoSize,
): Promise<Buffer> {
  const photo = await findPhoto(context.database, cardId, size);
  if (!photo) {
    throw createNotFoundProblem('card with a photo', cardId);
  }
  return photo;
}

/** Leaves out the cards that do not exist or have no photo. */
export async function listThumbnails(
  {database}: {database: Queryable},
  cardIds: string[],
): Promise<Thumbnail[]> {
  const thumbnails = await findThumbnails(database, cardIds);
  return thumbnails.map(({cardId, bytes}) => ({
    cardId,
    jpegBase64: bytes.toString('base64'),
  }));
}

export async function setCardPhoto(
  actor: Actor,
  context: CardWriteContext,
  cardId: string,
  upload: Buffer,
  precondition: PhotoPrecondition = {},
): Promise<Card> {
  const photo = await encodePhoto(upload);
  const card = await runCardTransaction(context.database, async transaction => {
    const before = await getCard(context, cardId, transaction);
    await requireCardSites(actor, transaction, before, 'some');
    requireExpectedPhoto(before, precondition);
    await upsertPhoto(transaction, cardId, photo);
    await insertAuditEntry(transaction, actor, {
      action: 'setCardPhoto',
      ...createCardAuditTarget(before),
    });
    return storeWriteResult(
      transaction,
      actor,
      await getCard(context, cardId, transaction),
    );
  });
  context.realtime.publish(createCardMessages('updated', [card.id]));
  return card;
}

export async function removeCardPhoto(
  actor: Actor,
  context: CardWriteContext,
  cardId: string,
  precondition: PhotoPrecondition,
): Promise<void> {
  const {id} = await runCardTransaction(context.database, async transaction => {
    const card = await getCard(context, cardId, transaction);
    await requireCardSites(actor, transaction, card, 'some');
    requireExpectedPhoto(card, precondition);
    if (card.photoId) {
      await deletePhoto(transaction, cardId);
      await insertAuditEntry(transaction, actor, {
        action: 'removeCardPhoto',
        ...createCardAuditTarget(card),
      });
    }
    await storeWriteResult(transaction, actor, null);
    return card;
  });
  context.realtime.publish(createCardMessages('updated', [id]));
}

function requireExpectedPhoto(
  card: Card,
  {expectedPhotoId}: PhotoPrecondition,
): void {
  const photoId = card.photoId ?? 'none';
  if (expectedPhotoId !== undefined && expectedPhotoId !== photoId) {
    throw new ProblemError(
      'REVISION_CONFLICT',
      `expectedPhotoId is ${expectedPhotoId}, but the current photoId is ${photoId}`,
    );
  }
}
