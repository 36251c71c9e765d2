// Stands in for the stores' servers. A receipt is the JSON `{ subscriptionId, planId, expiresAt }`.
import { instant } from '@middlewater/core/fields';
import { z } from 'zod';

import type { PurchaseVerifier } from '../../server/src/context';

const fakeReceipt = z.object({ subscriptionId: z.string().min(1), planId: z.string(), expiresAt: instant });

function read(receipt: string) {
  try {
    return fakeReceipt.parse(JSON.parse(receipt));
  } catch {
    return null;
  }
}

export function fakePurchaseVerifier(): PurchaseVerifier {
  // A store dates what it signs. These receipts carry no date, so each takes the time of its first showing.
  const firstShown = new Map<string, number>();
  let latest = 0;

  return {
    async verify(receipt) {
      const purchase = read(receipt);
      if (!purchase) return null;
      latest = Math.max(latest + 1, Date.now());
      const statedAt = firstShown.get(receipt) ?? latest;
      firstShown.set(receipt, statedAt);
      return {
        subscriptionId: purchase.subscriptionId,
        expiresAt: new Date(purchase.expiresAt),
        statedAt: new Date(statedAt),
      };
    },
  };
}
