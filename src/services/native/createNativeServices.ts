import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { createHttpClient } from '../../api/httpClient';
import type { AppServices } from '../appServices';
import { appState } from './appState';
import { backgroundRefresh } from './backgroundRefresh';
import { hasMapsApiKey } from './buildConfig';
import { createConnectivity } from './connectivity';
import { createEventStream } from './eventStream';
import { GooglePinMap } from './GooglePinMap';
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
    // Google Maps crashes the app when a map mounts without a key.
    PinMap: hasMapsApiKey() ? GooglePinMap : null,
    createPaymentService: null,
    push: null,
  };
}
