import type { Request, RequestHandler } from 'express';
import { z } from 'zod';
import type { ServerContext } from '../../context.js';
import { parseInput } from '../../http/parse-input.js';
import { ProblemError } from '../../http/problem.js';
import { insertAuditEntry } from '../audit/audit.service.js';
import type { FormValues } from '../forms/form.js';
import type { AdminRoute } from './admin-route.js';
import { sendResponse } from './responses.js';
import { findSignedInStaff, hasValidCsrfToken } from './session.js';

const formValuesSchema = z.record(z.string(), z.string());

/** Sends an anonymous request to sign-in, and otherwise sets `response.locals.staff`. */
export function createSignInGuard(context: ServerContext): RequestHandler {
  return async (request, response, next) => {
    response.locals.staff = await findSignedInStaff(context, request);
    if (response.locals.staff) return next();

    if (request.method === 'POST') return response.redirect(303, '/admin/sign-in?unsaved=1');
    const query = request.path === '/' ? '' : `?${new URLSearchParams({ next: request.url })}`;
    response.redirect(303, `/admin/sign-in${query}`);
  };
}

export function createRouteHandler(context: ServerContext, route: AdminRoute): RequestHandler {
  return async (request, response) => {
    const { staff } = response.locals;
    if (!staff || !route.roles.includes(staff.role)) {
      throw new ProblemError(403, 'role_forbidden', `${route.path} requires another role`);
    }
    if (route.method === 'post') requireCsrfToken(request);

    const result = await route.handle({
      context,
      staff,
      params: parseInput(formValuesSchema, { ...request.params }, 'params'),
      query: readQuery(request),
      body: readBody(request),
      writeAuditEntry: (transaction, entry) =>
        insertAuditEntry(transaction, {
          ...entry,
          staffId: staff.id,
          createdAt: context.clock.now(),
        }),
    });
    await sendResponse(context, response, result);
  };
}

export function requireCsrfToken(request: Request): void {
  if (hasValidCsrfToken(request)) return;
  throw new ProblemError(403, 'csrf_token_invalid', 'csrfToken does not match the session');
}

export function readQuery(request: Request): FormValues {
  const parameters = parseInput(formValuesSchema, { ...request.query }, 'query');
  const entries = Object.entries(parameters).map(([name, value]) => [name, value.trim()]);
  return Object.fromEntries(entries.filter(([, value]) => value));
}

/** Checks only the shape, so that each field can report its own errors. No form repeats a name. */
export function readBody(request: Request): FormValues {
  const result = formValuesSchema.safeParse({ ...request.body });
  if (result.success) return result.data;
  throw new ProblemError(400, 'malformed_request', 'The body repeats a field name');
}
