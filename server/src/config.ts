import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { z } from 'zod';

const ENV_FILE_PATH = fileURLToPath(new URL('../.env', import.meta.url));

const httpUrlSchema = z.url({ protocol: /^https?$/ });
const secretSchema = z.string().min(32);

const databaseConfigSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
});

const configSchema = databaseConfigSchema.extend({
  PORT: z.coerce.number().int().min(0).max(65_535),
  HOST: z.string(),
  JWT_SECRET: secretSchema,
  SESSION_SECRET: secretSchema,
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  FLIGHT_FEED_URL: httpUrlSchema,
  FLIGHT_FEED_ACCESS_KEY: z.string(),
  FLIGHT_FEED_POLL_SECONDS: z.coerce.number().int().min(1).max(3600).default(60),
  FLIGHT_SCHEDULE_DAYS: z.coerce.number().int().min(0).max(365).default(14),
  ROUTING_URL: httpUrlSchema.optional(),
  /** Number of reverse proxies in front of the server. */
  TRUST_PROXY: z.coerce.number().int().min(0).default(0),
  VOUCHER_VALIDITY_MONTHS: z.coerce.number().int().min(1).max(120).default(12),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type Config = z.output<typeof configSchema>;
type Environment = Record<string, string | undefined>;

/** Returns the process environment, with unset variables filled from `server/.env`. */
export function loadEnvironment(): Environment {
  if (existsSync(ENV_FILE_PATH)) process.loadEnvFile(ENV_FILE_PATH);
  return process.env;
}

export function parseConfig(environment: Environment): Config {
  return parseEnvironment(configSchema, environment);
}

/** For commands that need only the database. */
export function parseDatabaseUrl(environment: Environment): string {
  return parseEnvironment(databaseConfigSchema, environment).DATABASE_URL;
}

/** Treats an empty variable as unset. The error names variables but omits their values. */
function parseEnvironment<Output>(schema: z.ZodType<Output>, environment: Environment): Output {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(variables);
  if (result.success) return result.data;

  const messages = result.error.issues.map(issue => {
    const name = issue.path.join('.');
    return name in variables ? `${name}: ${issue.message}` : `${name} is required`;
  });
  throw new Error(`Invalid configuration. ${messages.join('; ')}`);
}
