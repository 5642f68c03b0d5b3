import {useEffect, useRef, useState} from 'react';
import type {EventFilter, EventSortKey} from '../../domain/event';
import {countArrivals} from '../../domain/eventList';
import {useIsOnScreen} from '../../hooks/useIsOnScreen';
import {
  useFrozenEventList,
  useLiveEventList,
  type EventListSnapshot,
} from '../../queries/eventLists';
import {createUuid} from '../../utils/uuid';

/** Covers the interval between two taps, and between the end of a drag and the next press. */
const TOUCH_RELEASE_DELAY_MS = 1500;
/** A touch whose target unmounts reports no end, so a touch that has not moved for this long counts as ended. */
const TOUCH_TIMEOUT_MS = 4000;

/**
 * Shows the live list, or a frozen copy of it while the operator has scrolled down or touches
 * the list, so that no row moves under a finger. `filter` must not change while it is mounted.
 */
export function useEventListView(filter: EventFilter, anchor?: EventSortKey) {
  const [isScrolled, setIsScrolled] = useState(false);
  const [isTouched, setIsTouched] = useState(false);
  const [snapshot, setSnapshot] = useState<EventListSnapshot>();
  const isOffScreen = !useIsOnScreen();
  const liveQuery = useLiveEventList(filter, {anchor, isOffScreen});
  const frozenQuery = useFrozenEventList(snapshot, isOffScreen);
  const liveList = liveQuery.list;
  const frozenList = frozenQuery.list;

  if (isScrolled || isTouched) {
    if (!snapshot && liveList) {
      setSnapshot({id: createUuid(), list: liveList});
    } else if (frozenList?.events.length === 0) {
      // An empty list reports neither scrolling nor touches, so nothing else would end the freeze.
      unfreezeList();
    }
  } else if (snapshot) {
    setSnapshot(undefined);
  }

  const releaseTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(releaseTimerRef.current), []);

  function freezeListFor(durationMs: number) {
    clearTimeout(releaseTimerRef.current);
    releaseTimerRef.current = setTimeout(() => setIsTouched(false), durationMs);
    setIsTouched(true);
  }
  const startTouch = () => freezeListFor(TOUCH_TIMEOUT_MS);
  const endTouch = () => freezeListFor(TOUCH_RELEASE_DELAY_MS);

  function unfreezeList() {
    setIsScrolled(false);
    setIsTouched(false);
  }

  return {
    listQuery: frozenList ? frozenQuery : liveQuery,
    arrivalCount:
      isScrolled && liveList && frozenList
        ? countArrivals(liveList, frozenList)
        : 0,
    refetch: liveQuery.refetch,
    setIsScrolled,
    unfreezeList,
    touchHandlers: {
      onTouchStart: startTouch,
      onTouchMove: startTouch,
      onTouchEnd: endTouch,
      onTouchCancel: endTouch,
    },
  };
}
