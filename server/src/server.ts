import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { ServerContext } from './context.js';
import { closeContext } from './create-context.js';
import { jobs } from './job-list.js';
import { startJobRunner } from './jobs/job-runner.js';

const SHUTDOWN_TIMEOUT_MS = 10_000;
// Longer than a load balancer's usual 60-second idle timeout, so that the balancer closes first.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

export interface RunningServer {
  url: string;
  /** Finishes open requests and running jobs, then closes the context. */
  stop: () => Promise<void>;
}

/** Serves `app` on the configured address and starts the job runner. */
export async function startServer(
  context: ServerContext,
  app: RequestListener,
): Promise<RunningServer> {
  const httpServer = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);
  await once(httpServer.listen(context.config.PORT, context.config.HOST), 'listening');
  const jobRunner = startJobRunner(context, jobs);
  const { port } = httpServer.address() as AddressInfo;

  return {
    url: `http://${context.config.HOST}:${port}`,
    async stop() {
      context.eventBroadcaster.close();
      await Promise.all([closeHttpServer(httpServer), jobRunner.stop()]);
      await closeContext(context);
    },
  };
}

async function closeHttpServer(httpServer: Server): Promise<void> {
  // `close` leaves a busy keep-alive connection open. A proxy would keep sending requests on it,
  // until the timeout aborted one.
  httpServer.prependListener('request', (_request, response) => {
    response.setHeader('Connection', 'close');
  });
  const timeout = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(httpServer.close(), 'close');
  clearTimeout(timeout);
}
