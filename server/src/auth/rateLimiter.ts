import {rateLimit} from 'express-rate-limit';
import {ProblemError} from '../common/problem.js';
import type {Config} from '../runtime/config.js';

/** Only failures count, because a whole shift may sign in from one address. */
export function createSignInRateLimiter(config: Config) {
  return rateLimit({
    windowMs: 60_000,
    limit: config.signInFailuresPerMinute,
    skipSuccessfulRequests: true,
    handler: (_request, _response, next) =>
      next(
        new ProblemError(
          'TOO_MANY_REQUESTS',
          `More than ${config.signInFailuresPerMinute} failed sign-ins in a minute from this address`,
        ),
      ),
  });
}
