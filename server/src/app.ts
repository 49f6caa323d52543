import { API_PREFIX } from '@homefolk/contract/routeKey';
import compression from 'compression';
import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Context } from './context';
import {
  createErrorHandler,
  rejectUnknownRoute,
} from './middleware/errorHandler';
import { createRequestLog } from './middleware/requestLog';
import { apiRouters } from './routes';
import { createPageRouter } from './routes/pages';

const PREFLIGHT_MAX_AGE_SEC = 7200;

export function createApp(context: Context): Express {
  const app = express();
  app.set('trust proxy', context.settings.TRUST_PROXY);
  app.set('etag', false);
  app.use(createRequestLog(context));
  app.use(helmet());
  app.use(
    cors({
      origin: context.settings.CORS_ORIGINS,
      maxAge: PREFLIGHT_MAX_AGE_SEC,
    }),
  );
  app.use(compression());
  app.use(
    API_PREFIX,
    apiRouters.map(createRouter => createRouter(context)),
  );
  app.use(createPageRouter(context));
  app.use(rejectUnknownRoute);
  app.use(createErrorHandler(context));
  return app;
}
