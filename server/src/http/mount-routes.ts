import type { IRouter } from 'express';
import type { ServerContext } from '../context.js';
import type { Route } from './route.js';

export function mountRoutes(router: IRouter, context: ServerContext, routes: Route[]): void {
  for (const route of routes) {
    const expressPath = route.path.replace(/\{(\w+)\}/g, ':$1');

    router[route.method](expressPath, async (request, response) => {
      response.status(route.successStatus);
      response.setHeader('Cache-Control', route.cacheControl ?? 'no-store');
      response.setHeader('X-Content-Type-Options', 'nosniff');

      const result = await route.execute(context, request, response);
      if (response.headersSent) return;
      if (!route.response) {
        response.end();
        return;
      }
      // Parsing drops every property that the response schema does not declare.
      response.json(route.response.parse(result));
    });
  }
}
