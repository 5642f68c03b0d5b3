import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useLanguage} from './useLanguage';
import {useServices} from '../services/services';
import {useSession, useSessionScope} from '../session/sessionScope';
import {createFormatter, getDateLocale, type Formatter} from './formatter';

export function useFormatter(): Formatter {
  const {t} = useTranslation();
  const {timeZone} = useSession();
  const {getServerTime} = useSessionScope();
  const dateLocale = getDateLocale(
    useLanguage(),
    useServices().deviceInfo.languageTags,
  );
  return useMemo(
    () => createFormatter({t, dateLocale, timeZone, getServerTime}),
    [t, dateLocale, timeZone, getServerTime],
  );
}
