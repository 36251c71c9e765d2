// Everything that an entry point hands to the app.
import type { ComponentType } from 'react';
import type { View } from 'react-native';

import type { AudioOutput, MediaCache } from './audio';
import type { Billing } from './billing';
import type { DeviceLock } from './deviceLock';
import type { Documents } from './documents';
import type { Reminders, TimePickerProps } from './reminders';
import type { Cryptography, KeyValueStore, SecretStore } from './storage';

export type HourCycle = 12 | 24;

export interface Clock {
  now(): Date;
  timeZone(): string;
  hourCycle(): HourCycle;
}

/** Starts listening, and returns the function that stops it. */
export type Signal = (listener: () => void) => () => void;

/** What the session, the store and sync need. None of it touches React Native, so they also run in Node. */
export interface DataServices {
  apiUrl: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  storage: KeyValueStore;
  secrets: SecretStore;
  crypto: Cryptography;
  clock: Clock;
  /** Resolves once the screen shows what has changed so far. */
  whenPainted(): Promise<void>;
  onOnline: Signal;
  onForeground: Signal;
}

export interface Services extends DataServices {
  /** Without it, the Paywall says that purchases are not available. */
  billing?: Billing;
  documents: Documents;
  audio: AudioOutput;
  mediaCache: MediaCache;
  reminders: Reminders;
  TimePicker: ComponentType<TimePickerProps>;
  deviceLock: DeviceLock;
  /** On Android, a permission dialog or the share sheet also counts. */
  onBackground: Signal;
  /** Only on iOS: the app is in the switcher, or under a system dialog. */
  onInactive: Signal;
  /** Android's back button or gesture. The newest listener hears it, in place of the router. */
  onSystemBack: Signal;
  /** Opens this app's page in the phone's settings. */
  openSystemSettings(): Promise<void>;
  /** The phone's country, as two capital letters. */
  region(): string | null;
  /** Rejects when nothing on the phone can open it, as with `tel:` on a tablet. */
  openUrl(url: string): Promise<void>;
  /** Shows one of our own web pages without leaving the app. */
  openPage(url: string): Promise<void>;
  haptics: { tick(): void; nudge(): void };
  /** Moves a screen reader to the view, unless a field is being typed in. */
  focusOn(view: View): void;
}
