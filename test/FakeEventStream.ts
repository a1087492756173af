import type { EventStreamHandlers, EventStreamService, StreamEventName } from '../src/services';

export class FakeEventStream implements EventStreamService {
  /** The number of `open` calls so far. */
  openCount = 0;
  readonly connections = new Set<EventStreamHandlers>();

  open(handlers: EventStreamHandlers) {
    this.openCount += 1;
    this.connections.add(handlers);
    return () => void this.connections.delete(handlers);
  }

  emitOpen() {
    this.connections.forEach(handlers => handlers.onOpen());
  }

  emitEvent(name: StreamEventName, payload: unknown) {
    this.connections.forEach(handlers => handlers.onEvent(name, JSON.stringify(payload)));
  }

  emitDisconnect() {
    const connections = [...this.connections];
    this.connections.clear();
    connections.forEach(handlers => handlers.onDisconnect());
  }
}
