import {useTranslation} from 'react-i18next';
import {useFormatter} from '../../i18n/useFormatter';

/** Returns a function that names tonight's midnight in words, since "00:00" would carry tomorrow's date. */
export function useFormatLoanEnd(): (endsAt: string) => string {
  const {t} = useTranslation();
  const {formatTime, formatTimeAndDate, getLocalDate} = useFormatter();
  return endsAt =>
    formatTime(endsAt) === '00:00' &&
    getLocalDate(Date.parse(endsAt) - 1) === getLocalDate()
      ? t('cardProfile.loan.tonight')
      : formatTimeAndDate(endsAt);
}
