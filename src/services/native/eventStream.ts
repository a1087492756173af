import EventSource from 'react-native-sse';

import type { EventStreamService, StreamEventName } from '../eventStream';

const EVENT_NAMES: StreamEventName[] = ['flight', 'screening'];

// XMLHttpRequest keeps the whole response in memory and cannot detect a half-open connection.
const MAX_CONNECTION_AGE_MS = 10 * 60_000;

export function createEventStream(apiUrl: string): EventStreamService {
  return {
    open({ onOpen, onEvent, onDisconnect }) {
      const source = new EventSource<StreamEventName>(`${apiUrl}/events`, {
        lineEndingCharacter: '\n',
        timeoutBeforeConnection: 0,
      });
      const expiryTimer = setTimeout(disconnect, MAX_CONNECTION_AGE_MS);

      function close() {
        clearTimeout(expiryTimer);
        source.removeAllEventListeners();
        source.close();
      }

      function disconnect() {
        close();
        // After an error response, the library schedules its own retry once this listener returns.
        setTimeout(() => source.close(), 0);
        onDisconnect();
      }

      source.addEventListener('open', onOpen);
      source.addEventListener('error', disconnect);
      for (const name of EVENT_NAMES) {
        source.addEventListener(name, ({ data }) => {
          if (data !== null) onEvent(name, data);
        });
      }
      return close;
    },
  };
}
