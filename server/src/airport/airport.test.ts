import { describe, expect, it } from 'vitest';
import { createTestContext } from '../../test/test-context.js';

describe('GET /airport', () => {
  it('returns the initial timings of both terminals', async () => {
    const { api } = await createTestContext();

    const response = await api.get('/airport');

    expect(response.body.terminals).toMatchObject([
      { code: 'I', bagDropCutoffMinutes: 90, bagDropCutoffMinutesToUsa: 120 },
      { code: 'D', bagDropCutoffMinutes: 30, typicalScreeningMinutes: 10 },
    ]);
  });

  it('answers 304 to a matching ETag', async () => {
    const { api } = await createTestContext();
    const { headers } = await api.get('/airport');

    const response = await api.get('/airport').set('If-None-Match', headers.etag);

    expect(response.status).toBe(304);
  });
});
