import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import type {Role, RoleDefinition} from '../../api/operators';
import {listRolePermissions} from '../../domain/operatorForm';
import {getFieldErrorText} from '../../i18n/errorText';
import {describePermissions} from '../../i18n/operatorText';
import {useSession} from '../../session/sessionScope';
import {toggleItem} from '../../utils/lists';
import {
  BottomSheet,
  Button,
  FieldNote,
  ListRow,
  RowGroup,
  Section,
} from '../common';
import type {OperatorFieldProps} from './useOperatorForm';

const ROLE_ORDER: Role[] = [
  'guard',
  'cardAdministrator',
  'observer',
  'administrator',
];

/** Offers only what the signed-in operator has, and so may grant. */
export function RoleSection({
  form,
  isDisabled,
  roles: definitions,
}: OperatorFieldProps & {roles: RoleDefinition[]}) {
  const {t} = useTranslation();
  const ownPermissions = useSession().permissions;
  const {control, trigger, formState} = form.methods;
  const {field: roles, fieldState} = useController({control, name: 'roles'});
  const {field: permissions} = useController({control, name: 'permissions'});
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const rolePermissions = listRolePermissions(definitions, roles.value);
  const extraPermissions = permissions.value.filter(
    permission => !rolePermissions.includes(permission),
  );
  const otherPermissions = ownPermissions.filter(
    permission => !rolePermissions.includes(permission),
  );
  const canGrantRole = (role: Role) =>
    listRolePermissions(definitions, [role]).every(permission =>
      ownPermissions.includes(permission),
    );

  return (
    <Section title={t('operators.fields.roles')}>
      <RowGroup>
        {ROLE_ORDER.map(role => (
          <ListRow
            key={role}
            title={t(`operators.roles.${role}.title`)}
            subtitle={t(`operators.roles.${role}.description`)}
            toggle={{role: 'checkbox', isChecked: roles.value.includes(role)}}
            isDisabled={isDisabled || !canGrantRole(role)}
            onPress={() => roles.onChange(toggleItem(roles.value, role))}
          />
        ))}
        {otherPermissions.length + extraPermissions.length > 0 && (
          <ListRow
            title={t('operators.fields.permissions')}
            subtitle={
              describePermissions(t, extraPermissions) || t('operators.none')
            }
            hasChevron
            isDisabled={isDisabled}
            onPress={() => {
              Keyboard.dismiss();
              setIsSheetOpen(true);
            }}
          />
        )}
      </RowGroup>
      <FieldNote error={getFieldErrorText(t, fieldState.error)} />
      <BottomSheet
        isVisible={isSheetOpen}
        title={t('operators.fields.permissions')}
        message={t('operators.permissionsHint')}
        onClose={() => setIsSheetOpen(false)}
        footer={
          <Button
            label={t('common.done')}
            onPress={() => setIsSheetOpen(false)}
          />
        }
      >
        <RowGroup>
          {otherPermissions.map(permission => (
            <ListRow
              key={permission}
              title={describePermissions(t, [permission])}
              toggle={{
                role: 'checkbox',
                isChecked: permissions.value.includes(permission),
              }}
              onPress={() => {
                permissions.onChange(toggleItem(permissions.value, permission));
                if (formState.isSubmitted) {
                  trigger('roles');
                }
              }}
            />
          ))}
        </RowGroup>
      </BottomSheet>
    </Section>
  );
}
