import {randomBytes} from 'node:crypto';
import {LRUCache} from 'lru-cache';

export const PLAYBACK_LIFETIME_MS = 5 * 60_000;
const MAX_GRANT_COUNT = 10_000;
const TOKEN_BYTE_COUNT = 32;

/** What one playback URL gives access to: one clip, or the live view, of one camera. */
export type PlaybackGrant = {
  sessionId: string;
  cameraId: string;
  siteId: string;
  /** Undefined for the live view. */
  clipStart?: Date;
};

export type PlaybackGrants = ReturnType<typeof createPlaybackGrants>;

/** Grants stay in memory. After a restart the app requests a new one. */
export function createPlaybackGrants() {
  const entriesByToken = new LRUCache<
    string,
    {grant: PlaybackGrant; expiresAt: Date}
  >({max: MAX_GRANT_COUNT});

  return {
    issueToken(grant: PlaybackGrant): {token: string; expiresAt: Date} {
      const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
      const expiresAt = new Date(Date.now() + PLAYBACK_LIFETIME_MS);
      entriesByToken.set(token, {grant, expiresAt});
      return {token, expiresAt};
    },

    findGrant(token: string): PlaybackGrant | undefined {
      const entry = entriesByToken.get(token);
      return entry && entry.expiresAt > new Date() ? entry.grant : undefined;
    },
  };
}
