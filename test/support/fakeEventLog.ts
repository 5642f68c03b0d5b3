import type {SecurityEvent} from '../../src/api/events';
import type {QueryOf, Schemas} from '../../src/api/types';
import {filterGroups} from '../../src/domain/alarmGroups';
import {
  compareNewestFirst,
  isAlarm,
  isUnacknowledgedAlarm,
  matchesEventFilter,
} from '../../src/domain/event';
import {buildPage} from './builders';
import {buildEvent} from './eventBuilders';
import {listGroupAlarms, summarizeGroups} from './fakeAlarmGroups';
import {FakeProblem, type FakeRequest, type FakeServer} from './fakeServer';

export type FakeEventLog = ReturnType<typeof createFakeEventLog>;

type NewEvent = Omit<Partial<SecurityEvent>, 'id' | 'changeSequence'>;

/** Serves the event routes and the alarm count of `server` from memory, and emits each change on its socket. */
export function createFakeEventLog(server: FakeServer) {
  const eventsById = new Map<string, SecurityEvent>();
  let changeSequence = 0;

  function storeEvent(
    event: Omit<SecurityEvent, 'changeSequence'>,
    isLastOfBatch = true,
  ): SecurityEvent {
    const storedEvent = {...event, changeSequence: ++changeSequence};
    eventsById.set(event.id, storedEvent);
    const message = {kind: 'event', ...storedEvent} as const;
    // The counts and the group each take a pass over all events.
    if (!isLastOfBatch) {
      server.emitMessages(message);
      return storedEvent;
    }
    server.emitMessages(message, {
      kind: 'dashboardCounts',
      counts: getCounts(),
    });
    if (isAlarm(storedEvent)) {
      publishGroup(storedEvent);
    }
    return storedEvent;
  }

  function listGroups() {
    return summarizeGroups([...eventsById.values()]);
  }

  function getGroupChange(alarm: SecurityEvent) {
    const alarms = listGroupAlarms([...eventsById.values()], alarm);
    return {
      id: alarms[0]?.id ?? alarm.id,
      revision: changeSequence,
      siteId: alarm.siteId,
      group: summarizeGroups(alarms)[0] ?? null,
    };
  }

  function publishGroup(alarm: SecurityEvent) {
    const change = getGroupChange(alarm);
    server.emitMessages({kind: 'alarmGroup', ...change});
    server.respond(
      `POST /alarm-groups/${change.id}/acknowledgement`,
      ({body}) => {
        const {lastAlarmId, comment} =
          body as Schemas['GroupAcknowledgementRequest'];
        const openIds = listGroupAlarms([...eventsById.values()], alarm)
          .filter(
            ({id, acknowledged}) =>
              !acknowledged && Number(id) <= Number(lastAlarmId),
          )
          .map(({id}) => id);
        // Without an open alarm, acknowledging lastAlarmId throws ALREADY_ACKNOWLEDGED.
        for (const id of openIds.length > 0 ? openIds : [lastAlarmId]) {
          acknowledgeAlarm(id, 'Front desk', comment);
        }
        return {...getGroupChange(alarm), acknowledgedCount: openIds.length};
      },
    );
  }

  function getGroupPage({params}: FakeRequest) {
    const {
      cursor,
      limit = 50,
      ...filter
    } = params as QueryOf<'listAlarmGroups'>;
    const cursorAlarm = eventsById.get(cursor ?? '');
    const groups = filterGroups(listGroups(), filter).filter(
      ({priority, latestAlarm}) =>
        !cursorAlarm ||
        (cursorAlarm.priority - priority ||
          compareNewestFirst(latestAlarm, cursorAlarm)) > 0,
    );
    return buildPage(
      groups.slice(0, limit),
      groups.length > limit ? groups[limit - 1]?.latestAlarm.id : null,
    );
  }

  function listNewestFirst(): SecurityEvent[] {
    return [...eventsById.values()].sort(compareNewestFirst);
  }

  function getPage({params}: FakeRequest) {
    const {
      cursor,
      limit = 50,
      order,
      ...filter
    } = params as QueryOf<'listEvents'>;
    const cursorEvent = eventsById.get(cursor ?? '');
    const direction = order === 'oldestFirst' ? -1 : 1;
    const events = (
      direction === 1 ? listNewestFirst() : listNewestFirst().reverse()
    ).filter(
      event =>
        matchesEventFilter(event, filter) &&
        (!cursorEvent ||
          direction * compareNewestFirst(event, cursorEvent) > 0),
    );
    const items = events.slice(0, limit);
    const nextCursor = events.length > limit ? items.at(-1)?.id : null;
    return {...buildPage(items, nextCursor), changeSequence};
  }

  function getChanges({params}: FakeRequest): Schemas['EventChanges'] {
    const {afterSequence, limit = 50} = params as QueryOf<'listEventChanges'>;
    const changes = [...eventsById.values()]
      .filter(event => event.changeSequence > afterSequence)
      .sort((first, second) => first.changeSequence - second.changeSequence);
    const items = changes.slice(0, limit);
    const lastSequence = items.at(-1)?.changeSequence ?? changeSequence;
    return {
      ...buildPage(items, changes.length > limit ? `${lastSequence}` : null),
      changeSequence: lastSequence,
    };
  }

  function getCounts(): Schemas['DashboardCounts'] {
    const alarms = listNewestFirst().filter(isUnacknowledgedAlarm);
    return {
      events: {
        todayCount: eventsById.size,
        unacknowledgedAlarmCount: alarms.length,
        latestUnacknowledgedAlarm: alarms[0] ?? null,
        worstAlarm: listGroups()[0]?.latestAlarm ?? null,
      },
    };
  }

  function acknowledgeAlarm(id: string, ackBy: string, comment?: string) {
    const event = eventsById.get(id);
    if (!event) {
      throw new FakeProblem('NOT_FOUND');
    }
    if (event.ackAt !== null && event.ackBy !== null) {
      throw new FakeProblem('ALREADY_ACKNOWLEDGED', {
        ackAt: event.ackAt,
        ackBy: event.ackBy,
        ackComment: event.ackComment,
      });
    }
    return storeEvent({
      ...event,
      acknowledged: true,
      ackAt: new Date().toISOString(),
      ackBy,
      ackComment: comment ?? null,
    });
  }

  function addEvent(
    overrides: NewEvent = {},
    isLastOfBatch = true,
  ): SecurityEvent {
    const id = String(eventsById.size + 1);
    server.respond(`GET /events/${id}`, () => eventsById.get(id));
    server.respond(`POST /events/${id}/acknowledgement`, ({body}) =>
      acknowledgeAlarm(
        id,
        'Front desk',
        (body as Schemas['AcknowledgementRequest']).comment,
      ),
    );
    return storeEvent(buildEvent({...overrides, id}), isLastOfBatch);
  }

  server.respond('GET /events', getPage);
  server.respond('GET /alarm-groups', getGroupPage);
  server.respond('GET /events/changes', getChanges);
  server.respond('GET /dashboard-counts', getCounts);

  return {
    getPage,
    getChanges,
    acknowledgeAlarm,
    addEvent,
    addAlarm: (overrides: NewEvent = {}) =>
      addEvent({type: 'DoorForced', priority: 3, ...overrides}),
    /** Adds a batch of events one second apart and ending now, from the sources "Door 1" (the oldest) and up. */
    addEvents(eventCount: number, overrides: NewEvent = {}) {
      for (let index = 1; index <= eventCount; index++) {
        addEvent(
          {
            message: `Door ${eventsById.size + 1}`,
            time: new Date(
              Date.now() - (eventCount - index) * 1000,
            ).toISOString(),
            ...overrides,
          },
          index === eventCount,
        );
      }
    },
    /** Forgets every event and restarts the sequence, as the restore of an empty backup does. */
    restoreDatabase() {
      eventsById.clear();
      changeSequence = 0;
    },
  };
}
