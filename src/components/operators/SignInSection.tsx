import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {Operator, OperatorAction} from '../../api/operators';
import {useServerTime} from '../../hooks/useServerTime';
import {describeTwoStep} from '../../i18n/operatorText';
import {useFormatter} from '../../i18n/useFormatter';
import {useOpenLinkedDetail} from '../../navigation/useOpenLinkedDetail';
import {useIsOnline} from '../../session/connectionHooks';
import {useSession} from '../../session/sessionScope';
import {IconBadge, ListRow, RowGroup, Section} from '../common';
import {ICON_BY_ACTION} from './OperatorActionSheet';
import type {OperatorFieldProps} from './useOperatorForm';

type Props = OperatorFieldProps & {
  operator: Operator | undefined;
  onAction: (action: OperatorAction) => void;
};

export function SignInSection({form, isDisabled, operator, onAction}: Props) {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const isOnline = useIsOnline();
  const now = useServerTime(60_000);
  const openLinkedDetail = useOpenLinkedDetail();
  const isSelf = useSession().operatorId === operator?.id;
  const other = isSelf ? undefined : operator;
  const {field: requirement} = useController({
    control: form.methods.control,
    name: 'isTwoStepRequired',
  });

  function renderAction(
    action: OperatorAction,
    subtitle: string,
    note?: string,
  ) {
    return (
      <ListRow
        leading={
          <IconBadge
            icon={ICON_BY_ACTION[action]}
            tone={action === 'disable' ? 'critical' : 'neutral'}
          />
        }
        title={t(`operators.actions.${action}.label`)}
        subtitle={subtitle}
        note={note}
        hasChevron
        isDisabled={isDisabled || !isOnline}
        onPress={() => onAction(action)}
      />
    );
  }

  function describeTemporaryPassword(expiresAt: string | null) {
    if (expiresAt === null) {
      return undefined;
    }
    return Date.parse(expiresAt) <= now
      ? t('operators.temporaryPassword.expired')
      : t('operators.temporaryPassword.pending', {
          time: formatter.formatTimeAndDate(expiresAt),
        });
  }

  const count = other?.sessionCount ?? 0;
  return (
    <Section title={t('operators.signIn')}>
      <RowGroup>
        {other &&
          renderAction(
            'resetPassword',
            t('operators.temporaryPassword.effect'),
            describeTemporaryPassword(other.temporaryPasswordExpiresAt),
          )}
        <ListRow
          leading={<IconBadge icon="shieldCheck" tone="neutral" />}
          title={t('operators.fields.isTwoStepRequired')}
          subtitle={t(
            operator?.twoStepEnabledAt
              ? 'operators.requirement.enrolled'
              : 'operators.requirement.notEnrolled',
          )}
          toggle={{role: 'switch', isChecked: requirement.value}}
          isDisabled={isDisabled}
          onPress={() => requirement.onChange(!requirement.value)}
        />
        {other?.twoStepEnabledAt &&
          renderAction('resetTwoStep', describeTwoStep(t, formatter, other))}
        {count > 0 &&
          renderAction('endSessions', t('operators.sessionCount', {count}))}
        {other &&
          (other.state === 'disabled'
            ? renderAction('enable', t('operators.enableEffect'))
            : renderAction('disable', t('operators.disableEffect')))}
        {isSelf && (
          <ListRow
            leading={<IconBadge icon="key" tone="neutral" />}
            title={t('account.title')}
            subtitle={t('account.summary')}
            hasChevron
            onPress={() =>
              openLinkedDetail({name: 'Account', params: undefined})
            }
          />
        )}
      </RowGroup>
    </Section>
  );
}
