import { api, type Credentials, type Session } from '../../api/generated';
import { sendRequest } from '../../api/sendRequest';
import type { AppThunk } from '../types';
import { signedIn, signedOut } from './sessionActions';
import { selectIsSignedIn } from './sessionSelectors';

/** Keeps a request's password and its response's tokens out of the API cache. */
export const UNTRACKED = { track: false };

export function startSession({ user, ...tokens }: Session): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { tokenStorage }) => {
    await tokenStorage.save(tokens);
    dispatch(signedIn(user));
  };
}

/** Rejects with an `ApiError`. */
export function signIn(credentials: Credentials): AppThunk<Promise<void>> {
  return async dispatch => {
    const request = dispatch(api.endpoints.signIn.initiate({ credentials }, UNTRACKED));
    await dispatch(startSession(await request.unwrap()));
  };
}

/** Works offline too: it discards the tokens without waiting for the server to revoke them. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { tokenStorage, httpClient }) => {
    dispatch(signedOut());
    const tokens = await tokenStorage.load();
    await tokenStorage.clear();
    if (!tokens) return;

    const body = { refreshToken: tokens.refreshToken };
    void sendRequest(httpClient, { url: '/auth/logout', method: 'POST', body });
  };
}

/** Never rejects: the stored profile stays when the request fails. */
export function refreshProfile(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (!selectIsSignedIn(getState())) return;
    const options = { subscribe: false, forceRefetch: true };
    await dispatch(api.endpoints.getProfile.initiate(undefined, options));
  };
}
