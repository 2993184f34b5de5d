import type { ReactNode } from 'react';

import type { Choice } from '../components/ui/ChoiceList';
import type { DatePickerProps } from './datePicker';
import type { ShareFile } from './fileSharing';
import type { ShareLink } from './linkSharing';
import type { DeviceLocation } from './location';
import type { MapProps } from './map';
import type { PagerProps } from './pager';
import type { ReminderScheduler } from './reminderScheduler';

/** This build's version, and who runs the service, as the legal and support pages name them. */
interface AppInfo {
  version: string;
  operatorName: string;
  contactEmail: string;
}

export interface ServerConnection {
  baseUrl: string;
  fetch: (request: Request, options: { signal: AbortSignal }) => Promise<Response>;
}

export interface Connectivity {
  /** Calls `listener` with the current state and each change; returns the unsubscribe function. */
  subscribe: (listener: (isOnline: boolean) => void) => () => void;
}

/** Replaceable text files. Reads are synchronous so that a cached plan is in the first frame. */
export interface FileCache {
  read: (name: string) => string | null;
  write: (name: string, text: string) => void;
  remove: (name: string) => void;
  listNames: () => string[];
}

/** The keychain or keystore. */
export interface SecureStore {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
}

export interface OptionPickerProps<Value extends string> {
  isOpen: boolean;
  title: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** Everything that needs a phone. The entry point hands in an implementation. */
export interface Adapters {
  appInfo: AppInfo;
  server: ServerConnection;
  connectivity: Connectivity;
  fileCache: FileCache;
  location: DeviceLocation;
  shareFile: ShareFile;
  shareLink: ShareLink;
  reminderScheduler: ReminderScheduler;
  /** Sends an unexpected error to crash reporting. */
  reportError: (error: unknown) => void;
  secureStore: SecureStore;
  /** Rejects when the phone has no mail app. */
  openMailApp: () => Promise<void>;
  requestConfirmation: (request: ConfirmationRequest) => Promise<boolean>;
  Pager: (props: PagerProps) => ReactNode;
  MapView: (props: MapProps) => ReactNode;
  DatePicker: (props: DatePickerProps) => ReactNode;
  OptionPicker: <Value extends string>(props: OptionPickerProps<Value>) => ReactNode;
}
