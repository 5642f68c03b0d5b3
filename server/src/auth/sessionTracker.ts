import {LRUCache} from 'lru-cache';
import type {Logger} from 'pino';
import type {Actor} from '../authorization/actor.js';
import {createLoggedJob} from '../concurrency/loggedJob.js';
import type {Queryable} from '../db/pool.js';
import type {ClockMonitor} from '../system/clockMonitor.js';
import {
  findSessionByTokenHash,
  findSessionsById,
  IDLE_TIMEOUT_MS,
  updateSessionTimes,
  type StoredSession,
} from './sessionRepository.js';
import {hashToken} from './tokens.js';

const SAVE_INTERVAL_MS = 10_000;
const MAX_SESSION_COUNT = 100_000;

/** Values of `performance.now()`. */
type SessionTimes = {expiresAt: number; lastSeenAt: number};

export type SessionTracker = ReturnType<typeof startSessionTracker>;

/**
 * Decides which sessions are live. From a session's first use, its expiry and last activity are
 * kept in memory on the monotonic clock, so neither a clock step nor a database that cannot
 * write ends or extends it. The stored copy serves the next start and the count of seats.
 */
export function startSessionTracker(
  database: Queryable,
  clock: ClockMonitor,
  logger: Logger,
) {
  const timesBySessionId = new LRUCache<string, SessionTimes>({
    // `max` would allocate every slot at once.
    maxSize: MAX_SESSION_COUNT,
    sizeCalculation: () => 1,
  });
  const unsavedSessionIds = new Set<string>();

  function getTimes(session: StoredSession): SessionTimes {
    const times = timesBySessionId.get(session.actor.sessionId) ?? {
      expiresAt: clock.convertToMonotonicTime(session.actor.expiresAt),
      lastSeenAt: clock.convertToMonotonicTime(session.lastSeenAt),
    };
    timesBySessionId.set(session.actor.sessionId, times);
    return times;
  }

  function isLive(session: StoredSession): boolean {
    const {expiresAt, lastSeenAt} = getTimes(session);
    return (
      performance.now() < Math.min(expiresAt, lastSeenAt + IDLE_TIMEOUT_MS)
    );
  }

  function recordActivity(session: StoredSession): Actor {
    const times = getTimes(session);
    times.lastSeenAt = performance.now();
    unsavedSessionIds.add(session.actor.sessionId);
    return {...session.actor, expiresAt: clock.convertToDate(times.expiresAt)};
  }

  async function saveTimes() {
    const sessions = [...unsavedSessionIds].flatMap(id => {
      const times = timesBySessionId.peek(id);
      return times
        ? {
            id,
            expiresAt: clock.convertToDate(times.expiresAt),
            lastSeenAt: clock.convertToDate(times.lastSeenAt),
          }
        : [];
    });
    unsavedSessionIds.clear();
    try {
      if (sessions.length > 0) {
        await updateSessionTimes(database, sessions);
      }
    } catch (error) {
      sessions.forEach(({id}) => unsavedSessionIds.add(id));
      throw error;
    }
  }

  const saveJob = createLoggedJob(
    saveTimes,
    logger,
    'Saving session times failed',
  );
  const timer = setInterval(saveJob.requestRun, SAVE_INTERVAL_MS);
  clock.onStep(() => {
    timesBySessionId.forEach((_times, id) => unsavedSessionIds.add(id));
    saveJob.requestRun();
  });

  return {
    /** Counts as activity of the session. `pool` lets a GET request stay on the pool for reads. */
    async authenticateToken(
      token: string,
      pool = database,
    ): Promise<Actor | null> {
      const session = await findSessionByTokenHash(pool, hashToken(token));
      return session && isLive(session) ? recordActivity(session) : null;
    },
    /** Records activity on those of `sessionIds` that are still live, and returns their actors. */
    async refreshSessions(sessionIds: string[]): Promise<Actor[]> {
      const sessions = await findSessionsById(database, sessionIds);
      return sessions.filter(isLive).map(recordActivity);
    },
    /** Does not count as activity. */
    async findLiveActor(sessionId: string): Promise<Actor | undefined> {
      const sessions = await findSessionsById(database, [sessionId]);
      return sessions.find(isLive)?.actor;
    },
    stop() {
      clearInterval(timer);
      saveJob.requestRun();
      return saveJob.waitUntilIdle();
    },
  };
}
