import type { Request } from 'express';
import type { ServerContext } from '../context.js';
import { enforceRateLimit, getIpAddress, RATE_LIMITED } from '../http/rate-limit.js';
import { defineMemberRoute, defineRoute } from '../http/route.js';
import { AUTH_REQUESTS_PER_IP_ADDRESS } from './auth-rate-limits.js';
import {
  credentialsSchema,
  passwordChangeSchema,
  passwordResetRequestSchema,
  passwordResetSchema,
  refreshTokenRequestSchema,
  sessionSchema,
  signUpSchema,
  signUpVerificationSchema,
} from './auth.dto.js';
import {
  changePassword,
  requestPasswordReset,
  requestSignUp,
  resetPassword,
  signIn,
  verifySignUp,
} from './auth.service.js';
import { refreshSession, revokeSession } from './sessions.service.js';

const INVALID_CODE = { 400: 'The input is invalid, or the code is wrong, expired or used.' };

function enforceIpAddressLimit(context: ServerContext, request: Request): Promise<void> {
  return enforceRateLimit(context, AUTH_REQUESTS_PER_IP_ADDRESS, getIpAddress(request));
}

export const authRoutes = [
  defineRoute({
    operationId: 'signUp',
    method: 'post',
    path: '/auth/signup',
    summary: 'Email a sign-up code. The response is the same for a registered address',
    tag: 'Authentication',
    body: signUpSchema,
    successStatus: 202,
    errors: RATE_LIMITED,
    async handle({ context, request, body }) {
      await enforceIpAddressLimit(context, request);
      await requestSignUp(context, body);
    },
  }),
  defineRoute({
    operationId: 'verifySignUp',
    method: 'post',
    path: '/auth/verify',
    summary: 'Create the account with the emailed code, and sign in',
    tag: 'Authentication',
    body: signUpVerificationSchema,
    response: sessionSchema,
    errors: { ...INVALID_CODE, ...RATE_LIMITED },
    async handle({ context, request, body }) {
      await enforceIpAddressLimit(context, request);
      return verifySignUp(context, body);
    },
  }),
  defineRoute({
    operationId: 'signIn',
    method: 'post',
    path: '/auth/login',
    summary: 'Sign in with an email address and password',
    tag: 'Authentication',
    body: credentialsSchema,
    response: sessionSchema,
    errors: { 401: 'The email address or password is wrong.', ...RATE_LIMITED },
    async handle({ context, request, body }) {
      await enforceIpAddressLimit(context, request);
      return signIn(context, body);
    },
  }),
  defineRoute({
    operationId: 'refreshSession',
    method: 'post',
    path: '/auth/refresh',
    summary: 'Exchange a refresh token for a new pair of tokens',
    tag: 'Authentication',
    body: refreshTokenRequestSchema,
    response: sessionSchema,
    errors: { 401: 'The refresh token is unknown, expired or reused.' },
    handle: ({ context, body }) => refreshSession(context, body.refreshToken),
  }),
  defineRoute({
    operationId: 'signOut',
    method: 'post',
    path: '/auth/logout',
    summary: "Revoke a refresh token's session",
    tag: 'Authentication',
    body: refreshTokenRequestSchema,
    handle: ({ context, body }) => revokeSession(context.database, body.refreshToken),
  }),
  defineRoute({
    operationId: 'requestPasswordReset',
    method: 'post',
    path: '/auth/password-reset',
    summary: 'Email a reset code. The response is the same for an unknown address',
    tag: 'Authentication',
    body: passwordResetRequestSchema,
    successStatus: 202,
    errors: RATE_LIMITED,
    async handle({ context, request, body }) {
      await enforceIpAddressLimit(context, request);
      await requestPasswordReset(context, body.email);
    },
  }),
  defineRoute({
    operationId: 'confirmPasswordReset',
    method: 'post',
    path: '/auth/password-reset/confirm',
    summary: 'Set a new password with the emailed code, revoke all sessions, and sign in',
    tag: 'Authentication',
    body: passwordResetSchema,
    response: sessionSchema,
    errors: { ...INVALID_CODE, ...RATE_LIMITED },
    async handle({ context, request, body }) {
      await enforceIpAddressLimit(context, request);
      return resetPassword(context, body);
    },
  }),
  defineMemberRoute({
    operationId: 'changePassword',
    method: 'put',
    path: '/me/password',
    summary: "Change the password and revoke the member's other sessions",
    tag: 'Profile',
    body: passwordChangeSchema,
    errors: { 403: 'The current password is wrong.', ...RATE_LIMITED },
    handle: ({ context, member, body }) => changePassword(context, member, body),
  }),
];
