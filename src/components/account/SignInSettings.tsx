import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {Account} from '../../api/account';
import {describeTwoStep} from '../../i18n/operatorText';
import {useFormatter} from '../../i18n/useFormatter';
import {IconBadge, ListRow, RowGroup, Section} from '../common';

const LOW_RECOVERY_CODE_COUNT = 2;

export function SignInSettings({account}: {account: Account}) {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const isOn = account.twoStepEnabledAt !== null;
  const count = account.recoveryCodeCount;

  return (
    <Section title={t('operators.signIn')}>
      <RowGroup>
        <ListRow
          leading={<IconBadge icon="key" tone="neutral" />}
          title={t('account.password.title')}
          subtitle={t('account.password.effect')}
          hasChevron
          onPress={() => navigation.navigate('PasswordChange')}
        />
        <ListRow
          leading={
            <IconBadge icon="phone" tone={isOn ? 'secure' : 'neutral'} />
          }
          title={t('account.twoStep.title')}
          subtitle={describeTwoStep(t, formatter, account)}
          note={
            isOn && count <= LOW_RECOVERY_CODE_COUNT
              ? t('account.twoStep.recoveryCodeCount', {count})
              : undefined
          }
          hasChevron
          onPress={() => navigation.navigate('TwoStep')}
        />
      </RowGroup>
    </Section>
  );
}
