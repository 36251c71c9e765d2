// The real services whose Expo modules need nothing that only a phone has.
import { getLocales } from 'expo-localization';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';

import type { Services } from '@/types/services';

import { clock } from './clock';
import { cryptography } from './cryptography';
import { haptics } from './haptics';
import { onBackground, onForeground, onInactive, onOnline } from './signals';

export const portableServices = {
  fetch: (url, init) => fetch(url, init),
  crypto: cryptography,
  clock,
  region: () => getLocales()[0].regionCode,
  whenPainted: () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve))),
  onOnline,
  onForeground,
  onInactive,
  onBackground,
  haptics,
  openUrl: (url) => Linking.openURL(url),
  openPage: async (url) => void (await openBrowserAsync(url)),
} satisfies Partial<Services>;
