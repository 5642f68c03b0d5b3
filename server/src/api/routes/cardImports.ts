import {z} from 'zod';
import {
  cardImportSchema,
  importQuerySchema,
  MAX_IMPORT_BYTE_COUNT,
} from '../../cardImports/schemas.js';
import {importCards} from '../../cardImports/service.js';
import {defineRoute} from '../route.js';

export const cardImportRoutes = [
  defineRoute({
    method: 'post',
    path: '/card-imports',
    operationId: 'importCards',
    summary: 'Preview a CSV file of cards, or import all of its rows',
    access: ['cards.edit'],
    query: importQuerySchema,
    body: z.instanceof(Buffer).default(Buffer.alloc(0)),
    rawBody: {contentType: 'text/csv', maxByteCount: MAX_IMPORT_BYTE_COUNT},
    isIdempotent: true,
    status: 200,
    result: cardImportSchema,
    handle: ({actor, context, query, body}) =>
      importCards(actor, context, body, query),
  }),
];
