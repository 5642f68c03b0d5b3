import * as yup from 'yup';
import type {Operator, Role, RoleDefinition} from '../api/operators';
import type {Permission} from '../api/types';
import {mergeFields, mergeIds} from './formValues';
import {MAX_USERNAME_LENGTH} from './signInForm';

export const MAX_DISPLAY_NAME_LENGTH = 50;

/** Messages are translation keys. */
export const operatorFormSchema = yup.object({
  displayName: yup
    .string()
    .trim()
    .required('operators.errors.nameRequired')
    .max(MAX_DISPLAY_NAME_LENGTH),
  username: yup
    .string()
    .trim()
    .required('operators.errors.usernameRequired')
    .max(MAX_USERNAME_LENGTH),
  roles: yup
    .array(yup.string<Role>().required())
    .required()
    .when('permissions', ([permissions], schema) =>
      permissions.length > 0
        ? schema
        : schema.min(1, 'operators.errors.roleRequired'),
    ),
  permissions: yup.array(yup.string<Permission>().required()).required(),
  siteIds: yup
    .array(yup.string().required())
    .min(1, 'operators.errors.siteRequired')
    .defined()
    .nullable(),
  isTwoStepRequired: yup.boolean().required(),
});

export type OperatorFormValues = yup.InferType<typeof operatorFormSchema>;

/** A new operator starts with no role and no site, so that each is a choice. */
export function getOperatorFormValues(operator?: Operator): OperatorFormValues {
  return {
    displayName: operator?.displayName ?? '',
    username: operator?.username ?? '',
    roles: operator?.roles ?? [],
    permissions: operator?.permissions ?? [],
    siteIds: operator ? operator.siteIds : [],
    isTwoStepRequired: operator?.isTwoStepRequired ?? false,
  };
}

/** Merges the lists item by item, so that a right that a colleague has withdrawn does not return. */
export function mergeOperatorValues(
  base: OperatorFormValues,
  edited: OperatorFormValues,
  latest: OperatorFormValues,
): OperatorFormValues {
  const merged = mergeFields(base, edited, latest);
  return {
    ...merged,
    roles: mergeIds(base.roles, edited.roles, latest.roles),
    permissions: mergeIds(
      base.permissions,
      edited.permissions,
      latest.permissions,
    ),
    siteIds:
      edited.siteIds && latest.siteIds
        ? mergeIds(base.siteIds ?? [], edited.siteIds, latest.siteIds)
        : merged.siteIds,
  };
}

export function listRolePermissions(
  definitions: RoleDefinition[],
  roles: Role[],
): Permission[] {
  return definitions
    .filter(({id}) => roles.includes(id))
    .flatMap(({permissions}) => permissions);
}
