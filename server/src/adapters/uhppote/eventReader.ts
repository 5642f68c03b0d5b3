import type {EquipmentEvent} from '../../events/equipmentEvent.js';
import {createAlarmDeduplicator} from './alarmDeduplicator.js';
import type {ControllerContext} from './controllerContext.js';
import {
  createGetEventRequest,
  NEWEST_EVENT_INDEX,
  OLDEST_EVENT_INDEX,
  type EventRecord,
} from './controllerRequests.js';
import {convertEventRecord} from './eventRecords.js';
import type {SendRequest} from './request.js';

const MAX_BATCH_SIZE = 100;

/** Reads one controller's log by index. `onRestart` reports that the controller may have lost its configuration. */
export function createEventReader(
  {settings, controller, listener, logger}: ControllerContext,
  sendRequest: SendRequest,
  onRestart: () => void,
) {
  const isFirstReport = createAlarmDeduplicator();
  const derivedEvents: EquipmentEvent[] = [];
  /** Undefined until read from the listener, and again after a commit whose outcome is unknown. */
  let committedIndex: number | undefined;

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

  async function readBatch(firstIndex: number, lastIndex: number) {
    const records: EventRecord[] = [];
    for (let index = firstIndex; index <= lastIndex; index++) {
      records.push(await readRecord(index));
    }
    // Filtered after the last read: a batch that a failed read repeats must reach the deduplicator once.
    const events = records
      .flatMap(
        record =>
          convertEventRecord(record, controller, settings.timeZone) ?? [],
      )
      .filter(event => isFirstReport(event, 'logged'));
    await commitEvents(events, lastIndex);
    if (events.some(event => event.type === 'ControllerRestarted')) {
      onRestart();
    }
  }

  async function readLog(statusIndex: number) {
    let lastIndex =
      committedIndex ?? (await listener.getLastEventIndex(controller.id));
    if (lastIndex === null) {
      // Records from before the first contact belong to whatever managed the controller then.
      return commitEvents([], statusIndex);
    }
    const {index: newestIndex} = await readRecord(NEWEST_EVENT_INDEX);
    if (newestIndex < lastIndex) {
      logger.warn({lastIndex, newestIndex}, 'Event log was reset');
      await commitEvents([], 0);
      lastIndex = 0;
      onRestart();
    }
    committedIndex = lastIndex;

    const {index: oldestIndex} = await readRecord(OLDEST_EVENT_INDEX);
    if (oldestIndex > lastIndex + 1) {
      logger.warn(
        {lastIndex, oldestIndex},
        'Events were overwritten before they were read',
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
    addDerivedEvent(event: EquipmentEvent) {
      if (isFirstReport(event, 'derived')) {
        derivedEvents.push(event);
      }
    },

    /** `statusIndex` is the last event index in the latest status. The log may have grown since. */
    async deliverEvents(statusIndex: number) {
      await commitDerivedEvents();
      if (statusIndex !== committedIndex) {
        await readLog(statusIndex);
      }
    },
  };
}
