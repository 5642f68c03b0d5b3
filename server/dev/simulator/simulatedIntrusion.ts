import {EquipmentError} from '../../src/adapters/equipmentError.js';
import type {
  IntrusionAdapter,
  IntrusionListener,
  PartitionState,
} from '../../src/adapters/intrusion.js';
import {createNotFoundProblem} from '../../src/common/problem.js';
import type {Installation} from '../../src/installation/definition.js';
import type {ConfirmationGate} from './confirmationGate.js';

/** An intrusion panel whose partitions start disarmed. */
export function createSimulatedIntrusion(
  installation: Installation,
  gate: ConfirmationGate,
) {
  const statesById = new Map<string, PartitionState>(
    installation.partitions.map(({id}) => [id, 'disarmed']),
  );
  let listener: IntrusionListener | null = null;

  function getPartitionState(partitionId: string): PartitionState {
    const state = statesById.get(partitionId);
    if (!state) {
      throw createNotFoundProblem('partition', partitionId);
    }
    return state;
  }

  function setPartitionState(partitionId: string, state: PartitionState) {
    if (getPartitionState(partitionId) !== state) {
      statesById.set(partitionId, state);
      listener?.onStatus({partitionId, state});
    }
  }

  const adapter: IntrusionAdapter = {
    async start(newListener) {
      listener = newListener;
      for (const [partitionId, state] of statesById) {
        listener.onStatus({partitionId, state});
      }
    },
    async stop() {
      listener = null;
      gate.dropPendingRequests();
    },
    // An unreachable panel shows as trouble in every partition.
    isPanelOnline: () =>
      [...statesById.values()].some(state => state !== 'trouble'),
    async setPartitionState(partitionId, state, deadline) {
      if (getPartitionState(partitionId) === 'trouble') {
        throw new EquipmentError(
          'offline',
          `Partition "${partitionId}" is in state trouble`,
        );
      }
      await gate.transmitRequest(partitionId, deadline);
      setPartitionState(partitionId, state);
      return {partitionId, state};
    },
  };

  return {adapter, getPartitionState, setPartitionState};
}
