import type { ComponentType } from 'react';
import type { Permission, PermissionStatus } from 'react-native-permissions';

import type { AxiosAdapter } from 'axios';

import type { PhonePosition, Track } from '@haulfinch/data';
import type {
  Base64Codec,
  BleCentral,
  OperatingSystem,
  Unsubscribe,
} from '@haulfinch/tag-client';

import type { PhotoServices } from './photoServices';

export interface BuildSettings {
  /** The API's base URL. Empty when the build has none. */
  serverUrl: string;
  /** Only a development build may use HTTP. */
  allowsCleartext: boolean;
}

export interface DeviceDetails {
  os: OperatingSystem;
  /** Null on iOS. */
  androidApiLevel: number | null;
}

/** For display in Settings and at the top of a shared log. */
export interface AboutDetails {
  appVersion: string;
  buildNumber: string;
  deviceModel: string;
  /** "Android 15" */
  osDescription: string;
}

export interface Sharing {
  /** Opens the system's share sheet. */
  shareText(text: string): Promise<void>;
}

export interface TrackMapProps {
  /** Has at least one position, in `path` or in `violations`. */
  track: Track;
  width: number;
  height: number;
}

export interface DatePickerProps {
  /** Android's system dialogs show no title. */
  title: string;
  mode: 'date' | 'datetime';
  initialDate: Date;
  /** Whole minutes. In `date` mode, the time of day is that of `initialDate`. */
  onConfirm(date: Date): void;
  onCancel(): void;
}

/** Views that need native code. */
export interface NativeViews {
  TrackMap: ComponentType<TrackMapProps>;
  /** A dialog that is open for as long as it is rendered. */
  DatePicker: ComponentType<DatePickerProps>;
}

export interface AppLifecycle {
  /** Under a permission dialog it stays true on iOS, and is false on Android. */
  isForeground(): boolean;
  onForegroundChange(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface SocketHandlers {
  onOpen(): void;
  onMessage(text: string): void;
  /** Called once, also after a failed connect, but not after `close()`. */
  onClose(code: number): void;
}

export interface Socket {
  send(text: string): void;
  close(): void;
}

export interface Network {
  httpAdapter: AxiosAdapter;
  openSocket(url: string, handlers: SocketHandlers): Socket;
  /** Reports the current state first. "Connected" does not mean reachable. */
  onConnectionChange(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface NotificationContent {
  /** A notification with the same id is replaced. */
  id: string;
  /** Plain text, like `body`. */
  title: string;
  body: string;
  /** An update of something already reported shows no banner, unless audible. */
  isUpdate: boolean;
  isAudible: boolean;
  /** Passed to the `onPress` listeners. Without it a press only opens the app. */
  payload?: string;
}

export type NotificationStatus =
  'enabled' | 'permissionDenied' | 'channelBlocked';

export interface Notifications {
  requestPermission(): Promise<void>;
  getStatus(): Promise<NotificationStatus>;
  /** Whether the user has turned off the sound of alerts. */
  isMuted(): Promise<boolean>;
  /** Resolves even when the system does not show the notification. */
  display(content: NotificationContent): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Leaves the foreground service's notification. */
  cancelAll(): Promise<void>;
  /**
   * Reports each press once. The press that launched the app is reported
   * asynchronously after the first subscription.
   */
  onPress(listener: (payload: string) => void): Unsubscribe;
}

export interface BackgroundTasks {
  /**
   * Call once, synchronously at start-up. The system runs `task` at most every
   * 15 min, for about 30 s, possibly with no screen mounted.
   */
  setPeriodicTask(task: () => Promise<void>): void;
  /**
   * Keeps the process running on Android; has no effect on iOS. Enabling again
   * restarts a service that is not running. Rejects if Android refuses.
   */
  setForegroundServiceEnabled(isEnabled: boolean): Promise<void>;
  /** Always false on iOS. */
  isBatteryOptimized(): Promise<boolean>;
}

export interface PositionRequest {
  enableHighAccuracy: boolean;
  timeoutMs: number;
  maxAgeMs: number;
}

export interface Location {
  /** The phone's own location switch, whatever the app is permitted. */
  isEnabled(): Promise<boolean>;
  /** Rejects on a timeout, without permission, and with location switched off. */
  getCurrentPosition(request: PositionRequest): Promise<PhonePosition>;
}

/** Each method resolves to one status per permission, in the same order. */
export interface Permissions {
  check(permissions: Permission[]): Promise<PermissionStatus[]>;
  request(permissions: Permission[]): Promise<PermissionStatus[]>;
}

export type SettingsPage =
  | 'app'
  | 'bluetooth'
  | 'location'
  | 'notifications'
  | 'alertChannel'
  | 'batteryOptimization';

export interface SystemSettings {
  openPage(page: SettingsPage): Promise<void>;
}

export interface KeepAwake {
  /** Keeps the screen on until the returned function is called. */
  acquireLock(): () => void;
}

export interface Haptics {
  playFeedback(outcome: 'success' | 'failure'): void;
}

/** One secret in the Keychain or the Android Keystore. */
export interface Keystore {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

export interface CrashReports {
  /** Scrubs and sends `error`. A failed delivery is silent. */
  reportError(error: unknown): void;
}

/** Everything that the app needs from the device. An entry point supplies it. */
export interface AppServices extends PhotoServices {
  about: AboutDetails;
  sharing: Sharing;
  views: NativeViews;
  buildSettings: BuildSettings;
  device: DeviceDetails;
  lifecycle: AppLifecycle;
  /** Constructing the central raises the iOS Bluetooth permission prompt. */
  createBleCentral(): BleCentral;
  base64: Base64Codec;
  network: Network;
  notifications: Notifications;
  backgroundTasks: BackgroundTasks;
  location: Location;
  permissions: Permissions;
  systemSettings: SystemSettings;
  keepAwake: KeepAwake;
  haptics: Haptics;
  keystore: Keystore;
  storage: KeyValueStorage;
  crashReports: CrashReports;
}
