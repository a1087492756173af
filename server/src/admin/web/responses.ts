import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';
import type { ErrorRequestHandler, Response } from 'express';
import type { ServerContext } from '../../context.js';
import { toProblemError } from '../../http/error-handler.js';
import { ProblemError } from '../../http/problem.js';
import type { StaffAccount } from '../staff/staff.service.js';
import type { AdminResponse, PageResponse } from './admin-route.js';
import { describeErrorPage } from './error-messages.js';
import * as formats from './formats.js';
import { renderIcon } from './icons.js';
import * as labels from './labels.js';
import { buildNavigation, buildUrl } from './navigation.js';
import { getCsrfToken, saveSession } from './session.js';

declare module 'express-serve-static-core' {
  interface Locals {
    staff?: StaffAccount;
  }
}

const templates = new Eta({
  views: fileURLToPath(new URL('../../../views', import.meta.url)),
  cache: true,
  functionHeader: 'const { formats, labels, renderIcon, buildUrl, now } = it;',
});

export async function sendResponse(
  context: ServerContext,
  response: Response,
  result: AdminResponse,
): Promise<void> {
  const request = response.req;
  if ('view' in result) {
    const { notice } = request.session;
    delete request.session.notice;
    const data = { ...result.data, notice, csrfToken: getCsrfToken(request) };
    return sendPage(context, response, { ...result, data });
  }

  if (result.notice) request.session.notice = result.notice;
  // express-session saves after it sends the headers, and a browser follows a redirect on those.
  await saveSession(request);
  response.redirect(303, `/admin${result.redirectPath}`);
}

export function createErrorPageHandler(context: ServerContext): ErrorRequestHandler {
  return (error: unknown, request, response, next) => {
    if (response.headersSent) return next(error);

    const problem = toProblemError(error);
    if (problem.status >= 500 && !(error instanceof ProblemError)) {
      context.logger.error({ err: error, requestId: request.id }, 'Admin request failed');
    }
    // The session is absent when loading it was what failed.
    const csrfToken = response.locals.staff && getCsrfToken(request);
    const data = { ...describeErrorPage(problem), csrfToken };
    sendPage(context, response, { view: 'error', data, status: problem.status });
  };
}

function sendPage(context: ServerContext, response: Response, page: PageResponse): void {
  const { staff } = response.locals;
  const { path, url } = response.req;
  const html = templates.render(`/${page.view}`, {
    formats,
    labels,
    renderIcon,
    buildUrl: (changes: Record<string, string | null>) => buildUrl(url, changes),
    now: context.clock.now(),
    staff,
    navigation: staff && buildNavigation(staff.role, path),
    query: response.req.query,
    ...page.data,
  });
  response.status(page.status ?? 200).send(html);
}
