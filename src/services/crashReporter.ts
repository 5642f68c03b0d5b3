export type CrashReporter = {
  /** Never throws. A report that cannot be delivered has no effect on the app. */
  reportError(error: unknown): void;
};
