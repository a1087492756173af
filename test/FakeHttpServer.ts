import { AxiosError, type AxiosAdapter } from 'axios';

export interface RecordedRequest {
  /** Method and path, such as `GET /flights`. */
  route: string;
  params: Record<string, unknown>;
  headers: Record<string, unknown>;
  body: unknown;
}

type Handler = (request: RecordedRequest) => unknown;

class HttpFailure {
  constructor(
    readonly errorCode: string,
    readonly response?: { status: number; data: unknown; headers: Record<string, string> },
  ) {}
}

export const NETWORK_ERROR = new HttpFailure(AxiosError.ERR_NETWORK);
export const TIMEOUT_ERROR = new HttpFailure(AxiosError.ETIMEDOUT);

export function buildProblem(status: number, code: string, fields = {}, headers = {}) {
  const data = { title: 'Error', status, code, detail: code, ...fields };
  return new HttpFailure(AxiosError.ERR_BAD_RESPONSE, { status, data, headers });
}

export function buildProxyError(status: number) {
  const data = `<html><body>Error ${status}</body></html>`;
  return new HttpFailure(AxiosError.ERR_BAD_RESPONSE, { status, data, headers: {} });
}

/** An axios adapter with programmable routes. A route without a response answers 404. */
export class FakeHttpServer {
  readonly requests: RecordedRequest[] = [];
  private readonly handlers = new Map<string, Handler>();

  /**
   * `response` is a body, `buildProblem(...)`, `NETWORK_ERROR`, `TIMEOUT_ERROR`, or a function of
   * the request that returns or resolves to one of them.
   */
  on(route: string, response: Handler | object | null): this {
    this.handlers.set(
      route,
      typeof response === 'function' ? (response as Handler) : () => response,
    );
    return this;
  }

  getRequests(route: string): RecordedRequest[] {
    return this.requests.filter(request => request.route === route);
  }

  adapter: AxiosAdapter = async config => {
    const request = {
      route: `${config.method?.toUpperCase()} ${config.url}`,
      params: config.params ?? {},
      headers: config.headers.toJSON(),
      body: config.data ? JSON.parse(config.data) : undefined,
    };
    this.requests.push(request);

    const handler = this.handlers.get(request.route) ?? (() => buildProblem(404, 'not_found'));
    const result = await handler(request);
    if (result instanceof HttpFailure) {
      const response = result.response && { ...result.response, statusText: '', config };
      throw new AxiosError(`${request.route} failed`, result.errorCode, config, null, response);
    }
    return { status: 200, statusText: 'OK', headers: {}, config, data: JSON.stringify(result) };
  };
}
