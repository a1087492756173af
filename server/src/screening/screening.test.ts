import { once } from 'node:events';
import { describe, expect, it } from 'vitest';
import { createTestContext } from '../../test/test-context.js';
import { publishScreeningTime } from './screening.service.js';

const updatedAt = new Date('2027-01-12T09:38:00+13:00');

describe('GET /screening', () => {
  it('returns no wait before staff publish one', async () => {
    const { api } = await createTestContext();

    const response = await api.get('/screening');

    expect(response.body).toEqual({ screeningTimes: [] });
  });

  it('returns the latest wait of a terminal', async () => {
    const { api, context } = await createTestContext();
    await publishScreeningTime(context.database, { terminal: 'I', waitMin: 14, updatedAt });
    await publishScreeningTime(context.database, { terminal: 'I', waitMin: 25, updatedAt });

    const response = await api.get('/screening');

    expect(response.body.screeningTimes).toEqual([
      { terminal: 'I', waitMin: 25, updatedAt: '2027-01-11T20:38:00.000Z' },
    ]);
  });
});

describe('publishScreeningTime', () => {
  it('notifies listening processes', async () => {
    const { context } = await createTestContext();
    const notification = once(context.notifications, 'screening');

    await publishScreeningTime(context.database, { terminal: 'D', waitMin: 4, updatedAt });

    const [payload] = await notification;
    expect(JSON.parse(payload)).toMatchObject({ terminal: 'D', waitMin: 4 });
  });
});
