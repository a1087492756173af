import { describe, expect, it } from 'vitest';
import { parseConfig } from './config.js';

const environment = {
  PORT: '3000',
  HOST: '0.0.0.0',
  DATABASE_URL: 'postgres://godwit:secret@db.example/godwit',
  JWT_SECRET: 'j'.repeat(32),
  SESSION_SECRET: 's'.repeat(32),
  SMTP_URL: 'smtps://mail.example',
  MAIL_FROM: 'Godwit <no-reply@godwit.example>',
  FLIGHT_FEED_URL: 'https://feed.example/v1',
  FLIGHT_FEED_ACCESS_KEY: 'access-key',
};

describe('parseConfig', () => {
  it('applies the defaults of optional variables', () => {
    expect(parseConfig(environment)).toMatchObject({
      FLIGHT_FEED_POLL_SECONDS: 60,
      FLIGHT_SCHEDULE_DAYS: 14,
      TRUST_PROXY: 0,
      VOUCHER_VALIDITY_MONTHS: 12,
    });
  });

  it.each(Object.keys(environment))('names %s when it is missing', name => {
    expect(() => parseConfig({ ...environment, [name]: undefined })).toThrow(`${name} is required`);
  });

  it('treats an empty optional variable as unset', () => {
    expect(parseConfig({ ...environment, ROUTING_URL: '' }).ROUTING_URL).toBeUndefined();
  });

  it('names an invalid variable without printing its value', () => {
    expect(() => parseConfig({ ...environment, JWT_SECRET: 'hunter2' })).toThrow(
      /^(?!.*hunter2).*JWT_SECRET/,
    );
  });
});
