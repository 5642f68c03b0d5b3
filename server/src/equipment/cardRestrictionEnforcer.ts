import {setImmediate} from 'node:timers/promises';
import {isDeepStrictEqual} from 'node:util';
import {
  findReopeningDate,
  NO_RESTRICTION,
  type CardRestriction,
} from '../access/cardRestriction.js';
import {convertToLocalTime} from '../common/localTime.js';
import {createCoalescedJob} from '../concurrency/coalescedJob.js';
import type {EquipmentEvent} from '../events/equipmentEvent.js';
import type {AccessPointRecord} from './accessPointRecord.js';
import {getCardRestrictionState} from './accessPointRules.js';
import type {AccessPointStore} from './accessPointStore.js';
import {
  clearPendingRestores,
  findPendingRestoreIds,
  findReconciledControllerIds,
} from './cardRestrictionRepository.js';
import type {EquipmentContext} from './equipmentContext.js';

export type CardRestrictionEnforcer = Awaited<
  ReturnType<typeof loadCardRestrictionEnforcer>
>;

/** Keeps closed days and responders-only lockdowns on the controllers. No controller waits for the database. */
export async function loadCardRestrictionEnforcer(
  {adapters, calendar, database, installation, logger}: EquipmentContext,
  store: AccessPointStore,
) {
  const restrictionsBySiteId = new Map<string, CardRestriction>();
  const restoreTimesById = new Map<string, Date>();
  /** Any other controller may hold cards that no restriction reaches, such as those of release 1.0. */
  let reconciledIds = await findReconciledControllerIds(database);
  for (const id of await findPendingRestoreIds(database)) {
    const record = store.findRecord(id);
    if (record) {
      store.updateRecord(record, {cardRestrictionState: 'restoring'});
    }
  }

  const reconciledIdsJob = createCoalescedJob(
    async () => {
      reconciledIds = await findReconciledControllerIds(database);
      controllersById.forEach(controller => controller.publishStates());
    },
    error => logger.warn({err: error}, 'Reading reconciled controllers failed'),
  );

  /** After a failure, the next start shows the access points as restoring until it has read them back. */
  function saveRestores(records: AccessPointRecord[]) {
    const ids = records.map(({definition}) => definition.id);
    ids.forEach(id => restoreTimesById.set(id, new Date()));
    clearPendingRestores(database, ids).catch((error: unknown) =>
      logger.warn({err: error, ids}, 'Storing a card restore failed'),
    );
  }

  function createController(controllerId: string) {
    const records = store.records.filter(
      ({definition}) => definition.controllerId === controllerId,
    );
    let isOnline = false;
    let hasFailed = false;
    /** Rises whenever the controller may differ from `restrictionsBySiteId`. */
    let requiredRevision = 1;
    let appliedRevision = 0;

    function publishStates() {
      const restoredRecords: AccessPointRecord[] = [];
      for (const record of records) {
        const cardRestrictionState = getCardRestrictionState(record, {
          isApplied: appliedRevision === requiredRevision,
          isReconciled: reconciledIds.has(controllerId),
        });
        if (cardRestrictionState !== record.cardRestrictionState) {
          store.updateRecord(record, {cardRestrictionState});
          if (cardRestrictionState === null) {
            restoredRecords.push(record);
          }
        }
      }
      if (restoredRecords.length > 0) {
        saveRestores(restoredRecords);
      }
    }

    const isDue = () => isOnline && appliedRevision !== requiredRevision;

    const job = createCoalescedJob(
      async () => {
        // Lets a lockdown's relay requests enter the controller's queue first.
        await setImmediate();
        const revision = requiredRevision;
        if (isDue()) {
          await adapters.accessControl.applyCardRestrictions(controllerId);
          appliedRevision = revision;
          hasFailed = false;
          publishStates();
        }
      },
      error => {
        if (isOnline && !hasFailed) {
          hasFailed = true;
          logger.warn({err: error, controllerId}, 'Restricting cards failed');
        }
      },
    );

    return {
      siteIds: new Set(records.map(({definition}) => definition.siteId)),
      publishStates,
      /** Waits for a run in progress, so that a failing controller has pauses for its other requests. */
      retryIfDue() {
        if (isDue() && job.isIdle()) {
          job.requestRun();
        }
      },
      waitUntilIdle: job.waitUntilIdle,
      setOnline(isNowOnline: boolean) {
        isOnline = isNowOnline;
      },
      invalidate() {
        requiredRevision += 1;
        publishStates();
        job.requestRun();
      },
    };
  }

  const controllersById = new Map(
    installation.controllers.map(({id}) => [id, createController(id)]),
  );
  const controllers = [...controllersById.values()];

  /** Also retries the controllers that failed. */
  function enforceRestrictions() {
    const {date} = convertToLocalTime(new Date(), installation.timeZone);
    const closures = calendar.listClosures();
    for (const {id: siteId} of installation.sites) {
      const restriction: CardRestriction = {
        reopeningDate: findReopeningDate(closures, siteId, date),
        isRespondersOnly:
          store.lockdownsBySiteId.get(siteId)?.cardPolicy === 'respondersOnly',
      };
      if (!isDeepStrictEqual(restriction, restrictionsBySiteId.get(siteId))) {
        restrictionsBySiteId.set(siteId, restriction);
        controllers
          .filter(({siteIds}) => siteIds.has(siteId))
          .forEach(controller => controller.invalidate());
      }
      if (restriction.isRespondersOnly) {
        reconciledIdsJob.requestRun();
      }
    }
    controllers.forEach(controller => controller.retryIfDue());
  }

  function wasRestricted({sourceId, time}: EquipmentEvent) {
    const restoreTime = restoreTimesById.get(sourceId);
    return (
      Boolean(store.findRecord(sourceId)?.cardRestrictionState) ||
      (restoreTime !== undefined && time <= restoreTime)
    );
  }

  enforceRestrictions();

  return {
    enforceRestrictions,
    getRestriction: (siteId: string) =>
      restrictionsBySiteId.get(siteId) ?? NO_RESTRICTION,
    handleConnectionChange(controllerId: string, isOnline: boolean) {
      const controller = controllersById.get(controllerId);
      controller?.setOnline(isOnline);
      if (isOnline) {
        controller?.invalidate();
      }
    },
    /** Call when the controller's memory may have changed unseen. */
    invalidateController: (controllerId: string) =>
      controllersById.get(controllerId)?.invalidate(),
    /** A controller logs a restricted card as outside its schedule. The event writer decides which it was. */
    markLockdownDenial: (event: EquipmentEvent): EquipmentEvent =>
      event.denialReason === 'outsideSchedule' && wasRestricted(event)
        ? {...event, denialReason: 'lockdown'}
        : event,
    async waitUntilIdle() {
      await Promise.all(controllers.map(({waitUntilIdle}) => waitUntilIdle()));
      await reconciledIdsJob.waitUntilIdle();
    },
  };
}
