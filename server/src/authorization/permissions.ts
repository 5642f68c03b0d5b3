import {z} from 'zod';

export const permissionSchema = z
  .enum([
    'doors.view',
    'doors.control',
    'elevators.view',
    'elevators.control',
    'events.view',
    'events.acknowledge',
    'cards.lookup',
    'cards.view',
    'cards.edit',
    'levels.view',
    'levels.edit',
    'levels.assign',
    'calendar.edit',
    'plans.edit',
    'alerts.edit',
    'reports.request',
    'reports.administer',
    'video.view',
    'intrusion.view',
    'intrusion.control',
    'lockdown.start',
    'lockdown.end',
    'rollCall.run',
    'equipment.view',
    'audit.view',
    'operators.edit',
  ])
  .meta({id: 'Permission'});

export type Permission = z.infer<typeof permissionSchema>;

export const PERMISSIONS_BY_ROLE = {
  administrator: permissionSchema.options,
  guard: [
    'doors.view',
    'doors.control',
    'elevators.view',
    'elevators.control',
    'events.view',
    'events.acknowledge',
    'cards.lookup',
    'video.view',
    'intrusion.view',
    'intrusion.control',
    'lockdown.start',
    'rollCall.run',
    'equipment.view',
  ],
  cardAdministrator: [
    'cards.view',
    'cards.edit',
    'levels.view',
    'levels.assign',
  ],
  observer: ['doors.view', 'elevators.view', 'events.view', 'intrusion.view'],
} satisfies Record<string, Permission[]>;

export type Role = keyof typeof PERMISSIONS_BY_ROLE;

export const roleSchema = z.enum(Object.keys(PERMISSIONS_BY_ROLE) as Role[]);

/** What is stored for an operator. `permissions` adds to those of `roles`. */
export type AssignedRights = {roles: Role[]; permissions: Permission[]};

export function resolvePermissions({
  roles,
  permissions,
}: AssignedRights): Permission[] {
  const granted = new Set([
    ...roles.flatMap(role => PERMISSIONS_BY_ROLE[role]),
    ...permissions,
  ]);
  return permissionSchema.options.filter(permission => granted.has(permission));
}
