import cors from 'cors';
import express, { type Express } from 'express';
import { createApp } from '../src/app.js';
import type { ServerContext } from '../src/context.js';
import { createErrorHandler } from '../src/http/error-handler.js';
import { mountRoutes } from '../src/http/mount-routes.js';
import type { DevServices } from './dev-services.js';
import { createAccountDevRoutes } from './routes/accounts.routes.js';
import { createControlDevRoutes } from './routes/control.routes.js';
import { createFlightDevRoutes } from './routes/flights.routes.js';
import { createParkingDevRoutes } from './routes/parking.routes.js';
import { createTravelTimeDevRoutes } from './routes/travel-times.routes.js';

const PREVIEW_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

/** Wraps the release app with CORS for the browser preview and with the `/dev` routes. */
export function createDevApp(context: ServerContext, devServices: DevServices): Express {
  const app = express();
  app.use(cors({ origin: PREVIEW_ORIGIN_PATTERN, exposedHeaders: ['Retry-After'], maxAge: 600 }));
  app.use('/dev', express.json());
  mountRoutes(app, context, [
    ...createControlDevRoutes(devServices),
    ...createAccountDevRoutes(),
    ...createFlightDevRoutes(devServices),
    ...createParkingDevRoutes(devServices),
    ...createTravelTimeDevRoutes(devServices),
  ]);
  app.use(createApp(context));
  app.use(createErrorHandler(context.logger));
  return app;
}
