import type {Pool} from 'pg';
import type {Logger} from 'pino';
import type {Adapters} from '../adapters/types.js';
import type {Calendar} from '../calendar/calendar.js';
import type {CardSync} from '../cardSync/cardSync.js';
import type {Publisher} from '../common/publisher.js';
import type {DeferredWrites} from '../db/deferredWrites.js';
import type {EventPipeline} from '../events/pipeline.js';
import type {Installation} from '../installation/definition.js';
import type {LockdownMessage} from './lockdownSchemas.js';
import type {AccessPointMessage, PartitionMessage} from './schemas.js';

export type EquipmentContext = {
  adapters: Adapters;
  calendar: Calendar;
  cardSync: CardSync;
  database: Pool;
  deferredWrites: DeferredWrites;
  events: EventPipeline;
  installation: Installation;
  logger: Logger;
  realtime: Publisher<AccessPointMessage | LockdownMessage | PartitionMessage>;
};
