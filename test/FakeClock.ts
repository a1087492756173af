import type { Clock } from '../src/services';

export const TEST_START_TIME = '2027-01-12T09:41:00+13:00';

/** Returns a fixed time until `set` is called. */
export class FakeClock implements Clock {
  private epochMs = Date.parse(TEST_START_TIME);

  now() {
    return new Date(this.epochMs);
  }

  set(instant: string | Date) {
    this.epochMs = new Date(instant).getTime();
  }
}
