import type { AxiosInstance } from 'axios';

import type { Clock } from '../../src/services';
import { Observable } from '../fakes/Observable';

/** Smaller differences are request latency; applying them would move the clock backwards. */
const SYNC_TOLERANCE_MS = 5_000;

/** Follows the dev server's movable clock. */
export class ServerClock implements Clock {
  readonly offsetMs = new Observable(0);

  constructor(private readonly devServer: AxiosInstance) {}

  now(): Date {
    return new Date(Date.now() + this.offsetMs.get());
  }

  /** Keeps the last known offset while the server is unreachable. */
  async synchronize(): Promise<void> {
    const response = await this.devServer.get<{ now: string }>('/dev/clock').catch(() => null);
    if (!response) return;
    const offsetMs = Date.parse(response.data.now) - Date.now();
    if (Math.abs(offsetMs - this.offsetMs.get()) > SYNC_TOLERANCE_MS) this.offsetMs.set(offsetMs);
  }
}
