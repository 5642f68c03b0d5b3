import {
  listHolidayCountries,
  listPublicHolidays,
} from '../../calendar/holidays.js';
import {
  countryQuerySchema,
  holidayCountrySchema,
  holidayQuerySchema,
  publicHolidaySchema,
} from '../../calendar/holidaySchemas.js';
import {
  previewRequestSchema,
  previewSchema,
} from '../../calendar/previewSchemas.js';
import {previewCalendarEntry} from '../../calendar/previewService.js';
import {
  calendarEntryBatchSchema,
  calendarEntrySchema,
  calendarEntryUpdateSchema,
  newCalendarEntrySchema,
} from '../../calendar/schemas.js';
import {
  createCalendarEntries,
  createCalendarEntry,
  deleteCalendarEntry,
  listCalendarEntries,
  updateCalendarEntry,
} from '../../calendar/service.js';
import {createPageSchema, createSinglePage} from '../../common/pagination.js';
import {uuidParamsSchema} from '../../common/schemas.js';
import {defineRoute} from '../route.js';

export const calendarRoutes = [
  defineRoute({
    method: 'get',
    path: '/calendar-entries',
    operationId: 'listCalendarEntries',
    summary: 'List the calendar entries',
    access: ['calendar.edit', 'doors.view', 'elevators.view', 'levels.view'],
    status: 200,
    result: createPageSchema(calendarEntrySchema),
    handle: ({actor, context}) => listCalendarEntries(actor, context),
  }),
  defineRoute({
    method: 'post',
    path: '/calendar-entries',
    operationId: 'createCalendarEntry',
    summary:
      'Create a calendar entry; an unlock also needs the right to control its targets',
    access: ['calendar.edit'],
    body: newCalendarEntrySchema,
    isIdempotent: true,
    status: 201,
    result: calendarEntrySchema,
    handle: ({actor, context, body}) =>
      createCalendarEntry(actor, context, body),
  }),
  defineRoute({
    method: 'put',
    path: '/calendar-entries/{id}',
    operationId: 'updateCalendarEntry',
    summary: 'Edit a calendar entry',
    access: ['calendar.edit'],
    params: uuidParamsSchema,
    body: calendarEntryUpdateSchema,
    isIdempotent: true,
    status: 200,
    result: calendarEntrySchema,
    handle: ({actor, context, params, body}) =>
      updateCalendarEntry(actor, context, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/calendar-entries/{id}',
    operationId: 'deleteCalendarEntry',
    summary: 'Delete a calendar entry',
    access: ['calendar.edit'],
    params: uuidParamsSchema,
    isIdempotent: true,
    status: 204,
    handle: ({actor, context, params}) =>
      deleteCalendarEntry(actor, context, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/calendar-entry-batches',
    operationId: 'createCalendarEntries',
    summary: 'Create several calendar entries, or none if one is refused',
    access: ['calendar.edit'],
    body: calendarEntryBatchSchema,
    isIdempotent: true,
    status: 201,
    result: createPageSchema(calendarEntrySchema),
    handle: ({actor, context, body}) =>
      createCalendarEntries(actor, context, body.entries),
  }),
  defineRoute({
    method: 'post',
    path: '/calendar-previews',
    operationId: 'previewCalendarEntry',
    summary: 'Show what an entry would change, without saving it',
    access: ['calendar.edit'],
    body: previewRequestSchema,
    status: 200,
    result: previewSchema,
    handle: ({actor, context, body}) =>
      previewCalendarEntry(actor, context, body),
  }),
  defineRoute({
    method: 'get',
    path: '/holiday-countries',
    operationId: 'listHolidayCountries',
    summary: 'List the countries and regions that have public holidays',
    access: ['calendar.edit'],
    query: countryQuerySchema,
    status: 200,
    result: createPageSchema(holidayCountrySchema),
    getResultVersion: ({query}) => query.language,
    handle: async ({context, query}) =>
      createSinglePage(
        await listHolidayCountries(
          context.installation.timeZone,
          query.language,
        ),
      ),
  }),
  defineRoute({
    method: 'get',
    path: '/public-holidays',
    operationId: 'listPublicHolidays',
    summary: 'List the whole-day public holidays of a year',
    access: ['calendar.edit'],
    query: holidayQuerySchema,
    status: 200,
    result: createPageSchema(publicHolidaySchema),
    getResultVersion: ({query}) => JSON.stringify(query),
    handle: async ({query}) =>
      createSinglePage(await listPublicHolidays(query)),
  }),
];
