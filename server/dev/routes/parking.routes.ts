import { z } from 'zod';
import { createNotFoundError } from '../../src/http/problem.js';
import { defineRoute, type Route } from '../../src/http/route.js';
import type { DevServices } from '../dev-services.js';

const intentSchema = z.object({
  id: z.string(),
  status: z.string(),
  amountCents: z.int(),
  refundedCents: z.int(),
});

export function createParkingDevRoutes({ paymentGateway }: DevServices): Route[] {
  return [
    defineRoute({
      operationId: 'listDevPaymentIntents',
      method: 'get',
      path: '/dev/payment-intents',
      summary: "List the fake gateway's intents and refunds",
      tag: 'Dev',
      response: z.object({ intents: z.array(intentSchema) }),
      handle: async () => ({ intents: await paymentGateway.listIntents() }),
    }),
    defineRoute({
      operationId: 'setDevPaymentOutcome',
      method: 'post',
      path: '/dev/payment-intents/{id}',
      summary: 'Set the outcome of a payment at the fake gateway',
      tag: 'Dev',
      params: z.object({ id: z.string() }),
      body: z.object({ outcome: z.enum(['captured', 'declined', 'timeout']) }),
      response: intentSchema.pick({ status: true }),
      async handle({ params, body }) {
        const status = await paymentGateway.setOutcome(params.id, body.outcome);
        if (!status) throw createNotFoundError('Payment intent', params.id);
        return { status };
      },
    }),
  ];
}
