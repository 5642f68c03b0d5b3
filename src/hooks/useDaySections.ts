import {useMemo} from 'react';
import type {ListSection} from '../components/common';
import {useFormatter} from '../i18n/useFormatter';
import {useServerTime} from './useServerTime';

/** Groups time-ordered `items` by the site's day. The labels "Today" and "Yesterday" move at midnight. */
export function useDaySections<Item extends {time: string}>(
  items: Item[] | undefined,
): ListSection<Item>[] {
  const {getSiteDate, formatDay} = useFormatter();
  const today = getSiteDate(useServerTime());

  return useMemo(() => {
    const sections: ListSection<Item>[] = [];
    for (const item of items ?? []) {
      const date = getSiteDate(item.time);
      const lastSection = sections.at(-1);
      if (lastSection?.key === date) {
        lastSection.items.push(item);
      } else {
        sections.push({
          key: date,
          title: formatDay(date, today),
          items: [item],
        });
      }
    }
    return sections;
  }, [items, today, getSiteDate, formatDay]);
}
