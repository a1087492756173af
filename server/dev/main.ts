import { PinoPretty } from 'pino-pretty';
import { z } from 'zod';
import { loadEnvironment, parseConfig } from '../src/config.js';
import { createContext } from '../src/create-context.js';
import { connectDatabase } from '../src/database/database.js';
import { migrateDatabase } from '../src/database/migrate.js';
import { instantSchema } from '../src/http/schemas.js';
import { createLogger } from '../src/lib/logger.js';
import { runCommand } from '../src/lib/run-command.js';
import { createMailTransport } from '../src/mail/mail-transport.js';
import { startServer } from '../src/server.js';
import { createDatabaseIfMissing } from './database-admin.js';
import { createDevApp } from './dev-app.js';
import { DevClock } from './dev-clock.js';
import { devEnvironment } from './dev-environment.js';
import { FakePaymentGateway } from './fake-payment-gateway.js';
import { startFeedSimulator } from './feed-simulator/feed-simulator.js';
import { startMailInbox } from './mail-inbox.js';
import { seedDatabase } from './seed.js';
import { SimulatedTravelTimeProvider } from './simulated-travel-time-provider.js';

const devSettingsSchema = z.object({
  DEV_START_TIME: instantSchema.optional(),
  DEV_SMTP_PORT: z.coerce.number().default(1025),
  DEV_INBOX_PORT: z.coerce.number().default(1080),
});

await runCommand(async () => {
  // An empty variable counts as unset, so it must not replace a development default.
  const environment = Object.fromEntries(
    Object.entries(loadEnvironment()).filter(([, value]) => value),
  );
  const settings = devSettingsSchema.parse(environment);
  const clock = new DevClock();
  if (settings.DEV_START_TIME) clock.set(new Date(settings.DEV_START_TIME));

  const feedSimulator = await startFeedSimulator(clock);
  const mailInbox = environment.SMTP_URL
    ? undefined
    : await startMailInbox(settings.DEV_SMTP_PORT, settings.DEV_INBOX_PORT);
  const config = parseConfig({
    ...devEnvironment,
    SMTP_URL: mailInbox?.smtpUrl,
    FLIGHT_FEED_URL: feedSimulator.url,
    FLIGHT_FEED_ACCESS_KEY: feedSimulator.accessKey,
    ...environment,
  });
  const logger = createLogger(config.LOG_LEVEL, PinoPretty({ sync: true }));

  await createDatabaseIfMissing(config.DATABASE_URL);
  const database = await connectDatabase(config.DATABASE_URL, logger);
  await migrateDatabase(database, logger);

  const paymentGateway = await FakePaymentGateway.create(database);
  const travelTimeProvider = new SimulatedTravelTimeProvider(clock);
  const context = await createContext({
    config,
    clock,
    logger,
    database,
    paymentGateway,
    travelTimeProvider,
    allowsInsecureCookies: true,
    mailTransport: createMailTransport(config.SMTP_URL),
  });
  await seedDatabase(context);

  const app = createDevApp(context, { clock, feedSimulator, paymentGateway, travelTimeProvider });
  const { url } = await startServer(context, app);
  if (mailInbox) console.log(`Mail inbox: ${mailInbox.webUrl}`);
  console.log(`API: ${url}\nAPI docs: ${url}/docs\nAdmin: ${url}/admin`);
});
