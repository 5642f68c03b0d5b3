import {useTranslation} from 'react-i18next';
import {findMatchingPreset, type DateRange} from '../../domain/dateRange';
import {useFormatter} from '../../i18n/useFormatter';

/** Returns a function that names a range by its preset, such as "Last month", or else by its dates. */
export function useDescribeRange(): (range: DateRange) => string {
  const {t} = useTranslation();
  const {formatDateRange, getLocalDate} = useFormatter();
  return range => {
    const preset = findMatchingPreset(range, getLocalDate());
    return preset ? t(`dateRange.presets.${preset}`) : formatDateRange(range);
  };
}
