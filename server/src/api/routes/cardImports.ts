import {z} from 'zod';
import {inspectFile} from '../../cardImports/inspectionService.js';
import {MAX_IMPORT_BYTE_COUNT} from '../../cardImports/limits.js';
import {
  cardImportSchema,
  importInspectionSchema,
  importQuerySchema,
  inspectionQuerySchema,
} from '../../cardImports/schemas.js';
import {importCards} from '../../cardImports/service.js';
import {defineRoute} from '../route.js';

const FILE_BODY = {
  body: z.instanceof(Buffer).default(Buffer.alloc(0)),
  rawBody: {
    contentType: 'text/csv',
    otherContentType:
      'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    maxByteCount: MAX_IMPORT_BYTE_COUNT,
  },
};

export const cardImportRoutes = [
  defineRoute({
    method: 'post',
    path: '/card-import-inspections',
    operationId: 'inspectImportFile',
    summary: "List a CSV or XLSX file's columns, and propose what each holds",
    access: ['cards.edit'],
    query: inspectionQuerySchema,
    ...FILE_BODY,
    status: 200,
    result: importInspectionSchema,
    handle: ({context, query, body}) => inspectFile(context, body, query),
  }),
  defineRoute({
    method: 'post',
    path: '/card-imports',
    operationId: 'importCards',
    summary: 'Preview a CSV or XLSX file of cards, or import all of its rows',
    access: ['cards.edit'],
    query: importQuerySchema,
    ...FILE_BODY,
    isIdempotent: true,
    status: 200,
    result: cardImportSchema,
    handle: ({actor, context, query, body}) =>
      importCards(actor, context, body, query),
  }),
];
