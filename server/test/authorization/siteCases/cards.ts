import {randomUUID} from 'node:crypto';
import {onTestFinished} from 'vitest';
import type {Card} from '../../../src/cards/schemas.js';
import {
  createCard,
  createCardNumber,
  createDoorEntry,
  createImage,
  createLevel,
  createSyncedCard,
  postAssignments,
  postBatch,
  postCard,
  postImport,
  postLoan,
  postReplacement,
  putCard,
  putPhoto,
} from '../../cards/fixtures.js';
import {insertDisabledEntry} from '../../support/disabledEntries.js';
import {
  OTHER_DOOR_ID,
  OWN_DOOR_ID,
  SHARED_CARDS,
  type CaseContext,
  type RouteCase,
  type SendRequest,
} from './support.js';

const OTHER_ENTRIES = [createDoorEntry(OTHER_DOOR_ID)];
const MIXED_ENTRIES = [...OTHER_ENTRIES, createDoorEntry(OWN_DOOR_ID)];
const photo = await createImage().jpeg().toBuffer();

/** `createRequest` receives a card whose only level lies at the other site. */
export function refusesOtherCard(
  createRequest: (
    card: Card,
    context: CaseContext,
  ) => SendRequest | Promise<SendRequest>,
): RouteCase {
  return {
    async refuses(context) {
      const {id} = await createLevel(context.admin, OTHER_ENTRIES);
      const card = await createCard(context.admin, {accessLevelIds: [id]});
      return createRequest(card, context);
    },
  };
}

export const CARD_CASES: Record<string, RouteCase> = {
  listCards: SHARED_CARDS,
  getCard: SHARED_CARDS,
  getCardPhoto: SHARED_CARDS,
  listCardThumbnails: SHARED_CARDS,
  listLostNumbers: SHARED_CARDS,
  createCard: refusesOtherCard(
    ({accessLevelIds}) =>
      api =>
        postCard(api, {accessLevelIds}),
  ),
  updateCard: refusesOtherCard(
    card => api => putCard(api, card, {state: 'suspended'}),
  ),
  deleteCard: refusesOtherCard(card => api => api.delete(`/cards/${card.id}`)),
  replaceCard: refusesOtherCard(card => api => postReplacement(api, card)),
  listUnknownCards: {
    async filters({server}) {
      const time = new Date();
      await server.context.events.ingest([
        {
          type: 'AccessDenied',
          sourceId: OTHER_DOOR_ID,
          cardNumber: createCardNumber(),
          time,
        },
      ]);
      return api =>
        api
          .get('/unknown-cards')
          .query({doorId: OTHER_DOOR_ID, since: time.toISOString()});
    },
  },
  listDepartments: SHARED_CARDS,
  listExpiringCards: SHARED_CARDS,
  getCardAccess: {
    async filters({admin}) {
      const {id} = await createLevel(admin, MIXED_ENTRIES);
      const card = await createCard(admin, {accessLevelIds: [id]});
      return api => api.get(`/cards/${card.id}/grants`);
    },
  },
  lendSpare: refusesOtherCard(card => api => postLoan(api, card)),
  endLoan: refusesOtherCard(async (card, {admin}) => {
    await postLoan(admin, card).expect(200);
    return api => api.delete(`/cards/${card.id}/loan`);
  }),
  applyCardBatch: refusesOtherCard(
    card => api => postBatch(api, [card], {type: 'suspend'}),
  ),
  previewCardBatch: refusesOtherCard(
    card => api =>
      postBatch(api, [card], {type: 'suspend'}, '/card-batches/preview'),
  ),
  setCardPhoto: refusesOtherCard(card => api => putPhoto(api, card, photo)),
  removeCardPhoto: refusesOtherCard(
    card => api => api.delete(`/cards/${card.id}/photo`),
  ),
  reportCardFound: refusesOtherCard(async (card, {admin}) => {
    await postReplacement(admin, card).expect(200);
    return api => api.post(`/lost-numbers/${card.number}/recovery`);
  }),
  checkAccess: refusesOtherCard(
    card => api =>
      api.get(`/cards/${card.id}/access-check`).query({doorId: OTHER_DOOR_ID}),
  ),
  inspectImportFile: {
    exemption: 'Describes the uploaded file, and counts the shared cards',
  },
  importCards: {
    async refuses({admin}) {
      const {id} = await createLevel(admin, OTHER_ENTRIES);
      const file = `Card number,First name,Last name\n${createCardNumber()},Sam,Marino`;
      return api => postImport(api, file, {defaultLevelId: id});
    },
  },
  listPendingRevocations: {
    async filters({admin, server: {simulator}}) {
      const {card} = await createSyncedCard(admin, {}, OTHER_ENTRIES);
      await simulator.setControllerOnline('c3', false);
      onTestFinished(async () => {
        await simulator.setControllerOnline('c3', true);
      });
      await putCard(admin, card, {state: 'lost'}).expect(200);
      return api => api.get('/pending-revocations');
    },
  },

  listAccessLevels: {
    exemption: 'Has only the names and counts that describe the shared cards',
  },
  getAccessLevel: {
    async filters({admin}) {
      const {id} = await createLevel(admin, MIXED_ENTRIES);
      return api => api.get(`/access-levels/${id}`);
    },
  },
  createAccessLevel: {
    refuses: () => api =>
      api
        .post('/access-levels')
        .send({name: randomUUID(), entries: MIXED_ENTRIES}),
  },
  updateAccessLevel: {
    async refuses({admin}) {
      const level = await createLevel(admin, MIXED_ENTRIES);
      const entries = [createDoorEntry(OWN_DOOR_ID)];
      return api =>
        api.put(`/access-levels/${level.id}`).send({...level, entries});
    },
  },
  deleteAccessLevel: {
    async refuses({admin}) {
      const {id} = await createLevel(admin, MIXED_ENTRIES);
      return api => api.delete(`/access-levels/${id}`);
    },
  },
  deleteDisabledEntry: {
    async refuses({admin, server}) {
      const {id} = await createLevel(admin, MIXED_ENTRIES);
      await insertDisabledEntry(server, id);
      return api => api.delete(`/access-levels/${id}/disabled-entries/vault`);
    },
  },
  changeAssignments: {
    async refuses({admin}) {
      const level = await createLevel(admin, MIXED_ENTRIES);
      const {id} = await createCard(admin);
      return api => postAssignments(api, level, {addCardIds: [id]});
    },
  },
};
