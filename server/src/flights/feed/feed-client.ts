import axios from 'axios';
import { z } from 'zod';
import type { Config } from '../../config.js';
import { getErrorCode } from '../../lib/errors.js';
import type { FlightDirection } from '../flights.dto.js';
import { AIRPORT_IATA } from './feed-records.js';

const PAGE_SIZE = 100;
const MAX_PAGE_COUNT = 200;
const MAX_RESPONSE_BYTES = 10 * 1024 * 1024;
const REQUEST_TIMEOUT_MS = 10_000;

export type FeedSettings = Pick<Config, 'FLIGHT_FEED_URL' | 'FLIGHT_FEED_ACCESS_KEY'> & {
  requestTimeoutMs?: number;
};

const pageSchema = z.object({
  pagination: z.object({ total: z.number() }).nullish(),
  data: z.array(z.unknown()),
});

// Only the code is read, because the provider's message can quote the request.
const errorBodySchema = z.object({ error: z.object({ code: z.string().regex(/^\w{1,60}$/) }) });

/** Its message never contains the request's URL, which holds the access key. */
export class FeedError extends Error {
  constructor(
    message: string,
    /** Undefined when no response arrived. */
    readonly httpStatus?: number,
  ) {
    super(message);
    this.name = 'FeedError';
  }
}

export function fetchLiveRecords(
  settings: FeedSettings,
  direction: FlightDirection,
): Promise<unknown[]> {
  const filterName = direction === 'departure' ? 'dep_iata' : 'arr_iata';
  return fetchAllPages(settings, '/flights', { [filterName]: AIRPORT_IATA });
}

export function fetchScheduleRecords(
  settings: FeedSettings,
  direction: FlightDirection,
  date: string,
): Promise<unknown[]> {
  const params = { iataCode: AIRPORT_IATA, type: direction, date };
  return fetchAllPages(settings, '/flightsFuture', params);
}

async function fetchAllPages(
  settings: FeedSettings,
  path: string,
  params: Record<string, string>,
): Promise<unknown[]> {
  const records: unknown[] = [];
  for (let pageCount = 0; pageCount < MAX_PAGE_COUNT; pageCount += 1) {
    const page = await fetchPage(settings, path, { ...params, offset: records.length });
    // The provider's reference shows the schedule's records inside a second array.
    const pageRecords = page.data.flat();
    records.push(...pageRecords);
    if (pageRecords.length === 0 || records.length >= (page.pagination?.total ?? 0)) return records;
  }
  throw new FeedError(`${path} has more than ${MAX_PAGE_COUNT} pages`);
}

async function fetchPage(settings: FeedSettings, path: string, params: object) {
  const timeoutMs = settings.requestTimeoutMs ?? REQUEST_TIMEOUT_MS;
  const { status, data } = await axios
    .get<unknown>(path, {
      baseURL: settings.FLIGHT_FEED_URL,
      params: { access_key: settings.FLIGHT_FEED_ACCESS_KEY, limit: PAGE_SIZE, ...params },
      // Unlike `timeout`, a signal also ends a response whose body arrives slowly.
      signal: AbortSignal.timeout(timeoutMs),
      maxContentLength: MAX_RESPONSE_BYTES,
      maxRedirects: 0,
      validateStatus: null,
    })
    .catch((error: unknown) => {
      throw new FeedError(
        axios.isCancel(error)
          ? `${path} timed out after ${timeoutMs} ms`
          : `${path} failed with ${getErrorCode(error) ?? 'a network error'}`,
      );
    });

  const errorCode = errorBodySchema.safeParse(data).data?.error.code;
  if (status !== 200 || errorCode) {
    const suffix = errorCode ? ` (${errorCode})` : '';
    throw new FeedError(`${path} answered HTTP ${status}${suffix}`, status);
  }
  const page = pageSchema.safeParse(data);
  if (!page.success) throw new FeedError(`${path} answered with a malformed body`, status);
  return page.data;
}
