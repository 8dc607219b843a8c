type Unsubscribe = () => void;

export interface AppConfig {
  /** The server's address, without a trailing slash. */
  apiUrl: string;
  appVersion: string;
}

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  now(): number;
}

export interface Locale {
  /** An ISO 3166-1 alpha-2 code, such as `AU`. */
  getRegion(): string;
  /** An IANA name, such as `Australia/Sydney`. */
  getTimeZone(): string;
}

export interface Network {
  /** Calls `listener` with the current state, then on every change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** The name of the notification's category in Android's settings. */
  channelName: string;
  /** Milliseconds since the Unix epoch. Must be in the future. */
  showAt: number;
}

export interface Notifications {
  /** Resolves to whether notifications are allowed. */
  requestPermission(): Promise<boolean>;
  /** Replaces any scheduled notification with the same `id`. */
  schedule(notification: LocalNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Cancels every scheduled notification and removes every displayed one. */
  cancelAll(): Promise<void>;
}

export interface Links {
  /** Calls `listener` with the URL that launched the app, if any, then with each later one. */
  subscribe(listener: (url: string) => void): Unsubscribe;
  openDialer(phoneNumber: string): Promise<void>;
  openAppSettings(): Promise<void>;
}

export interface Haptics {
  playSuccess(): void;
}

export interface Splash {
  hide(): Promise<void>;
}
