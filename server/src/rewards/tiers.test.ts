import { describe, expect, it } from 'vitest';
import { calculateNextTier, calculateTier } from './tiers.js';

describe('calculateTier', () => {
  it.each([
    [0, 'Base'],
    [999, 'Base'],
    [1000, 'Silver'],
    [4999, 'Silver'],
    [5000, 'Gold'],
    [14_999, 'Gold'],
    [15_000, 'Platinum'],
  ])('gives %i tier points the tier %s', (tierPoints, expectedTier) => {
    expect(calculateTier(tierPoints)).toBe(expectedTier);
  });
});

describe('calculateNextTier', () => {
  it('measures progress from the current threshold', () => {
    expect(calculateNextTier(3200)).toEqual({
      tier: 'Gold',
      tierPointsNeeded: 1800,
      progress: 0.55,
    });
  });

  it('returns null at the highest tier', () => {
    expect(calculateNextTier(15_000)).toBeNull();
  });
});
