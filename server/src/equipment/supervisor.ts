import {once} from 'node:events';
import {getSiteName} from '../installation/definition.js';
import {
  describeDoor,
  describeFloor,
  type AccessPointView,
} from './accessPointRecord.js';
import {loadAccessPointStore} from './accessPointStore.js';
import {loadCardRestrictionEnforcer} from './cardRestrictionEnforcer.js';
import {
  createCommandExecutor,
  type EquipmentCommand,
  type ExecutionResult,
} from './commandExecutor.js';
import type {EquipmentContext} from './equipmentContext.js';
import {createLockdownWriter} from './lockdownWriter.js';
import {createModeEnforcer} from './modeEnforcer.js';
import {createModeWriter} from './modeWriter.js';
import {createOverrideWriter} from './overrideWriter.js';
import {loadPartitionStore} from './partitionStore.js';
import {createRelockMonitor} from './relockMonitor.js';
import type {Door, ElevatorCab} from './schemas.js';

/** Polling the clock, unlike a timer per boundary, also follows clock steps and daylight-saving changes. */
const CHECK_INTERVAL_MS = 500;
const SHUTDOWN_TIMEOUT_MS = 3000;

export type EquipmentSupervisor = Awaited<
  ReturnType<typeof startEquipmentSupervisor>
>;

/** Starts the adapters, tracks what they report, and keeps doors and floors in their required modes. */
export async function startEquipmentSupervisor(context: EquipmentContext) {
  const {adapters, cardSync, events, installation} = context;
  const accessPoints = await loadAccessPointStore(context);
  const partitions = await loadPartitionStore(context);
  const parts = {
    store: accessPoints,
    modeWriter: createModeWriter(context, accessPoints),
    relockMonitor: createRelockMonitor(accessPoints),
    writeOverride: createOverrideWriter(context, accessPoints),
  };
  const enforcer = createModeEnforcer(context, parts);
  const cardRestrictions = await loadCardRestrictionEnforcer(
    context,
    accessPoints,
  );

  async function savePendingStates() {
    await accessPoints.savePendingStates();
    await partitions.savePendingStates();
  }

  const waitForRequests = () =>
    Promise.all(
      accessPoints.records.map(({requestQueue}) =>
        requestQueue.waitUntilIdle(),
      ),
    );

  await adapters.accessControl.start({
    onConnectionChange(controllerId, isOnline, fault) {
      accessPoints.applyConnectionChange(controllerId, isOnline, fault);
      cardSync.handleConnectionChange(controllerId, isOnline);
      enforcer.enforceModes(
        accessPoints.records.filter(
          ({definition}) => definition.controllerId === controllerId,
        ),
      );
      cardRestrictions.handleConnectionChange(controllerId, isOnline);
    },
    onStatus(status) {
      accessPoints.applyStatus(status);
      enforcer.enforceModes([accessPoints.getRecord(status.accessPointId)]);
    },
    onEvents(newEvents, checkpoint) {
      parts.relockMonitor.handleEvents(newEvents);
      accessPoints.recordGrants(newEvents);
      return events.ingest(
        newEvents.map(cardRestrictions.markLockdownDenial),
        checkpoint,
      );
    },
    onCredentialsUncertain(controllerId) {
      cardRestrictions.invalidateController(controllerId);
      return cardSync.requestReconciliation(controllerId);
    },
    getCardRestriction: cardRestrictions.getRestriction,
    getLastStatus: id => accessPoints.getRecord(id).status,
    getLastEventIndex: events.getLastEventIndex,
  });
  await adapters.intrusion?.start({onStatus: partitions.applyStatus});

  function enforceRequiredStates() {
    enforcer.enforceModes(accessPoints.records);
    cardRestrictions.enforceRestrictions();
  }

  context.calendar.onChange(enforceRequiredStates);
  const checkTimer = setInterval(() => {
    enforceRequiredStates();
    partitions.checkStartupTimeout();
    void savePendingStates();
  }, CHECK_INTERVAL_MS);

  /** Refuses further commands and secures the timed and scheduled unlocks. It needs no database. */
  async function secureForShutdown() {
    clearInterval(checkTimer);
    const timeoutSignal = AbortSignal.timeout(SHUTDOWN_TIMEOUT_MS);
    await Promise.race([
      enforcer.secureForShutdown(timeoutSignal),
      once(timeoutSignal, 'abort'),
    ]);
  }

  return {
    findAccessPoint: (id: string): AccessPointView | undefined =>
      accessPoints.findRecord(id),
    listAccessPoints: (): readonly AccessPointView[] => accessPoints.records,
    findControllerConnection: accessPoints.findControllerConnection,
    listLockdowns: () => [...accessPoints.lockdownsBySiteId.values()],
    listDoors: (): Door[] =>
      installation.doors.map(({id}) =>
        describeDoor(accessPoints.getRecord(id)),
      ),
    listElevatorCabs: (): ElevatorCab[] =>
      installation.elevatorCabs.map(({id, name, siteId, floors}) => ({
        id,
        name,
        siteId,
        siteName: getSiteName(installation, siteId),
        floors: floors
          .toReversed()
          .map(floor => describeFloor(accessPoints.getRecord(floor.id))),
      })),
    listPartitions: partitions.listPartitions,
    executeAccessPointCommand: createCommandExecutor(context, {
      ...parts,
      enforcer,
    }),
    async executePartitionCommand(
      partitionId: string,
      state: 'armed' | 'disarmed',
      command: EquipmentCommand,
    ): Promise<ExecutionResult> {
      if (!enforcer.isEnabled()) {
        return {status: 'rejected', reason: 'offline'};
      }
      await partitions.requestState(partitionId, state, command);
      return {status: 'confirmed'};
    },
    changeLockdown: createLockdownWriter(
      context,
      accessPoints,
      enforcer,
      cardRestrictions,
    ),
    /** Runs the periodic check now, and resolves once its requests and writes have ended. */
    async checkModes() {
      await waitForRequests();
      enforceRequiredStates();
      await waitForRequests();
      await cardRestrictions.waitUntilIdle();
      await accessPoints.writeQueue.waitUntilIdle();
      await savePendingStates();
    },
    savePendingStates,
    secureForShutdown,
    async stop() {
      await secureForShutdown();
      await adapters.accessControl.stop();
      await adapters.intrusion?.stop();
      await cardRestrictions.waitUntilIdle();
      await accessPoints.writeQueue.waitUntilIdle();
      await savePendingStates();
    },
  };
}
