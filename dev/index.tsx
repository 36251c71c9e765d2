// The dev entry: the same app with a fake store, the real adapters on a phone, and stand-ins in a browser.

import { Root } from '@/components/shell/Root';
import type { Services } from '@/types/services';
import { registerRootComponent } from 'expo';

import { createFakeBilling, fakeStorePath } from './billing.fake';
import { FakeStorePage } from './browser/FakeStorePage';

// Required, not imported, because each set's modules load only on its own platform.
const servicesFor: (apiUrl: string) => Services =
  process.env.EXPO_OS === 'web'
    ? require('./browser/browserServices').browserServices
    : require('@/services/device/phoneServices').phoneServices;

// Browser tests and benchmarks serve the app and the API from one address.
const platformServices = servicesFor(process.env.EXPO_PUBLIC_API_URL ?? '/api');
const store = createFakeBilling(platformServices);
const services = { ...platformServices, billing: store.billing };

if (process.env.EXPO_OS !== 'web') {
  const { DevSettings } = require('react-native');
  for (const [label, run] of Object.entries(store.controls)) DevSettings.addMenuItem(`Store: ${label}`, run);
}

const showsStore = process.env.EXPO_OS === 'web' && location.pathname === fakeStorePath;
registerRootComponent(() => (showsStore ? <FakeStorePage store={store} /> : <Root services={services} />));
