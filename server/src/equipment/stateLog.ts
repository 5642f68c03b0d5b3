import {isDeepStrictEqual} from 'node:util';
import {createSerialQueue} from '../concurrency/serialQueue.js';
import type {NewEvent} from '../events/writer.js';
import type {EquipmentContext} from './equipmentContext.js';
import {
  findReportedStates,
  updateReportedStates,
  type EquipmentTableName,
  type ReportedState,
} from './repository.js';

type StateEvent = Pick<NewEvent, 'type' | 'operatorName'>;

type StateLog<State> = {
  findState: (id: string) => ReportedState<State> | undefined;
  /** Returns whether `state` differs from the last one. Only then is `event` stored, at once and in the same transaction. */
  recordState: (id: string, state: State, event?: StateEvent) => boolean;
  /** Stores an event that belongs to no change of state, and repeats a failed write. */
  recordEvent: (event: NewEvent) => void;
  /** Never rejects. What it fails to save stays pending for the next call. */
  savePendingStates: () => Promise<void>;
};

/**
 * Keeps the last reported states across restarts, so that start-up raises events for real changes only.
 * `changedAt` stays when `isSameState` holds for two reports that differ.
 */
export async function loadStateLog<State>(
  {database, events, logger}: EquipmentContext,
  tableName: EquipmentTableName,
  isSameState?: (previous: State, next: State) => boolean,
): Promise<StateLog<State>> {
  const storedStates = await findReportedStates<State>(database, tableName);
  const statesById = new Map(storedStates.map(state => [state.id, state]));
  const pendingChanges: {report?: ReportedState<State>; event?: NewEvent}[] =
    [];
  const writeQueue = createSerialQueue();

  async function writePendingChanges() {
    const changes = [...pendingChanges];
    if (changes.length === 0) {
      return;
    }
    const latestReports = new Map(
      changes.flatMap(({report}) => (report ? [[report.id, report]] : [])),
    );
    await events.runInTransaction(async (transaction, writeEvents) => {
      await updateReportedStates(transaction, tableName, [
        ...latestReports.values(),
      ]);
      await writeEvents(changes.flatMap(({event}) => event ?? []));
    });
    pendingChanges.splice(0, changes.length);
  }

  function savePendingStates() {
    return writeQueue
      .runTask(writePendingChanges)
      .catch((error: unknown) =>
        logger.error({err: error, tableName}, 'Saving reported states failed'),
      );
  }

  return {
    findState: id => statesById.get(id),
    recordState(id, state, event) {
      const previous = statesById.get(id);
      if (isDeepStrictEqual(previous?.state, state)) {
        return false;
      }
      const changedAt =
        previous && isSameState?.(previous.state, state)
          ? previous.changedAt
          : new Date();
      const report = {id, state, changedAt};
      statesById.set(id, report);
      pendingChanges.push({
        report,
        event: event && {...event, sourceId: id, time: report.changedAt},
      });
      if (event) {
        void savePendingStates();
      }
      return true;
    },
    recordEvent(event) {
      pendingChanges.push({event});
      void savePendingStates();
    },
    savePendingStates,
  };
}
