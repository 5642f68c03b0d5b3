const SECONDS_BEFORE_EVENT = 10;
const SECONDS_AFTER_EVENT = 20;
export const CLIP_DURATION_SECONDS = SECONDS_BEFORE_EVENT + SECONDS_AFTER_EVENT;

/** A recorder writes to disk about a second late, and truncates a clip that it has not written in full. */
const RECORDER_WRITE_DELAY_SECONDS = 2;

type ClipRange = {start: Date; end: Date; availableAt: Date};

export function getClipRange(eventTime: Date): ClipRange {
  const addSeconds = (seconds: number) =>
    new Date(eventTime.getTime() + seconds * 1000);
  return {
    start: addSeconds(-SECONDS_BEFORE_EVENT),
    end: addSeconds(SECONDS_AFTER_EVENT),
    availableAt: addSeconds(SECONDS_AFTER_EVENT + RECORDER_WRITE_DELAY_SECONDS),
  };
}
