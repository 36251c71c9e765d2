// The real services where a browser can run them, and stand-ins for the rest.

import { portableServices } from '@/services/device/portableServices';
import type { Services } from '@/types/services';
import { enableScreens } from 'react-native-screens';

import { audio } from './audio';
import { deviceLock } from './deviceLock';
import { documents } from './documents';
import { createMediaCache } from './mediaCache';
import { openSystemSettings, reminders } from './reminders';
import { secrets, storage } from './storage';
import { TimePicker } from './TimePicker';

// As on a phone. Otherwise the other tabs only lie behind the chosen one, where the keyboard still reaches them.
enableScreens();

export const browserServices = (apiUrl: string): Services => ({
  ...portableServices,
  apiUrl,
  documents,
  audio,
  mediaCache: createMediaCache(),
  reminders,
  TimePicker,
  deviceLock,
  onSystemBack: () => () => undefined,
  openSystemSettings,
  storage,
  secrets,
  // Linking assigns a tel: link to the location, where a test can neither see it nor make it fail.
  openUrl: async (url) => void window.open(url, /^(tel|sms):/.test(url) ? '_self' : '_blank', 'noopener'),
  focusOn(view) {
    const isTyping = document.querySelector('input:focus, textarea:focus')?.checkVisibility();
    if (!isTyping && view instanceof HTMLElement) (view as HTMLElement).focus({ preventScroll: true });
  },
});
