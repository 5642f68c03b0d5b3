import openApiDocument from '../../server/openapi.json';
import type {Page, Permission, Schemas} from '../../src/api/types';
import type {ServerProfile} from '../../src/domain/serverProfile';

export const ALL_PERMISSIONS = openApiDocument.components.schemas.Permission
  .enum as Permission[];

export function buildPage<Item>(
  items: Item[],
  nextCursor: string | null = null,
): Page<Item> {
  return {items, nextCursor};
}

export function buildServerProfile(
  overrides: Partial<ServerProfile> = {},
): ServerProfile {
  return {
    id: 'server-1',
    name: 'Head office',
    host: 'access.example.com',
    port: 443,
    useTls: true,
    version: '6.04',
    modules: ['video', 'intrusion'],
    lastUsedAt: null,
    rememberedUsername: null,
    ...overrides,
  };
}

export function buildSession(
  overrides: Partial<Schemas['Session']> = {},
): Schemas['Session'] {
  return {
    operatorId: 'operator-1',
    username: 'guard',
    displayName: 'Front desk',
    permissions: ALL_PERMISSIONS,
    siteIds: null,
    expiresAt: new Date(Date.now() + 12 * 60 * 60_000).toISOString(),
    timeZone: 'Europe/London',
    isDatabaseWritable: true,
    serverTime: new Date().toISOString(),
    version: '6.04',
    modules: ['video', 'intrusion'],
    ...overrides,
  };
}

export function omitPermissions(...omitted: Permission[]) {
  return {
    permissions: ALL_PERMISSIONS.filter(name => !omitted.includes(name)),
  };
}
