import {useMemo} from 'react';
import type {ListSection} from './GroupedList';
import {useFormatter} from '../../i18n/useFormatter';
import {groupIntoSections} from '../../utils/sections';
import {useServerTime} from '../../hooks/useServerTime';

/** Groups time-ordered `items` by the site's day. The labels "Today" and "Yesterday" move at midnight. */
export function useDaySections<Item extends {time: string}>(
  items: Item[] | undefined,
): ListSection<Item>[] {
  const {getSiteDate, formatDay} = useFormatter();
  const today = getSiteDate(useServerTime());

  return useMemo(
    () =>
      groupIntoSections(
        items ?? [],
        item => getSiteDate(item.time),
        item => formatDay(getSiteDate(item.time), today),
      ),
    [items, today, getSiteDate, formatDay],
  );
}
