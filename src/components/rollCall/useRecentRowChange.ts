import {useCallback, useLayoutEffect, useRef} from 'react';
import type {RollCallPerson} from '../../api/rollCalls';

/** From the decision to press a button until the press ends. It also covers a double tap. */
const REACTION_TIME_MS = 700;

type RowChange = 'position' | 'status';

/**
 * Returns a function that tells what changed in a person's row within `REACTION_TIME_MS`. A press
 * on such a row was aimed at another person, or at the opposite action.
 */
export function useRecentRowChange(rows: RollCallPerson[], filterKey: string) {
  const shownRef = useRef({rows, filterKey});
  const changesRef = useRef(new Map<string, {kind: RowChange; time: number}>());

  useLayoutEffect(() => {
    const shown = shownRef.current;
    shownRef.current = {rows, filterKey};
    if (shown.filterKey !== filterKey) {
      changesRef.current.clear();
      return;
    }
    const time = Date.now();
    rows.forEach(({id, status}, index) => {
      const shownRow = shown.rows[index];
      if (shownRow && (shownRow.id !== id || shownRow.status !== status)) {
        const kind = shownRow.id === id ? 'status' : 'position';
        changesRef.current.set(id, {kind, time});
      }
    });
  }, [rows, filterKey]);

  return useCallback((personId: string): RowChange | undefined => {
    const change = changesRef.current.get(personId);
    return change && Math.abs(Date.now() - change.time) < REACTION_TIME_MS
      ? change.kind
      : undefined;
  }, []);
}
