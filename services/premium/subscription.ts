// Carries the store's receipts to the server, which alone decides who has premium.
import { createStore } from 'zustand/vanilla';

import { hasCode } from '@/services/api/ApiError';
import type { Session } from '@/services/session/session';
import type { Billing, Subscription } from '@/types/billing';

/** `waiting`: the store has been paid, and the server will hear of it at the next chance. */
export type Outcome = 'premium' | 'waiting' | 'none';

export function createSubscriber(billing: Billing, session: Pick<Session, 'postReceipt'>) {
  const state = createStore<{ subscription: Subscription | null; unconfirmed: boolean }>(() => ({
    subscription: null,
    unconfirmed: false,
  }));

  async function confirm(subscription: Subscription | null): Promise<Outcome> {
    if (!subscription) return 'none';
    try {
      const { premium } = await session.postReceipt(subscription.receipt);
      state.setState({ subscription, unconfirmed: false });
      return premium ? 'premium' : 'none';
    } catch (error) {
      const refused = hasCode(error, 'purchase_refused');
      state.setState({ subscription: refused ? null : subscription, unconfirmed: !refused });
      if (refused) throw error;
      return 'waiting';
    }
  }

  return {
    state,
    plans: () => billing.getPlans(),
    purchase: async (planId: string) => confirm(await billing.purchase(planId)),
    restore: async () => confirm(await billing.restore()),
    /** Brings in renewals and cancellations. A failure changes nothing, and the next call tries again. */
    refresh: () =>
      void billing
        .status()
        .then(confirm)
        .catch(() => undefined),
  };
}

export type Subscriber = ReturnType<typeof createSubscriber>;
