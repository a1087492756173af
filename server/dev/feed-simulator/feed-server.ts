import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express, { type Request, type Response } from 'express';
import type { FlightDirection } from '../../src/flights/flights.dto.js';

export const FEED_MODES = ['normal', 'down', 'slow', 'empty', 'malformed'] as const;
export type FeedMode = (typeof FEED_MODES)[number];

const ACCESS_KEY = 'simulator-access-key';
const MAX_PAGE_SIZE = 100;

export interface FeedSource {
  listLiveRecords(direction: FlightDirection): unknown[];
  /** Returns null to refuse the date. */
  listScheduleRecords(direction: FlightDirection, date: string): unknown[] | null;
}

export interface FeedServer {
  url: string;
  accessKey: string;
  mode: FeedMode;
  requestCount: number;
  close(): Promise<void>;
}

function sendError(response: Response, status: number, code: string): void {
  response.status(status).json({ error: { code, message: code.replaceAll('_', ' ') } });
}

function sendPage(request: Request, response: Response, records: unknown[]): void {
  const limit = Math.min(Number(request.query.limit ?? MAX_PAGE_SIZE), MAX_PAGE_SIZE);
  const offset = Number(request.query.offset ?? 0);
  const data = records.slice(offset, offset + limit);
  response.json({ pagination: { limit, offset, count: data.length, total: records.length }, data });
}

/** Serves the records of `source` on loopback, with the provider's paging, key check and errors. */
export async function startFeedServer(source: FeedSource): Promise<FeedServer> {
  const app = express().set('etag', false);
  const httpServer = app.listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  const server: FeedServer = {
    url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}/v1`,
    accessKey: ACCESS_KEY,
    mode: 'normal',
    requestCount: 0,
    async close() {
      httpServer.close().closeAllConnections();
      await once(httpServer, 'close');
    },
  };

  app.use((request, response, next) => {
    server.requestCount += 1;
    if (request.query.access_key !== ACCESS_KEY) sendError(response, 401, 'invalid_access_key');
    else if (server.mode === 'down') sendError(response, 500, 'internal_error');
    else if (server.mode === 'empty') sendPage(request, response, []);
    else if (server.mode === 'malformed') response.type('json').send('{"pagination":{"lim');
    else if (server.mode === 'slow') response.type('json').write('{');
    else next();
  });

  // Later pages come from the first page's list, which saves simulating the day for each page.
  const liveRecords: Partial<Record<FlightDirection, unknown[]>> = {};
  app.get('/v1/flights', (request, response) => {
    const direction = request.query.dep_iata ? 'departure' : 'arrival';
    if (!Number(request.query.offset)) liveRecords[direction] = source.listLiveRecords(direction);
    sendPage(request, response, liveRecords[direction] ?? []);
  });

  app.get('/v1/flightsFuture', (request, response) => {
    const { type, date } = request.query;
    const direction = type === 'departure' ? 'departure' : 'arrival';
    const records = typeof date === 'string' ? source.listScheduleRecords(direction, date) : null;
    if (records) sendPage(request, response, records);
    else sendError(response, 400, 'validation_error');
  });
  return server;
}
