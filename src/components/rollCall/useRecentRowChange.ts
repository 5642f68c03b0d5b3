import {useCallback, useLayoutEffect, useRef} from 'react';
import type {RollCallPerson} from '../../api/rollCalls';

/** From the decision to press a button until the press ends. It also covers a double tap. */
const REACTION_TIME_MS = 700;

type RowChange = 'position' | 'status';

/**
 * Returns a function that tells what changed in a person's row within `REACTION_TIME_MS`. A press
 * on such a row was aimed at another person, or at the opposite action. `bannerKey` identifies
 * the banners above the rows, so its change moves every row.
 */
export function useRecentRowChange(
  rows: RollCallPerson[],
  filterKey: string,
  bannerKey: string,
) {
  const shownRef = useRef({rows, filterKey, bannerKey});
  const changesRef = useRef(new Map<string, {kind: RowChange; time: number}>());

  useLayoutEffect(() => {
    const shown = shownRef.current;
    shownRef.current = {rows, filterKey, bannerKey};
    if (shown.filterKey !== filterKey) {
      changesRef.current.clear();
      return;
    }
    const time = Date.now();
    rows.forEach(({id, status}, index) => {
      const shownRow = shown.rows[index];
      if (shown.bannerKey !== bannerKey || (shownRow && shownRow.id !== id)) {
        changesRef.current.set(id, {kind: 'position', time});
      } else if (shownRow && shownRow.status !== status) {
        changesRef.current.set(id, {kind: 'status', time});
      }
    });
  }, [rows, filterKey, bannerKey]);

  return useCallback((personId: string): RowChange | undefined => {
    const change = changesRef.current.get(personId);
    return change && Math.abs(Date.now() - change.time) < REACTION_TIME_MS
      ? change.kind
      : undefined;
  }, []);
}
