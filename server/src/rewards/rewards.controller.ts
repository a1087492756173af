import { z } from 'zod';
import { idempotencyHeadersSchema, runIdempotently } from '../http/idempotency.js';
import { defineMemberRoute, defineRoute } from '../http/route.js';
import { issueBenefitPass, listTiers } from './benefits.service.js';
import { listOffers } from './offers.service.js';
import { listPointsTransactions } from './points.service.js';
import {
  benefitPassSchema,
  conversionRequestSchema,
  offerListSchema,
  pointsTransactionPageSchema,
  pointsTransactionQuerySchema,
  rewardsSchema,
  tierListSchema,
  voucherSchema,
} from './rewards.dto.js';
import { getRewards } from './rewards.service.js';
import { convertPoints } from './vouchers.service.js';

const KEY_REUSED_ERROR = 'The Idempotency-Key was used with a different request.';

export const rewardRoutes = [
  defineMemberRoute({
    operationId: 'getRewards',
    method: 'get',
    path: '/rewards',
    summary: 'Get the member’s tier, balance, benefits and vouchers',
    tag: 'Rewards',
    response: rewardsSchema,
    handle: ({ context, member }) => getRewards(context, member.id),
  }),

  defineRoute({
    operationId: 'listTiers',
    method: 'get',
    path: '/rewards/tiers',
    summary: 'List every tier with its threshold and benefits',
    tag: 'Rewards',
    response: tierListSchema,
    cacheControl: 'public, max-age=0, s-maxage=60',
    handle: async ({ context }) => ({ tiers: await listTiers(context.database) }),
  }),

  defineMemberRoute({
    operationId: 'listPointsTransactions',
    method: 'get',
    path: '/rewards/transactions',
    summary: 'List a page of the member’s points history, newest first',
    tag: 'Rewards',
    query: pointsTransactionQuerySchema,
    response: pointsTransactionPageSchema,
    handle: ({ context, member, query }) =>
      listPointsTransactions(context.database, member.id, query),
  }),

  defineMemberRoute({
    operationId: 'listOffers',
    method: 'get',
    path: '/offers',
    summary: 'List the current offers for the member’s tier',
    tag: 'Rewards',
    response: offerListSchema,
    handle: async ({ context, member }) => ({
      offers: await listOffers(context.database, member.id, context.clock.now()),
    }),
  }),

  defineMemberRoute({
    operationId: 'convertPoints',
    method: 'post',
    path: '/vouchers/convert',
    summary: 'Convert points into a voucher',
    tag: 'Rewards',
    headers: idempotencyHeadersSchema,
    body: conversionRequestSchema,
    response: voucherSchema,
    successStatus: 201,
    errors: { 409: 'The balance is less than the cost.', 422: KEY_REUSED_ERROR },
    handle: ({ context, member, headers, body }) =>
      runIdempotently(
        context,
        {
          userId: member.id,
          operationId: 'convertPoints',
          key: headers['idempotency-key'],
          input: body,
        },
        transaction =>
          convertPoints(transaction, {
            userId: member.id,
            valueCents: body.valueCents,
            validityMonths: context.config.VOUCHER_VALIDITY_MONTHS,
            now: context.clock.now(),
          }),
      ),
  }),

  defineMemberRoute({
    operationId: 'issueBenefitPass',
    method: 'post',
    path: '/benefits/{id}/use',
    summary: 'Use a tier benefit, which issues a code for staff to check',
    tag: 'Rewards',
    params: z.object({ id: z.uuid().toLowerCase() }),
    headers: idempotencyHeadersSchema,
    response: benefitPassSchema,
    successStatus: 201,
    errors: {
      404: 'The member’s tier has no such benefit.',
      409: 'The year’s uses are spent.',
      422: KEY_REUSED_ERROR,
    },
    handle: ({ context, member, headers, params }) =>
      runIdempotently(
        context,
        {
          userId: member.id,
          operationId: 'issueBenefitPass',
          key: headers['idempotency-key'],
          input: params,
        },
        transaction =>
          issueBenefitPass(transaction, {
            userId: member.id,
            benefitId: params.id,
            validityMonths: context.config.VOUCHER_VALIDITY_MONTHS,
            now: context.clock.now(),
          }),
      ),
  }),
];
