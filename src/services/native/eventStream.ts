import EventSource from 'react-native-sse';

import type { EventStreamService, StreamEventName } from '../eventStream';

const EVENT_NAMES: StreamEventName[] = ['flight', 'screening'];

/** The server sends a heartbeat every 25 s, so a longer silence is a half-open connection. */
const IDLE_TIMEOUT_MS = 60_000;
/** XMLHttpRequest keeps the whole response in memory. */
const MAX_CONNECTION_AGE_MS = 30 * 60_000;
const MIN_REOPEN_DELAY_MS = 1_000;
const REOPEN_JITTER_MS = 4_000;

export function createEventStream(apiUrl: string): EventStreamService {
  return {
    open({ onOpen, onEvent, onDisconnect }) {
      const source = new EventSource<StreamEventName | 'heartbeat'>(`${apiUrl}/events`, {
        lineEndingCharacter: '\n',
        // When the server ends a stream normally, the library reports nothing and reopens it.
        pollingInterval: MIN_REOPEN_DELAY_MS + Math.random() * REOPEN_JITTER_MS,
        timeoutBeforeConnection: 0,
      });
      const expiryTimer = setTimeout(disconnect, MAX_CONNECTION_AGE_MS);
      let idleTimer = setTimeout(disconnect, IDLE_TIMEOUT_MS);

      function restartIdleTimer() {
        clearTimeout(idleTimer);
        idleTimer = setTimeout(disconnect, IDLE_TIMEOUT_MS);
      }

      function close() {
        clearTimeout(expiryTimer);
        clearTimeout(idleTimer);
        source.removeAllEventListeners();
        source.close();
      }

      function disconnect() {
        close();
        // After an error status, the library schedules a retry once this listener has returned.
        setTimeout(() => source.close(), 0);
        onDisconnect();
      }

      source.addEventListener('open', () => onOpen());
      source.addEventListener('error', disconnect);
      source.addEventListener('heartbeat', restartIdleTimer);
      for (const name of EVENT_NAMES) {
        source.addEventListener(name, ({ data }) => {
          if (data !== null) onEvent(name, data);
        });
      }
      return close;
    },
  };
}
