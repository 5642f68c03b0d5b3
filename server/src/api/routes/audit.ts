import {
  auditEntrySchema,
  auditOperatorSchema,
  auditQuerySchema,
} from '../../audit/schemas.js';
import {listAuditEntries, listAuditOperators} from '../../audit/service.js';
import {createPageSchema} from '../../common/pagination.js';
import {defineRoute} from '../route.js';

export const auditRoutes = [
  defineRoute({
    method: 'get',
    path: '/audit-entries',
    operationId: 'listAuditEntries',
    summary:
      'List operator actions, newest first; cards.view suffices for area=cards with a targetId',
    access: ['audit.view', 'cards.view'],
    query: auditQuerySchema,
    status: 200,
    result: createPageSchema(auditEntrySchema),
    handle: ({actor, context, query}) =>
      listAuditEntries(actor, context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/audit-operators',
    operationId: 'listAuditOperators',
    summary: 'List the values of the operatorId filter',
    access: ['audit.view'],
    status: 200,
    result: createPageSchema(auditOperatorSchema),
    handle: ({actor, context}) => listAuditOperators(actor, context),
  }),
];
