import {insertAuditEntries} from '../../src/audit/repository.js';
import {
  createCardAuditTarget,
  createCardSnapshot,
} from '../../src/cards/audit.js';
import {encodePhoto} from '../../src/cards/photoEncoding.js';
import {upsertPhoto} from '../../src/cards/photoRepository.js';
import {getLocalTime} from '../../src/cards/readService.js';
import {encryptPin} from '../../src/secrets/pinEncryption.js';
import {runCardTransaction} from '../../src/cardSync/transaction.js';
import {insertCards} from '../../src/cards/writeRepository.js';
import type {AppContext} from '../../src/api/context.js';
import {seedAccessLevels} from './accessLevels.js';
import type {Cardholder} from './cardholders.js';
import type {SeedOperator} from './operators.js';
import {renderPortrait} from './portrait.js';

/** Uses the repositories rather than the services, so that the audit entries can be backdated. */
export async function seedLevelsAndCards(
  operator: SeedOperator,
  {cardSync, config, database, installation}: AppContext,
  cardholders: Cardholder[],
): Promise<void> {
  await runCardTransaction(database, async transaction => {
    const levelNames = await seedAccessLevels(transaction);
    const cards = cardholders.map(cardholder => ({
      ...cardholder,
      department: cardholder.team.department,
      accessLevelIds: [...levelNames]
        .filter(([, name]) => cardholder.team.levelNames.includes(name))
        .map(([id]) => id),
      hasPin: cardholder.pin !== null,
      encryptedPin: cardholder.pin
        ? encryptPin(config.pinEncryptionKey, cardholder.id, cardholder.pin)
        : null,
    }));
    await insertCards(transaction, cards, getLocalTime({installation}));
    await transaction.query(
      `UPDATE cards SET created_at = time FROM unnest($1::uuid[], $2::timestamptz[]) AS enrollment (card_id, time)
       WHERE id = card_id`,
      [
        cards.map(card => card.id),
        cards.map(card => card.enrolledAt.toJSDate()),
      ],
    );

    for (const card of cards) {
      const target = createCardAuditTarget(card);
      const current = createCardSnapshot(card, levelNames);
      const initial = {...current, state: 'active'};
      await insertAuditEntries(
        transaction,
        operator,
        [{action: 'createCard', ...target, after: initial}],
        card.enrolledAt.toJSDate(),
      );
      if (card.revokedAt) {
        await insertAuditEntries(
          transaction,
          operator,
          [{action: 'updateCard', ...target, before: initial, after: current}],
          card.revokedAt.toJSDate(),
        );
      }
    }
  });
  for (const controller of installation.controllers) {
    await cardSync.requestReconciliation(controller.id);
  }
}

export async function seedPortraits(
  {database}: AppContext,
  cardholders: Cardholder[],
): Promise<void> {
  const portraits = await Promise.all(
    cardholders
      .filter(cardholder => cardholder.hasPhoto)
      .map(async cardholder => ({
        cardId: cardholder.id,
        photo: await encodePhoto(await renderPortrait(cardholder)),
      })),
  );
  await runCardTransaction(database, async transaction => {
    for (const {cardId, photo} of portraits) {
      await upsertPhoto(transaction, cardId, photo);
    }
  });
}
