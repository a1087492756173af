import type {
  AppStateService,
  BackgroundRefreshService,
  Clock,
  ConnectivityService,
  LinkingService,
  LocationResult,
  LocationService,
  SessionTokens,
  ShareContent,
  ShareService,
  TokenStorage,
} from '../../src/services';
import { Emitter } from './Emitter';
import { FakeNotificationService } from './FakeNotificationService';
import { Observable } from './Observable';

export const PONSONBY_LOCATION: LocationResult = {
  status: 'found',
  coordinates: { lat: -36.8563, lng: 174.7461 },
};

class FakeAppState implements AppStateService {
  readonly isInForeground = new Observable(true);
  isForeground = this.isInForeground.get;
  subscribe = this.isInForeground.subscribe;
}

class FakeBackgroundRefresh implements BackgroundRefreshService {
  readonly isEnabled = new Observable(true);
  private task: (() => Promise<void>) | null = null;

  async register(task: () => Promise<void>) {
    this.task = task;
  }

  async isAvailable() {
    return this.isEnabled.get();
  }

  async runTask(): Promise<void> {
    if (!this.task) throw new Error('No background refresh task is registered');
    await this.task();
  }
}

class FakeConnectivity implements ConnectivityService {
  readonly isOnline = new Observable(true);

  subscribe(listener: (isOnline: boolean) => void) {
    listener(this.isOnline.get());
    return this.isOnline.subscribe(listener);
  }
}

class FakeLinking implements LinkingService {
  readonly incomingUrls = new Emitter<string>();
  /** Includes `app-settings:` for each `openAppSettings` call. */
  readonly openedUrls = new Observable<string[]>([]);
  initialUrl: string | null = null;

  subscribe = this.incomingUrls.subscribe;

  async getInitialUrl() {
    return this.initialUrl;
  }

  async openUrl(url: string) {
    this.openedUrls.set([...this.openedUrls.get(), url]);
  }

  openAppSettings() {
    return this.openUrl('app-settings:');
  }
}

class FakeLocation implements LocationService {
  readonly result = new Observable(PONSONBY_LOCATION);

  async getCurrentLocation() {
    return this.result.get();
  }
}

class FakeShare implements ShareService {
  readonly sharedContents = new Observable<ShareContent[]>([]);

  async share(content: ShareContent) {
    this.sharedContents.set([...this.sharedContents.get(), content]);
  }
}

class FakeTokenStorage implements TokenStorage {
  readonly tokens = new Observable<SessionTokens | null>(null);

  async load() {
    return this.tokens.get();
  }

  async save(tokens: SessionTokens) {
    this.tokens.set(tokens);
  }

  async clear() {
    this.tokens.set(null);
  }
}

/** The phone's services, for the browser preview and for tests. */
export function createDeviceFakes(clock: Clock) {
  return {
    appState: new FakeAppState(),
    backgroundRefresh: new FakeBackgroundRefresh(),
    connectivity: new FakeConnectivity(),
    linking: new FakeLinking(),
    location: new FakeLocation(),
    notifications: new FakeNotificationService(clock),
    share: new FakeShare(),
    tokenStorage: new FakeTokenStorage(),
  };
}

export type DeviceFakes = ReturnType<typeof createDeviceFakes>;
