export const EVENT_POSITION_SECONDS = 10;
export const CLIP_DURATION_SECONDS = 30;

const PLAYER_STATUSES = [
  'loading',
  'playing',
  'paused',
  'ended',
  'error',
] as const;

/** What the server's player page reports. */
export type PlayerReport = {
  status: (typeof PLAYER_STATUSES)[number];
  positionSeconds: number;
};

/** What the server's player page accepts. */
export type PlayerCommand =
  {action: 'play' | 'pause'} | {action: 'seek'; positionSeconds: number};

/** Returns undefined for a message that is not a report. */
export function parsePlayerReport(message: string): PlayerReport | undefined {
  try {
    const {status, positionSeconds} = JSON.parse(message);
    const isValid =
      PLAYER_STATUSES.includes(status) && Number.isFinite(positionSeconds);
    return isValid ? {status, positionSeconds} : undefined;
  } catch {
    return undefined;
  }
}

export function clampClipPosition(positionSeconds: number): number {
  return Math.min(Math.max(positionSeconds, 0), CLIP_DURATION_SECONDS);
}

/** Returns the epoch milliseconds that the clip around `eventTime` shows at `positionSeconds`. */
export function getClipTime(
  eventTime: string,
  positionSeconds: number,
): number {
  return (
    Date.parse(eventTime) + (positionSeconds - EVENT_POSITION_SECONDS) * 1000
  );
}
