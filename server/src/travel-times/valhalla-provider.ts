import axios from 'axios';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { z } from 'zod';
import { toAirportWallTime } from '../lib/airport-time.js';
import type { Clock } from '../lib/clock.js';
import type { RouteRequest, TravelTimeProvider } from './travel-time-provider.js';

/** Leaves time to answer with the typical duration inside the app's 10-second timeout. */
const REQUEST_TIMEOUT_MS = 5000;

/** Valhalla's default is 35 km, which would move an island start to the mainland silently. */
const SEARCH_CUTOFF_METRES = 2000;

/** Valhalla fades live speeds out over this period. */
const LIVE_SPEED_HORIZON_MINUTES = 60;

const DEPART_AT_DATE_TIME_TYPE = 1;
const WITHOUT_LIVE_SPEEDS = {
  costing_options: { auto: { speed_types: ['freeflow', 'constrained', 'predicted'] } },
};

const routeResponseSchema = z.object({
  trip: z.object({ summary: z.object({ time: z.number().nonnegative() }) }),
});
const errorResponseSchema = z.object({ error_code: z.number() });

/** Arrive-by requests are not used: they are unsupported for transit and erratic with live speeds. */
function buildRequestBody({ origin, destination, mode, departAt }: RouteRequest) {
  return {
    locations: [origin, destination].map(({ lat, lng }) => ({
      lat,
      lon: lng,
      search_cutoff: SEARCH_CUTOFF_METRES,
    })),
    costing: mode === 'transit' ? 'multimodal' : 'auto',
    date_time: { type: DEPART_AT_DATE_TIME_TYPE, value: toAirportWallTime(departAt) },
    directions_type: 'none',
  };
}

export function createValhallaProvider(
  routingUrl: string,
  clock: Clock,
  timeoutMs = REQUEST_TIMEOUT_MS,
): TravelTimeProvider {
  const client = axios.create({ baseURL: routingUrl, maxRedirects: 0, validateStatus: null });

  async function requestSeconds(body: object): Promise<number> {
    const { status, data } = await client.post<unknown>('/route', body, {
      signal: AbortSignal.timeout(timeoutMs),
    });
    const route = routeResponseSchema.safeParse(data);
    if (route.success) return route.data.trip.summary.time;
    // Valhalla's `error` text can quote the request's coordinates, so only the code is kept.
    const errorCode = errorResponseSchema.safeParse(data).data?.error_code ?? 'none';
    throw new Error(`Valhalla returned no route (status ${status}, error_code ${errorCode})`);
  }

  return {
    async getRouteDuration(request) {
      const body = buildRequestBody(request);
      const canBeLive =
        request.mode !== 'transit' &&
        differenceInMinutes(request.departAt, clock.now()) < LIVE_SPEED_HORIZON_MINUTES;
      // The response does not say whether live speeds were used, so compare with and without them.
      const [seconds, secondsWithoutLiveSpeeds] = await Promise.all([
        requestSeconds(body),
        canBeLive ? requestSeconds({ ...body, ...WITHOUT_LIVE_SPEEDS }) : null,
      ]);
      return {
        durationMinutes: seconds / 60,
        isLive: canBeLive && seconds !== secondsWithoutLiveSpeeds,
      };
    },
  };
}
