import type { Clock } from '../src/lib/clock.js';

/** Runs at normal speed from whichever time it was last set to. */
export class DevClock implements Clock {
  private offsetMs = 0;

  now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  set(time: Date): void {
    this.offsetMs = time.getTime() - Date.now();
  }
}
