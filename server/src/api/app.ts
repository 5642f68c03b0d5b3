import cors from 'cors';
import express, {type Request, type Response} from 'express';
import helmet from 'helmet';
import {pinoHttp} from 'pino-http';
import {ProblemError} from '../common/problem.js';
import {handleError} from '../http/errorHandler.js';
import {createReadQueue} from '../http/readQueue.js';
import type {AppContext} from './context.js';
import {createRouter} from './router.js';
import {routes} from './routes/index.js';

/** GET routes use `readDatabase`, so that slow reads cannot take the connections of commands and edits. */
export function createApp(
  context: AppContext,
  trustedProxies?: string[],
  readDatabase = context.database,
): express.Express {
  const app = express();
  app.set('etag', false);
  app.set('trust proxy', trustedProxies ?? false);

  app.use(createReadQueue(context.cardSync.waitForRevocations));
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

  const readRoutes = routes.filter(route => route.method === 'get');
  const writeRoutes = routes.filter(route => route.method !== 'get');
  app.use(createRouter(context, writeRoutes));
  app.use(createRouter({...context, database: readDatabase}, readRoutes));
  app.use(request => {
    throw new ProblemError(
      'NOT_FOUND',
      `No route matches ${request.method} ${request.path}`,
    );
  });
  app.use(handleError);
  return app;
}
