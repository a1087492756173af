import { v4 as createUuid } from 'uuid';

import { api, type BenefitPass, type Voucher } from '../../api/generated';
import { MILLISECONDS_PER_HOUR, toEpochMs } from '../../lib';
import { selectIsSignedIn, selectSessionGeneration } from '../session/sessionSelectors';
import type { AppThunk } from '../types';
import {
  offersRequested,
  offersRequestFailed,
  rewardsReceived,
  rewardsRequested,
  rewardsRequestFailed,
  spendConfirmed,
  spendRequested,
} from './rewardsSlice';

const REFETCH_OPTIONS = { forceRefetch: true, subscribe: false };
const UNTRACKED = { track: false };
/** After this long, the same choice is a new request and not a retry. */
const RETRY_WINDOW_MS = MILLISECONDS_PER_HOUR;

/** Does nothing for a guest, and never rejects. */
export function refreshOffers(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (!selectIsSignedIn(getState())) return;
    dispatch(offersRequested());
    const { isError } = await dispatch(
      api.endpoints.listOffers.initiate(undefined, REFETCH_OPTIONS),
    );
    if (isError) dispatch(offersRequestFailed());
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

/** Returns the stored key of an unanswered request for `subject`, or stores a new one. */
function acquireIdempotencyKey(subject: string): AppThunk<string> {
  return (dispatch, getState, { clock }) => {
    const now = clock.now();
    const previous = getState().rewards.unansweredRequests[subject];
    const isRetry = previous && now.getTime() - toEpochMs(previous.sentAt) < RETRY_WINDOW_MS;
    const idempotencyKey = isRetry ? previous.idempotencyKey : createUuid();
    dispatch(spendRequested({ subject, idempotencyKey, sentAt: now.toISOString() }));
    return idempotencyKey;
  };
}

/**
 * Sends a request that spends points or a benefit use. Only a success releases the key, since an
 * error such as 429 says nothing about an earlier attempt whose response was lost.
 */
function sendSpendRequest<Result>(
  subject: string,
  sendRequest: (idempotencyKey: string) => Promise<Result>,
): AppThunk<Promise<Result>> {
  return async dispatch => {
    // A refresh that is already in flight may predate the spend.
    const waitForRefresh = async () =>
      dispatch(api.util.getRunningQueryThunk('getRewards', undefined));

    await waitForRefresh();
    try {
      const result = await sendRequest(dispatch(acquireIdempotencyKey(subject)));
      dispatch(spendConfirmed({ subject }));
      return result;
    } finally {
      void waitForRefresh().then(() => dispatch(refreshRewards()));
    }
  };
}

/** Rejects with an `ApiError`. */
export function convertPoints(valueCents: number): AppThunk<Promise<Voucher>> {
  return dispatch =>
    dispatch(
      sendSpendRequest(`voucher:${valueCents}`, key => {
        const request = { conversionRequest: { valueCents }, 'idempotency-key': key };
        return dispatch(api.endpoints.convertPoints.initiate(request, UNTRACKED)).unwrap();
      }),
    );
}

/** Rejects with an `ApiError`. */
export function issueBenefitPass(benefitId: string): AppThunk<Promise<BenefitPass>> {
  return dispatch =>
    dispatch(
      sendSpendRequest(`benefit:${benefitId}`, key => {
        const request = { id: benefitId, 'idempotency-key': key };
        return dispatch(api.endpoints.issueBenefitPass.initiate(request, UNTRACKED)).unwrap();
      }),
    );
}
