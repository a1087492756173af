import { z } from 'zod';
import { createNotFoundError } from '../../src/http/problem.js';
import { defineRoute, type Route } from '../../src/http/route.js';
import { instantSchema } from '../../src/http/schemas.js';
import { jobs } from '../../src/job-list.js';
import { screeningTimeSchema } from '../../src/screening/screening.dto.js';
import { publishScreeningTime } from '../../src/screening/screening.service.js';
import type { DevServices } from '../dev-services.js';

const clockSchema = z.object({ now: instantSchema });

export function createControlDevRoutes({ clock }: DevServices): Route[] {
  return [
    defineRoute({
      operationId: 'getDevClock',
      method: 'get',
      path: '/dev/clock',
      summary: 'Read the server clock',
      tag: 'Dev',
      response: clockSchema,
      handle: () => ({ now: clock.now().toISOString() }),
    }),
    defineRoute({
      operationId: 'setDevClock',
      method: 'put',
      path: '/dev/clock',
      summary: 'Move the server clock',
      tag: 'Dev',
      body: clockSchema,
      response: clockSchema,
      handle({ body }) {
        clock.set(new Date(body.now));
        return { now: clock.now().toISOString() };
      },
    }),
    defineRoute({
      operationId: 'runDevJob',
      method: 'post',
      path: '/dev/jobs/{name}',
      summary: 'Run a recurring job and wait for it to finish',
      tag: 'Dev',
      params: z.object({ name: z.string() }),
      async handle({ context, params }) {
        const job = jobs.find(({ name }) => name === params.name);
        if (!job?.getIntervalSeconds) throw createNotFoundError('Recurring job', params.name);
        await job.run(context);
      },
    }),
    defineRoute({
      operationId: 'setDevScreeningTime',
      method: 'put',
      path: '/dev/screening/{terminal}',
      summary: 'Publish a screening wait',
      tag: 'Dev',
      params: z.object({ terminal: screeningTimeSchema.shape.terminal }),
      body: z.object({ waitMin: screeningTimeSchema.shape.waitMin }),
      handle: ({ context, params, body }) =>
        publishScreeningTime(context.database, { ...params, ...body, updatedAt: clock.now() }),
    }),
  ];
}
