import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import type {ReceivedEvent} from '../domain/event';
import {applyLiveChanges, MAX_LIVE_EVENT_COUNT} from '../domain/eventList';
import {
  storeBulkAcknowledgement,
  storeEventChanges,
  updateEventLists,
} from '../queries/eventCache';
import {useLiveEventList} from '../queries/eventLists';
import {useEventSources} from '../queries/events';
import {useSessionScope} from '../session/sessionScope';
import {extractEvents} from '../queries/eventSync';

/** A list commits up to twice per write, once to measure its rows, so this allows 10 commits a second. */
const WRITE_INTERVAL_MS = 200;

/** Loads the events of the offline cache, and writes the socket's events to every cached list. */
export function useLiveEvents(): void {
  const queryClient = useQueryClient();
  const {connection} = useSessionScope();
  useLiveEventList({}, {minEventCount: MAX_LIVE_EVENT_COUNT});
  useEventSources();

  useEffect(() => {
    let bufferedEvents: ReceivedEvent[] = [];
    let timer: ReturnType<typeof setTimeout> | undefined;

    function flushBuffer() {
      clearTimeout(timer);
      timer = undefined;
      if (bufferedEvents.length > 0) {
        storeEventChanges(queryClient, bufferedEvents, applyLiveChanges);
        bufferedEvents = [];
        timer = setTimeout(flushBuffer, WRITE_INTERVAL_MS);
      }
    }

    const unsubscribe = connection.subscribe({
      onMessages(messages) {
        bufferedEvents.push(...extractEvents(messages));
        // Android stops timers in the background while messages still arrive, so the size has a limit too.
        if (!timer || bufferedEvents.length >= MAX_LIVE_EVENT_COUNT) {
          flushBuffer();
        }
        for (const message of messages) {
          if (message.kind === 'bulkAcknowledgement') {
            flushBuffer();
            storeBulkAcknowledgement(queryClient, message);
          }
        }
      },
      onDisconnect: flushBuffer,
      onConnect: () =>
        updateEventLists(queryClient, list => ({...list, isCaughtUp: false})),
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [connection, queryClient]);
}
