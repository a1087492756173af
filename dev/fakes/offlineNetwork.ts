import { AxiosError, type AxiosInstance } from 'axios';

import type { EventStreamService } from '../../src/services';
import type { Observable } from './Observable';

/** Makes each request of `httpClient` fail as a network error while `isOnline` is false. */
export function failRequestsWhileOffline(
  httpClient: AxiosInstance,
  isOnline: Observable<boolean>,
): AxiosInstance {
  httpClient.interceptors.request.use(config => {
    if (!isOnline.get()) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    return config;
  });
  return httpClient;
}

/** Disconnects `eventStream`, and refuses to open it, while `isOnline` is false. */
export function disconnectStreamWhileOffline(
  eventStream: EventStreamService,
  isOnline: Observable<boolean>,
): EventStreamService {
  return {
    open(handlers) {
      if (!isOnline.get()) {
        const timer = setTimeout(handlers.onDisconnect, 0);
        return () => clearTimeout(timer);
      }

      const closeStream = eventStream.open({ ...handlers, onDisconnect: disconnect });
      const unsubscribe = isOnline.subscribe(isNowOnline => {
        if (!isNowOnline) disconnect();
      });

      function close() {
        unsubscribe();
        closeStream();
      }

      function disconnect() {
        close();
        handlers.onDisconnect();
      }

      return close;
    },
  };
}
