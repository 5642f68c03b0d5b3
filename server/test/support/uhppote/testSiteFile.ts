import type {z} from 'zod';
import {WEEKDAYS, type Schedule} from '../../../src/schedules/schedule.js';
import type {ConnectionSettings} from '../../../src/adapters/uhppote/settings.js';
import type {siteFileSchema} from '../../../src/siteFile/schema.js';

export type SiteFileInput = z.input<typeof siteFileSchema>;

export const CONTROLLER_ID = 'controller';

export const ALWAYS: Schedule = {
  id: 'always',
  name: 'Always',
  intervals: [{days: [...WEEKDAYS], start: '00:00', end: '24:00'}],
};

export const OFFICE_HOURS: Schedule = {
  id: 'office-hours',
  name: 'Office hours',
  intervals: [{days: WEEKDAYS.slice(0, 5), start: '08:00', end: '18:00'}],
};

export const FRIDAY_NIGHT: Schedule = {
  id: 'friday-night',
  name: 'Friday night',
  intervals: [{days: ['fri'], start: '22:00', end: '06:00'}],
};

/** One controller: "front" on relay 1 with a contact, "vault" on relay 3 with a keypad, and a floor on relay 4. */
export function createSiteFileInput(
  connection: ConnectionSettings,
): SiteFileInput {
  const location = {siteId: 'office', controllerId: CONTROLLER_ID};
  return {
    timeZone: 'Europe/Paris',
    sites: [{id: 'office', name: 'Office'}],
    schedules: [ALWAYS, OFFICE_HOURS, FRIDAY_NIGHT],
    uhppote: {pollIntervalMs: 50, requestTimeoutMs: 250},
    controllers: [{id: CONTROLLER_ID, name: 'Controller', ...connection}],
    doors: [
      {
        id: 'front',
        name: 'Front',
        ...location,
        relayNumber: 1,
        hasDoorContact: true,
      },
      {
        id: 'vault',
        name: 'Vault',
        ...location,
        relayNumber: 3,
        hasKeypad: true,
      },
    ],
    elevatorCabs: [
      {
        id: 'cab',
        name: 'Cab',
        siteId: 'office',
        floors: [
          {
            id: 'floor',
            label: '1',
            name: 'First',
            controllerId: CONTROLLER_ID,
            relayNumber: 4,
          },
        ],
      },
    ],
  };
}
