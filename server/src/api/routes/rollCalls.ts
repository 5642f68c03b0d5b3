import {createPageSchema} from '../../common/pagination.js';
import {uuidParamsSchema} from '../../common/schemas.js';
import {REPORT_FORMATS} from '../../reports/formats.js';
import {exportRollCall} from '../../rollCalls/fileService.js';
import {
  getPeoplePageVersion,
  listPeople,
  listRollCalls,
} from '../../rollCalls/readService.js';
import {
  endRequestSchema,
  fileQuerySchema,
  newPersonSchema,
  peoplePageSchema,
  peopleQuerySchema,
  personParamsSchema,
  personStatusRequestSchema,
  rollCallChangeSchema,
  rollCallQuerySchema,
  rollCallRequestSchema,
  rollCallSchema,
} from '../../rollCalls/schemas.js';
import {
  addPerson,
  endRollCall,
  removePerson,
  setPersonStatus,
  startRollCall,
} from '../../rollCalls/service.js';
import {defineRoute} from '../route.js';

export const rollCallRoutes = [
  defineRoute({
    method: 'get',
    path: '/roll-calls',
    operationId: 'listRollCalls',
    summary: 'List the roll calls, newest first',
    access: ['rollCall.run'],
    query: rollCallQuerySchema,
    status: 200,
    result: createPageSchema(rollCallSchema),
    handle: ({actor, context, query}) => listRollCalls(actor, context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/roll-calls',
    operationId: 'startRollCall',
    summary: 'Start a roll call at a site, or extend or get its running one',
    access: ['rollCall.run'],
    body: rollCallRequestSchema,
    isIdempotent: true,
    status: 201,
    result: rollCallSchema,
    handle: ({actor, context, body}) => startRollCall(actor, context, body),
  }),
  defineRoute({
    method: 'get',
    path: '/roll-calls/{id}/people',
    operationId: 'listRollCallPeople',
    summary:
      'List the people of a roll call, or those changed after a revision',
    access: ['rollCall.run'],
    params: uuidParamsSchema,
    query: peopleQuerySchema,
    getResultVersion: ({actor, context, params, query}) =>
      getPeoplePageVersion(actor, context, params.id, query),
    status: 200,
    result: peoplePageSchema,
    handle: ({actor, context, params, query}) =>
      listPeople(actor, context, params.id, query),
  }),
  defineRoute({
    method: 'post',
    path: '/roll-calls/{id}/people',
    operationId: 'addRollCallPerson',
    summary: 'Add someone who did not badge to a roll call',
    access: ['rollCall.run'],
    params: uuidParamsSchema,
    body: newPersonSchema,
    isIdempotent: true,
    status: 201,
    result: rollCallChangeSchema,
    handle: ({actor, context, params, body}) =>
      addPerson(actor, context, params.id, body),
  }),
  defineRoute({
    method: 'put',
    path: '/roll-calls/{id}/people/{personId}/status',
    operationId: 'setRollCallPersonStatus',
    summary: 'Mark a person safe, or missing again',
    access: ['rollCall.run'],
    params: personParamsSchema,
    body: personStatusRequestSchema,
    isIdempotent: true,
    status: 200,
    result: rollCallChangeSchema,
    handle: ({actor, context, params, body}) =>
      setPersonStatus(actor, context, params, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/roll-calls/{id}/people/{personId}',
    operationId: 'removeRollCallPerson',
    summary: 'Remove someone whom an operator added to a roll call',
    access: ['rollCall.run'],
    params: personParamsSchema,
    status: 200,
    result: rollCallChangeSchema,
    handle: ({actor, context, params}) => removePerson(actor, context, params),
  }),
  defineRoute({
    method: 'post',
    path: '/roll-calls/{id}/end',
    operationId: 'endRollCall',
    summary: 'End a roll call, which keeps it as a record',
    access: ['rollCall.run'],
    params: uuidParamsSchema,
    body: endRequestSchema,
    isIdempotent: true,
    status: 200,
    result: rollCallChangeSchema,
    handle: ({actor, context, params, body}) =>
      endRollCall(actor, context, params.id, body.missingCount),
  }),
  defineRoute({
    method: 'get',
    path: '/roll-calls/{id}/file',
    operationId: 'getRollCallFile',
    summary: 'Download a running or ended roll call',
    access: ['rollCall.run'],
    params: uuidParamsSchema,
    query: fileQuerySchema,
    status: 200,
    rawResultContentTypes: Object.values(REPORT_FORMATS).map(
      format => format.contentType,
    ),
    async handle({actor, context, params, query, response}) {
      const file = await exportRollCall(actor, context, params.id, query);
      response.attachment(file.name).type(file.contentType).send(file.bytes);
    },
  }),
];
