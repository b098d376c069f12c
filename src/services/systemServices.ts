import type { ComponentType } from 'react';

export type Unsubscribe = () => void;
export type ColorScheme = 'light' | 'dark';

/** The subset of AsyncStorage that the app uses. Only a single `setItem` is atomic. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export interface Clock {
  /** Returns epoch milliseconds. */
  now(): number;
}

export interface ConnectivityService {
  /** Calls `listener` with the current state and with each change. */
  onConnectionChange(listener: (isConnected: boolean) => void): Unsubscribe;
  /** Calls `listener` when the app enters the background (false) or leaves it (true). */
  onForegroundChange(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface SystemService {
  appVersion: string;
  /** Returns a random UUID. */
  createId(): string;
  /** Returns the phone's preferred languages, such as `nl`, most preferred first. */
  getLanguageCodes(): string[];
  /** Makes native controls use `colorScheme`, or the phone's setting when it is null. */
  setColorScheme(colorScheme: ColorScheme | null): void;
  playHaptic(kind: 'selection' | 'success' | 'warning'): void;
  hideSplashScreen(): void;
}

export interface LinkService {
  /** Rejects when no app can open `url`. */
  openUrl(url: string): Promise<void>;
  openSettings(): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Returns the link that launched the app. */
  getInitialUrl(): Promise<string | null>;
  onUrl(listener: (url: string) => void): Unsubscribe;
}

export type BiometricKind = 'faceId' | 'touchId' | 'face' | 'fingerprint' | 'passcode';

/**
 * - `cancelled`: the user dismissed the prompt while the app stayed in the foreground.
 * - `interrupted`: the system dismissed it, or every attempt failed.
 * - `unavailable`: the phone has no passcode.
 */
export type UnlockResult = 'unlocked' | 'cancelled' | 'interrupted' | 'unavailable';

export interface BiometricService {
  /** Returns null when the phone has neither biometrics nor a passcode. */
  getKind(): Promise<BiometricKind | null>;
  /** Shows one prompt. The operating system counts failures and falls back to the passcode. */
  authenticate(labels: { prompt: string; cancel: string }): Promise<UnlockResult>;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  locale: string;
  onChange(value: Date): void;
}

/** iOS has a picker view that the app places in a sheet; Android has a system dialog. */
export type DateTimePickerService =
  | { presentation: 'inline'; Picker: ComponentType<DateTimePickerProps> }
  | { presentation: 'dialog'; open(props: DateTimePickerProps): void };
