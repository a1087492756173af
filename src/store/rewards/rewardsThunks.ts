import { api, type BenefitPass, type Voucher } from '../../api/generated';
import { selectIsSignedIn, selectSessionGeneration } from '../session/sessionSelectors';
import type { AppThunk } from '../types';
import { rewardsReceived, rewardsRequested, rewardsRequestFailed } from './rewardsSlice';

const REFETCH_OPTIONS = { forceRefetch: true, subscribe: false };

/** Does nothing for a guest, and never rejects. */
export function refreshOffers(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (!selectIsSignedIn(getState())) return;
    await dispatch(api.endpoints.listOffers.initiate(undefined, REFETCH_OPTIONS));
  };
}

/** Does nothing for a guest, and never rejects. A failure keeps the stored summary. */
export function refreshRewards(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock }) => {
    if (!selectIsSignedIn(getState())) return;
    const generation = selectSessionGeneration(getState());

    dispatch(rewardsRequested());
    const result = await dispatch(api.endpoints.getRewards.initiate(undefined, REFETCH_OPTIONS));
    if (selectSessionGeneration(getState()) !== generation) return;

    dispatch(
      result.isSuccess
        ? rewardsReceived({ summary: result.data, fetchedAt: clock.now().toISOString() })
        : rewardsRequestFailed(),
    );
  };
}

/**
 * Refreshes after `request` whether it succeeds or fails, since a lost response may hide a change.
 * A refresh already in flight must end first, or it would overwrite the result with older data.
 */
function sendAndRefresh<Result>(request: () => Promise<Result>): AppThunk<Promise<Result>> {
  return async dispatch => {
    await dispatch(api.util.getRunningQueryThunk('getRewards', undefined));
    try {
      return await request();
    } finally {
      void dispatch(refreshRewards());
    }
  };
}

/** Rejects with an `ApiError`. */
export function convertPoints(
  valueCents: number,
  idempotencyKey: string,
): AppThunk<Promise<Voucher>> {
  const request = api.endpoints.convertPoints.initiate(
    { conversionRequest: { valueCents }, 'idempotency-key': idempotencyKey },
    { track: false },
  );
  return dispatch => dispatch(sendAndRefresh(() => dispatch(request).unwrap()));
}

/** Rejects with an `ApiError`. */
export function issueBenefitPass(
  benefitId: string,
  idempotencyKey: string,
): AppThunk<Promise<BenefitPass>> {
  const request = api.endpoints.issueBenefitPass.initiate(
    { id: benefitId, 'idempotency-key': idempotencyKey },
    { track: false },
  );
  return dispatch => dispatch(sendAndRefresh(() => dispatch(request).unwrap()));
}
