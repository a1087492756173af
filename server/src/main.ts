import { createApp } from './app.js';
import { loadEnvironment, parseConfig } from './config.js';
import { createContext } from './create-context.js';
import { connectDatabase } from './database/database.js';
import { systemClock } from './lib/clock.js';
import { createLogger } from './lib/logger.js';
import { runCommand } from './lib/run-command.js';
import { createMailTransport } from './mail/mail-transport.js';
import { startServer } from './server.js';
import { createValhallaProvider } from './travel-times/valhalla-provider.js';

await runCommand(async () => {
  const config = parseConfig(loadEnvironment());
  const logger = createLogger(config.LOG_LEVEL);
  const context = await createContext({
    config,
    logger,
    clock: systemClock,
    database: await connectDatabase(config.DATABASE_URL, logger),
    mailTransport: createMailTransport(config.SMTP_URL),
    paymentGateway: null,
    travelTimeProvider: config.ROUTING_URL
      ? createValhallaProvider(config.ROUTING_URL, systemClock)
      : null,
  });

  const server = await startServer(context, createApp(context));
  logger.info({ url: server.url }, 'Server listening');

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => {
      logger.info({ signal }, 'Server stopping');
      void runCommand(server.stop);
    });
  }
});
