import { DrizzleQueryError } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createLogger } from './logger.js';

function logError(err) {
  const logLines = [];
  createLogger('error', { write: line => logLines.push(line) }).error({ err }, 'Failed');
  return logLines.join('');
}

describe('createLogger', () => {
  const queryError = new DrizzleQueryError(
    'select $1',
    ['118 Ponsonby Road'],
    new Error('Timeout'),
  );

  it('logs the cause of a failed query', () => {
    expect(JSON.parse(logError(queryError)).err.message).toBe('Timeout');
  });

  it('omits the parameters of a failed query', () => {
    expect(logError(queryError)).not.toContain('Ponsonby');
  });

  it('omits the request attached to an HTTP client error', () => {
    const error = Object.assign(new Error('Timeout'), { config: { url: '/?access_key=secret' } });

    expect(logError(error)).not.toContain('secret');
  });
});
