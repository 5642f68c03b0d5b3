import type {AccessPointMode} from '../adapters/accessControl.js';
import {convertToLocalTime} from '../common/localTime.js';
import type {AccessPointRecord} from './accessPointRecord.js';
import {getRequiredMode} from './accessPointRules.js';
import type {AccessPointStore} from './accessPointStore.js';
import type {EquipmentContext} from './equipmentContext.js';
import type {WriteOverride} from './overrideWriter.js';

const RELOCK_OVERDUE_MS = 30_000;

/**
 * Brings relays to the mode that schedules, overrides and lockdowns require. Securing repeats
 * until it is confirmed. Opening is attempted once per open period and controller connection.
 */
export function createModeEnforcer(
  {adapters, events, logger, installation}: EquipmentContext,
  store: AccessPointStore,
  writeOverride: WriteOverride,
) {
  const dueRelocks = new Map<
    AccessPointRecord,
    {dueAt: Date; isAlarmRaised: boolean}
  >();
  const openedRecords = new Set<AccessPointRecord>();
  let isEnabled = true;

  function logFailure(record: AccessPointRecord, task: Promise<void>) {
    return task.catch((error: unknown) =>
      logger.warn(
        {err: error, accessPointId: record.definition.id},
        'Applying the required mode failed',
      ),
    );
  }

  function enqueueTask(record: AccessPointRecord, task: () => Promise<void>) {
    return logFailure(record, record.requestQueue.runTask(task));
  }

  async function setMode(record: AccessPointRecord, mode: AccessPointMode) {
    store.applyStatus(
      await adapters.accessControl.setMode(record.definition.id, mode),
    );
  }

  function trackDueRelock(record: AccessPointRecord, now: Date) {
    const relock = dueRelocks.get(record);
    if (!relock) {
      dueRelocks.set(record, {dueAt: now, isAlarmRaised: false});
      if (record.override.unlockUntil) {
        // Ends the consoles' countdown even if the relock is never confirmed.
        store.publishState(record);
      }
      return;
    }
    const delayMs = now.getTime() - relock.dueAt.getTime();
    if (!relock.isAlarmRaised && delayMs >= RELOCK_OVERDUE_MS) {
      relock.isAlarmRaised = true;
      const sourceId = record.definition.id;
      events
        .ingest([{type: 'RelockOverdue', time: now, sourceId}])
        .catch((error: unknown) => {
          relock.isAlarmRaised = false;
          logger.error({err: error, sourceId}, 'Storing RelockOverdue failed');
        });
    }
  }

  async function finishTimedUnlock(record: AccessPointRecord) {
    const sourceId = record.definition.id;
    await writeOverride({
      record,
      fields: {unlockUntil: null},
      event:
        record.status?.mode === 'controlled'
          ? {type: 'DoorLocked', time: new Date(), sourceId}
          : undefined,
    });
  }

  function enforceMode(
    record: AccessPointRecord,
    requiredMode: AccessPointMode,
    now: Date,
  ) {
    const isRelockDue =
      requiredMode === 'controlled' && record.status?.mode === 'open';
    if (isRelockDue) {
      trackDueRelock(record, now);
    } else {
      dueRelocks.delete(record);
    }
    if (requiredMode === 'controlled' || !record.isOnline) {
      openedRecords.delete(record);
    }
    if (!record.isOnline || !record.requestQueue.isIdle()) {
      return;
    }

    const isOpeningDue = requiredMode === 'open' && !openedRecords.has(record);
    if (isOpeningDue) {
      openedRecords.add(record);
    }
    const {unlockUntil} = record.override;
    if (isRelockDue || (isOpeningDue && record.status?.mode !== 'open')) {
      void enqueueTask(record, () => setMode(record, requiredMode));
    } else if (unlockUntil && unlockUntil <= now) {
      void enqueueTask(record, () => finishTimedUnlock(record));
    }
  }

  return {
    enforceModes(records: AccessPointRecord[]) {
      if (!isEnabled) {
        return;
      }
      const now = new Date();
      const localTime = convertToLocalTime(now, installation.timeZone);
      for (const record of records) {
        enforceMode(record, getRequiredMode(record, now, localTime), now);
      }
    },
    /** Stops enforcing, and secures the timed and scheduled unlocks that a stopped server could not end. */
    async secureForShutdown(abortSignal: AbortSignal) {
      isEnabled = false;

      async function secureIfTemporarilyOpen(record: AccessPointRecord) {
        const isTemporarilyOpen =
          record.status?.mode === 'open' && record.override.mode !== 'open';
        if (isTemporarilyOpen && !abortSignal.aborted) {
          await setMode(record, 'controlled');
        }
      }

      // The first attempt bypasses the queue, whose task may be waiting for PostgreSQL.
      // The second follows a request that is still on its way to the controller.
      const tasks = store.records.map(async record => {
        await logFailure(record, secureIfTemporarilyOpen(record));
        await enqueueTask(record, () => secureIfTemporarilyOpen(record));
      });
      await Promise.all(tasks);
    },
  };
}
