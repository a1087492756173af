import { createDeviceFakes } from '../dev/fakes/deviceFakes';
import { FakeDateTimePicker } from '../dev/fakes/FakeDateTimePicker';
import { FakePaymentProvider } from '../dev/fakes/FakePaymentProvider';
import { FakePushService } from '../dev/fakes/FakePushService';
import { failRequestsWhileOffline } from '../dev/fakes/offlineNetwork';
import { SchematicPinMap } from '../dev/fakes/SchematicPinMap';
import { createHttpClient } from '../src/api/httpClient';
import { FakeClock } from './FakeClock';
import { FakeEventStream } from './FakeEventStream';
import { FakeHttpServer } from './FakeHttpServer';
import { MemoryStorage } from './MemoryStorage';

/** Fakes for every service, plus `http` and `payments`, which control the server and gateway. */
export function createTestServices() {
  const clock = new FakeClock();
  const device = createDeviceFakes(clock);
  const http = new FakeHttpServer();
  const payments = new FakePaymentProvider(async () => {});
  const httpClient = createHttpClient('https://api.godwit.test');
  httpClient.defaults.adapter = http.adapter;

  return {
    ...device,
    clock,
    eventStream: new FakeEventStream(),
    http,
    httpClient: failRequestsWhileOffline(httpClient, device.connectivity.isOnline),
    payments,
    push: new FakePushService(),
    storage: new MemoryStorage(),
    createPaymentService: payments.createPaymentService,
    DateTimePicker: FakeDateTimePicker,
    PinMap: SchematicPinMap,
  };
}

export type TestServices = ReturnType<typeof createTestServices>;
