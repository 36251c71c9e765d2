// The services that the entry point handed in.
import { createContext, use } from 'react';

import type { Services } from '@/types/services';

export const ServicesContext = createContext<Services | null>(null);

export function useServices() {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices needs a Root above it.');
  return services;
}
