import { randomBytes } from 'node:crypto';
import { z } from 'zod';
import { defineRoute, type Route } from '../../src/http/route.js';
import { tierSchema } from '../../src/rewards/rewards.dto.js';
import { calculateTier } from '../../src/rewards/tiers.js';
import { createTestMember, SEEDED_MEMBERS, TEST_PASSWORD } from '../test-accounts.js';

const loginSchema = z.object({ email: z.string(), password: z.string() });
const pointsSchema = z.int().min(0).max(1_000_000).default(0);

export function createAccountDevRoutes(): Route[] {
  return [
    defineRoute({
      operationId: 'listDevAccounts',
      method: 'get',
      path: '/dev/accounts',
      summary: 'List the seeded test logins',
      tag: 'Dev',
      response: z.object({
        accounts: z.array(loginSchema.extend({ name: z.string(), tier: tierSchema })),
      }),
      handle: () => ({
        accounts: SEEDED_MEMBERS.map(member => ({
          ...member,
          password: TEST_PASSWORD,
          tier: calculateTier(member.tierPoints),
        })),
      }),
    }),
    defineRoute({
      operationId: 'createDevMember',
      method: 'post',
      path: '/dev/members',
      summary: 'Create a verified member',
      tag: 'Dev',
      body: z.object({ pointsBalance: pointsSchema, tierPoints: pointsSchema }).prefault({}),
      response: loginSchema,
      successStatus: 201,
      async handle({ context, body }) {
        const email = `sam.${randomBytes(4).toString('hex')}@example.com`;
        await createTestMember(context, { ...body, email, name: 'Sam Taylor' });
        return { email, password: TEST_PASSWORD };
      },
    }),
  ];
}
