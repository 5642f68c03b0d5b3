import {insertAuditEntry} from '../audit/repository.js';
import type {Actor} from '../authorization/actor.js';
import {createCardMessages} from '../cardSync/cardMessages.js';
import {runCardTransaction} from '../cardSync/transaction.js';
import {createNotFoundProblem} from '../common/problem.js';
import {createCardAuditTarget} from './audit.js';
import type {CardWriteContext} from './context.js';
import {encodePhoto} from './photoEncoding.js';
import {deletePhoto, findPhoto, upsertPhoto} from './photoRepository.js';
import {getCard} from './readService.js';
import type {Card, PhotoSize} from './schemas.js';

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

export async function setCardPhoto(
  actor: Actor,
  context: CardWriteContext,
  cardId: string,
  upload: Buffer,
): Promise<Card> {
  const photo = await encodePhoto(upload);
  const card = await runCardTransaction(context.database, async transaction => {
    const before = await getCard(context, cardId, transaction);
    await upsertPhoto(transaction, cardId, photo);
    await insertAuditEntry(transaction, actor, {
      action: 'setCardPhoto',
      ...createCardAuditTarget(before),
    });
    return getCard(context, cardId, transaction);
  });
  context.realtime.publish(createCardMessages('updated', [card.id]));
  return card;
}

export async function removeCardPhoto(
  actor: Actor,
  context: CardWriteContext,
  cardId: string,
): Promise<void> {
  const {id} = await runCardTransaction(context.database, async transaction => {
    const card = await getCard(context, cardId, transaction);
    if (card.photoId) {
      await deletePhoto(transaction, cardId);
      await insertAuditEntry(transaction, actor, {
        action: 'removeCardPhoto',
        ...createCardAuditTarget(card),
      });
    }
    return card;
  });
  context.realtime.publish(createCardMessages('updated', [id]));
}
