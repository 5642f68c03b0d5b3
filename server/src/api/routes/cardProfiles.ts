import {z} from 'zod';
import {loanEndQuerySchema, newLoanSchema} from '../../cards/loanSchemas.js';
import {endLoan, lendSpare} from '../../cards/loanService.js';
import {
  cardAccessSchema,
  unknownCardQuerySchema,
  unknownCardSchema,
} from '../../cards/profileSchemas.js';
import {
  getCardAccess,
  listDepartments,
  listUnknownCards,
} from '../../cards/profileService.js';
import {cardSchema} from '../../cards/schemas.js';
import {createPageSchema} from '../../common/pagination.js';
import {uuidParamsSchema} from '../../common/schemas.js';
import {defineRoute} from '../route.js';

export const cardProfileRoutes = [
  defineRoute({
    method: 'get',
    path: '/cards/{id}/grants',
    operationId: 'getCardAccess',
    summary: "Read a card's levels with their doors and schedules",
    access: ['cards.view', 'cards.lookup'],
    params: uuidParamsSchema,
    status: 200,
    result: cardAccessSchema,
    handle: ({actor, context, params}) =>
      getCardAccess(actor, context, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/cards/{id}/loan',
    operationId: 'lendSpare',
    summary:
      "Lend a spare number, which takes the card's access and PIN while its own number is paused",
    access: ['cards.edit'],
    params: uuidParamsSchema,
    body: newLoanSchema,
    isIdempotent: true,
    status: 200,
    result: cardSchema,
    handle: ({actor, context, params, body}) =>
      lendSpare(actor, context, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/cards/{id}/loan',
    operationId: 'endLoan',
    summary: 'End a loan before its time',
    access: ['cards.edit'],
    params: uuidParamsSchema,
    query: loanEndQuerySchema,
    isIdempotent: true,
    status: 200,
    result: cardSchema,
    handle: ({actor, context, params, query}) =>
      endLoan(actor, context, params.id, query.number),
  }),
  defineRoute({
    method: 'get',
    path: '/departments',
    operationId: 'listDepartments',
    summary: 'List the departments that cards have',
    access: ['cards.view'],
    status: 200,
    result: createPageSchema(z.string()),
    handle: ({context}) => listDepartments(context),
  }),
  defineRoute({
    method: 'get',
    path: '/unknown-cards',
    operationId: 'listUnknownCards',
    summary:
      'List the first 10 swipes of unenrolled numbers at a door or floor since a time',
    access: ['cards.edit'],
    query: unknownCardQuerySchema,
    status: 200,
    result: createPageSchema(unknownCardSchema),
    handle: ({actor, context, query}) =>
      listUnknownCards(actor, context, query),
  }),
];
