import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { api, type Offer, type Rewards, type TierDetail } from '../../api/generated';
import { persistSlice } from '../persistSlice';
import { reuseUnchangedParts } from '../reuseUnchangedParts';
import { signedOut } from '../session/sessionActions';

interface UnansweredRequest {
  idempotencyKey: string;
  sentAt: string;
}

export interface RewardsState {
  /** Null for a guest, and until the first response. */
  summary: Rewards | null;
  fetchedAt: string | null;
  hasRefreshFailed: boolean;
  /** Null for a guest, and until the first response. */
  offers: Offer[] | null;
  hasOffersRefreshFailed: boolean;
  /** Public, so a sign-out keeps it. */
  tiers: TierDetail[];
  /** Conversions and benefit uses that the server may have applied, by what they ask for. */
  unansweredRequests: Record<string, UnansweredRequest>;
}

const initialState: RewardsState = {
  summary: null,
  fetchedAt: null,
  hasRefreshFailed: false,
  offers: null,
  hasOffersRefreshFailed: false,
  tiers: [],
  unansweredRequests: {},
};

const rewardsSlice = createSlice({
  name: 'rewards',
  initialState,
  reducers: {
    rewardsRequested(state) {
      // A stored summary stays marked as stale until a refresh succeeds.
      if (state.summary === null) state.hasRefreshFailed = false;
    },
    rewardsReceived(state, { payload }: PayloadAction<{ summary: Rewards; fetchedAt: string }>) {
      state.summary = reuseUnchangedParts(state.summary, payload.summary);
      state.fetchedAt = payload.fetchedAt;
      state.hasRefreshFailed = false;
    },
    rewardsRequestFailed(state) {
      state.hasRefreshFailed = true;
    },
    offersRequested(state) {
      state.hasOffersRefreshFailed = false;
    },
    offersRequestFailed(state) {
      state.hasOffersRefreshFailed = true;
    },
    spendRequested(state, action: PayloadAction<UnansweredRequest & { subject: string }>) {
      const { subject, ...request } = action.payload;
      state.unansweredRequests[subject] = request;
    },
    spendConfirmed(state, action: PayloadAction<{ subject: string }>) {
      delete state.unansweredRequests[action.payload.subject];
    },
  },
  extraReducers: builder => {
    const { convertPoints, issueBenefitPass, listOffers, listTiers } = api.endpoints;
    builder
      .addCase(signedOut, ({ tiers }) => ({ ...initialState, tiers }))
      .addMatcher(listOffers.matchFulfilled, (state, { payload }) => {
        state.offers = reuseUnchangedParts(state.offers, payload.offers);
      })
      .addMatcher(listTiers.matchFulfilled, (state, { payload }) => {
        state.tiers = payload.tiers;
      })
      // A new code is stored at once, so it survives a connection that drops before the next refresh.
      .addMatcher(convertPoints.matchFulfilled, ({ summary }, { payload: voucher }) => {
        if (!summary || summary.vouchers.some(({ id }) => id === voucher.id)) return;
        summary.vouchers.unshift(voucher);
        summary.pointsBalance -= voucher.pointsCost;
        for (const denomination of summary.denominations) {
          denomination.pointsShortfall = Math.max(
            0,
            denomination.pointsCost - summary.pointsBalance,
          );
        }
      })
      .addMatcher(issueBenefitPass.matchFulfilled, ({ summary }, { payload: pass }) => {
        if (!summary || summary.benefitPasses.some(({ id }) => id === pass.id)) return;
        summary.benefitPasses.unshift(pass);
        const benefit = summary.benefits.find(({ id }) => id === pass.benefitId);
        if (benefit) benefit.usedCount += 1;
      });
  },
});

export const {
  rewardsRequested,
  rewardsReceived,
  rewardsRequestFailed,
  offersRequested,
  offersRequestFailed,
  spendRequested,
  spendConfirmed,
} = rewardsSlice.actions;
export const createRewardsReducer = persistSlice(rewardsSlice, {
  version: 1,
  transientKeys: ['hasRefreshFailed', 'hasOffersRefreshFailed'],
});
