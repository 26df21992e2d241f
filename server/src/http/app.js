import { API_RESPONSE_HEADER } from '@hourwell/domain/apiResponse';
import { MAX_JSON_BYTES } from '@hourwell/domain/limits';
import { sql } from 'drizzle-orm';
import express from 'express';
import helmet from 'helmet';
import { NotFoundError } from '../errors.js';
import { memberRouters, publicRouters, sessionRouters } from '../modules/routers.js';
import { requireMember, requireSession } from './authentication.js';
import { desktopClientRouter } from './desktopClient.js';
import { sendError } from './errorResponse.js';
import { logRequest } from './requestLog.js';

function setApiHeaders(req, res, next) {
  res.set({ [API_RESPONSE_HEADER]: '1', 'Cache-Control': 'no-store' });
  next();
}

export function createApp(context) {
  const app = express();
  app.set('trust proxy', context.config.proxyCount);
  app.set('etag', false);

  // The client only loads from its own origin, which is plain HTTP on a trial installation.
  app.use(helmet({ contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } }));
  app.use((req, res, next) => {
    req.context = context;
    next();
  });
  app.use(desktopClientRouter);

  app.use(logRequest, setApiHeaders, express.json({ limit: MAX_JSON_BYTES }), (req, res, next) => {
    req.body ??= {};
    next();
  });
  app.get('/health', async (req, res) => {
    await context.db.execute(sql`select 1`);
    res.sendStatus(204);
  });
  app.use(publicRouters);
  app.use(requireSession, sessionRouters);
  app.use(requireMember, memberRouters);

  app.use(req => {
    throw new NotFoundError('not_found', `Route ${req.method} ${req.path} does not exist.`);
  });
  app.use(sendError);
  return app;
}
