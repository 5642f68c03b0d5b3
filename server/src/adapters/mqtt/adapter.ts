import type {Logger} from 'pino';
import type {EndpointCredentials} from '../endpoint.js';
import {EquipmentError} from '../equipmentError.js';
import type {
  IntrusionAdapter,
  IntrusionListener,
  PartitionState,
} from '../intrusion.js';
import {createConfirmations} from './confirmations.js';
import {connectToBroker, type BrokerConnection} from './connection.js';
import {createPanelState} from './panelState.js';
import type {MqttPartition, MqttSettings} from './settings.js';

/** How long `start` waits for the retained states, so that a server restart does not report trouble. */
const INITIAL_STATE_TIMEOUT_MS = 2000;

type MqttAdapterOptions = {
  settings: MqttSettings;
  partitions: MqttPartition[];
  credentials?: EndpointCredentials;
  logger: Logger;
};

export function createMqttAdapter({
  settings,
  partitions,
  credentials,
  logger,
}: MqttAdapterOptions): IntrusionAdapter {
  const panelState = createPanelState();
  const confirmations = createConfirmations();
  const reportedStates = new Map<string, PartitionState>();
  let connection: BrokerConnection | undefined;
  let listener: IntrusionListener | undefined;

  function isInTrouble(partitionId: string): boolean {
    return panelState.getReport(partitionId).state === 'trouble';
  }

  function reportPartition({id: partitionId}: MqttPartition) {
    const report = panelState.getReport(partitionId);
    if (listener && reportedStates.get(partitionId) !== report.state) {
      reportedStates.set(partitionId, report.state);
      listener.onStatus({partitionId, state: report.state});
    }
    confirmations.settleRequests(partitionId, report);
  }

  function handleMessage(topic: string, payload: string, isRetained: boolean) {
    if (topic === settings.availabilityTopic) {
      panelState.applyAvailability(payload === settings.onlinePayload);
      partitions.forEach(reportPartition);
    }
    for (const partition of partitions) {
      if (topic === partition.stateTopic) {
        panelState.applyState(partition.id, payload, isRetained);
        reportPartition(partition);
      }
    }
  }

  function discardPanelState() {
    panelState.reset();
    partitions.forEach(reportPartition);
  }

  /** Resolves once every partition's state is known, or after INITIAL_STATE_TIMEOUT_MS. */
  function openConnection(): Promise<void> {
    return new Promise(resolve => {
      const timer = setTimeout(resolve, INITIAL_STATE_TIMEOUT_MS);
      connection = connectToBroker({
        brokerUrl: settings.brokerUrl,
        credentials,
        logger,
        topics: [
          settings.availabilityTopic,
          ...partitions.map(partition => partition.stateTopic),
        ],
        onMessage(...message) {
          handleMessage(...message);
          if (!partitions.some(({id}) => isInTrouble(id))) {
            clearTimeout(timer);
            resolve();
          }
        },
        onClose: discardPanelState,
      });
    });
  }

  async function isReachable(partitionId: string): Promise<boolean> {
    if (!connection || isInTrouble(partitionId)) {
      return false;
    }
    // The panel can go offline during the probe.
    return (await connection.probe()) && !isInTrouble(partitionId);
  }

  return {
    async start(newListener) {
      await openConnection();
      listener = newListener;
      partitions.forEach(reportPartition);
    },

    async stop() {
      listener = undefined;
      reportedStates.clear();
      await connection?.close();
      discardPanelState();
    },

    isPanelOnline: panelState.isOnline,

    async setPartitionState(partitionId, state, deadline) {
      const partition = partitions.find(({id}) => id === partitionId);
      if (!partition) {
        throw new Error(`Partition "${partitionId}" has no MQTT topics`);
      }
      if (!(await isReachable(partitionId))) {
        throw new EquipmentError(
          'offline',
          `The broker or the panel of partition "${partitionId}" is offline`,
        );
      }
      if (deadline.hasPassed()) {
        throw new EquipmentError(
          'deadlineExceeded',
          `The deadline of the request to partition "${partitionId}" has passed`,
        );
      }

      const report = panelState.getReport(partitionId);
      // A panel does not publish a state again when a command leaves it unchanged.
      const isAlreadyInState =
        report.state === state &&
        !report.isInTransition &&
        !confirmations.hasPendingRequest(partitionId);
      connection?.publishOnce(
        partition.commandTopic,
        state === 'armed' ? settings.armPayload : settings.disarmPayload,
      );
      return isAlreadyInState
        ? {partitionId, state}
        : confirmations.waitForState(partitionId, state);
    },
  };
}
