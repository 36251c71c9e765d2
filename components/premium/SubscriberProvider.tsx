// Keeps the open account's subscription current: at launch, in the foreground, on reconnecting and as it runs out.
import { createContext, use, useEffect, useState, type ReactNode } from 'react';

import { useClockReading } from '@/components/data/useClockReading';
import { usePremium } from '@/components/data/usePremium';
import { useSession } from '@/components/data/useSession';
import { useWatched } from '@/components/data/useWatched';
import { useServices } from '@/components/shell/ServicesContext';
import { createSubscriber, type Subscriber } from '@/services/premium/subscription';

const SubscriberContext = createContext<Subscriber | undefined>(undefined);

export function SubscriberProvider({ children }: { children: ReactNode }) {
  const { billing, onForeground, onOnline } = useServices();
  const session = useSession();
  const premium = usePremium();
  const [subscriber] = useState(() => billing && createSubscriber(billing, session));

  useEffect(() => {
    if (!subscriber) return;
    subscriber.refresh();
    const stops = [onForeground(subscriber.refresh), onOnline(subscriber.refresh)];
    return () => stops.forEach((stop) => stop());
  }, [subscriber, premium, onForeground, onOnline]);

  return <SubscriberContext value={subscriber}>{children}</SubscriberContext>;
}

/** Undefined where purchases are not available. */
export const useSubscriber = () => use(SubscriberContext);

/** The store's subscription while it runs, and whether the server has yet to hear of it. */
export function useRunningSubscription() {
  const state = useSubscriber()?.state;
  const { subscription, unconfirmed = false } = useWatched(state, () => state?.getState()) ?? {};
  const running = useClockReading(
    (clock) => Date.parse(subscription?.expiresAt ?? '') > clock.now().getTime(),
  );
  return running && subscription ? { ...subscription, unconfirmed } : null;
}
