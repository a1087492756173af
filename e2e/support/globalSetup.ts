import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import express from 'express';

import { buildPreviewIfOutdated, PREVIEW_BUNDLE_PATH } from './previewBuild';

/** Serves a static build of the preview at the paths that Metro uses. */
export default async function startPreviewServer() {
  await buildPreviewIfOutdated();

  const sendOptions = { dotfiles: 'allow' } as const;
  const server = express()
    .get('/preview', (_request, response) =>
      response.sendFile(path.resolve('dev/browser/index.html'), sendOptions),
    )
    .get('/dev/browser/index.bundle', (_request, response) =>
      response.sendFile(PREVIEW_BUNDLE_PATH, sendOptions),
    )
    .use('/assets', express.static('.'))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  process.env.PREVIEW_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}/preview`;

  return () => {
    server.close();
  };
}
