import {useTranslation} from 'react-i18next';
import type {Operator, OperatorAction} from '../../api/operators';
import {useFormatter} from '../../i18n/useFormatter';
import {useIsOnline} from '../../session/connectionHooks';
import {Banner, IconBadge, ListRow, RowGroup, TextButton} from '../common';
import {OperatorStatePill} from './OperatorStatePill';

type Props = {operator: Operator; onAction: (action: OperatorAction) => void};

export function OperatorSummary({operator, onAction}: Props) {
  const {t} = useTranslation();
  const {formatTimeAndDate} = useFormatter();
  const isOnline = useIsOnline();
  const {lastSignInAt, lockedUntil, isManageable} = operator;

  return (
    <>
      <RowGroup>
        <ListRow
          leading={<IconBadge icon="user" />}
          title={operator.username}
          subtitle={
            lastSignInAt
              ? t('operators.lastSignIn', {
                  time: formatTimeAndDate(lastSignInAt),
                })
              : t('operators.neverSignedIn')
          }
          trailing={<OperatorStatePill state={operator.state} />}
        />
      </RowGroup>
      {lockedUntil && (
        <Banner
          tone="warning"
          icon="lock"
          title={t('operators.lockout.title', {
            time: formatTimeAndDate(lockedUntil),
          })}
          message={t('operators.lockout.message')}
          action={
            isManageable && (
              <TextButton
                label={t('operators.actions.unlock.label')}
                isDisabled={!isOnline}
                onPress={() => onAction('unlock')}
              />
            )
          }
        />
      )}
      {!isManageable && (
        <Banner
          tone="neutral"
          {...t('operators.readOnly', {returnObjects: true})}
        />
      )}
    </>
  );
}
