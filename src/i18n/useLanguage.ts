import {findDeviceLanguage, type Language} from '../domain/languages';
import {useServices} from '../services/services';
import {useSettingsStore} from '../stores';

export function useLanguage(): Language {
  const {languageTags} = useServices().deviceInfo;
  return (
    useSettingsStore(state => state.language) ??
    findDeviceLanguage(languageTags)
  );
}
