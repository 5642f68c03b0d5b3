import type {Deadline} from '../concurrency/deadline.js';
import type {CommandRequest} from './schemas.js';

export type Command = CommandRequest & {
  /** Nothing is transmitted to the equipment after this time. */
  deadline: Deadline;
  receivedAt: Date;
  operatorName: string;
};

/** One door, floor or partition that a command may be executed on. */
export type CommandTarget = {
  id: string;
  name: string;
  state: string;
  /**
   * Publishes the confirmation once the equipment has reported the requested state.
   * Resolves with the cause when the server withdrew the command, and rejects when the adapter does.
   */
  executeCommand: () => Promise<'confirmed' | 'lockdown' | 'offline'>;
};
