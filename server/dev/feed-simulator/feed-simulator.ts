import type { Clock } from '../../src/lib/clock.js';

export interface FeedSimulator {
  url: string;
  accessKey: string;
  close(): Promise<void>;
}

export function startFeedSimulator(_clock: Clock): Promise<FeedSimulator> {
  return Promise.resolve({ url: 'http://127.0.0.1:1', accessKey: 'dev', close: async () => {} });
}
