import {WEEKDAYS, type Weekday} from '../src/schedules/schedule.js';
import type {
  DoorDefinition,
  ElevatorCabDefinition,
  FloorDefinition,
  Installation,
} from '../src/installation/definition.js';

const WORKDAYS: Weekday[] = ['mon', 'tue', 'wed', 'thu', 'fri'];

type DoorOptions = Pick<
  DoorDefinition,
  'unlockScheduleId' | 'cameraId' | 'isAssemblyPoint'
>;
type FloorRow = [label: string, name: string, unlockScheduleId?: string];

function defineDoor(
  id: string,
  name: string,
  siteId: string,
  controllerId: string,
  options?: DoorOptions,
): DoorDefinition {
  return {id, name, siteId, controllerId, ...options};
}

function defineCab(
  id: string,
  name: string,
  siteId: string,
  floorRows: FloorRow[],
): ElevatorCabDefinition {
  const floors = floorRows.map(
    ([label, floorName, unlockScheduleId]): FloorDefinition => ({
      id: `${id}-${label.toLowerCase()}`,
      label,
      name: floorName,
      controllerId: `${id}-controller`,
      unlockScheduleId,
    }),
  );
  return {id, name, siteId, floors};
}

const OFFICE_FLOORS: FloorRow[] = [
  ['P1', 'Parking', 'office-hours'],
  ['G', 'Lobby', 'always'],
  ['1', 'Meeting rooms', 'office-hours'],
  ['2', 'Sales'],
  ['3', 'Engineering'],
  ['4', 'Research'],
  ['5', 'Finance'],
  ['6', 'Executive'],
];

export const demoInstallation: Installation = {
  timeZone: 'Europe/London',
  sites: [
    {id: 'office', name: 'Head office', workingHoursScheduleId: 'office-hours'},
    {id: 'warehouse', name: 'Warehouse'},
  ],
  schedules: [
    {
      id: 'always',
      name: 'Always',
      intervals: [{days: [...WEEKDAYS], start: '00:00', end: '24:00'}],
    },
    {
      id: 'office-hours',
      name: 'Office hours',
      intervals: [{days: WORKDAYS, start: '08:00', end: '18:00'}],
    },
    {
      id: 'weekdays',
      name: 'Weekdays',
      intervals: [{days: WORKDAYS, start: '06:00', end: '22:00'}],
    },
    {
      id: 'daytime',
      name: 'Daytime',
      intervals: [{days: [...WEEKDAYS], start: '07:00', end: '20:00'}],
    },
    {
      id: 'night-shift',
      name: 'Night shift',
      intervals: [{days: WORKDAYS, start: '22:00', end: '06:00'}],
    },
    {
      id: 'cleaning',
      name: 'Cleaning',
      intervals: [
        {days: WORKDAYS, start: '18:00', end: '21:00'},
        {days: ['sat'], start: '08:00', end: '12:00'},
      ],
    },
  ],
  controllers: [
    {id: 'c1', name: 'Ground floor panel'},
    {id: 'c2', name: 'First floor panel'},
    {id: 'c3', name: 'Secure area panel'},
    {id: 'c4', name: 'Upper floors panel'},
    {id: 'c5', name: 'Roof panel'},
    {id: 'c6', name: 'Dock panel'},
    {id: 'c7', name: 'Stores panel'},
    {id: 'north-controller', name: 'North elevator panel'},
    {id: 'south-controller', name: 'South elevator panel'},
    {id: 'freight-controller', name: 'Freight elevator panel'},
  ],
  doors: [
    defineDoor('d1', 'Front lobby', 'office', 'c1', {
      unlockScheduleId: 'office-hours',
      cameraId: 'lobby-camera',
    }),
    defineDoor('d2', 'Staff entrance', 'office', 'c1', {
      cameraId: 'staff-entrance-camera',
    }),
    defineDoor('d3', 'Cafeteria', 'office', 'c1', {
      unlockScheduleId: 'daytime',
    }),
    defineDoor('d4', 'Mail room', 'office', 'c1'),
    defineDoor('d5', 'Meeting suite', 'office', 'c2', {
      unlockScheduleId: 'office-hours',
    }),
    defineDoor('d6', 'Sales floor', 'office', 'c2'),
    defineDoor('d7', 'Stairwell A', 'office', 'c2'),
    defineDoor('d8', 'Stairwell B', 'office', 'c2', {
      cameraId: 'stairwell-camera',
    }),
    defineDoor('d9', 'Engineering lab', 'office', 'c3'),
    defineDoor('d10', 'Records archive', 'office', 'c3'),
    defineDoor('d11', 'Network closet', 'office', 'c3'),
    defineDoor('d12', 'Server room', 'office', 'c3', {
      cameraId: 'server-room-camera',
    }),
    defineDoor('d13', 'Finance office', 'office', 'c4'),
    defineDoor('d14', 'Executive suite', 'office', 'c4'),
    defineDoor('d15', 'Boardroom', 'office', 'c4'),
    defineDoor('d16', 'Bike storage', 'office', 'c4', {isAssemblyPoint: true}),
    defineDoor('d17', 'Roof access', 'office', 'c5'),
    defineDoor('d18', 'Loading dock', 'warehouse', 'c6', {
      cameraId: 'dock-camera',
    }),
    defineDoor('d19', 'Parking gate', 'warehouse', 'c6', {
      cameraId: 'parking-camera',
      isAssemblyPoint: true,
    }),
    defineDoor('d20', 'Warehouse entrance', 'warehouse', 'c6'),
    defineDoor('d21', 'Dispatch office', 'warehouse', 'c6'),
    defineDoor('d22', 'Cold store', 'warehouse', 'c7'),
    defineDoor('d23', 'Tool cage', 'warehouse', 'c7'),
    defineDoor('d24', 'Break room', 'warehouse', 'c7', {
      unlockScheduleId: 'always',
    }),
  ],
  elevatorCabs: [
    defineCab('north', 'North elevator', 'office', OFFICE_FLOORS),
    defineCab('south', 'South elevator', 'office', OFFICE_FLOORS.slice(1, 6)),
    defineCab('freight', 'Freight elevator', 'warehouse', [
      ['B', 'Cold store'],
      ['G', 'Dock level', 'weekdays'],
      ['M', 'Mezzanine'],
    ]),
  ],
  partitions: [
    {id: 'p1', name: 'Offices', siteId: 'office'},
    {id: 'p2', name: 'Records archive', siteId: 'office'},
    {id: 'p3', name: 'Roof and plant', siteId: 'office'},
    {id: 'p4', name: 'Warehouse', siteId: 'warehouse', cameraId: 'dock-camera'},
  ],
  cameras: [
    {id: 'lobby-camera', name: 'Front lobby camera', siteId: 'office'},
    {
      id: 'staff-entrance-camera',
      name: 'Staff entrance camera',
      siteId: 'office',
    },
    {id: 'stairwell-camera', name: 'Stairwell B camera', siteId: 'office'},
    {id: 'server-room-camera', name: 'Server room camera', siteId: 'office'},
    {id: 'dock-camera', name: 'Loading dock camera', siteId: 'warehouse'},
    {id: 'parking-camera', name: 'Parking gate camera', siteId: 'warehouse'},
  ],
};
