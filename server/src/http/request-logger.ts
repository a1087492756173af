import { randomUUID } from 'node:crypto';
import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

/** Logs one line per request. It omits the query string, headers and body as personal data. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    wrapSerializers: false,
    genReqId(_request, response) {
      const requestId = randomUUID();
      response.setHeader('X-Request-Id', requestId);
      return requestId;
    },
    serializers: {
      req: (request: Request) => ({
        id: request.id,
        method: request.method,
        path: request.originalUrl.split('?')[0],
      }),
      res: (response: Response) => ({ statusCode: response.statusCode }),
      // The error handler logs the cause. pino-http would add a placeholder error to each 5xx.
      err: () => undefined,
    },
  });
}
