import {
  permissionSchema,
  PERMISSIONS_BY_ROLE,
  roleSchema,
  type Permission,
} from '../authorization/permissions.js';
import {StartupError} from '../runtime/startupError.js';
import {parseValue} from './command.js';

export const PERMISSION_OPTIONS = {
  role: {type: 'string', multiple: true},
  permission: {type: 'string', multiple: true},
} as const;

/** Returns the union of the roles' permissions and the single ones. */
export function parsePermissions({
  role: roles = [],
  permission: permissions = [],
}: {
  role?: string[];
  permission?: string[];
}): Permission[] {
  const grantedPermissions = new Set([
    ...roles.flatMap(
      role =>
        PERMISSIONS_BY_ROLE[parseValue(`role "${role}"`, roleSchema, role)],
    ),
    ...permissions.map(permission =>
      parseValue(`permission "${permission}"`, permissionSchema, permission),
    ),
  ]);
  if (grantedPermissions.size === 0) {
    throw new StartupError('At least one --role or --permission is required.');
  }
  return permissionSchema.options.filter(permission =>
    grantedPermissions.has(permission),
  );
}

/** Names the largest roles that `permissions` cover, then the permissions that remain. */
export function describePermissions(permissions: Permission[]): string {
  const names: string[] = [];
  const remainingPermissions = new Set(permissions);
  for (const role of roleSchema.options) {
    const rolePermissions: Permission[] = PERMISSIONS_BY_ROLE[role];
    if (
      rolePermissions.every(permission => permissions.includes(permission)) &&
      rolePermissions.some(permission => remainingPermissions.has(permission))
    ) {
      names.push(role);
      rolePermissions.forEach(permission =>
        remainingPermissions.delete(permission),
      );
    }
  }
  return [...names, ...remainingPermissions].join(', ');
}
