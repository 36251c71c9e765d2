// The store's plans, which need a connection.
import { useEffect, useState } from 'react';

import type { Subscriber } from '@/services/premium/subscription';
import type { Plan } from '@/types/billing';

export function usePlans(subscriber: Subscriber) {
  /** Undefined while loading, and empty when the store gave none. */
  const [plans, setPlans] = useState<Plan[]>();
  useEffect(() => {
    if (!plans) subscriber.plans().then(setPlans, () => setPlans([]));
  }, [plans, subscriber]);
  return { plans, reload: () => setPlans(undefined) };
}
