import {useTranslation} from 'react-i18next';
import {useBiometryType} from '../../hooks/useBiometryType';
import {useSetBiometricUnlock} from '../../queries/biometrics';
import {isBiometricUnlockEnabled} from '../../session/sessionManager';
import {useSession} from '../../session/sessionScope';
import {useSettingsStore} from '../../stores';
import {IconBadge, ListRow, RowGroup, Section} from '../common';
import {BiometricFailureBanner} from '../security';

export function SecuritySettings() {
  const {t} = useTranslation();
  const session = useSession();
  const isEnabled = useSettingsStore(state =>
    isBiometricUnlockEnabled(state, session),
  );
  const biometryType = useBiometryType();
  const change = useSetBiometricUnlock();

  return (
    <>
      <Section title={t('settings.security')}>
        <RowGroup>
          <ListRow
            leading={
              <IconBadge
                icon={biometryType === 'faceId' ? 'faceScan' : 'fingerprint'}
                tone="neutral"
              />
            }
            title={t('settings.biometricUnlock.title')}
            subtitle={
              biometryType === null
                ? t('settings.biometricUnlock.unavailable')
                : t('settings.biometricUnlock.description', {
                    method: t(
                      `security.biometryTypes.${biometryType ?? 'generic'}`,
                    ),
                  })
            }
            toggle={{role: 'switch', isChecked: isEnabled}}
            isDisabled={change.isPending}
            onPress={() => change.mutate(!isEnabled)}
          />
        </RowGroup>
      </Section>
      <BiometricFailureBanner
        failure={change.isError ? 'failed' : change.data}
        context="settings"
      />
    </>
  );
}
