import {isDeepStrictEqual} from 'node:util';
import type {
  AccessPointStatus,
  ControllerFault,
} from '../adapters/accessControl.js';
import {deleteRemovedUnlockTargets} from '../calendar/repository.js';
import {createNotFoundProblem} from '../common/problem.js';
import {createDeadline} from '../concurrency/deadline.js';
import {createSerialQueue} from '../concurrency/serialQueue.js';
import type {EquipmentEvent} from '../events/equipmentEvent.js';
import {listAccessPoints} from '../installation/definition.js';
import {findSchedule} from '../schedules/catalog.js';
import {
  createStateMessage,
  type AccessPointRecord,
} from './accessPointRecord.js';
import {isSameDisplayedState} from './accessPointRules.js';
import {listAccessPointSummaries} from './accessPointSummaries.js';
import type {EquipmentContext} from './equipmentContext.js';
import {findLockdowns} from './lockdownRepository.js';
import {
  clearRemovedOverrides,
  findLastGrantTimes,
  findOverrides,
} from './repository.js';
import {getNextRevision} from './revision.js';
import {loadStateLog} from './stateLog.js';
import {createUnlockPlanner} from './unlockPlan.js';

export type AccessPointStore = Awaited<ReturnType<typeof loadAccessPointStore>>;

/** Holds the live state of every door and floor, applies what the controllers report, and publishes changes. */
export async function loadAccessPointStore(context: EquipmentContext) {
  const {calendar, database, installation, realtime} = context;
  const statusLog = await loadStateLog<AccessPointStatus>(
    context,
    'access_points',
    isSameDisplayedState,
  );
  const connectionLog = await loadStateLog<boolean>(context, 'controllers');
  await clearRemovedOverrides(database);
  await calendar.runTransaction(deleteRemovedUnlockTargets);
  const overridesById = new Map(
    (await findOverrides(database)).map(override => [override.id, override]),
  );
  const lockdowns = await findLockdowns(database);
  const startTime = new Date();
  const planner = createUnlockPlanner(
    installation,
    calendar,
    await findLastGrantTimes(
      database,
      installation.doors
        .filter(door => door.isFirstPersonInRequired)
        .map(({id}) => id),
    ),
  );
  const controllerNamesById = new Map(
    installation.controllers.map(({id, name}) => [id, name]),
  );

  const summariesById = new Map(
    listAccessPointSummaries(installation).map(summary => [
      summary.id,
      summary,
    ]),
  );
  const recordsById = new Map<string, AccessPointRecord>();
  for (const definition of listAccessPoints(installation)) {
    const summary = summariesById.get(definition.id);
    if (!summary) {
      throw createNotFoundProblem('door or floor', definition.id);
    }
    const {mode = null, unlockUntil} = overridesById.get(definition.id) ?? {};
    const unlockSchedule =
      findSchedule(installation, definition.unlockScheduleId) ?? null;
    recordsById.set(definition.id, {
      definition,
      summary,
      controllerName:
        controllerNamesById.get(definition.controllerId) ??
        definition.controllerId,
      override: {
        mode,
        unlockDeadline: unlockUntil ? createDeadline(unlockUntil) : null,
      },
      lockdown:
        lockdowns.find(({siteId}) => siteId === definition.siteId) ?? null,
      unlockSchedule,
      getPlan: () => planner.getPlan(definition),
      planStatus: planner.getStatus(definition),
      relockFaultDeadline: null,
      controllerFault: null,
      cardRestrictionState: null,
      isOnline: false,
      status: statusLog.findState(definition.id)?.state ?? null,
      updatedAt: startTime,
      revision: getNextRevision(),
      requestQueue: createSerialQueue(),
    });
  }
  /** Holds a controller once it has been reported since the start. */
  const faultsByControllerId = new Map<string, ControllerFault | undefined>();
  const records: readonly AccessPointRecord[] = [...recordsById.values()];

  function getRecord(accessPointId: string): AccessPointRecord {
    const record = recordsById.get(accessPointId);
    if (!record) {
      throw createNotFoundProblem('door or floor', accessPointId);
    }
    return record;
  }

  /** Changes `record` and publishes it. */
  function updateRecord(
    record: AccessPointRecord,
    fields: Partial<AccessPointRecord>,
    commandId?: string,
  ) {
    Object.assign(record, fields, {revision: getNextRevision(record.revision)});
    realtime.publish([createStateMessage(record, commandId)]);
  }

  /** An alarm keeps its start time across an outage. */
  function applyReport(
    record: AccessPointRecord,
    isOnline: boolean,
    controllerFault: ControllerFault | null = null,
  ) {
    const {id, controllerId} = record.definition;
    const report = statusLog.findState(id);
    const reports =
      isOnline && report?.state.alarm
        ? [report]
        : [report, connectionLog.findState(controllerId)];
    updateRecord(record, {
      isOnline,
      controllerFault,
      // Another system drives an unadopted controller, and the last report may be that of the device it replaced.
      status: controllerFault === 'notAdopted' ? null : (report?.state ?? null),
      updatedAt: new Date(
        Math.max(...reports.map(item => item?.changedAt.getTime() ?? 0)),
      ),
    });
  }

  return {
    records,
    getRecord,
    findRecord: (accessPointId: string) => recordsById.get(accessPointId),
    updateRecord,
    publishState: (record: AccessPointRecord) => updateRecord(record, {}),
    recordEvent: statusLog.recordEvent,
    updatePlanStatus(record: AccessPointRecord) {
      const planStatus = planner.getStatus(record.definition);
      if (!isDeepStrictEqual(planStatus, record.planStatus)) {
        updateRecord(record, {planStatus});
      }
    },
    recordGrants(events: EquipmentEvent[]) {
      for (const {type, sourceId, time} of events) {
        const record = recordsById.get(sourceId);
        if (record && type === 'AccessGranted') {
          planner.recordGrant(record.definition, time);
        }
      }
    },
    applyStatus(status: AccessPointStatus) {
      const record = getRecord(status.accessPointId);
      const hasChanged = statusLog.recordState(status.accessPointId, status);
      if (hasChanged || !record.isOnline) {
        applyReport(record, true);
      }
    },
    /** A connection does not set a record's `isOnline`; its first status afterwards does. */
    applyConnectionChange(
      controllerId: string,
      isOnline: boolean,
      fault?: ControllerFault,
    ) {
      faultsByControllerId.set(controllerId, fault);
      const isFirstContact = isOnline && !connectionLog.findState(controllerId);
      connectionLog.recordState(
        controllerId,
        isOnline,
        isFirstContact
          ? undefined
          : {type: isOnline ? 'ControllerOnline' : 'ControllerOffline'},
      );
      if (isOnline) {
        return;
      }
      for (const record of records) {
        if (record.definition.controllerId === controllerId) {
          applyReport(record, false, fault);
        }
      }
    },
    findControllerConnection(controllerId: string) {
      const report = connectionLog.findState(controllerId);
      return report && faultsByControllerId.has(controllerId)
        ? {
            isOnline: report.state,
            changedAt: report.changedAt,
            fault: faultsByControllerId.get(controllerId),
          }
        : undefined;
    },
    async savePendingStates() {
      await statusLog.savePendingStates();
      await connectionLog.savePendingStates();
    },
    lockdownsBySiteId: new Map(
      lockdowns.map(lockdown => [lockdown.siteId, lockdown]),
    ),
    /** Orders the writes of overrides and lockdowns, so that memory changes in the order of the commits. */
    writeQueue: createSerialQueue(),
  };
}
