import { once } from 'node:events';
import { describe, expect, it } from 'vitest';
import { createTestContext } from '../../test/test-context.js';
import { disconnectDatabase, reconnectDatabase } from '../../test/test-database.js';
import { sendNotification } from './notifications.js';

describe('NotificationListener', () => {
  it('receives notifications again after the connection was lost', async () => {
    const { context } = await createTestContext();
    const reconnection = once(context.notifications, 'reconnect');
    await disconnectDatabase(context.config.DATABASE_URL);
    await reconnectDatabase(context.config.DATABASE_URL);
    await reconnection;
    const notification = once(context.notifications, 'screening');

    await sendNotification(context.database, 'screening', '{}');

    expect(await notification).toEqual(['{}']);
  });
});
