// Stands in for an app store. Like a real one, it remembers its subscription across launches and sign-outs.
import type { Billing, Subscription } from '@/types/billing';
import type { DataServices } from '@/types/services';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';

export const fakeStorePath = '/fake-store';

interface StoreState {
  outcome: 'succeed' | 'cancel' | 'fail';
  bought?: { subscriptionId: string; planId: string; expiresAt: string; inTrial: boolean; renews: boolean };
}

const trialDays = 7;
const plans = [
  { id: 'yearly', period: 'year', price: '$39.99' },
  { id: 'monthly', period: 'month', price: '$5.99' },
] as const;

const periodAfter = (start: Date | string, planId: string) =>
  addMonths(start, planId === 'yearly' ? 12 : 1).toISOString();

export function createFakeBilling({
  secrets,
  clock,
  crypto,
}: Pick<DataServices, 'secrets' | 'clock' | 'crypto'>) {
  const read = async (): Promise<StoreState> =>
    JSON.parse((await secrets.get('fake-store')) ?? '{"outcome":"succeed"}');
  const update = async (change: Partial<StoreState>) =>
    secrets.set('fake-store', JSON.stringify({ ...(await read()), ...change }));

  async function amend(change: (bought: Required<StoreState>['bought']) => Partial<StoreState['bought']>) {
    const { bought } = await read();
    if (bought) await update({ bought: { ...bought, ...change(bought) } });
  }

  async function status(): Promise<Subscription | null> {
    const { bought } = await read();
    return bought ? { ...bought, receipt: JSON.stringify(bought), manageUrl: fakeStorePath } : null;
  }

  const billing: Billing = {
    status,
    restore: status,
    async getPlans() {
      const { bought } = await read();
      return plans.map((plan) => ({ ...plan, trialDays: bought ? 0 : trialDays }));
    },
    async purchase(planId) {
      const { outcome, bought } = await read();
      if (outcome === 'fail') throw new Error('The fake store is set to fail.');
      if (outcome === 'cancel') return null;
      const expiresAt = bought
        ? periodAfter(clock.now(), planId)
        : addDays(clock.now(), trialDays).toISOString();
      await update({
        bought: { subscriptionId: crypto.uuid(), planId, expiresAt, inTrial: !bought, renews: true },
      });
      return status();
    },
  };

  const controls = {
    'Purchases succeed': () => update({ outcome: 'succeed' }),
    'Purchases are cancelled': () => update({ outcome: 'cancel' }),
    'Purchases fail': () => update({ outcome: 'fail' }),
    Renew: () =>
      amend(({ expiresAt, planId }) => ({
        expiresAt: periodAfter(expiresAt, planId),
        inTrial: false,
        renews: true,
      })),
    'Cancel the renewal': () => amend(() => ({ renews: false })),
    Expire: () => amend(() => ({ expiresAt: clock.now().toISOString(), renews: false })),
    'Forget the subscription': () => update({ bought: undefined }),
  };

  return { billing, controls, read };
}

export type FakeBilling = ReturnType<typeof createFakeBilling>;
