import type { ServerResponse } from 'node:http';
import type { ServerDependencies } from '../context.js';
import type { NotificationListener } from '../database/notifications.js';
import { findNotifiedFlights } from '../flights/flights.service.js';
import { ProblemError } from '../http/problem.js';
import { screeningTimeSchema } from '../screening/screening.dto.js';
import type { ServerEvent } from './events.dto.js';

export const HEARTBEAT_INTERVAL_MS = 25_000;
const MAX_STREAM_COUNT = 20_000;
/** Unsent bytes, beyond the kernel's socket buffer, at which a client is disconnected. */
const MAX_BUFFERED_BYTES = 1024 * 1024;

const HEARTBEAT_CHUNK = encodeEvents([{ event: 'heartbeat', data: {} }]);

function encodeEvents(events: ServerEvent[]): Buffer {
  const messages = events.map(
    ({ event, data }) => `event: ${event}\ndata: ${JSON.stringify(data)}\n\n`,
  );
  return Buffer.from(messages.join(''));
}

/**
 * Writes database notifications to this process's event streams. There is no replay: whenever a
 * change may have been missed, the streams end, and each client reconnects and refetches.
 */
export class EventBroadcaster {
  private readonly streams = new Set<ServerResponse>();
  private readonly heartbeatTimer: NodeJS.Timeout;
  private pendingBroadcast = Promise.resolve();
  private isClosed = false;

  constructor(
    private readonly dependencies: ServerDependencies,
    notifications: NotificationListener,
  ) {
    notifications.on('flights', payload =>
      this.enqueueBroadcast(async () => {
        const flights = await findNotifiedFlights(dependencies.database, payload);
        return flights.map(data => ({ event: 'flight', data }));
      }),
    );
    notifications.on('screening', payload =>
      this.enqueueBroadcast(() => [
        { event: 'screening', data: screeningTimeSchema.parse(JSON.parse(payload)) },
      ]),
    );
    notifications.on('reconnect', () => this.endStreams());
    this.heartbeatTimer = setInterval(() => this.write(HEARTBEAT_CHUNK), HEARTBEAT_INTERVAL_MS);
    this.heartbeatTimer.unref();
  }

  get streamCount(): number {
    return this.streams.size;
  }

  addStream(response: ServerResponse): void {
    if (this.isClosed || this.streams.size >= MAX_STREAM_COUNT) {
      throw new ProblemError(503, 'events_unavailable', 'This server accepts no more streams', {
        retryAfterSeconds: 30,
      });
    }
    if (response.destroyed) return;

    response.setHeader('Content-Type', 'text/event-stream; charset=utf-8');
    // Disables response buffering in nginx.
    response.setHeader('X-Accel-Buffering', 'no');
    // Closes the socket when the stream ends, so that shutdown does not wait for it.
    response.setHeader('Connection', 'close');
    response.flushHeaders();
    response.write(HEARTBEAT_CHUNK);
    this.streams.add(response);
    response.once('close', () => this.streams.delete(response));
  }

  /** Ends every open stream. Safe to call repeatedly. */
  close(): void {
    this.isClosed = true;
    clearInterval(this.heartbeatTimer);
    this.endStreams();
  }

  /** Loads events one notification at a time, so that clients receive them in commit order. */
  private enqueueBroadcast(loadEvents: () => ServerEvent[] | Promise<ServerEvent[]>): void {
    this.pendingBroadcast = this.pendingBroadcast.then(async () => {
      if (this.streams.size === 0) return;
      try {
        const events = await loadEvents();
        if (events.length > 0) this.write(encodeEvents(events));
      } catch (error) {
        this.dependencies.logger.warn({ err: error }, 'Failed to load events; ending streams');
        this.endStreams();
      }
    });
  }

  /** Every stream shares `chunk`, so a slow client holds a reference to it and not a copy. */
  private write(chunk: Buffer): void {
    for (const stream of this.streams) {
      if (stream.writableLength > MAX_BUFFERED_BYTES) stream.destroy();
      else stream.write(chunk);
    }
  }

  private endStreams(): void {
    for (const stream of this.streams) {
      // `end` would wait for a client that has stopped reading.
      if (stream.writableLength > 0) stream.destroy();
      else stream.end();
    }
    this.streams.clear();
  }
}
