import { fileURLToPath } from 'node:url';
import express, { Router } from 'express';
import type { ServerContext } from '../context.js';
import { rejectUnknownRoute } from '../http/error-handler.js';
import { ProblemError } from '../http/problem.js';
import { adminRoutes } from './admin-routes.js';
import { createSignInRouter } from './staff/sign-in.router.js';
import { createRouteHandler, createSignInGuard } from './web/request-handler.js';
import { createErrorPageHandler } from './web/responses.js';
import { createSessionMiddleware } from './web/session.js';

const PUBLIC_DIRECTORY = fileURLToPath(new URL('../../public', import.meta.url));

export function createAdminRouter(context: ServerContext): Router {
  const router = Router();
  router.use('/assets/fonts', express.static(`${PUBLIC_DIRECTORY}/fonts`, { maxAge: '30d' }));
  router.use('/assets', express.static(PUBLIC_DIRECTORY), rejectUnknownRoute);

  router.use((request, response, next) => {
    response.setHeader('Cache-Control', 'no-store');
    // Over HTTP the Secure cookie is never set, so sign-in would fail with no explanation.
    if (request.secure || context.allowsInsecureCookies) return next();
    throw new ProblemError(403, 'https_required', 'The admin is served only over HTTPS');
  });
  router.use(createSessionMiddleware(context));
  router.use(express.urlencoded({ limit: '100kb' }));
  router.use(createSignInRouter(context));

  router.use(createSignInGuard(context));
  for (const route of adminRoutes) {
    router[route.method](route.path, createRouteHandler(context, route));
  }

  router.use(rejectUnknownRoute);
  router.use(createErrorPageHandler(context));
  return router;
}
