// The dev entry: the same app, with the real adapters on a phone and stand-ins in a browser.
import { Root } from '@/components/shell/Root';
import type { Services } from '@/types/services';
import { registerRootComponent } from 'expo';

// Required, not imported, because each set's modules load only on its own platform.
const servicesFor: (apiUrl: string) => Services =
  process.env.EXPO_OS === 'web'
    ? require('./browser/browserServices').browserServices
    : require('@/services/device/phoneServices').phoneServices;

// Browser tests and benchmarks serve the app and the API from one address.
const services = servicesFor(process.env.EXPO_PUBLIC_API_URL ?? '/api');

registerRootComponent(() => <Root services={services} />);
