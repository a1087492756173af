import {
  api,
  type PasswordChange,
  type PasswordReset,
  type SignUpRequest,
  type SignUpVerification,
} from '../../api/generated';
import type { AppThunk } from '../types';
import { signOut, startSession, UNTRACKED } from './sessionThunks';

// Each thunk here rejects with an `ApiError`.

export function requestSignUpCode(signUpRequest: SignUpRequest): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(api.endpoints.signUp.initiate({ signUpRequest }, UNTRACKED)).unwrap();
  };
}

export function verifySignUp(signUpVerification: SignUpVerification): AppThunk<Promise<void>> {
  return async dispatch => {
    const request = api.endpoints.verifySignUp.initiate({ signUpVerification }, UNTRACKED);
    await dispatch(startSession(await dispatch(request).unwrap()));
  };
}

export function requestPasswordResetCode(email: string): AppThunk<Promise<void>> {
  return async dispatch => {
    const argument = { passwordResetRequest: { email } };
    await dispatch(api.endpoints.requestPasswordReset.initiate(argument, UNTRACKED)).unwrap();
  };
}

export function resetPassword(passwordReset: PasswordReset): AppThunk<Promise<void>> {
  return async dispatch => {
    const request = api.endpoints.confirmPasswordReset.initiate({ passwordReset }, UNTRACKED);
    await dispatch(startSession(await dispatch(request).unwrap()));
  };
}

export function changePassword(passwordChange: PasswordChange): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(api.endpoints.changePassword.initiate({ passwordChange }, UNTRACKED)).unwrap();
  };
}

export function deleteAccount(password: string): AppThunk<Promise<void>> {
  return async dispatch => {
    const argument = { accountDeletion: { password } };
    await dispatch(api.endpoints.deleteAccount.initiate(argument, UNTRACKED)).unwrap();
    await dispatch(signOut());
  };
}
