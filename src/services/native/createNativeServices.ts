import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { createHttpClient } from '../../api/httpClient';
import type { AppServices } from '../appServices';
import { appState } from './appState';
import { backgroundRefresh } from './backgroundRefresh';
import { createConnectivity } from './connectivity';
import { createEventStream } from './eventStream';
import { linking } from './linking';
import { location } from './location';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { createNotificationService } from './notifications';
import { share } from './share';
import { tokenStorage } from './tokenStorage';

export function createNativeServices(apiUrl: string): AppServices {
  return {
    appState,
    backgroundRefresh,
    // eslint-disable-next-line no-restricted-syntax -- This is the clock that gets injected.
    clock: { now: () => new Date() },
    connectivity: createConnectivity(apiUrl),
    eventStream: createEventStream(apiUrl),
    httpClient: createHttpClient(apiUrl),
    linking,
    location,
    notifications: createNotificationService(),
    share,
    storage: createAsyncStorage('godwit'),
    tokenStorage,
    DateTimePicker: NativeDateTimePicker,
    PinMap: null,
    createPaymentService: null,
    push: null,
  };
}
