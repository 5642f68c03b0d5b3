import type {AccessLevel, LevelEntry} from '../../src/api/accessLevels';
import type {AccessPoint, Schedule} from '../../src/api/accessPoints';

export const ALWAYS: Schedule = {
  id: 'always',
  name: 'Always',
  intervals: [
    {
      days: ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'],
      start: '00:00',
      end: '24:00',
    },
  ],
};

export const OFFICE_HOURS: Schedule = {
  id: 'office-hours',
  name: 'Office hours',
  intervals: [
    {days: ['mon', 'tue', 'wed', 'thu', 'fri'], start: '08:00', end: '18:00'},
  ],
};

export function buildDoorPoint(id: string, name: string): AccessPoint {
  return {
    id,
    name,
    type: 'door',
    siteId: 'office',
    siteName: 'Head office',
    cabId: null,
    cabName: null,
    label: null,
  };
}

function buildFloorPoint(
  cabId: string,
  cabName: string,
  label: string,
  name: string,
): AccessPoint {
  return {
    ...buildDoorPoint(`${cabId}-${label}`, name),
    type: 'floor',
    cabId,
    cabName,
    label,
  };
}

export const ACCESS_POINTS = [
  buildDoorPoint('d1', 'Front lobby'),
  buildDoorPoint('d3', 'Cafeteria'),
  buildDoorPoint('d12', 'Server room'),
  buildFloorPoint('north', 'North elevator', '3', 'Design'),
  buildFloorPoint('north', 'North elevator', '4', 'Research'),
  buildFloorPoint('south', 'South elevator', '5', 'Finance'),
];

export function buildEntry(
  targetId: string,
  scheduleId = 'always',
  targetType: LevelEntry['targetType'] = 'door',
): LevelEntry {
  return {targetType, targetId, scheduleId};
}

export function buildLevel(overrides: Partial<AccessLevel> = {}): AccessLevel {
  return {
    id: 'level-1',
    name: 'Engineering',
    doorCount: 1,
    floorCount: 0,
    cardCount: 0,
    disabledEntryCount: 0,
    isResponder: false,
    revision: 1,
    entries: [buildEntry('d12', 'office-hours')],
    disabledEntries: [],
    ...overrides,
  };
}
