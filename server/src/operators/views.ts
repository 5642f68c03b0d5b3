import type {AuditSnapshot} from '../audit/repository.js';
import {PERMISSIONS_BY_ROLE, roleSchema} from '../authorization/permissions.js';
import type {OperatorRecord, StoredSite} from './repository.js';
import {hasAllRights, type Administrator} from './rules.js';
import type {OperatorView} from './schemas.js';

export function listRoles() {
  return roleSchema.options.map(id => ({
    id,
    permissions: PERMISSIONS_BY_ROLE[id],
  }));
}

export function describeOperator(
  actor: Administrator,
  operator: OperatorRecord,
): OperatorView {
  const state = getOperatorState(operator);
  return {
    id: operator.id,
    revision: operator.revision,
    username: operator.username,
    displayName: operator.displayName,
    roles: operator.roles,
    permissions: operator.permissions,
    siteIds: operator.siteIds,
    isTwoStepRequired: operator.isTwoStepRequired,
    state,
    lockedUntil: formatTime(state === 'locked' ? operator.lockoutEnd : null),
    temporaryPasswordExpiresAt: formatTime(operator.passwordExpiresAt),
    twoStepEnabledAt: formatTime(operator.twoStepEnabledAt),
    lastSignInAt: formatTime(operator.lastSignInAt),
    sessionCount: operator.sessionCount,
    isManageable: hasAllRights(actor, operator),
  };
}

export function createSnapshot(
  operator: OperatorRecord,
  sites: StoredSite[],
): AuditSnapshot {
  return {
    name: operator.displayName,
    username: operator.username,
    state: getOperatorState(operator),
    roles: operator.roles,
    permissions: operator.permissions,
    hasAllSites: operator.siteIds === null,
    sites: sites
      .filter(({id}) => operator.siteIds?.includes(id))
      .map(({name}) => name),
    isTwoStepRequired: operator.isTwoStepRequired,
  };
}

function getOperatorState({isDisabled, lockoutEnd}: OperatorRecord) {
  if (isDisabled) {
    return 'disabled';
  }
  return lockoutEnd && lockoutEnd > new Date() ? 'locked' : 'active';
}

function formatTime(time: Date | null): string | null {
  return time?.toISOString() ?? null;
}
