import type { BaseQueryApi } from '@reduxjs/toolkit/query';

import type { AppServices } from '../services';
import { isUnreachableError, type ApiError } from './apiError';
import type { Session } from './generated';
import { sendRequest, type ApiRequest, type ApiResult } from './sendRequest';
import { sessionRevoked, signedOut, type SessionIdentity } from './sessionContract';
import { createSingleFlight } from './singleFlight';

// These routes get no token, so a CDN can cache them and a sign-out does not discard them.
const PUBLIC_PATH_PATTERN =
  /^\/(addresses|airport|auth|flights|outlets|parking|screening|travel-times)(\/|$)/;

const SESSION_ENDED_ERROR: ApiError = {
  kind: 'response',
  status: 401,
  code: 'session_ended',
  fieldErrors: [],
  retryAfterSeconds: null,
};

/** The session that was current when a request started. */
interface RequestSession {
  services: AppServices;
  isCurrent: () => boolean;
  dispatch: BaseQueryApi['dispatch'];
}

type RefreshResult = { accessToken: string; error?: undefined } | { error: ApiError };

const joinRefresh = createSingleFlight<RefreshResult>();

export function isPublicPath(path: string): boolean {
  return PUBLIC_PATH_PATTERN.test(path);
}

/**
 * Sends `request` with the member's access token, and refreshes it once after a 401. Concurrent
 * requests share that refresh. A response that arrives after its session ended becomes an error.
 */
export async function sendWithAuthentication(
  request: ApiRequest,
  services: AppServices,
  queryApi: BaseQueryApi,
): Promise<ApiResult> {
  const getSession = () => (queryApi.getState() as { session: SessionIdentity }).session;
  if (isPublicPath(request.url) || !getSession().user) {
    return sendRequest(services.httpClient, request, queryApi.signal);
  }

  const { generation } = getSession();
  const isCurrent = () => getSession().generation === generation;

  async function sendWithToken(accessToken: string | undefined): Promise<ApiResult> {
    if (!isCurrent()) return { error: SESSION_ENDED_ERROR };
    const headers = { ...request.headers, Authorization: accessToken && `Bearer ${accessToken}` };
    const result = await sendRequest(services.httpClient, { ...request, headers }, queryApi.signal);
    return isCurrent() ? result : { error: SESSION_ENDED_ERROR };
  }

  const tokens = await services.tokenStorage.load();
  const result = await sendWithToken(tokens?.accessToken);
  if (result.error?.status !== 401 || !isCurrent()) return result;

  const session = { services, isCurrent, dispatch: queryApi.dispatch };
  const refresh = await joinRefresh(services, generation, () =>
    refreshTokens(session, tokens?.accessToken),
  );
  return refresh.error ? { error: refresh.error } : sendWithToken(refresh.accessToken);
}

async function refreshTokens(
  session: RequestSession,
  rejectedToken?: string,
): Promise<RefreshResult> {
  const { tokenStorage } = session.services;
  const tokens = await tokenStorage.load();
  // An earlier refresh finished while the rejected request was in flight.
  if (tokens && tokens.accessToken !== rejectedToken) return { accessToken: tokens.accessToken };

  // Tokens are missing after a backup is restored to another phone, which omits the keychain.
  const result = tokens && (await requestNewTokens(session.services, tokens.refreshToken));
  if (!session.isCurrent()) return { error: SESSION_ENDED_ERROR };

  if (!result || result.error?.status === 401) {
    session.dispatch(sessionRevoked());
    session.dispatch(signedOut());
    await tokenStorage.clear();
    return { error: SESSION_ENDED_ERROR };
  }
  if (result.error) return { error: result.error };

  const { accessToken, refreshToken } = result.data as Session;
  await tokenStorage.save({ accessToken, refreshToken });
  return { accessToken };
}

/** Retries a lost response at once, because the server accepts a repeat for only 30 seconds. */
async function requestNewTokens(services: AppServices, refreshToken: string): Promise<ApiResult> {
  const request = { url: '/auth/refresh', method: 'POST', body: { refreshToken } };
  const result = await sendRequest(services.httpClient, request);
  return isUnreachableError(result.error) ? sendRequest(services.httpClient, request) : result;
}
