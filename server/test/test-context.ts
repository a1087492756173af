import { once } from 'node:events';
import { createTransport } from 'nodemailer';
import supertest from 'supertest';
import { onTestFinished } from 'vitest';
import { devEnvironment } from '../dev/dev-environment.js';
import { FakePaymentGateway } from '../dev/fake-payment-gateway.js';
import { createApp } from '../src/app.js';
import { parseConfig } from '../src/config.js';
import { closeContext, createContext } from '../src/create-context.js';
import { connectDatabase } from '../src/database/database.js';
import { jobs } from '../src/job-list.js';
import { runDueJobs } from '../src/jobs/job-runner.js';
import { createLogger } from '../src/lib/logger.js';
import { createTestClock } from './test-clock.js';
import { createTestDatabase } from './test-database.js';

// Nothing listens on port 1, so a test that supplies no server of its own reaches none.
const testEnvironment = {
  ...devEnvironment,
  SMTP_URL: 'smtp://127.0.0.1:1',
  FLIGHT_FEED_URL: 'http://127.0.0.1:1',
  FLIGHT_FEED_ACCESS_KEY: 'test-access-key',
};

/**
 * Serves the app on loopback with its own database, and closes both when the test ends.
 *
 * `environment` overrides configuration variables; pass another context's DATABASE_URL to act as a
 * second process. Any other option replaces the server dependency of that name.
 */
export async function createTestContext({
  now = '2027-01-12T09:41:00+13:00',
  environment = {},
  ...dependencyOverrides
} = {}) {
  const databaseUrl = environment.DATABASE_URL ?? (await createTestDatabase());
  const logLines = [];
  const sentMails = [];
  const logger = createLogger('debug', { write: line => logLines.push(line) });
  const database = await connectDatabase(databaseUrl, logger);

  const context = await createContext({
    config: parseConfig({ ...testEnvironment, ...environment, DATABASE_URL: databaseUrl }),
    clock: createTestClock(now),
    logger,
    database,
    mailTransport: createRecordingTransport(sentMails),
    paymentGateway: await FakePaymentGateway.create(database),
    travelTimeProvider: null,
    allowsInsecureCookies: true,
    ...dependencyOverrides,
  });

  const httpServer = createApp(context).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  const baseUrl = `http://127.0.0.1:${httpServer.address().port}`;
  onTestFinished(async () => {
    httpServer.close().closeAllConnections();
    await closeContext(context);
  });

  return {
    context,
    baseUrl,
    logLines,
    sentMails,
    api: supertest(baseUrl),
    clock: context.clock,
    paymentGateway: context.paymentGateway,
    runDueJobs: () => runDueJobs(context, jobs),
  };
}

function createRecordingTransport(sentMails) {
  return createTransport({
    name: 'recording',
    version: '1',
    send(mail, callback) {
      sentMails.push(mail.data);
      callback(null, {});
    },
  });
}
