/** In ascending order. */
export const TIERS = ['Base', 'Silver', 'Gold', 'Platinum'] as const;

export type Tier = (typeof TIERS)[number];

export const MIN_TIER_POINTS: Record<Tier, number> = {
  Base: 0,
  Silver: 1000,
  Gold: 5000,
  Platinum: 15_000,
};

export function calculateTier(tierPoints: number): Tier {
  return TIERS.findLast(tier => tierPoints >= MIN_TIER_POINTS[tier]) ?? 'Base';
}

/** Returns null at the highest tier. `progress` runs from 0 at the current tier's threshold to 1. */
export function calculateNextTier(tierPoints: number) {
  const tier = TIERS.find(candidate => tierPoints < MIN_TIER_POINTS[candidate]);
  if (!tier) return null;

  const currentThreshold = MIN_TIER_POINTS[calculateTier(tierPoints)];
  const nextThreshold = MIN_TIER_POINTS[tier];
  return {
    tier,
    tierPointsNeeded: nextThreshold - tierPoints,
    progress: (tierPoints - currentThreshold) / (nextThreshold - currentThreshold),
  };
}
