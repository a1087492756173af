import type { Unsubscribe } from './device';

export type StreamEventName = 'flight' | 'screening';

export interface EventStreamHandlers {
  /** Called on every connection. Events sent before it were missed. */
  onOpen(): void;
  /** `data` is the event's JSON text. */
  onEvent(name: StreamEventName, data: string): void;
  /** The stream has ended and the caller decides when to open another. */
  onDisconnect(): void;
}

export interface EventStreamService {
  /** Connects to `GET /events`. The result closes the stream without calling `onDisconnect`. */
  open(handlers: EventStreamHandlers): Unsubscribe;
}
