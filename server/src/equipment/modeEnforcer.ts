import {createDeadline, type Deadline} from '../concurrency/deadline.js';
import type {EventType} from '../events/eventTypes.js';
import type {AccessPointRecord} from './accessPointRecord.js';
import {
  getRequiredMode,
  NO_OVERRIDE,
  type Override,
} from './accessPointRules.js';
import type {AccessPointStore} from './accessPointStore.js';
import type {EquipmentContext} from './equipmentContext.js';
import {isRelockUnavailable, type ModeWriter} from './modeWriter.js';
import type {WriteOverride} from './overrideWriter.js';
import type {RelockMonitor} from './relockMonitor.js';

const MIN_CLOCK_STEP_MS = 2000;

type Parts = {
  store: AccessPointStore;
  modeWriter: ModeWriter;
  relockMonitor: RelockMonitor;
  writeOverride: WriteOverride;
};

export type ModeEnforcer = ReturnType<typeof createModeEnforcer>;

/** Brings relays to the mode that planned unlocks, overrides and lockdowns require. No relay waits for the database. */
export function createModeEnforcer(
  {logger}: EquipmentContext,
  {store, modeWriter, relockMonitor, writeOverride}: Parts,
) {
  const recordsBeingSaved = new Set<AccessPointRecord>();
  const publishedUnlockEnds = new WeakSet<Deadline>();
  let isEnabled = true;

  function logFailure(record: AccessPointRecord, task: Promise<unknown>) {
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

  const secureAccessPoint = (record: AccessPointRecord) =>
    modeWriter.writeMode(record, {mode: 'controlled'});

  async function applyRequiredMode(record: AccessPointRecord) {
    try {
      await modeWriter.writeMode(record, getRequiredMode(record));
    } catch (error) {
      // An access point that is already open would otherwise have no relock.
      if (isRelockUnavailable(error) && record.status?.mode === 'open') {
        await secureAccessPoint(record);
      }
      throw error;
    }
  }

  function saveOverride(
    record: AccessPointRecord,
    fields: Partial<Override>,
    eventType?: EventType,
  ) {
    const sourceId = record.definition.id;
    const event = eventType && {type: eventType, time: new Date(), sourceId};
    const getOverride = (previous: Override) => ({...previous, ...fields});
    recordsBeingSaved.add(record);
    void logFailure(
      record,
      writeOverride({record, getOverride, event, isDeferrable: true}),
    ).finally(() => recordsBeingSaved.delete(record));
  }

  /** Keeps the consoles' countdown, the stored end and the controller's relock true to the time that remains. */
  function updateTimedUnlock(record: AccessPointRecord) {
    const {unlockDeadline} = record.override;
    if (!unlockDeadline || publishedUnlockEnds.has(unlockDeadline)) {
      return;
    }
    const stepMs = unlockDeadline.getClockStepMs();
    if (stepMs <= -MIN_CLOCK_STEP_MS) {
      const end = new Date(unlockDeadline.time.getTime() + stepMs);
      store.updateRecord(record, {
        override: {...record.override, unlockDeadline: createDeadline(end)},
      });
      saveOverride(record, {});
    } else if (unlockDeadline.hasPassed()) {
      publishedUnlockEnds.add(unlockDeadline);
      store.publishState(record);
    }
  }

  function enforceMode(record: AccessPointRecord) {
    store.updatePlanStatus(record);
    updateTimedUnlock(record);
    if (record.relockFaultDeadline?.hasPassed()) {
      store.updateRecord(record, {relockFaultDeadline: null});
    }
    const required = getRequiredMode(record);
    relockMonitor.checkRelay(record, required);
    if (required.mode === 'controlled' || !record.isOnline) {
      modeWriter.clearOpening(record);
    }
    if (!record.isOnline || !record.requestQueue.isIdle()) {
      return;
    }

    const isOpen = record.status?.mode === 'open';
    // Only a command starts an Unlock, so a restored backup cannot open a door.
    const isUnlockLost = record.override.mode === 'open' && !isOpen;
    const isModeChangeDue =
      required.mode === 'open'
        ? !isUnlockLost && modeWriter.isOpeningDue(record, required)
        : isOpen;
    if (isModeChangeDue) {
      void enqueueTask(record, () => applyRequiredMode(record));
    } else if (recordsBeingSaved.has(record)) {
      return;
    } else if (isUnlockLost) {
      saveOverride(record, NO_OVERRIDE, 'UnlockDropped');
    } else if (record.override.unlockDeadline?.hasPassed()) {
      const eventType = isOpen ? undefined : 'DoorLocked';
      saveOverride(record, {unlockDeadline: null}, eventType);
    }
  }

  return {
    enforceModes(records: readonly AccessPointRecord[]) {
      if (isEnabled) {
        records.forEach(enforceMode);
      }
    },
    /** Sets the controlled mode again, which ends a pulse on equipment that allows it. */
    endPulse(record: AccessPointRecord) {
      void enqueueTask(record, async () => {
        if (getRequiredMode(record).mode === 'controlled') {
          await secureAccessPoint(record);
        }
      });
    },
    isEnabled: () => isEnabled,
    /** Stops enforcing, and secures the timed and planned unlocks, which a stopped server could not lock down. */
    async secureForShutdown(abortSignal: AbortSignal) {
      isEnabled = false;

      async function secureIfTemporarilyOpen(record: AccessPointRecord) {
        const isTemporarilyOpen =
          record.status?.mode === 'open' && record.override.mode !== 'open';
        if (isTemporarilyOpen && !abortSignal.aborted) {
          await secureAccessPoint(record);
        }
      }

      // The first attempt bypasses the queue, whose task may be waiting for PostgreSQL.
      // The second attempt is queued, so that it follows a request that is still in progress.
      const tasks = store.records.map(async record => {
        await logFailure(record, secureIfTemporarilyOpen(record));
        await enqueueTask(record, () => secureIfTemporarilyOpen(record));
      });
      await Promise.all(tasks);
    },
  };
}
