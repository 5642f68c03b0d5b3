import type {Logger} from 'pino';
import {refreshAllLevelGrants} from './accessLevels/grantRefresh.js';
import type {Adapters} from './adapters/types.js';
import {startAlerts} from './alerts/alerts.js';
import {startMuteExpiry} from './alarmMutes/expiry.js';
import {createApp} from './api/app.js';
import type {AppContext} from './api/context.js';
import {startAuditPublisher} from './audit/publisher.js';
import {createUnknownUsernameLockouts} from './auth/lockout.js';
import {createSignInLimiter} from './auth/rateLimiter.js';
import {startSessionTracker} from './auth/sessionTracker.js';
import {loadCalendar} from './calendar/calendar.js';
import {startTimeLimits} from './cards/timeLimits.js';
import {startUsageTracking} from './cards/usageTracking.js';
import {refreshSearchNames} from './cards/searchNameRepository.js';
import {startCardSync} from './cardSync/cardSync.js';
import {createActivityCache} from './dashboard/activity.js';
import {createAdministrationCache} from './dashboard/administrationCache.js';
import {createAlarmSummaryCache} from './dashboard/alarmSummaryCache.js';
import {startDashboardPublisher} from './dashboard/publisher.js';
import {startDeferredWrites} from './db/deferredWrites.js';
import {acquireInstanceLock, type InstanceLock} from './db/instanceLock.js';
import {runMigrations} from './db/migrate.js';
import {createPool} from './db/pool.js';
import {
  startEquipmentSupervisor,
  type EquipmentSupervisor,
} from './equipment/supervisor.js';
import {startNameIndex} from './events/nameSearch.js';
import {startEquipmentMonitor} from './equipmentStatus/monitor.js';
import {createAlarmGroupCache} from './events/groupCache.js';
import {startEventPipeline} from './events/pipeline.js';
import {createAppServer} from './http/appServer.js';
import {closeHttpServer, listenOnPort} from './http/listener.js';
import type {TransportSecurity} from './http/transportSecurity.js';
import type {Installation} from './installation/definition.js';
import {NO_HARDWARE, type Hardware} from './installation/hardware.js';
import type {Webhook} from './installation/webhook.js';
import {startJobs} from './jobs/jobs.js';
import {startPruning} from './pruning/pruning.js';
import {addCardPayloads} from './realtime/cardPayloads.js';
import {createRealtime} from './realtime/socketServer.js';
import {applyInstallation} from './removals/applyInstallation.js';
import {startReportQueue} from './reports/queue.js';
import {startReportSchedules} from './reports/schedules/runner.js';
import {startRollCallTracker} from './rollCalls/tracker.js';
import type {Config} from './runtime/config.js';
import {startClockMonitor} from './system/clockMonitor.js';
import {startDatabaseMonitor} from './system/databaseMonitor.js';
import {API_VERSION} from './system/version.js';
import {createClipCache} from './video/clipCache.js';
import {createPlaybackGrants} from './video/playbackGrants.js';

type ServerOptions = TransportSecurity & {
  config: Config;
  logger: Logger;
  installation: Installation;
  hardware?: Hardware;
  webhooks?: Webhook[];
  adapters: Adapters;
  /** The lock that a standby has acquired. Without it, the start fails if another process holds the lock. */
  instanceLock?: InstanceLock;
  /** Called when this process no longer owns the equipment, once it has secured the doors. It must exit. */
  onInstanceLockLost: (error: Error) => void;
  browserOrigins?: string[];
  getApiVersion?: () => string;
};

type RunningServer = {
  port: number;
  context: AppContext;
  stop: () => Promise<void>;
};

