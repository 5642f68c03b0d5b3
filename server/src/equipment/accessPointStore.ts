import type {AccessPointStatus} from '../adapters/accessControl.js';
import {createNotFoundProblem} from '../common/problem.js';
import {createSerialQueue} from '../concurrency/serialQueue.js';
import {listAccessPoints} from '../installation/definition.js';
import {findSchedule} from '../schedules/catalog.js';
import {
  createStateMessage,
  type AccessPointRecord,
} from './accessPointRecord.js';
import {NO_OVERRIDE} from './accessPointRules.js';
import {listAccessPointSummaries} from './accessPointSummaries.js';
import type {EquipmentContext} from './equipmentContext.js';
import {findLockdowns} from './lockdownRepository.js';
import {clearRemovedOverrides, findOverrides} from './repository.js';
import {getNextRevision} from './revision.js';
import {loadStateLog} from './stateLog.js';

export type AccessPointStore = Awaited<ReturnType<typeof loadAccessPointStore>>;

/** Holds the live state of every door and floor, applies what the controllers report, and publishes changes. */
export async function loadAccessPointStore(context: EquipmentContext) {
  const {database, installation, realtime} = context;
  const statusLog = await loadStateLog<AccessPointStatus>(
    context,
    'access_points',
  );
  const connectionLog = await loadStateLog<boolean>(context, 'controllers');
  await clearRemovedOverrides(database);
  const overrides = await findOverrides(database);
  const lockdowns = await findLockdowns(database);
  const startTime = new Date();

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
    recordsById.set(definition.id, {
      definition,
      summary,
      override: overrides.find(({id}) => id === definition.id) ?? NO_OVERRIDE,
      lockdown:
        lockdowns.find(({siteId}) => siteId === definition.siteId) ?? null,
      unlockSchedule:
        findSchedule(installation, definition.unlockScheduleId) ?? null,
      isOnline: false,
      status: statusLog.findState(definition.id)?.state ?? null,
      updatedAt: startTime,
      revision: getNextRevision(),
      requestQueue: createSerialQueue(),
    });
  }
  const records = [...recordsById.values()];

  function getRecord(accessPointId: string): AccessPointRecord {
    const record = recordsById.get(accessPointId);
    if (!record) {
      throw createNotFoundProblem('door or floor', accessPointId);
    }
    return record;
  }

  function publishState(record: AccessPointRecord, commandId?: string) {
    record.revision = getNextRevision(record.revision);
    realtime.publish([createStateMessage(record, commandId)]);
  }

  function publishReportedChange(record: AccessPointRecord) {
    const {id, controllerId} = record.definition;
    const reports = [
      statusLog.findState(id),
      connectionLog.findState(controllerId),
    ];
    record.updatedAt = new Date(
      Math.max(...reports.map(report => report?.changedAt.getTime() ?? 0)),
    );
    publishState(record);
  }

  return {
    records,
    getRecord,
    publishState,
    applyStatus(status: AccessPointStatus) {
      const record = getRecord(status.accessPointId);
      const hasChanged = statusLog.recordState(status.accessPointId, status);
      if (hasChanged || !record.isOnline) {
        record.status = status;
        record.isOnline = true;
        publishReportedChange(record);
      }
    },
    /** An access point counts as online only once its status has followed the connection. */
    applyConnectionChange(controllerId: string, isOnline: boolean) {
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
          record.isOnline = false;
          publishReportedChange(record);
        }
      }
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
