// The whole app, given its services.
import { ExpoRoot } from 'expo-router';

import type { Services } from '@/types/services';

import { Providers } from './Providers';

const routes = require.context('../../app');

export function Root({ services }: { services: Services }) {
  return (
    <Providers services={services}>
      <ExpoRoot context={routes} />
    </Providers>
  );
}
