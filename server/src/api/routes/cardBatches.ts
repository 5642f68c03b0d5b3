import {
  cardBatchEffectSchema,
  cardBatchSchema,
} from '../../cards/batchSchemas.js';
import {applyCardBatch, previewCardBatch} from '../../cards/batchService.js';
import {defineRoute} from '../route.js';

export const cardBatchRoutes = [
  defineRoute({
    method: 'post',
    path: '/card-batches',
    operationId: 'applyCardBatch',
    summary:
      'Change up to 10,000 cards in one transaction. Changing levels also needs levels.assign.',
    access: ['cards.edit'],
    body: cardBatchSchema,
    isIdempotent: true,
    status: 200,
    result: cardBatchEffectSchema,
    handle: ({actor, context, body}) => applyCardBatch(actor, context, body),
  }),
  defineRoute({
    method: 'post',
    path: '/card-batches/preview',
    operationId: 'previewCardBatch',
    summary: 'State the effect of a batch without applying it',
    access: ['cards.edit'],
    body: cardBatchSchema,
    status: 200,
    result: cardBatchEffectSchema,
    handle: ({actor, context, body}) => previewCardBatch(actor, context, body),
  }),
];
