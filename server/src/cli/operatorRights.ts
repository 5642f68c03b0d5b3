import {
  permissionSchema,
  roleSchema,
  type AssignedRights,
} from '../authorization/permissions.js';
import {StartupError} from '../runtime/startupError.js';
import {parseValue} from './command.js';

export const GRANT_OPTIONS = {
  role: {type: 'string', multiple: true},
  permission: {type: 'string', multiple: true},
} as const;

export const SITE_OPTIONS = {
  site: {type: 'string', multiple: true},
  'all-sites': {type: 'boolean'},
} as const;

export function parseAssignedRights({
  role: roles = [],
  permission: permissions = [],
}: {
  role?: string[];
  permission?: string[];
}): AssignedRights {
  if (roles.length + permissions.length === 0) {
    throw new StartupError('At least one --role or --permission is required.');
  }
  return {
    roles: [...new Set(roles)].map(role =>
      parseValue(`role "${role}"`, roleSchema, role),
    ),
    permissions: [...new Set(permissions)].map(permission =>
      parseValue(`permission "${permission}"`, permissionSchema, permission),
    ),
  };
}

/** Returns null for --all-sites, and undefined without either option. */
export function parseSiteIds({
  site: siteIds,
  'all-sites': hasAllSites,
}: {
  site?: string[];
  'all-sites'?: boolean;
}): string[] | null | undefined {
  if (siteIds && hasAllSites) {
    throw new StartupError('--site and --all-sites exclude each other.');
  }
  return hasAllSites ? null : siteIds && [...new Set(siteIds)];
}
