import type {
  EquipmentCommand,
  ExecutionResult,
} from '../equipment/commandExecutor.js';
import type {CommandRequest} from './schemas.js';

export type Command = CommandRequest & EquipmentCommand;

/** One door, floor or partition that a command may be executed on. */
export type CommandTarget = {
  id: string;
  name: string;
  siteId: string;
  state: string;
  /** The site whose lockdown makes the command need permission lockdown.end. */
  blockingSiteId?: string;
  /** Publishes the confirmation once the equipment has reported the requested state. Rejects when the adapter does. */
  executeCommand: () => Promise<ExecutionResult>;
};
