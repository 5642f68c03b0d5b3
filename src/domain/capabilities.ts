import type {Permission, Schemas} from '../api/types';
import {compareVersions} from './version';

const MIN_VERSION_WITH_MODULES = '6.04';

type Capabilities = Pick<
  Schemas['Session'],
  'permissions' | 'version' | 'modules'
>;

const MODULE_BY_PERMISSION: Partial<Record<Permission, Schemas['Module']>> = {
  'video.view': 'video',
  'intrusion.view': 'intrusion',
  'intrusion.control': 'intrusion',
};

export function listUsableModules({
  version,
  modules,
}: Schemas['ServerInfo']): Schemas['Module'][] {
  return compareVersions(version, MIN_VERSION_WITH_MODULES) >= 0 ? modules : [];
}

/** True when the operator has `permission` and the server offers the module that it belongs to. cards.view implies cards.lookup. */
export function isPermitted(
  capabilities: Capabilities,
  permission: Permission,
): boolean {
  const moduleName = MODULE_BY_PERMISSION[permission];
  const {permissions} = capabilities;
  return (
    (permissions.includes(permission) ||
      (permission === 'cards.lookup' && permissions.includes('cards.view'))) &&
    (moduleName === undefined ||
      listUsableModules(capabilities).includes(moduleName))
  );
}
