export const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/godwit';

/** Settings for development and tests. The release entry has no defaults for these. */
export const devEnvironment = {
  PORT: '3000',
  HOST: '127.0.0.1',
  DATABASE_URL: DEFAULT_DATABASE_URL,
  JWT_SECRET: 'development-only-jwt-secret-0123456789',
  SESSION_SECRET: 'development-only-session-secret-0123456789',
  MAIL_FROM: 'Godwit <no-reply@godwit.example>',
  LOG_LEVEL: 'warn',
};
