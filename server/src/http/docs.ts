import { Router } from 'express';
import swaggerUi from 'swagger-ui-express';
import { createOpenApiDocument } from './openapi.js';
import type { Route } from './route.js';

export function createDocsRouter(routes: Route[]): Router {
  const document = createOpenApiDocument(routes);
  // The default validator badge sends the document's address to a third party.
  const options = { customSiteTitle: 'Godwit API', swaggerOptions: { validatorUrl: null } };
  return Router().use(swaggerUi.serve).get('/', swaggerUi.setup(document, options));
}
