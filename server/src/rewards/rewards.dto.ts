import { z } from 'zod';
import { instantSchema } from '../http/schemas.js';
import { TIERS } from './tiers.js';

export const VOUCHER_VALUES_CENTS = [2000, 4000, 10_000];

export const tierSchema = z.enum(TIERS).meta({ id: 'Tier' });

const codeStateSchema = z.enum(['active', 'redeemed', 'expired']).meta({ id: 'RewardCodeState' });

const rewardCodeFields = {
  id: z.uuid(),
  code: z.string(),
  state: codeStateSchema,
  createdAt: instantSchema,
  expiresAt: instantSchema.describe('The last instant at which the code is valid.'),
  redeemedAt: instantSchema.nullable(),
};

export const voucherSchema = z
  .object({ ...rewardCodeFields, valueCents: z.number().int(), pointsCost: z.number().int() })
  .meta({ id: 'Voucher' });

export const benefitIconSchema = z
  .enum(['car_wash', 'coffee', 'fast_track', 'gift', 'lounge', 'luggage', 'parking', 'valet'])
  .meta({ id: 'BenefitIcon' });

const benefitFields = {
  title: z.string(),
  description: z.string(),
  icon: benefitIconSchema,
};

export const benefitPassSchema = z
  .object({ ...rewardCodeFields, ...benefitFields, benefitId: z.uuid() })
  .meta({ id: 'BenefitPass', description: 'The code that one use of a benefit issues.' });

export const tierBenefitSchema = z
  .object({ id: z.uuid(), ...benefitFields, usesPerYear: z.number().int() })
  .meta({ id: 'TierBenefit' });

export const memberBenefitSchema = z
  .object({
    ...tierBenefitSchema.shape,
    usedCount: z.number().int().describe('Uses in the current Auckland calendar year.'),
  })
  .meta({ id: 'MemberBenefit' });

const denominationSchema = z
  .object({
    valueCents: z.number().int(),
    pointsCost: z.number().int(),
    pointsShortfall: z.number().int().describe('0 when the balance covers `pointsCost`.'),
  })
  .meta({ id: 'VoucherDenomination' });

const nextTierSchema = z
  .object({
    tier: tierSchema,
    tierPointsNeeded: z.number().int(),
    progress: z.number().describe('From 0 at the current tier’s threshold to 1 at the next.'),
  })
  .meta({ id: 'NextTier' });

export const rewardsSchema = z
  .object({
    tier: tierSchema,
    pointsBalance: z.number().int(),
    tierPoints: z.number().int(),
    nextTier: z.union([nextTierSchema, z.null()]),
    benefits: z.array(memberBenefitSchema),
    benefitPasses: z.array(benefitPassSchema).describe('Active passes only.'),
    vouchers: z.array(voucherSchema),
    denominations: z.array(denominationSchema),
    voucherValidityMonths: z.number().int(),
  })
  .meta({ id: 'Rewards' });

const tierDetailSchema = z
  .object({
    tier: tierSchema,
    minTierPoints: z.number().int(),
    benefits: z.array(tierBenefitSchema),
  })
  .meta({ id: 'TierDetail' });

export const tierListSchema = z
  .object({ tiers: z.array(tierDetailSchema) })
  .meta({ id: 'TierList' });

export const pointsReasonSchema = z
  .enum(['earn', 'convert', 'adjust'])
  .meta({ id: 'PointsReason' });

const pointsTransactionSchema = z
  .object({
    id: z.uuid(),
    delta: z.number().int(),
    reason: pointsReasonSchema,
    description: z.string(),
    createdAt: instantSchema,
  })
  .meta({ id: 'PointsTransaction' });

export const pointsTransactionQuerySchema = z.object({
  cursor: z.coerce.number().int().positive().optional().describe('`nextCursor` of the last page.'),
  limit: z.coerce.number().int().min(1).max(100).default(30),
});

export const pointsTransactionPageSchema = z
  .object({
    transactions: z.array(pointsTransactionSchema),
    nextCursor: z.number().int().nullable(),
  })
  .meta({ id: 'PointsTransactionPage' });

const offerSchema = z
  .object({
    id: z.uuid(),
    outletId: z.uuid().nullable(),
    title: z.string(),
    description: z.string(),
    minTier: tierSchema,
    validTo: instantSchema,
  })
  .meta({ id: 'Offer' });

export const offerListSchema = z.object({ offers: z.array(offerSchema) }).meta({ id: 'OfferList' });

export const conversionRequestSchema = z
  .object({
    valueCents: z
      .number()
      .int()
      .refine(value => VOUCHER_VALUES_CENTS.includes(value), 'Choose one of the listed vouchers.')
      .describe('The value of a listed denomination.'),
  })
  .meta({ id: 'ConversionRequest' });

export type RewardCodeState = z.output<typeof codeStateSchema>;
export type Voucher = z.output<typeof voucherSchema>;
export type BenefitIcon = z.output<typeof benefitIconSchema>;
export type BenefitPass = z.output<typeof benefitPassSchema>;
export type MemberBenefit = z.output<typeof memberBenefitSchema>;
export type VoucherDenomination = z.output<typeof denominationSchema>;
export type Rewards = z.output<typeof rewardsSchema>;
export type TierDetail = z.output<typeof tierDetailSchema>;
export type PointsReason = z.output<typeof pointsReasonSchema>;
export type PointsTransactionPage = z.output<typeof pointsTransactionPageSchema>;
export type Offer = z.output<typeof offerSchema>;
