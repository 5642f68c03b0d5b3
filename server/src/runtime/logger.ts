import {pino, type DestinationStream, type Logger} from 'pino';

export function createLogger(
  level: string,
  destination?: DestinationStream,
): Logger {
  return pino(
    {
      level,
      // pg errors repeat the rejected row in `detail` and hold the connection, with its password, in `client`.
      redact: {paths: ['err.detail', 'err.client', 'err.body'], remove: true},
    },
    destination,
  );
}
