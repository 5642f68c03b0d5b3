import type {Pool} from 'pg';
import type {Logger} from 'pino';
import type {Adapters} from '../adapters/types.js';
import type {EquipmentSupervisor} from '../equipment/supervisor.js';
import type {Installation} from '../installation/definition.js';
import type {CommandRejectionMessage} from './schemas.js';

export type CommandContext = {
  adapters: Adapters;
  database: Pool;
  equipment: EquipmentSupervisor;
  installation: Installation;
  logger: Logger;
  realtime: {
    publishToSession: (
      sessionId: string,
      messages: CommandRejectionMessage[],
    ) => void;
  };
};
