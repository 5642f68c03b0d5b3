import {StartupError} from './startupError.js';

/** Prints a StartupError as one line, anything else with its stack trace, and exits with code 1. */
export function exitWithError(error: unknown): never {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}

export function exitOnInstanceLockLost(error: Error): never {
  exitWithError(
    new StartupError(
      `Lost the PostgreSQL connection that holds the instance lock: ${error.message}`,
    ),
  );
}

export function stopOnSignal(stop: () => Promise<void>): void {
  let isStopping = false;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      if (!isStopping) {
        isStopping = true;
        stop().then(() => process.exit(0), exitWithError);
      }
    });
  }
}
