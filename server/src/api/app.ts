import cors from 'cors';
import express, {type Request, type Response} from 'express';
import helmet from 'helmet';
import {pinoHttp} from 'pino-http';
import {createSignInRateLimiter} from '../auth/rateLimiter.js';
import {ProblemError} from '../common/problem.js';
import {handleError} from '../http/errorHandler.js';
import type {AppContext} from './context.js';
import {createRouter} from './router.js';
import {routes} from './routes/index.js';

export function createApp(
  context: AppContext,
  trustedProxies?: string[],
): express.Express {
  const app = express();
  app.set('etag', false);
  app.set('trust proxy', trustedProxies ?? false);

  app.use(
    pinoHttp({
      logger: context.logger,
      wrapSerializers: false,
      // The route pattern is logged rather than the URL, which can hold a searched name or a playback token.
      serializers: {
        req: (request: Request) => ({
          id: request.id,
          method: request.method,
          address: request.ip,
        }),
        res: (response: Response) => ({
          route: response.req.route?.path,
          status: response.statusCode,
        }),
      },
    }),
  );
  app.use(helmet());
  if (context.browserOrigins.length > 0) {
    app.use(cors({origin: context.browserOrigins, maxAge: 600}));
  }
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });

  app.post('/sign-in', createSignInRateLimiter(context.config));
  app.use(createRouter(context, routes));
  app.use(request => {
    throw new ProblemError(
      'NOT_FOUND',
      `No route matches ${request.method} ${request.path}`,
    );
  });
  app.use(handleError);
  return app;
}
