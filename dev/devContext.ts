import type { AxiosInstance } from 'axios';
import { createContext, useContext } from 'react';

import { createHttpClient } from '../src/api/httpClient';
import type { AppRuntime } from '../src/runtime';
import { reconcileNotifications } from '../src/store/notifications/reconcileNotifications';
import { signIn, signOut } from '../src/store/session/sessionThunks';
import { refreshTrips } from '../src/store/trips/refreshThunks';
import type { DeviceFakes } from './fakes/deviceFakes';
import { FakePaymentProvider } from './fakes/FakePaymentProvider';
import { FakePushService } from './fakes/FakePushService';

export const DEFAULT_DEV_API_PORT = 3000;

const thunks = { reconcileNotifications, refreshTrips, signIn, signOut };

/** The fakes that both dev entries supply, and the client for the server's `/dev` routes. */
export interface DevTools {
  /** Unlike the app's own client, it keeps working while the device is offline. */
  devServer: AxiosInstance;
  payments: FakePaymentProvider;
  push: FakePushService;
  /**
   * The panel must dispatch these and not import its own. In the preview it runs in the parent
   * frame, whose copy of the API client is not the one that the app's store uses.
   */
  thunks: typeof thunks;
}

export interface DevContextValue extends DevTools {
  runtime: AppRuntime;
  /** Null on a phone, which uses the real services. */
  device: DeviceFakes | null;
}

export function createDevTools(apiUrl: string): DevTools {
  const devServer = createHttpClient(apiUrl);
  return {
    devServer,
    payments: new FakePaymentProvider((intentId, outcome) =>
      devServer.post(`/dev/payment-intents/${intentId}`, { outcome }),
    ),
    push: new FakePushService(),
    thunks,
  };
}

export const DevContext = createContext<DevContextValue | null>(null);

export function useDevContext(): DevContextValue {
  const devContext = useContext(DevContext);
  if (!devContext) throw new Error('useDevContext must be called inside DevContext');
  return devContext;
}
