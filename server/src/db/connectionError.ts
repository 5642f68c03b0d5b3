import {StartupError} from '../startupError.js';

/** Describes a failed connection or statement in one line, without the password in `databaseUrl`. */
export function createConnectionError(
  databaseUrl: string,
  error: unknown,
): StartupError {
  const url = new URL(databaseUrl);
  url.password &&= '***';
  url.search = '';
  // Node reports one failure per address family for a host such as localhost.
  const cause: unknown =
    error instanceof AggregateError ? error.errors[0] : error;
  const causeText = cause instanceof Error ? cause.message : String(cause);
  return new StartupError(
    `Cannot use PostgreSQL: ${causeText} (DATABASE_URL=${url.href})`,
    {cause},
  );
}
