import type {Pool} from 'pg';
import type {Logger} from 'pino';
import type {Adapters} from './adapters/types.js';
import type {UnknownUsernameLockouts} from './auth/lockout.js';
import type {CardSync} from './cardSync/cardSync.js';
import type {Config} from './config.js';
import type {EquipmentSupervisor} from './equipment/supervisor.js';
import type {EventPipeline} from './events/pipeline.js';
import type {Realtime} from './realtime/socketServer.js';
import type {ReportQueue} from './reports/queue.js';
import type {SiteDefinition} from './site/definition.js';
import type {ClipCache} from './video/clipCache.js';
import type {PlaybackGrants} from './video/playbackGrants.js';

/** What exists before any background worker starts. */
export type BaseContext = {
  config: Config;
  logger: Logger;
  database: Pool;
  site: SiteDefinition;
  adapters: Adapters;
  realtime: Realtime;
  clipCache: ClipCache;
  playbackGrants: PlaybackGrants;
  unknownUsernameLockouts: UnknownUsernameLockouts;
  /** Origins whose pages may call the API and embed the video player. Production has none. */
  browserOrigins: string[];
  getApiVersion: () => string;
};

/** What route handlers and services receive: the base context and the background workers. */
export type AppContext = BaseContext & {
  events: EventPipeline;
  equipment: EquipmentSupervisor;
  cardSync: CardSync;
  reportQueue: ReportQueue;
};
