import { describe, expect, it } from 'vitest';
import { createTestContext } from '../test/test-context.js';

describe('the release app', () => {
  it('answers 413 to a body over 100 kB', async () => {
    const { api } = await createTestContext();

    const response = await api.post('/addresses/search').send({ query: 'a'.repeat(103_000) });

    expect(response.body).toMatchObject({ status: 413, code: 'body_too_large' });
  });

  it('has no dev routes', async () => {
    const { api } = await createTestContext();

    expect((await api.get('/dev/clock')).status).toBe(404);
  });

  it('allows no cross-origin request', async () => {
    const { api } = await createTestContext();

    const response = await api.get('/airport').set('Origin', 'http://localhost:8081');

    expect(response.headers).not.toHaveProperty('access-control-allow-origin');
  });

  it('serves the API reference', async () => {
    const { api } = await createTestContext();

    expect((await api.get('/docs/')).text).toContain('<title>Godwit API</title>');
  });

  it('logs a request by its id and path, without the query string', async () => {
    const { api, logLines } = await createTestContext();

    const { headers } = await api.get('/airport?email=sam@example.com');

    await expect
      .poll(() => logLines.map(line => JSON.parse(line).req))
      .toContainEqual({ id: headers['x-request-id'], method: 'GET', path: '/airport' });
  });
});
