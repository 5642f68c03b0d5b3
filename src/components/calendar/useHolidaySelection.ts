import {useMemo, useState} from 'react';
import type {NewCalendarEntry} from '../../api/calendar';
import type {Schemas} from '../../api/types';
import {isHolidayClosed} from '../../domain/calendar';
import {useOpenDraft, useRestoredDraft} from '../../hooks/useDraft';
import {useFormatter} from '../../i18n/useFormatter';
import {
  useAddEntries,
  useCalendarEntries,
  usePublicHolidays,
} from '../../queries/calendar';
import {toggleItem} from '../../utils/lists';

/** The region code that stands for the whole country. */
export const NO_REGION = '';

export type HolidaySelection = ReturnType<typeof useHolidaySelection>;

export function useHolidaySelection(
  countries: Schemas['HolidayCountry'][],
  allSiteIds: string[],
) {
  const today = useFormatter().getLocalDate();
  const currentYear = Number(today.slice(0, 4));
  const restoredChoice = useRestoredDraft('holidays');
  const [source, setSource] = useState(
    restoredChoice?.source ?? {
      country: countries.find(({isLocal}) => isLocal)?.code,
      region: NO_REGION,
      year: currentYear,
    },
  );
  const [siteIds, setSiteIds] = useState(restoredChoice?.siteIds ?? allSiteIds);
  const [checkedIds, setCheckedIds] = useState(
    restoredChoice?.checkedIds ?? [],
  );
  const draft = useMemo(
    () => (checkedIds.length > 0 ? {source, siteIds, checkedIds} : undefined),
    [source, siteIds, checkedIds],
  );
  useOpenDraft('holidays', draft);
  const query = usePublicHolidays(
    source.country,
    source.region || undefined,
    source.year,
  );
  const entries = useCalendarEntries().data ?? [];
  const write = useAddEntries();

  const rows = query.data
    ?.filter(({lastDate}) => lastDate >= today)
    .map(holiday => {
      const id = `${holiday.firstDate}/${holiday.lastDate}`;
      // The entries of an unconfirmed write may be the operator's own, which only its retry confirms.
      const isClosed =
        !write.isUnconfirmed &&
        !write.isPending &&
        isHolidayClosed(holiday, siteIds, entries);
      return {
        id,
        holiday,
        isClosed,
        isChecked: !isClosed && checkedIds.includes(id),
      };
    });

  return {
    source,
    years: [currentYear, currentYear + 1, currentYear + 2],
    changeSource(fields: Partial<typeof source>) {
      setSource({...source, ...fields});
      setCheckedIds([]);
    },
    siteIds,
    setSiteIds,
    query,
    rows,
    setCheckedIds,
    toggleRow: (rowId: string) => setCheckedIds(ids => toggleItem(ids, rowId)),
    newEntries: (rows ?? [])
      .filter(({isChecked}) => isChecked)
      .map(({holiday}): NewCalendarEntry => ({
        ...holiday,
        kind: 'closed',
        siteIds,
      })),
    write,
  };
}
