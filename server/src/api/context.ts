import type {Pool} from 'pg';
import type {Logger} from 'pino';
import type {Adapters} from '../adapters/types.js';
import type {UnknownUsernameLockouts} from '../auth/lockout.js';
import type {SignInLimiter} from '../auth/rateLimiter.js';
import type {SessionTracker} from '../auth/sessionTracker.js';
import type {Calendar} from '../calendar/calendar.js';
import type {CardSync} from '../cardSync/cardSync.js';
import type {ActivityCache} from '../dashboard/activity.js';
import type {AlarmSummaryCache} from '../dashboard/alarmSummaryCache.js';
import type {DeferredWrites} from '../db/deferredWrites.js';
import type {EquipmentSupervisor} from '../equipment/supervisor.js';
import type {EventPipeline} from '../events/pipeline.js';
import type {Installation} from '../installation/definition.js';
import type {Realtime} from '../realtime/socketServer.js';
import type {ReportQueue} from '../reports/queue.js';
import type {RollCallTracker} from '../rollCalls/tracker.js';
import type {Config} from '../runtime/config.js';
import type {DatabaseMonitor} from '../system/databaseMonitor.js';
import type {ClipCache} from '../video/clipCache.js';
import type {PlaybackGrants} from '../video/playbackGrants.js';

/** What route handlers receive. Each service declares the part that it uses. */
export type AppContext = {
  config: Config;
  logger: Logger;
  database: Pool;
  databaseMonitor: DatabaseMonitor;
  deferredWrites: DeferredWrites;
  sessions: SessionTracker;
  installation: Installation;
  adapters: Adapters;
  realtime: Realtime;
  calendar: Calendar;
  activityCache: ActivityCache;
  alarmSummaryCache: AlarmSummaryCache;
  signInLimiter: SignInLimiter;
  clipCache: ClipCache;
  playbackGrants: PlaybackGrants;
  unknownUsernameLockouts: UnknownUsernameLockouts;
  /** Origins whose pages may call the API and embed the video player. Production has none. */
  browserOrigins: string[];
  getApiVersion: () => string;
  events: EventPipeline;
  equipment: EquipmentSupervisor;
  cardSync: CardSync;
  rollCallTracker: RollCallTracker;
  reportQueue: ReportQueue;
};
