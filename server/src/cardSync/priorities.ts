/** Within a lane, a controller takes the lowest value first, and equal values in the order queued. */
export const PRIORITY_BY_CAUSE = {
  /** The number must open nothing any more. */
  revocation: 0,
  /** An active card's PIN, dates or levels changed. */
  cardEdit: 1,
  enrollment: 2,
  /** A level changed, or many cards were edited or revoked at once. */
  bulkEdit: 3,
  bulkLoad: 4,
} as const;

export type SyncCause = keyof typeof PRIORITY_BY_CAUSE;

export const LANES = ['revocation', 'edit', 'background'] as const;

/** A controller's lanes run concurrently, so work in one never waits for another. */
export type Lane = (typeof LANES)[number];

export const PRIORITIES_BY_LANE: Record<Lane, number[]> = {
  revocation: [PRIORITY_BY_CAUSE.revocation],
  edit: [PRIORITY_BY_CAUSE.cardEdit, PRIORITY_BY_CAUSE.enrollment],
  background: [PRIORITY_BY_CAUSE.bulkEdit, PRIORITY_BY_CAUSE.bulkLoad],
};

const MAX_FOREGROUND_CARD_COUNT = 20;

/** A large batch goes to the background lane, where it cannot delay a single card's change. */
export function getPriority(cause: SyncCause, cardCount: number): number {
  if (cardCount <= MAX_FOREGROUND_CARD_COUNT) {
    return PRIORITY_BY_CAUSE[cause];
  }
  return cause === 'enrollment' || cause === 'bulkLoad'
    ? PRIORITY_BY_CAUSE.bulkLoad
    : PRIORITY_BY_CAUSE.bulkEdit;
}
