import { createHash } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import { gzipSync } from 'node:zlib';
import type { ServerDependencies } from '../context.js';
import type { NotificationListener } from '../database/notifications.js';
import { addCalendarDays, parseAirportWallTime, toAirportDate } from '../lib/airport-time.js';
import { loadFlightBoard } from './flight-board.js';
import type { FlightBoard, FlightDirection } from './flights.dto.js';

/** Today's board depends on the time, so a snapshot also expires while the feed is silent. */
const SNAPSHOT_LIFETIME_MS = 60_000;
const REBUILD_RETRY_DELAY_MS = 1000;
/** How long a request waits for a rebuild when an older snapshot exists. */
const REBUILD_WAIT_MS = 2000;

export interface BoardSnapshot {
  board: FlightBoard;
  json: Buffer;
  gzip: Buffer;
  etag: string;
}

interface CacheEntry {
  snapshot?: BoardSnapshot;
  /** The cache's `generation` when the last finished rebuild started. */
  generation: number;
  expiresAtMs: number;
  rebuild?: Promise<BoardSnapshot>;
}

/** Today in Auckland, and the range of dates whose boards are cached. */
interface DateWindow {
  today: string;
  startMs: number;
  endMs: number;
  firstDate: string;
  lastDate: string;
}

export function createBoardSnapshot(board: FlightBoard): BoardSnapshot {
  const json = Buffer.from(JSON.stringify(board));
  // Weak, because the plain and the gzipped body share it.
  const etag = `W/"${createHash('sha256').update(json).digest('base64url')}"`;
  return { board, json, gzip: gzipSync(json), etag };
}

/** Holds each board serialised and compressed, and rebuilds it on first use after a change. */
export class FlightBoardCache {
  private readonly entries = new Map<string, CacheEntry>();
  private generation = 0;
  private dateWindow?: DateWindow;

  constructor(
    private readonly dependencies: ServerDependencies,
    notifications: NotificationListener,
  ) {
    notifications.on('flights', () => this.invalidate());
    notifications.on('reconnect', () => this.invalidate());
  }

  /** Marks every snapshot as outdated. Each is kept as the fallback for a failed rebuild. */
  invalidate(): void {
    this.generation += 1;
  }

  /** `requestedDate` is an Auckland date and defaults to today. */
  async getSnapshot(direction: FlightDirection, requestedDate?: string): Promise<BoardSnapshot> {
    const now = this.dependencies.clock.now();
    const { today, firstDate, lastDate } = this.getDateWindow(now);
    const date = requestedDate ?? today;
    if (date < firstDate || date > lastDate) return this.buildSnapshot(direction, date);

    const key = `${date} ${direction}`;
    const entry = this.entries.get(key) ?? { generation: -1, expiresAtMs: 0 };
    this.entries.set(key, entry);

    const currentSnapshot = this.findCurrentSnapshot(entry, this.generation);
    if (currentSnapshot) return currentSnapshot;

    const refresh = this.refreshEntry(entry, direction, date);
    if (!entry.snapshot) return refresh;
    return Promise.race([refresh, delay(REBUILD_WAIT_MS, entry.snapshot, { ref: false })]);
  }

  private findCurrentSnapshot(entry: CacheEntry, generation: number): BoardSnapshot | undefined {
    const isExpired = this.dependencies.clock.now().getTime() >= entry.expiresAtMs;
    return entry.generation >= generation && !isExpired ? entry.snapshot : undefined;
  }

  /** Runs at most one rebuild of `entry` at a time, which concurrent requests share. */
  private async refreshEntry(
    entry: CacheEntry,
    direction: FlightDirection,
    date: string,
  ): Promise<BoardSnapshot> {
    const requiredGeneration = this.generation;
    // A rebuild that is already running may have read its rows before the latest change.
    if (entry.rebuild) await entry.rebuild;
    const currentSnapshot = this.findCurrentSnapshot(entry, requiredGeneration);
    if (currentSnapshot) return currentSnapshot;

    entry.rebuild ??= this.rebuildEntry(entry, direction, date).finally(() => {
      entry.rebuild = undefined;
    });
    return entry.rebuild;
  }

  private async rebuildEntry(
    entry: CacheEntry,
    direction: FlightDirection,
    date: string,
  ): Promise<BoardSnapshot> {
    const { clock, logger } = this.dependencies;
    const { generation } = this;
    try {
      entry.snapshot = await this.buildSnapshot(direction, date);
      entry.expiresAtMs = clock.now().getTime() + SNAPSHOT_LIFETIME_MS;
    } catch (error) {
      if (!entry.snapshot) throw error;
      logger.warn({ err: error, direction, date }, 'Serving an outdated flight board');
      entry.expiresAtMs = clock.now().getTime() + REBUILD_RETRY_DELAY_MS;
    }
    entry.generation = generation;
    return entry.snapshot;
  }

  private async buildSnapshot(direction: FlightDirection, date: string): Promise<BoardSnapshot> {
    const { database, clock } = this.dependencies;
    return createBoardSnapshot(await loadFlightBoard(database, direction, date, clock.now()));
  }

  /** Recomputed once a day, because a time zone conversion costs more than a cached response. */
  private getDateWindow(now: Date): DateWindow {
    const current = this.dateWindow;
    if (current && now.getTime() >= current.startMs && now.getTime() < current.endMs) {
      return current;
    }

    const today = toAirportDate(now);
    this.dateWindow = {
      today,
      startMs: parseAirportWallTime(today).getTime(),
      endMs: parseAirportWallTime(addCalendarDays(today, 1)).getTime(),
      firstDate: addCalendarDays(today, -1),
      lastDate: addCalendarDays(today, this.dependencies.config.FLIGHT_SCHEDULE_DAYS + 1),
    };
    for (const key of this.entries.keys()) {
      if (key < this.dateWindow.firstDate) this.entries.delete(key);
    }
    this.invalidate();
    return this.dateWindow;
  }
}
