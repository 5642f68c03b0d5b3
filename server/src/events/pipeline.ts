import type {PoolClient} from 'pg';
import {createLoggedJob} from '../concurrency/loggedJob.js';
import {runInLockedTransaction} from '../db/advisoryLocks.js';
import type {Installation} from '../installation/definition.js';
import type {EventCheckpoint} from './equipmentEvent.js';
import {findPendingDenials} from './logRecordRepository.js';
import {
  createLogRecordWriter,
  FLOOR_DENIAL_TIMEOUT_MS,
} from './logRecordWriter.js';
import {startEventPublisher, type EventPublisherContext} from './publisher.js';
import {
  createEventWriter,
  type ClosureSource,
  type NewEvent,
  type WrittenEventsHandler,
} from './writer.js';
import {findLastEventIndex, updateCheckpoints} from './writeRepository.js';

type WriteEvents = (events: NewEvent[]) => Promise<void>;

export type EventPipeline = {
  /** Resolves once `events` and `checkpoint` have committed together; a floor's denial with a `checkpoint` may stay pending (logRecordWriter.ts). Concurrent calls share a transaction. */
  ingest: (events: NewEvent[], checkpoint?: EventCheckpoint) => Promise<void>;
  getLastEventIndex: (controllerId: string) => Promise<number | null>;
  /**
   * Runs `operation` in a transaction that holds the event writer lock from its start, and
   * publishes its event changes after the commit. Every other writer waits for it, so
   * `operation` must not await equipment or `ingest`.
   */
  runInTransaction: <Result>(
    operation: (
      transaction: PoolClient,
      writeEvents: WriteEvents,
    ) => Promise<Result>,
  ) => Promise<Result>;
  stop: () => Promise<void>;
};

type Submission = {
  events: NewEvent[];
  checkpoint?: EventCheckpoint;
  resolve: () => void;
  reject: (error: unknown) => void;
};

const MAX_GROUP_SUBMISSION_COUNT = 1000;

export async function startEventPipeline(
  context: EventPublisherContext & {
    installation: Installation;
    calendar: ClosureSource;
    onEventsWritten?: WrittenEventsHandler;
  },
): Promise<EventPipeline> {
  const {database, logger} = context;
  let hasPendingDenials = (await findPendingDenials(database)).length > 0;
  const publisher = await startEventPublisher(context);
  const writeEvents = createEventWriter(
    context.installation,
    context.calendar,
    context.onEventsWritten,
  );
  const logRecordWriter = createLogRecordWriter(
    context.installation,
    writeEvents,
  );
  const queuedSubmissions: Submission[] = [];
  let currentRun: Promise<void> | undefined;

  // The lock makes change_sequence values visible in ascending order. The publisher
  // also reads after a failure, because the outcome of a COMMIT can stay unknown.
  const runInWriterTransaction: EventPipeline['runInTransaction'] = operation =>
    runInLockedTransaction(database, 'eventWriter', transaction =>
      operation(transaction, events => writeEvents(transaction, events)),
    ).finally(publisher.notifyOfCommit);

  function commitGroup(group: Submission[]): Promise<void> {
    return runInWriterTransaction(async transaction => {
      const isDenialPending = await logRecordWriter.writeRecords(
        transaction,
        group.flatMap(submission => submission.events),
        group.flatMap(({events, checkpoint}) => (checkpoint ? events : [])),
      );
      hasPendingDenials ||= isDenialPending;
      const checkpoints = group.flatMap(({checkpoint}) => checkpoint ?? []);
      const latestCheckpoints = new Map(
        checkpoints.map(checkpoint => [checkpoint.controllerId, checkpoint]),
      );
      await updateCheckpoints(transaction, [...latestCheckpoints.values()]);
    });
  }

  /** Submissions that arrive during one transaction form the next, so groups grow with the load. */
  async function commitQueuedSubmissions() {
    while (queuedSubmissions.length > 0) {
      const group = queuedSubmissions.splice(0, MAX_GROUP_SUBMISSION_COUNT);
      await commitGroup(group).then(
        () => group.forEach(({resolve}) => resolve()),
        (error: unknown) => group.forEach(({reject}) => reject(error)),
      );
    }
    currentRun = undefined;
  }

  const denialJob = createLoggedJob(
    () =>
      runInWriterTransaction(async transaction => {
        hasPendingDenials =
          await logRecordWriter.resolvePendingDenials(transaction);
      }).catch((error: unknown) => {
        hasPendingDenials = true;
        throw error;
      }),
    logger,
    'Resolving pending floor denials failed',
  );
  const denialTimer = setInterval(() => {
    if (hasPendingDenials) {
      denialJob.requestRun();
    }
  }, FLOOR_DENIAL_TIMEOUT_MS / 3);

  return {
    async ingest(events, checkpoint) {
      // Checked here so that one invalid event does not fail the rest of its group.
      const invalidEvent = events.find(({time}) => isNaN(time.getTime()));
      if (invalidEvent) {
        throw new RangeError(
          `Event ${invalidEvent.type} from sourceId "${invalidEvent.sourceId}" has an invalid time`,
        );
      }
      return new Promise((resolve, reject) => {
        queuedSubmissions.push({events, checkpoint, resolve, reject});
        currentRun ??= commitQueuedSubmissions();
      });
    },
    getLastEventIndex: controllerId =>
      findLastEventIndex(database, controllerId),
    runInTransaction: runInWriterTransaction,
    async stop() {
      clearInterval(denialTimer);
      await denialJob.waitUntilIdle();
      await currentRun;
      await publisher.stop();
    },
  };
}
