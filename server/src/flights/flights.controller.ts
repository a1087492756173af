import type { Request, Response } from 'express';
import { z } from 'zod';
import { defineRoute } from '../http/route.js';
import { createBoardSnapshot, type BoardSnapshot } from './flight-board-cache.js';
import { searchFlights } from './flight-search.js';
import {
  flightBoardQuerySchema,
  flightBoardSchema,
  flightDetailSchema,
  flightIdSchema,
} from './flights.dto.js';
import { getFlightDetail } from './flights.service.js';

// Devices revalidate every time. A CDN may absorb a burst of requests for one second.
const FLIGHT_CACHE_CONTROL = 'public, max-age=0, s-maxage=1';

function sendSnapshot(request: Request, response: Response, snapshot: BoardSnapshot): void {
  response.setHeader('ETag', snapshot.etag);
  response.vary('Accept-Encoding');
  if (request.fresh) {
    response.status(304).end();
    return;
  }

  const acceptsGzip = request.acceptsEncodings('gzip') !== false;
  if (acceptsGzip) response.setHeader('Content-Encoding', 'gzip');
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  response.end(acceptsGzip ? snapshot.gzip : snapshot.json);
}

export const flightRoutes = [
  defineRoute({
    operationId: 'listFlights',
    method: 'get',
    path: '/flights',
    summary: 'List the departures or arrivals of one Auckland date',
    tag: 'Flights',
    query: flightBoardQuerySchema,
    response: flightBoardSchema,
    cacheControl: FLIGHT_CACHE_CONTROL,
    isHighVolume: true,
    async handle({ context, query, request, response }) {
      let snapshot = await context.flightBoardCache.getSnapshot(query.direction, query.date);
      if (query.q) {
        const flights = searchFlights(snapshot.board.flights, query.q);
        snapshot = createBoardSnapshot({ ...snapshot.board, flights });
      }
      sendSnapshot(request, response, snapshot);
    },
  }),
  defineRoute({
    operationId: 'getFlight',
    method: 'get',
    path: '/flights/{id}',
    summary: 'Get a flight with its change history',
    tag: 'Flights',
    params: z.object({ id: flightIdSchema }),
    response: flightDetailSchema,
    errors: { 404: 'No flight has this id' },
    cacheControl: FLIGHT_CACHE_CONTROL,
    handle: ({ context, params }) => getFlightDetail(context.database, params.id),
  }),
];
