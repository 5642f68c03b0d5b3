import {useMemo} from 'react';
import type {ListSection} from './GroupedList';
import {useFormatter} from '../../i18n/useFormatter';
import {groupIntoSections} from '../../utils/sections';
import {useServerTime} from '../../hooks/useServerTime';

/** Groups time-ordered `items` by the local day. The labels "Today" and "Yesterday" move at midnight. */
export function useDaySections<Item extends {time: string}>(
  items: Item[] | undefined,
): ListSection<Item>[] {
  const {getLocalDate, formatDayHeading} = useFormatter();
  const today = getLocalDate(useServerTime());

  return useMemo(
    () =>
      groupIntoSections(
        items ?? [],
        item => getLocalDate(item.time),
        item => formatDayHeading(getLocalDate(item.time), today),
      ),
    [items, today, getLocalDate, formatDayHeading],
  );
}
