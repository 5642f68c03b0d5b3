import type {EquipmentEvent} from '../../events/equipmentEvent.js';
import {createAlarmDeduplicator} from './alarmDeduplicator.js';
import type {ControllerContext} from './controllerContext.js';
import {
  createGetEventRequest,
  NEWEST_EVENT_INDEX,
  OLDEST_EVENT_INDEX,
  type ControllerStatus,
  type EventRecord,
} from './controllerRequests.js';
import {convertEventRecord, REMOTE_OPEN_REASON_CODE} from './eventRecords.js';
import type {SendRequest} from './request.js';
import {createSentPulses} from './sentPulses.js';

const MAX_BATCH_SIZE = 100;

const EVENT_TYPES_BY_INPUT = [
  ['isFireInputActive', 'FireAlarm'],
  ['isForcedLockInputActive', 'ForcedLockInput'],
] as const;

/** Reads one controller's log by index. `onRestart` reports that the controller may have lost its configuration. */
export function createEventReader(
  {settings, controller, listener}: ControllerContext,
  sendRequest: SendRequest,
  onRestart: () => void,
  findForcedEvents: (
    batch: EventRecord[],
  ) => Promise<Map<EventRecord, EquipmentEvent>>,
) {
  const isFirstReport = createAlarmDeduplicator();
  const sentPulses = createSentPulses();
  const derivedEvents: EquipmentEvent[] = [];
  /** Undefined until read from the listener, and again after a commit whose outcome is unknown. */
  let committedIndex: number | undefined;
  let lastStatus: ControllerStatus | undefined;

  const readRecord = (index: number) =>
    sendRequest(createGetEventRequest(index));

  async function commitEvents(events: EquipmentEvent[], eventIndex: number) {
    committedIndex = undefined;
    await listener.onEvents(events, {controllerId: controller.id, eventIndex});
    committedIndex = eventIndex;
  }

  async function commitDerivedEvents() {
    const events = [...derivedEvents];
    if (events.length > 0) {
      await listener.onEvents(events);
      derivedEvents.splice(0, events.length);
    }
  }

  function addDerivedEvent(event: EquipmentEvent) {
    if (isFirstReport(event, 'derived')) {
      derivedEvents.push(event);
    }
  }

  function createOverwriteEvent(lostRecordCount: number): EquipmentEvent {
    return {
      type: 'EventsOverwritten',
      time: new Date(),
      sourceId: controller.id,
      details: {lostRecordCount},
    };
  }

  async function convertRecords(
    records: EventRecord[],
    forcedEvents: Map<EventRecord, EquipmentEvent>,
  ) {
    const readableRecords = records.filter(
      record => record.index !== 0 && !record.isOverwritten,
    );
    const lostRecordCount = records.length - readableRecords.length;
    const events =
      lostRecordCount > 0 ? [createOverwriteEvent(lostRecordCount)] : [];
    for (const record of readableRecords) {
      const event = convertEventRecord(record, controller, settings.timeZone);
      const attributedEvent =
        record.reasonCode === REMOTE_OPEN_REASON_CODE
          ? await sentPulses.attributeRemoteOpen(event, record.index)
          : event;
      events.push(
        ...[attributedEvent, forcedEvents.get(record)].flatMap(
          item => item ?? [],
        ),
      );
    }
    return events;
  }

  async function readBatch(firstIndex: number, lastIndex: number) {
    const records: EventRecord[] = [];
    for (let index = firstIndex; index <= lastIndex; index++) {
      records.push(await readRecord(index));
    }
    const forcedEvents = await findForcedEvents(records);
    const inferredEvents = new Set(forcedEvents.values());
    // Filtered after the last read, because a failed read repeats the batch and the deduplicator has state.
    const events = (await convertRecords(records, forcedEvents)).filter(event =>
      isFirstReport(event, inferredEvents.has(event) ? 'derived' : 'logged'),
    );
    await commitEvents(events, lastIndex);
    if (events.some(event => event.type === 'ControllerRestarted')) {
      onRestart();
    }
  }

  async function readLog(statusIndex: number) {
    let lastIndex =
      committedIndex ?? (await listener.getLastEventIndex(controller.id));
    if (lastIndex === null) {
      // Records from before the first contact with this serial number belong to another system.
      return commitEvents([], statusIndex);
    }
    const {index: newestIndex} = await readRecord(NEWEST_EVENT_INDEX);
    if (newestIndex < lastIndex) {
      await commitEvents(
        [{type: 'EventLogReset', time: new Date(), sourceId: controller.id}],
        0,
      );
      lastIndex = 0;
      onRestart();
    }
    committedIndex = lastIndex;

    const {index: oldestIndex} = await readRecord(OLDEST_EVENT_INDEX);
    if (oldestIndex > lastIndex + 1) {
      await commitEvents(
        [createOverwriteEvent(oldestIndex - lastIndex - 1)],
        oldestIndex - 1,
      );
    }
    const firstIndex = Math.max(lastIndex + 1, oldestIndex);
    for (
      let index = firstIndex;
      index <= newestIndex;
      index += MAX_BATCH_SIZE
    ) {
      await readBatch(index, Math.min(index + MAX_BATCH_SIZE - 1, newestIndex));
      // An alarm must not wait for the end of a long backlog.
      await commitDerivedEvents();
    }
  }

  return {
    /** Keeps an event that is in no log until `deliverEvents` commits it. */
    addDerivedEvent,
    trackPulse: sentPulses.trackPulse,

    /** Notes the log's last index, and derives an event for each input that has become active. */
    applyStatus(status: ControllerStatus) {
      for (const [input, type] of EVENT_TYPES_BY_INPUT) {
        if (status[input] && !lastStatus?.[input]) {
          addDerivedEvent({type, time: new Date(), sourceId: controller.id});
        }
      }
      lastStatus = status;
    },

    async deliverEvents() {
      await commitDerivedEvents();
      if (lastStatus && lastStatus.lastEventIndex !== committedIndex) {
        await readLog(lastStatus.lastEventIndex);
      } else {
        sentPulses.deleteExpiredPulses();
      }
    },
  };
}
