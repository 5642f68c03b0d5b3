import {createCard} from '../../cards/creationService.js';
import {getVisibleCard, listVisibleCards} from '../../cards/profileService.js';
import {listExpiringCards} from '../../cards/readService.js';
import {
  cardRecoverySchema,
  lostNumberParamsSchema,
  lostNumberSchema,
  pendingRevocationSchema,
} from '../../cards/revocationSchemas.js';
import {
  listLostNumbers,
  listPendingRevocations,
  reportCardFound,
} from '../../cards/revocationService.js';
import {
  cardListQuerySchema,
  cardPageSchema,
  cardReplacementSchema,
  cardSchema,
  cardUpdateSchema,
  newCardSchema,
} from '../../cards/schemas.js';
import {
  deleteCard,
  replaceCard,
  updateCard,
} from '../../cards/updateService.js';
import {createPageSchema, pageQuerySchema} from '../../common/pagination.js';
import {uuidParamsSchema} from '../../common/schemas.js';
import {EXPIRING_DAY_COUNT} from '../../sharedRules/expiringCards.js';
import {defineRoute} from '../route.js';

export const cardRoutes = [
  defineRoute({
    method: 'get',
    path: '/cards',
    operationId: 'listCards',
    summary:
      'List or search the cards, by last name. cards.lookup allows only a search.',
    access: ['cards.view', 'cards.lookup'],
    query: cardListQuerySchema,
    status: 200,
    result: cardPageSchema,
    handle: ({actor, context, query}) =>
      listVisibleCards(actor, context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/expiring-cards',
    operationId: 'listExpiringCards',
    summary: `List the active cards that expire first, within ${EXPIRING_DAY_COUNT} days. It has one page.`,
    access: ['cards.view'],
    query: pageQuerySchema.pick({limit: true}),
    status: 200,
    result: createPageSchema(cardSchema),
    handle: ({context, query}) => listExpiringCards(context, query.limit),
  }),
  defineRoute({
    method: 'post',
    path: '/cards',
    operationId: 'createCard',
    summary: 'Create a card. Giving it access levels also needs levels.assign.',
    access: ['cards.edit'],
    body: newCardSchema,
    isIdempotent: true,
    status: 201,
    result: cardSchema,
    handle: ({actor, context, body}) => createCard(actor, context, body),
  }),
  defineRoute({
    method: 'get',
    path: '/cards/{id}',
    operationId: 'getCard',
    summary:
      'Read a card. Its email, notes and suspensionReason need cards.view.',
    access: ['cards.view', 'cards.lookup'],
    params: uuidParamsSchema,
    status: 200,
    result: cardSchema,
    handle: ({actor, context, params}) =>
      getVisibleCard(actor, context, params.id),
  }),
  defineRoute({
    method: 'put',
    path: '/cards/{id}',
    operationId: 'updateCard',
    summary:
      'Edit a card. Changing its access levels also needs levels.assign.',
    access: ['cards.edit'],
    params: uuidParamsSchema,
    body: cardUpdateSchema,
    isIdempotent: true,
    status: 200,
    result: cardSchema,
    handle: ({actor, context, params, body}) =>
      updateCard(actor, context, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/cards/{id}',
    operationId: 'deleteCard',
    summary: 'Delete a card',
    access: ['cards.edit'],
    params: uuidParamsSchema,
    isIdempotent: true,
    status: 204,
    handle: ({actor, context, params}) => deleteCard(actor, context, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/cards/{id}/replacement',
    operationId: 'replaceCard',
    summary:
      'Give the holder of a lost card a new number and revoke the old one',
    access: ['cards.edit'],
    params: uuidParamsSchema,
    body: cardReplacementSchema,
    isIdempotent: true,
    status: 200,
    result: cardSchema,
    handle: ({actor, context, params, body}) =>
      replaceCard(actor, context, params.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/lost-numbers',
    operationId: 'listLostNumbers',
    summary: 'Find the holder who lost a number, even if deleted',
    access: ['cards.view'],
    query: lostNumberParamsSchema,
    status: 200,
    result: createPageSchema(lostNumberSchema),
    handle: ({context, query}) => listLostNumbers(context, query.number),
  }),
  defineRoute({
    method: 'post',
    path: '/lost-numbers/{number}/recovery',
    operationId: 'reportCardFound',
    summary: 'Report a lost card as found, which unblocks its number',
    access: ['cards.edit'],
    params: lostNumberParamsSchema,
    isIdempotent: true,
    status: 200,
    result: cardRecoverySchema,
    handle: ({actor, context, params}) =>
      reportCardFound(actor, context, params.number),
  }),
  defineRoute({
    method: 'get',
    path: '/pending-revocations',
    operationId: 'listPendingRevocations',
    summary: 'List the revoked numbers that a controller still holds',
    access: ['cards.view'],
    query: pageQuerySchema,
    status: 200,
    result: createPageSchema(pendingRevocationSchema),
    handle: ({actor, context, query}) =>
      listPendingRevocations(actor, context, query),
  }),
];
