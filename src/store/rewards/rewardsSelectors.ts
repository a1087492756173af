import type { Offer } from '../../api/generated';
import { toEpochMs } from '../../lib';
import type { RootState } from '../types';

export const selectRewards = (state: RootState) => state.rewards.summary;
export const selectRewardsFetchedAt = (state: RootState) => state.rewards.fetchedAt;
export const selectHasRewardsRefreshFailed = (state: RootState) => state.rewards.hasRefreshFailed;
export const selectTiers = (state: RootState) => state.rewards.tiers;

/** Stored offers count as `loaded`, whatever became of their last refresh. */
export function selectOffersStatus({ rewards }: RootState): 'loading' | 'loaded' | 'failed' {
  if (rewards.offers !== null) return 'loaded';
  return rewards.hasOffersRefreshFailed ? 'failed' : 'loading';
}

/** Omits stored offers that have ended since the last refresh. Compare results with `shallowEqual`. */
export const selectCurrentOffers = (state: RootState, now: Date): Offer[] =>
  (state.rewards.offers ?? []).filter(offer => toEpochMs(offer.validTo) >= now.getTime());
