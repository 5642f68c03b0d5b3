import type {Pool} from 'pg';
import type {Logger} from 'pino';
import type {DeferredWrites} from '../db/deferredWrites.js';
import type {EquipmentSupervisor} from '../equipment/supervisor.js';
import type {CommandResultMessage} from './schemas.js';

export type CommandContext = {
  database: Pool;
  deferredWrites: DeferredWrites;
  equipment: EquipmentSupervisor;
  logger: Logger;
  realtime: {
    publishToSession: (
      sessionId: string,
      messages: CommandResultMessage[],
    ) => void;
  };
};
