import type {TFunction} from 'i18next';
import {hasErrorCode} from '../api/apiError';
import type {Operator} from '../api/operators';
import type {Permission, Schemas} from '../api/types';
import type {ErrorText} from './errorText';
import type {Formatter} from './formatter';

export function describeTwoStep(
  t: TFunction,
  {formatDate, getLocalDate}: Formatter,
  {twoStepEnabledAt}: Pick<Operator, 'twoStepEnabledAt'>,
): string {
  return twoStepEnabledAt
    ? t('account.twoStep.onSince', {
        date: formatDate(getLocalDate(twoStepEnabledAt)),
      })
    : t('account.twoStep.off');
}

export function describeRoles(t: TFunction, {roles}: Operator): string {
  return roles.map(role => t(`operators.roles.${role}.title`)).join(', ');
}

export function describePermissions(
  t: TFunction,
  permissions: Permission[],
): string {
  return permissions
    .map(permission => t(`operators.permissions.${permission}`))
    .join(', ');
}

/** A site that has left the site file shows as its id. */
export function describeSites(
  t: TFunction,
  {siteIds}: Pick<Operator, 'siteIds'>,
  sites: Schemas['Site'][],
): string {
  return (
    siteIds
      ?.map(id => sites.find(site => site.id === id)?.name ?? id)
      .join(', ') ?? t('operators.allSites')
  );
}

export function findOperatorErrorText(
  t: TFunction,
  error: unknown,
): ErrorText | undefined {
  return hasErrorCode(error, 'LAST_ADMINISTRATOR')
    ? t('operators.errors.lastAdministrator', {returnObjects: true})
    : undefined;
}
