export type Unsubscribe = () => void;

export interface Clock {
  now(): Date;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface ConnectivityService {
  /** Calls `listener` with the current state once it is known, and after each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppStateService {
  isForeground(): boolean;
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface LinkingService {
  /** The link that launched the app, if any. */
  getInitialUrl(): Promise<string | null>;
  subscribe(listener: (url: string) => void): Unsubscribe;
  /** Opens `url` in the app that handles it. Rejects if there is none. */
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
}

export interface ShareContent {
  title: string;
  message: string;
}

export interface ShareService {
  share(content: ShareContent): Promise<void>;
}

export interface BackgroundRefreshService {
  /** Registers `task`, which the OS runs at its discretion, at most every 15 minutes. */
  register(task: () => Promise<void>): Promise<void>;
  /** False when the user or a device policy has turned background refresh off. */
  isAvailable(): Promise<boolean>;
}
