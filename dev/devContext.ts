import type { AxiosInstance } from 'axios';
import { createContext, useContext } from 'react';

import { createHttpClient } from '../src/api/httpClient';
import type { AppRuntime } from '../src/runtime';
import type { DeviceFakes } from './fakes/deviceFakes';
import { FakePaymentProvider } from './fakes/FakePaymentProvider';
import { FakePushService } from './fakes/FakePushService';

export const DEFAULT_DEV_API_PORT = 3000;

/** The fakes that both dev entries supply, and the client for the server's `/dev` routes. */
export interface DevTools {
  /** Unlike the app's own client, it keeps working while the device is offline. */
  devServer: AxiosInstance;
  payments: FakePaymentProvider;
  push: FakePushService;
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
  };
}

export const DevContext = createContext<DevContextValue | null>(null);

export function useDevContext(): DevContextValue {
  const devContext = useContext(DevContext);
  if (!devContext) throw new Error('useDevContext must be called inside DevContext');
  return devContext;
}
