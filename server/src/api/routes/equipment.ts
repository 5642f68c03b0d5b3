import {filterBySite} from '../../authorization/siteAccess.js';
import {createPageSchema, createSinglePage} from '../../common/pagination.js';
import {listAccessPointSummaries} from '../../equipment/accessPointSummaries.js';
import {combineRevisions} from '../../equipment/revision.js';
import {
  accessPointSummarySchema,
  doorSchema,
  elevatorCabSchema,
  partitionSchema,
} from '../../equipment/schemas.js';
import {equipmentItemSchema} from '../../equipmentStatus/schemas.js';
import {defineRoute} from '../route.js';

export const equipmentRoutes = [
  defineRoute({
    method: 'get',
    path: '/equipment',
    operationId: 'listEquipment',
    summary:
      'List the controllers, the panel, the recorder, the cameras and the mail server with their states',
    access: ['equipment.view'],
    getResultVersion: ({context}) => context.equipmentStatus.getVersion(),
    status: 200,
    result: createPageSchema(equipmentItemSchema),
    handle: ({actor, context}) =>
      createSinglePage(context.equipmentStatus.listItems(actor)),
  }),
  defineRoute({
    method: 'get',
    path: '/doors',
    operationId: 'listDoors',
    summary: 'List the doors with their live states',
    access: ['doors.view'],
    getResultVersion: ({context}) =>
      combineRevisions(context.equipment.listAccessPoints()),
    status: 200,
    result: createPageSchema(doorSchema),
    handle: ({actor, context}) =>
      createSinglePage(filterBySite(actor, context.equipment.listDoors())),
  }),
  defineRoute({
    method: 'get',
    path: '/elevator-cabs',
    operationId: 'listElevatorCabs',
    summary: 'List the elevator cabs with the live states of their floors',
    access: ['elevators.view'],
    status: 200,
    result: createPageSchema(elevatorCabSchema),
    handle: ({actor, context}) =>
      createSinglePage(
        filterBySite(actor, context.equipment.listElevatorCabs()),
      ),
  }),
  defineRoute({
    method: 'get',
    path: '/partitions',
    operationId: 'listPartitions',
    summary: 'List the intrusion partitions with their live states',
    access: ['intrusion.view'],
    status: 200,
    result: createPageSchema(partitionSchema),
    handle: ({actor, context}) =>
      createSinglePage(filterBySite(actor, context.equipment.listPartitions())),
  }),
  defineRoute({
    method: 'get',
    path: '/access-points',
    operationId: 'listAccessPoints',
    summary: 'List the names of the doors and floors, without their states',
    access: [
      'alerts.edit',
      'levels.view',
      'levels.edit',
      'cards.view',
      'events.view',
      'calendar.edit',
      'doors.view',
      'elevators.view',
    ],
    getResultVersion: () => 'constant',
    status: 200,
    result: createPageSchema(accessPointSummarySchema),
    handle: ({actor, context}) =>
      createSinglePage(
        filterBySite(actor, listAccessPointSummaries(context.installation)),
      ),
  }),
];
