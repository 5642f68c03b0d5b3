import fc from 'fast-check';
import type supertest from 'supertest';
import {expect, it} from 'vitest';
import type {AccessLevel} from '../../src/accessLevels/schemas.js';
import {getNumberValue} from '../../src/cards/cardNumber.js';
import type {Card} from '../../src/cards/schemas.js';
import {hasQueuedTasks} from '../../dev/seed/syncQueue.js';
import {
  createDoorEntry,
  createLevel,
  postAssignments,
  postCard,
  postReplacement,
  putCard,
} from '../cards/fixtures.js';
import {signInOperator} from '../support/operators.js';
import {startTestServer, type TestServer} from '../support/testServer.js';

const CONTROLLER_IDS = ['c1', 'c2', 'c3'];

// Few numbers, so that they are often reused.
const operationArbitrary = fc.record({
  type: fc.constantFrom(
    'create',
    'create',
    'edit',
    'replace',
    'delete',
    'assign',
    'unassign',
    'editLevel',
    'setOnline',
  ),
  index: fc.nat(),
  number: fc.constantFrom(
    '1',
    '01',
    '2',
    '3',
    '4',
    '5',
    '6',
    '7',
    '8',
    '9',
    '10',
    '11',
  ),
  state: fc.constantFrom('active', 'active', 'suspended'),
  levelIndexes: fc.subarray([0, 1, 2]),
  doorIds: fc.subarray(['d1', 'd2', 'd5', 'd12'], {minLength: 1}),
  controllerId: fc.constantFrom(...CONTROLLER_IDS),
  isOnline: fc.boolean(),
});

type Operation =
  typeof operationArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function listCards(api: supertest.Agent): Promise<Card[]> {
  return (await api.get('/cards')).body.items;
}

async function getLevel(
  api: supertest.Agent,
  id: string,
): Promise<AccessLevel> {
  return (await api.get(`/access-levels/${id}`)).body;
}

/** A refused operation, such as one with a number in use, changes nothing. */
async function applyOperation(
  server: TestServer,
  api: supertest.Agent,
  levelIds: string[],
  {
    type,
    index,
    number,
    state,
    levelIndexes,
    doorIds,
    controllerId,
    isOnline,
  }: Operation,
) {
  const cards = (await listCards(api)).sort((a, b) =>
    a.number.localeCompare(b.number),
  );
  const card = cards[index % cards.length];
  const level = await getLevel(api, levelIds[index % levelIds.length] ?? '');
  const accessLevelIds = levelIds.filter((_, levelIndex) =>
    levelIndexes.includes(levelIndex),
  );
  if (!card) {
    return postCard(api, {number, accessLevelIds});
  }
  switch (type) {
    case 'create':
      return postCard(api, {number, accessLevelIds});
    case 'edit':
      return putCard(api, card, {number, state, accessLevelIds});
    case 'replace':
      return postReplacement(api, card, number);
    case 'delete':
      return api.delete(`/cards/${card.id}`);
    case 'assign':
      return postAssignments(api, level, {addCardIds: [card.id]});
    case 'unassign':
      return postAssignments(api, level, {removeCardIds: [card.id]});
    case 'editLevel':
      return api
        .put(`/access-levels/${level.id}`)
        .send({...level, entries: doorIds.map(id => createDoorEntry(id))});
    case 'setOnline':
      return server.simulator.setControllerOnline(controllerId, isOnline);
  }
}

async function listExpectedGrants(api: supertest.Agent): Promise<Set<string>> {
  const grants = new Set<string>();
  for (const card of await listCards(api)) {
    for (const levelId of card.state === 'active' ? card.accessLevelIds : []) {
      for (const {targetId} of (await getLevel(api, levelId)).entries) {
        grants.add(`${getNumberValue(card.number)} opens ${targetId}`);
      }
    }
  }
  return grants;
}

function listControllerGrants({simulator}: TestServer): Set<string> {
  return new Set(
    CONTROLLER_IDS.flatMap(simulator.listCredentials).flatMap(
      ({cardNumber, grants}) =>
        grants.map(grant => `${cardNumber} opens ${grant.accessPointId}`),
    ),
  );
}

it.each([1, 2, 3])(
  'leaves the controllers granting exactly what the cards do after random edits and outages (seed %i)',
  async seed => {
    const server = await startTestServer();
    const {api} = await signInOperator(server);
    const levels = await Promise.all([0, 1, 2].map(() => createLevel(api)));
    const levelIds = levels.map(level => level.id);

    for (const operation of fc.sample(operationArbitrary, {
      seed,
      numRuns: 80,
      unbiased: true,
    })) {
      await applyOperation(server, api, levelIds, operation);
    }
    for (const controllerId of CONTROLLER_IDS) {
      await server.simulator.setControllerOnline(controllerId, true);
    }
    await expect
      .poll(() => hasQueuedTasks(server.context.database))
      .toBe(false);

    const expectedGrants = await listExpectedGrants(api);
    expect(expectedGrants.size).toBeGreaterThan(0);
    expect(listControllerGrants(server)).toEqual(expectedGrants);
  },
);
