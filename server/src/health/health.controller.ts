import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { defineRoute } from '../http/route.js';

export const healthRoutes = [
  defineRoute({
    operationId: 'getHealth',
    method: 'get',
    path: '/health',
    summary: 'Check that the server and its database answer',
    tag: 'Health',
    response: z.object({ status: z.literal('ok') }),
    errors: { 503: 'The database is unavailable' },
    async handle({ context }) {
      await context.database.execute(sql`select 1`);
      return { status: 'ok' as const };
    },
  }),
  defineRoute({
    operationId: 'ping',
    method: 'get',
    path: '/ping',
    summary: 'Check connectivity without querying the database',
    tag: 'Health',
    isHighVolume: true,
    handle: () => undefined,
  }),
];
