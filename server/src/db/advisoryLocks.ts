/** Keys of every PostgreSQL advisory lock that the server takes. */
export const ADVISORY_LOCK_KEYS = {
  instance: 7_604_001,
  eventWriter: 7_604_002,
  licenseSeats: 7_604_003,
  cardWriter: 7_604_004,
} as const;
