import { writeFile } from 'node:fs/promises';
import { routes } from '../routes.js';
import { createOpenApiDocument } from './openapi.js';

const document = createOpenApiDocument(routes);
await writeFile(
  new URL('../../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
