import type {Operator} from '../auth/operatorRepository.js';
import type {Actor} from '../authorization/actor.js';
import {
  resolvePermissions,
  type AssignedRights,
} from '../authorization/permissions.js';
import {hasSiteAccess} from '../authorization/siteAccess.js';
import {ProblemError} from '../common/problem.js';

/** Null is the command-line tool, which no rule of this file restricts: it is the last means of recovery. */
export type Administrator = Actor | null;

type Rights = AssignedRights & Pick<Operator, 'siteIds'>;

export function hasAllRights(actor: Administrator, rights: Rights): boolean {
  return (
    actor === null ||
    (hasSiteAccess(actor, rights.siteIds) &&
      resolvePermissions(rights).every(permission =>
        actor.permissions.includes(permission),
      ))
  );
}

export function requireAllRights(actor: Administrator, rights: Rights): void {
  if (!hasAllRights(actor, rights)) {
    throw new ProblemError(
      'NOT_PERMITTED',
      `The operator has, or would get, a permission or site that "${actor?.username}" lacks`,
    );
  }
}

/** A reset asks for no password or code, so it would let a stolen session take its own account over. */
export function requireOtherOperator(
  actor: Administrator,
  operator: Operator,
): void {
  if (actor?.operatorId === operator.id) {
    throw new ProblemError(
      'NOT_PERMITTED',
      'Change your own password or second step under /account',
    );
  }
}

/** The test for operators.edit covers an installation without an `administrator` of all sites. */
const ADMINISTRATOR_TESTS: ((operator: Operator) => boolean)[] = [
  ({roles, siteIds}) => roles.includes('administrator') && siteIds === null,
  operator => resolvePermissions(operator).includes('operators.edit'),
];

/** Only another administrator can replace an expired temporary password. */
function canSignIn({isDisabled, passwordExpiresAt}: Operator): boolean {
  return (
    !isDisabled &&
    (passwordExpiresAt === null || passwordExpiresAt > new Date())
  );
}

/** `operators` are all operators after the change of `before`. */
export function requireRemainingAdministrator(
  actor: Administrator,
  before: Operator,
  operators: Operator[],
): void {
  const usableOperators = operators.filter(canSignIn);
  if (
    actor &&
    canSignIn(before) &&
    ADMINISTRATOR_TESTS.some(
      isAdministrator =>
        isAdministrator(before) && !usableOperators.some(isAdministrator),
    )
  ) {
    throw new ProblemError(
      'LAST_ADMINISTRATOR',
      `Operator "${before.username}" is the last administrator who can sign in`,
    );
  }
}
