import { describe, expect, it } from 'vitest';
import { seedOutlets } from '../../dev/seed/outlets.seed.js';
import { createOutlet } from '../../test/rewards-builders.js';
import { createTestContext } from '../../test/test-context.js';

describe('GET /outlets', () => {
  it('returns an outlet with its hours to a guest', async () => {
    const { api, context } = await createTestContext();
    await createOutlet(context);

    const response = await api.get('/outlets');

    expect(response.body.outlets).toMatchObject([
      { name: 'Harbour Roast', hours: [{ weekday: 1, opens: '22:00', closes: '02:00' }] },
    ]);
  });

  it('omits an archived outlet', async () => {
    const { api, context } = await createTestContext();
    await createOutlet(context, { archivedAt: context.clock.now() });

    const response = await api.get('/outlets');

    expect(response.body.outlets).toEqual([]);
  });

  it('lists a temporarily closed outlet', async () => {
    const { api, context } = await createTestContext();
    await createOutlet(context, { isTemporarilyClosed: true });

    const response = await api.get('/outlets');

    expect(response.body.outlets).toMatchObject([{ isTemporarilyClosed: true }]);
  });

  it('serves the 40 seeded outlets, each with its own artwork and colour pair', async () => {
    const { api, context } = await createTestContext();
    await seedOutlets(context);

    const response = await api.get('/outlets');

    const pairs = response.body.outlets.map(({ artwork, color }) => `${artwork} ${color}`);
    expect(new Set(pairs).size).toBe(40);
  });
});
