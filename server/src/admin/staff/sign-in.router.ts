import { Router, type Request } from 'express';
import type { ServerContext } from '../../context.js';
import { ProblemError } from '../../http/problem.js';
import { enforceRateLimit, getIpAddress, type RateLimit } from '../../http/rate-limit.js';
import { createForm, createRefusedForm, parseForm } from '../forms/form.js';
import type { AdminResponse } from '../web/admin-route.js';
import { readBody, readQuery, requireCsrfToken } from '../web/request-handler.js';
import { sendResponse } from '../web/responses.js';
import { clearSession, findSignedInStaff, startSession } from '../web/session.js';
import { createCurrentPasswordField, createEmailField } from './staff-fields.js';
import { recordSignIn, verifyStaffCredentials } from './staff.service.js';

/** A high limit, because a whole terminal shares one IP address. Each email has a stricter limit. */
const SIGN_INS_PER_IP_ADDRESS: RateLimit = {
  name: 'staff_sign_ins',
  maxRequestCount: 300,
  windowSeconds: 15 * 60,
};

// The redirect prefixes `/admin`, so a path that starts with a word cannot leave this origin.
const RETURN_PATH_PATTERN = /^\/\w/;

const UNSAVED_FORM_MESSAGE =
  'You had been signed out, so that change was not saved. Sign in, then make it again.';

const signInFields = {
  email: createEmailField('username'),
  password: createCurrentPasswordField('Password'),
};

/** The only admin routes that an anonymous request can reach. */
export function createSignInRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/sign-in', async (request, response) => {
    const refusal = readQuery(request).unsaved && UNSAVED_FORM_MESSAGE;
    const result = (await findSignedInStaff(context, request))
      ? { redirectPath: getReturnPath(request) }
      : { view: 'sign-in', data: { form: { ...createForm(signInFields), refusal } } };
    await sendResponse(context, response, result);
  });

  router.post('/sign-in', async (request, response) => {
    await sendResponse(context, response, await signIn(context, request));
  });

  router.post('/sign-out', async (request, response) => {
    if (request.session.signIn) requireCsrfToken(request);
    await clearSession(request);
    await sendResponse(context, response, { redirectPath: '/sign-in', notice: 'Signed out.' });
  });

  return router;
}

async function signIn(context: ServerContext, request: Request): Promise<AdminResponse> {
  const body = readBody(request);
  try {
    requireCsrfToken(request);
    await enforceRateLimit(context, SIGN_INS_PER_IP_ADDRESS, getIpAddress(request));
    const account = await verifyStaffCredentials(context, parseForm(signInFields, body));
    if (!account) throw new ProblemError(401, 'invalid_credentials', 'Wrong email or password');

    await recordSignIn(context.database, account.id, context.clock.now());
    await startSession(context, request, account);
  } catch (error) {
    const form = createRefusedForm(signInFields, body, error);
    return { view: 'sign-in', data: { form }, status: form.status };
  }
  return { redirectPath: getReturnPath(request) };
}

function getReturnPath(request: Request): string {
  const { next = '' } = readQuery(request);
  return RETURN_PATH_PATTERN.test(next) ? next : '/';
}
