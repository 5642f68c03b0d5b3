import type {DateTime} from 'luxon';
import {insertAuditEntries} from '../../src/audit/repository.js';
import {
  createCardAuditTarget,
  createCardSnapshot,
} from '../../src/cards/audit.js';
import {encodePhoto} from '../../src/cards/photoEncoding.js';
import {upsertPhoto} from '../../src/cards/photoRepository.js';
import {getLocalTime} from '../../src/cards/readService.js';
import {encryptPin} from '../../src/secrets/pinEncryption.js';
import {setChangeTime} from '../../src/cardSync/lockRepository.js';
import {runCardTransaction} from '../../src/cardSync/transaction.js';
import {insertCards} from '../../src/cards/writeRepository.js';
import type {AppContext} from '../../src/api/context.js';
import {seedAccessLevels} from './accessLevels.js';
import type {Cardholder} from './cardholders.js';
import {seedFormerCardholders} from './history.js';
import type {SeedOperator} from './operators.js';
import {renderPortrait} from './portrait.js';

/** Uses the repositories rather than the services, so that the audit entries can be backdated. */
export async function seedLevelsAndCards(
  operator: SeedOperator,
  context: AppContext,
  cardholders: Cardholder[],
  today: DateTime,
): Promise<void> {
  const {cardSync, config, database, installation} = context;
  await runCardTransaction(database, async transaction => {
    await setChangeTime(transaction, today.minus({years: 3}).toJSDate());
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
    const localTime = getLocalTime({installation});
    await insertCards(
      transaction,
      cards.map(card => ({...card, state: 'active'})),
      localTime,
    );
    await transaction.query(
      `WITH enrollment (id, time) AS (SELECT * FROM unnest($1::uuid[], $2::timestamptz[])), assignments AS (
         UPDATE card_access_levels SET assigned_at = time FROM enrollment WHERE card_id = id
       )
       UPDATE cards SET created_at = time, version_started_at = time FROM enrollment WHERE cards.id = enrollment.id`,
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
        await setChangeTime(transaction, card.revokedAt.toJSDate());
        await transaction.query('UPDATE cards SET state = $2 WHERE id = $1', [
          card.id,
          card.state,
        ]);
        await insertAuditEntries(
          transaction,
          operator,
          [{action: 'updateCard', ...target, before: initial, after: current}],
          card.revokedAt.toJSDate(),
        );
      }
    }
    await seedFormerCardholders(
      operator,
      context,
      transaction,
      levelNames,
      today,
    );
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
