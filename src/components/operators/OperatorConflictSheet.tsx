import {useTranslation} from 'react-i18next';
import type {Operator} from '../../api/operators';
import type {Schemas} from '../../api/types';
import {listChangedFields} from '../../domain/formValues';
import {getOperatorFormValues} from '../../domain/operatorForm';
import {
  describePermissions,
  describeRoles,
  describeSites,
} from '../../i18n/operatorText';
import {DetailRow, RowGroup} from '../common';
import {ConflictSheet} from '../editor';
import type {OperatorForm} from './useOperatorForm';

type Props = {operator: Operator; sites: Schemas['Site'][]; form: OperatorForm};

export function OperatorConflictSheet({operator, sites, form}: Props) {
  const {t} = useTranslation();
  const textByField = {
    displayName: operator.displayName,
    username: operator.username,
    roles: describeRoles(t, operator),
    permissions: describePermissions(t, operator.permissions),
    siteIds: describeSites(t, operator, sites),
    isTwoStepRequired: t(operator.isTwoStepRequired ? 'audit.yes' : 'audit.no'),
  };
  const changedFields = listChangedFields(
    form.base.values,
    getOperatorFormValues(operator),
  );

  return (
    <ConflictSheet
      form={form}
      {...t('operators.conflict', {returnObjects: true})}
    >
      <RowGroup>
        {changedFields.map(field => (
          <DetailRow
            key={field}
            label={t(`operators.fields.${field}`)}
            value={textByField[field] || t('operators.none')}
          />
        ))}
      </RowGroup>
    </ConflictSheet>
  );
}
