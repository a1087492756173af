import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';
import { createAdminRouter } from './admin/admin.router.js';
import type { ServerContext } from './context.js';
import { createDocsRouter } from './http/docs.js';
import { createErrorHandler, rejectUnknownRoute } from './http/error-handler.js';
import { mountRoutes } from './http/mount-routes.js';
import { createRequestLogger } from './http/request-logger.js';
import { routes } from './routes.js';

export function createApp(context: ServerContext): Express {
  const app = express();
  app.set('trust proxy', context.config.TRUST_PROXY);
  app.disable('x-powered-by');

  // Mounted first, so that these requests skip the middleware below.
  const highVolumeRoutes = routes.filter(route => route.isHighVolume);
  mountRoutes(app, context, highVolumeRoutes);

  app.use(createRequestLogger(context.logger));
  // The pages load nothing from other origins, and the upgrade would break them over plain HTTP.
  app.use(helmet({ contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } }));
  app.use(compression());
  app.use('/docs', createDocsRouter(routes));
  app.use('/admin', createAdminRouter(context));

  app.use(express.json({ limit: '100kb' }));
  const standardRoutes = routes.filter(route => !route.isHighVolume);
  mountRoutes(app, context, standardRoutes);

  app.use(rejectUnknownRoute);
  app.use(createErrorHandler(context.logger));
  return app;
}
