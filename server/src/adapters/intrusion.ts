import type {Deadline} from '../concurrency/deadline.js';

export type PartitionState = 'armed' | 'disarmed' | 'alarm' | 'trouble';

/** An unreachable panel or an unknown state is `trouble`, never `disarmed`. */
export type PartitionStatus = {partitionId: string; state: PartitionState};

export type IntrusionListener = {
  /** Reports every partition after `start`, and each later change. */
  onStatus(status: PartitionStatus): void;
};

/** Drives an intrusion panel. A request that fails rejects with an EquipmentError. */
export type IntrusionAdapter = {
  start(listener: IntrusionListener): Promise<void>;
  stop(): Promise<void>;
  isPanelOnline(): boolean;
  /** Resolves once the panel reports the state, which an exit delay postpones. Transmits at most once, and not after `deadline`. */
  setPartitionState(
    partitionId: string,
    state: 'armed' | 'disarmed',
    deadline: Deadline,
  ): Promise<PartitionStatus>;
};
