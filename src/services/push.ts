import type { Unsubscribe } from './device';

/** A push message only prompts a refresh; the server's API remains the source of flight data. */
export interface PushPayload {
  flightId: string;
}

export interface PushService {
  register(token: string): Promise<void>;
  send(userId: string, payload: PushPayload): Promise<void>;
  onMessage(listener: (payload: PushPayload) => void): Unsubscribe;
}
