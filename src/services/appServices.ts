import type { AxiosInstance } from 'axios';
import type { ComponentType } from 'react';

import type { DateTimePickerProps } from './dateTimePicker';
import type {
  AppStateService,
  BackgroundRefreshService,
  Clock,
  ConnectivityService,
  KeyValueStorage,
  LinkingService,
  ShareService,
} from './device';
import type { EventStreamService } from './eventStream';
import type { LocationService } from './location';
import type { PinMapProps } from './map';
import type { NotificationService } from './notifications';
import type { PaymentServiceFactory } from './payment';
import type { PushService } from './push';
import type { TokenStorage } from './tokenStorage';

/** Everything outside the JavaScript runtime. Each entry point supplies its own set. */
export interface AppServices {
  appState: AppStateService;
  backgroundRefresh: BackgroundRefreshService;
  clock: Clock;
  connectivity: ConnectivityService;
  eventStream: EventStreamService;
  httpClient: AxiosInstance;
  linking: LinkingService;
  location: LocationService;
  notifications: NotificationService;
  share: ShareService;
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Null when the build has no Google Maps key. */
  PinMap: ComponentType<PinMapProps> | null;
  /** Null when the build has no payment gateway. */
  createPaymentService: PaymentServiceFactory | null;
  /** Null when the build has no push vendor. */
  push: PushService | null;
}
