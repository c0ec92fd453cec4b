import type { ComponentType, ReactNode } from 'react';
import type { StatusBarProps, StyleProp, ViewStyle } from 'react-native';
import type { Billing } from './Billing';
import type { MediaLibrary } from './MediaLibrary';
import type { PushGateway } from './PushGateway';

export interface SecureStorage {
  /** Resolves to null for a missing item and rejects when the store cannot be read. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface AppleCredential {
  identityToken: string;
  authorizationCode: string;
  /** The raw nonce; the identity token holds its SHA-256. */
  nonce: string;
}

export interface AppleSignIn {
  /** Resolves to null when the user cancels. */
  requestCredential(): Promise<AppleCredential | null>;
}

export interface Connectivity {
  /** Reports the current state, then each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export interface MenuAction {
  label: string;
  destructive?: boolean;
  onSelect(): void;
}

export interface Dialogs {
  confirm(options: ConfirmOptions): Promise<boolean>;
  /** Shows the actions, followed by Cancel. */
  showActionSheet(options: { title?: string; actions: MenuAction[] }): void;
}

export type HapticKind = 'selection' | 'impact' | 'success' | 'warning' | 'error';

export interface AppIcon {
  getIconId(): Promise<string>;
  setIconId(iconId: string): Promise<void>;
}

export interface LinearGradientProps {
  colors: string[];
  locations?: number[];
  start?: { x: number; y: number };
  end?: { x: number; y: number };
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The system's compact date picker: a chip that opens a calendar. */
export interface DatePickerProps {
  mode: 'date' | 'datetime';
  value: Date;
  minimumDate?: Date;
  isDark: boolean;
  accessibilityLabel: string;
  onChange(value: Date): void;
}

/** Everything that the app needs from the device. The entry point supplies the implementation. */
export interface Platform {
  apiBaseUrl: string;
  appIcon: AppIcon;
  appleSignIn: AppleSignIn;
  billing: Billing;
  connectivity: Connectivity;
  dialogs: Dialogs;
  mediaLibrary: MediaLibrary;
  pushGateway: PushGateway;
  secureStorage: SecureStorage;
  hideSplashScreen(): void;
  openSettings(): Promise<void>;
  /** Styles what the system draws: alerts, action sheets, the share sheet and pickers. */
  setColorScheme(scheme: 'light' | 'dark'): void;
  shareText(message: string): Promise<void>;
  triggerHaptic(kind: HapticKind): void;
  DatePicker: ComponentType<DatePickerProps>;
  LinearGradient: ComponentType<LinearGradientProps>;
  /** The one that mounted last sets the style. */
  StatusBar: ComponentType<StatusBarProps>;
}
