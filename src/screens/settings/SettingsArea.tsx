import {useTranslation} from 'react-i18next';
import {AreaScreen, ScrollContent} from '../../components/layout';
import {
  AccountSettings,
  AlertSettings,
  AppSettings,
  SecuritySettings,
} from '../../components/settings';
import {AreaStack} from '../../navigation/AreaStack';

export function SettingsArea() {
  const {t} = useTranslation();
  return (
    <AreaStack>
      <AreaScreen title={t('settings.title')}>
        <ScrollContent>
          <AccountSettings />
          <SecuritySettings />
          <AlertSettings />
          <AppSettings />
        </ScrollContent>
      </AreaScreen>
    </AreaStack>
  );
}