export async function startServer(
  options: ServerOptions,
): Promise<RunningServer> {
  const {config, logger, installation, adapters} = options;
  const cleanupSteps: (() => Promise<void>)[] = [];
  let equipment: EquipmentSupervisor | undefined;

  /** Stops what has started, in reverse order. */
  async function stopServer() {
    for (const cleanupStep of cleanupSteps.splice(0).reverse()) {
      await cleanupStep().catch((error: unknown) =>
        logger.error({err: error}, 'Shutdown step failed'),
      );
    }
  }

  /** PostgreSQL may stay away for hours, and without it no server can end a timed or scheduled unlock. */
  async function handleInstanceLockLost(error: Error) {
    await equipment?.secureForShutdown();
    options.onInstanceLockLost(error);
  }

  try {
    const instanceLock =
      options.instanceLock ?? (await acquireInstanceLock(config.databaseUrl));
    void instanceLock.loss.then(handleInstanceLockLost);
    cleanupSteps.push(instanceLock.release);

    const database = createPool(config.databaseUrl, logger);
    cleanupSteps.push(() => database.end());
    await runMigrations(database);

    const readDatabase = createPool(config.databaseUrl, logger);
    cleanupSteps.push(() => readDatabase.end());

    const clockMonitor = startClockMonitor(logger);
    cleanupSteps.push(clockMonitor.stop);
    const databaseMonitor = startDatabaseMonitor(database, logger);
    cleanupSteps.push(databaseMonitor.stop);
    const deferredWrites = startDeferredWrites(
      logger,
      databaseMonitor.requestProbe,
    );
    cleanupSteps.push(deferredWrites.stop);
    const sessions = startSessionTracker(database, clockMonitor, logger);
    cleanupSteps.push(sessions.stop);

    const realtime = addCardPayloads(
      createRealtime(sessions, readDatabase, logger),
      {
        database,
        installation,
        logger,
      },
    );
    const publishSessionChange = () => realtime.publish([{kind: 'session'}]);
    clockMonitor.onStep(publishSessionChange);
    databaseMonitor.onChange(publishSessionChange);
    const baseContext = {
      config,
      logger,
      database,
      databaseMonitor,
      deferredWrites,
      sessions,
      installation,
      webhooks: options.webhooks ?? [],
      adapters,
      realtime,
      calendar: await loadCalendar(database),
      activityCache: createActivityCache({database, installation}),
      administrationCache: createAdministrationCache(database),
      alarmGroupCache: createAlarmGroupCache(database),
      alarmSummaryCache: createAlarmSummaryCache(),
      signInLimiter: createSignInLimiter(config.signInFailuresPerMinute),
      clipCache: createClipCache(),
      playbackGrants: createPlaybackGrants(),
      unknownUsernameLockouts: createUnknownUsernameLockouts(),
      browserOrigins: options.browserOrigins ?? [],
      getApiVersion: options.getApiVersion ?? (() => API_VERSION),
    };

    cleanupSteps.push(async () => baseContext.clipCache.clear());

    cleanupSteps.push((await startAuditPublisher(baseContext)).stop);

    const jobs = await startJobs(baseContext);
    cleanupSteps.push(jobs.stop);
    clockMonitor.onStep(jobs.notifyAllWorkers);

    const alerts = await startAlerts(baseContext, jobs);
    cleanupSteps.push(alerts.stop);

    const events = await startEventPipeline({
      ...baseContext,
      onEventsWritten: alerts.queueEvents,
    });
    cleanupSteps.push(events.stop);
    await applyInstallation(
      events,
      installation,
      options.hardware ?? NO_HARDWARE,
    );
    await refreshAllLevelGrants(database);
    await refreshSearchNames(database);

    const cardSync = startCardSync({...baseContext, events});
    cleanupSteps.push(cardSync.stop);
    cleanupSteps.push(startTimeLimits({...baseContext, cardSync}).stop);

    const reportQueue = await startReportQueue(baseContext, jobs);
    await startReportSchedules({...baseContext, reportQueue}, jobs);
    await startUsageTracking(database, jobs);
    await startNameIndex(database, jobs);
    await startPruning(baseContext, jobs);

    // Started last, so that a shutdown secures the doors before it waits for other workers.
    equipment = await startEquipmentSupervisor({
      ...baseContext,
      events,
      cardSync,
    });
    cleanupSteps.push(equipment.stop);

    const rollCallTracker = startRollCallTracker({...baseContext, equipment});
    cleanupSteps.push(rollCallTracker.stop);
    const equipmentStatus = await startEquipmentMonitor({
      ...baseContext,
      database: readDatabase,
      equipment,
    });
    cleanupSteps.push(equipmentStatus.stop);

    const context: AppContext = {
      ...baseContext,
      alerts,
      events,
      equipment,
      equipmentStatus,
      cardSync,
      rollCallTracker,
      reportQueue,
    };

    cleanupSteps.push(startMuteExpiry(context).stop);

    const dashboardPublisher = startDashboardPublisher({
      ...context,
      database: readDatabase,
    });
    cleanupSteps.push(dashboardPublisher.stop);

    const app = createApp(context, options.trustedProxies, readDatabase);
    const httpServer = createAppServer(app, options.tls);
    const port = await listenOnPort(httpServer, config.host, config.port);
    realtime.attach(httpServer, cardSync.waitForRevocations);
    cleanupSteps.push(async () => {
      realtime.close();
      await closeHttpServer(httpServer);
    });

    return {port, context, stop: stopServer};
  } catch (error) {
    await stopServer();
    throw error;
  }
}
