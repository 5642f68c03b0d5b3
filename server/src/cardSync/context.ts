import type {Pool} from 'pg';
import type {Logger} from 'pino';
import type {Adapters} from '../adapters/types.js';
import type {Publisher} from '../common/publisher.js';
import type {EventPipeline} from '../events/pipeline.js';
import type {Installation} from '../installation/definition.js';
import type {Config} from '../runtime/config.js';
import type {CardMessage, CardListMessage} from './schemas.js';

export type CardSyncContext = {
  adapters: Adapters;
  config: Config;
  database: Pool;
  events: Pick<EventPipeline, 'ingest'>;
  installation: Installation;
  logger: Logger;
  realtime: Publisher<CardMessage | CardListMessage>;
};
