import pLimit from 'p-limit';
import type {Logger} from 'pino';
import type {Socket} from 'socket.io';
import type {Actor} from '../authorization/actor.js';
import {convertToProblem} from '../http/errorHandler.js';

const MAX_RUNNING_HANDSHAKE_COUNT = 2;

/** Sets `socket.data.actor`, or refuses the socket with a problem code as the error's message. */
export function createHandshakeMiddleware(
  authenticateToken: (token: string) => Promise<Actor | null>,
  logger: Logger,
) {
  const limitHandshakes = pLimit(MAX_RUNNING_HANDSHAKE_COUNT);

  return (socket: Socket, next: (error?: Error) => void) => {
    const token: unknown = socket.handshake.auth.token;
    if (typeof token !== 'string') {
      next(new Error('SESSION_ENDED'));
      return;
    }
    limitHandshakes(authenticateToken, token).then(
      actor => {
        socket.data.actor = actor;
        next(actor ? undefined : new Error('SESSION_ENDED'));
      },
      (error: unknown) => {
        logger.error({err: error}, 'Socket authentication failed');
        next(new Error(convertToProblem(error).code));
      },
    );
  };
}
