import { describe, expect, it } from 'vitest';
import { createTestContext } from '../../test/test-context.js';
import { disconnectDatabase } from '../../test/test-database.js';

describe('GET /health', () => {
  it('answers 200 when the database answers', async () => {
    const { api } = await createTestContext();

    expect((await api.get('/health')).status).toBe(200);
  });

  it('answers 503 when the database refuses connections', async () => {
    const { api, context } = await createTestContext();
    await disconnectDatabase(context.config.DATABASE_URL);

    const response = await api.get('/health');

    expect(response.body).toMatchObject({ status: 503, code: 'database_unavailable' });
  });
});

describe('GET /ping', () => {
  it('answers 204 when the database refuses connections', async () => {
    const { api, context } = await createTestContext();
    await disconnectDatabase(context.config.DATABASE_URL);

    expect((await api.get('/ping')).status).toBe(204);
  });
});
