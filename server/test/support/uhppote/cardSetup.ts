import type supertest from 'supertest';
import {expect} from 'vitest';
import type {Card, NewCard} from '../../../src/cards/schemas.js';

/** Creates a card with one level for each of `scheduleIds`, and resolves with it once its sync has ended. */
export async function enrollCard(
  api: supertest.Agent,
  fields: Pick<NewCard, 'number' | 'pin'>,
  scheduleIds = ['always'],
  doorId = 'front',
): Promise<Card> {
  const accessLevelIds: string[] = [];
  for (const scheduleId of scheduleIds) {
    const {body: level} = await api
      .post('/access-levels')
      .send({
        name: `${fields.number} ${scheduleId}`,
        entries: [{targetType: 'door', targetId: doorId, scheduleId}],
      })
      .expect(201);
    accessLevelIds.push(level.id);
  }
  const {body: createdCard} = await api
    .post('/cards')
    .send({firstName: 'Zoë', lastName: 'Okafor', accessLevelIds, ...fields})
    .expect(201);

  const getCard = async (): Promise<Card> =>
    (await api.get(`/cards/${createdCard.id}`)).body;
  await expect
    .poll(async () => (await getCard()).syncStatus)
    .not.toBe('pending');
  return getCard();
}
