import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useLanguage} from '../../i18n/useLanguage';
import {
  findDeviceLanguage,
  LANGUAGE_NAMES,
  LANGUAGES,
} from '../../domain/languages';
import {useServices} from '../../services/services';
import {useSession} from '../../session/sessionScope';
import {useSettingsStore} from '../../stores';
import {joinDetails} from '../../utils/text';
import {IconBadge, ListRow, OptionSheet, RowGroup, Section} from '../common';

export function AppSettings() {
  const {t} = useTranslation();
  const {appVersion, languageTags} = useServices().deviceInfo;
  const {version: serverVersion} = useSession();
  const language = useLanguage();
  const selectedLanguage = useSettingsStore(state => state.language);
  const setLanguage = useSettingsStore(state => state.setLanguage);
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);

  return (
    <Section title={t('settings.app')}>
      <RowGroup>
        <ListRow
          leading={<IconBadge icon="language" tone="neutral" />}
          title={t('settings.language')}
          subtitle={LANGUAGE_NAMES[language]}
          hasChevron
          onPress={() => setIsChoosingLanguage(true)}
        />
        <ListRow
          leading={<IconBadge icon="info" tone="neutral" />}
          title={t('settings.versions.title')}
          subtitle={joinDetails(
            t('settings.versions.app', {version: appVersion}),
            t('settings.versions.server', {version: serverVersion}),
          )}
        />
      </RowGroup>
      <OptionSheet
        isVisible={isChoosingLanguage}
        title={t('settings.language')}
        options={[
          {
            value: null,
            title: t('settings.deviceLanguage'),
            subtitle: LANGUAGE_NAMES[findDeviceLanguage(languageTags)],
          },
          ...LANGUAGES.map(value => ({value, title: LANGUAGE_NAMES[value]})),
        ]}
        value={selectedLanguage}
        onChange={setLanguage}
        onClose={() => setIsChoosingLanguage(false)}
      />
    </Section>
  );
}
