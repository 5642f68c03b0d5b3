import {useEffect, useEffectEvent, useState} from 'react';
import type {SecurityEvent} from '../../api/events';
import {useSocketMessages} from '../../session/connectionHooks';
import {useSessionScope} from '../../session/sessionScope';

/** Exceeds the 500 changes of a catch-up, which can repeat the socket's. */
const MAX_KNOWN_KEY_COUNT = 2000;

export type EventArrivals = {
  /** Unacknowledged events that no earlier call had, oldest first. */
  newEvents: SecurityEvent[];
  acknowledgedIds: string[];
};

/** Reports the events of the socket and those that a catch-up finds. */
export function useArrivedEvents(
  onArrivals: (arrivals: EventArrivals) => void,
): void {
  const {missedEventsStore} = useSessionScope();
  const [knownKeys] = useState(() => new Set<string>());

  function reportChanges(changes: SecurityEvent[]) {
    const acknowledgedIds = changes
      .filter(event => event.acknowledged)
      .map(event => event.id);
    const newEvents: SecurityEvent[] = [];
    for (const event of changes) {
      // A restored database uses ids again.
      const key = `${event.id} ${event.time}`;
      if (!knownKeys.has(key) && !acknowledgedIds.includes(event.id)) {
        newEvents.push(event);
      }
      knownKeys.add(key);
    }
    for (const key of knownKeys) {
      if (knownKeys.size <= MAX_KNOWN_KEY_COUNT) {
        break;
      }
      knownKeys.delete(key);
    }
    onArrivals({newEvents, acknowledgedIds});
  }

  useSocketMessages('event', reportChanges);
  useSocketMessages('bulkAcknowledgement', messages =>
    onArrivals({
      newEvents: [],
      acknowledgedIds: messages.flatMap(message => message.eventIds),
    }),
  );
  const reportMissedEvents = useEffectEvent(reportChanges);
  useEffect(
    () => missedEventsStore.subscribe(events => reportMissedEvents(events)),
    [missedEventsStore],
  );
}
