import {useCallback, useEffect, useMemo, useRef, useState} from 'react';
import type {RollCallPerson} from '../../api/rollCalls';
import {selectPeople, type RosterView} from '../../domain/rollCall';

/** Leaves time to see a mark and to undo it. */
const FREEZE_DURATION_MS = 3000;

/**
 * Returns the rows of a view. After `freezeRows` they keep their positions while their statuses
 * change, because a row that moved under a finger would get another person's mark.
 */
export function useStableRows(
  people: RollCallPerson[],
  view: RosterView,
  search: string,
) {
  const liveRows = useMemo(
    () => selectPeople(people, view, search),
    [people, view, search],
  );
  const filterKey = `${view} ${search}`;
  const [isFrozen, setIsFrozen] = useState(false);
  const [snapshot, setSnapshot] = useState({filterKey, rows: liveRows});
  const isSnapshotKept = isFrozen && snapshot.filterKey === filterKey;
  if (!isSnapshotKept && snapshot.rows !== liveRows) {
    setSnapshot({filterKey, rows: liveRows});
  }

  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timerRef.current), []);
  const freezeRows = useCallback(() => {
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(() => setIsFrozen(false), FREEZE_DURATION_MS);
    setIsFrozen(true);
  }, []);

  const rows = useMemo(() => {
    if (snapshot.rows === liveRows) {
      return liveRows;
    }
    const peopleById = new Map(people.map(person => [person.id, person]));
    const frozenIds = new Set(snapshot.rows.map(({id}) => id));
    // New rows go last, where they move no other.
    return [
      ...snapshot.rows.flatMap(({id}) => peopleById.get(id) ?? []),
      ...liveRows.filter(({id}) => !frozenIds.has(id)),
    ];
  }, [snapshot, liveRows, people]);

  return {rows, filterKey, isFrozen, freezeRows};
}
