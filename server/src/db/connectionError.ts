import {StartupError} from '../runtime/startupError.js';

/** SQLSTATE values for a lost connection, a full server, a shutdown and a missing database, then socket errors. */
const UNAVAILABLE_CODE =
  /^(08...|53300|57P..|3D000|ECONN[A-Z]+|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN)$/;
/** The errors that pg raises itself have no code. */
const UNAVAILABLE_MESSAGE =
  /^(Connection terminated|timeout expired|timeout exceeded when trying to connect|Query read timeout|Client has encountered a connection error)/;
/** SQLSTATE read_only_sql_transaction, disk_full and io_error. */
const UNWRITABLE_CODES = ['25006', '53100', '58030'];

/** True when a query failed for lack of a connection, so the same request may succeed later. */
export function isDatabaseUnavailableError(error: unknown): boolean {
  return (
    error instanceof Error &&
    ('code' in error
      ? UNAVAILABLE_CODE.test(String(error.code))
      : UNAVAILABLE_MESSAGE.test(error.message))
  );
}

/** True when PostgreSQL refused a write because it is read-only, or its disk is full or failing. */
export function isDatabaseUnwritableError(error: unknown): boolean {
  return (
    error instanceof Error &&
    'code' in error &&
    UNWRITABLE_CODES.includes(String(error.code))
  );
}

/** True when the state of PostgreSQL, and not the statement, caused the failure. */
export function isDatabaseOutageError(error: unknown): boolean {
  return isDatabaseUnavailableError(error) || isDatabaseUnwritableError(error);
}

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
