// Generated from server/src/sharedRules/expiringCards.ts by "npm run generate". Do not edit.

/** A card expires soon when its expiry is from today to this many days ahead. */
export const EXPIRING_DAY_COUNT = 30;
