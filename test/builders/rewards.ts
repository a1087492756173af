import type { BenefitPass, MemberBenefit, Offer, Rewards, Voucher } from '../../src/api/generated';

const ACTIVE_CODE = {
  state: 'active',
  createdAt: '2027-01-12T09:41:00+13:00',
  expiresAt: '2028-01-12T23:59:59.999+13:00',
  redeemedAt: null,
} as const;

export function buildVoucher(overrides: Partial<Voucher> = {}): Voucher {
  return {
    ...ACTIVE_CODE,
    id: 'voucher-1',
    code: 'V4TR-8NCW-2HJP',
    valueCents: 2000,
    pointsCost: 2000,
    ...overrides,
  };
}

export function buildBenefit(overrides: Partial<MemberBenefit> = {}): MemberBenefit {
  return {
    id: 'benefit-1',
    title: 'Priority security lane',
    description: 'For you and one companion.',
    icon: 'fast_track',
    usesPerYear: 2,
    usedCount: 1,
    ...overrides,
  };
}

export function buildBenefitPass(): BenefitPass {
  const { id: benefitId, title, description, icon } = buildBenefit();
  return {
    ...ACTIVE_CODE,
    id: 'pass-1',
    code: 'B7KQ-3MXD-9RTA',
    benefitId,
    title,
    description,
    icon,
  };
}

export function buildOffer(overrides: Partial<Offer> = {}): Offer {
  return {
    id: 'offer-1',
    outletId: 'harbour-roast',
    title: 'Free size upgrade',
    description: 'On any hot drink.',
    minTier: 'Base',
    validTo: '2027-02-28T23:59:59+13:00',
    ...overrides,
  };
}

/** A Silver member with 2,500 points. */
export function buildRewards(overrides: Partial<Rewards> = {}): Rewards {
  return {
    tier: 'Silver',
    pointsBalance: 2500,
    tierPoints: 3200,
    nextTier: { tier: 'Gold', tierPointsNeeded: 1800, progress: 0.55 },
    benefits: [buildBenefit()],
    benefitPasses: [],
    vouchers: [],
    denominations: [
      { valueCents: 2000, pointsCost: 2000, pointsShortfall: 0 },
      { valueCents: 4000, pointsCost: 4000, pointsShortfall: 1500 },
    ],
    voucherValidityMonths: 12,
    ...overrides,
  };
}
